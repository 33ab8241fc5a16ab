import { useSession } from "@/store/session";
import { loadFonts } from "./fonts.web";
import { watchInstallation } from "./install.web";
import { loadLaunchScreens } from "./scripts.web";

loadLaunchScreens();
watchInstallation();
loadFonts();

// Asks the browser not to evict records that have not synced yet.
void navigator.storage?.persist?.();

// All tabs are one device: a sign-in or sign-out in one holds in the others.
addEventListener("storage", ({ key }) => {
  if (key === "session") void useSession.persist.rehydrate();
});

// The page's policy forbids the eval that zod would probe for. This is zod's way to be configured
// before it loads, and the first screen needs no zod.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

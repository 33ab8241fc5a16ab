import { useSavedCardsStore } from "@/store/savedCards";
import { useSession } from "@/store/session";
import { loadFonts } from "./fonts.web";
import { watchInstallation } from "./install.web";
import { loadLaunchScreens } from "./scripts.web";

loadLaunchScreens();
watchInstallation();
loadFonts();

// Asks the browser not to evict cards and unsynced records. Firefox asks the person in turn, so
// this waits until there is something to keep.
function keepStorage() {
  if (useSession.getState().user) void navigator.storage?.persist?.();
}
keepStorage();
useSession.subscribe((_, before) => before.user || keepStorage());

// All tabs are one device: a sign-in, a sign-out or a new card in one holds in the others.
addEventListener("storage", ({ key }) => {
  if (key === "session") void useSession.persist.rehydrate();
  if (key === "wallet") void useSavedCardsStore.persist.rehydrate();
});

// The page's policy forbids the eval that zod would probe for. This is zod's way to be configured
// before it loads.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

// Missing before Chrome 111 and iOS 16.4. The card's encoder checks for it, but the minifier
// answers that check at build time.
// eslint-disable-next-line no-extend-native
String.prototype.isWellFormed ??= function (this: string) {
  return !/[\uD800-\uDFFF]/u.test(this);
};

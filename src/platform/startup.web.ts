import { fonts } from "@/src/theme/fonts";
import { useSession } from "@/store/session";

/**
 * Naming a file here puts it in the first download without running it. The router then has these
 * screens at once, where it would fetch layout after layout and hold each back for 300 ms.
 */
export const firstDownload = [
  require.context(
    "../../app",
    true,
    /^\.\/(_layout|sign-in|\(tabs\)\/.*|card\/.*)\.tsx$/,
  ),
  require.context("../database", false, /\/files\.ts$/),
];

// Text shows in the fallback until a font arrives, and stays in it if none does.
for (const [family, uri] of Object.entries(fonts)) {
  const face = new FontFace(family, `url("${uri}")`, { display: "swap" });
  document.fonts.add(face);
  face.load().catch(() => {});
}

// Asks the browser not to evict records that have not synced yet.
void navigator.storage?.persist?.();

// All tabs are one device: a sign-in or sign-out in one holds in the others.
addEventListener("storage", ({ key }) => {
  if (key === "session") void useSession.persist.rehydrate();
});

// The page's policy forbids the eval that zod would probe for. This is zod's way to be configured
// before it loads, and the first screen needs no zod.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

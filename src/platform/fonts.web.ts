import latin400 from "@fontsource/plus-jakarta-sans/files/plus-jakarta-sans-latin-400-normal.woff2";
import latin600 from "@fontsource/plus-jakarta-sans/files/plus-jakarta-sans-latin-600-normal.woff2";
import latin700 from "@fontsource/plus-jakarta-sans/files/plus-jakarta-sans-latin-700-normal.woff2";
import extended400 from "@fontsource/plus-jakarta-sans/files/plus-jakarta-sans-latin-ext-400-normal.woff2";
import extended600 from "@fontsource/plus-jakarta-sans/files/plus-jakarta-sans-latin-ext-600-normal.woff2";
import extended700 from "@fontsource/plus-jakarta-sans/files/plus-jakarta-sans-latin-ext-700-normal.woff2";

const FAMILIES = {
  Jakarta400: { latin: latin400, extended: extended400 },
  Jakarta600: { latin: latin600, extended: extended600 },
  Jakarta700: { latin: latin700, extended: extended700 },
};

/** Letters with rarer accents. The browser fetches their file only for a page that has one. */
const EXTENDED = "U+0100-0130, U+0132-0151, U+0154-024F, U+1E00-1E9F";

function addFont(family: string, url: string, unicodeRange?: string) {
  // Text shows in the fallback until a font arrives, and stays in it if none does.
  const face = new FontFace(family, `url("${url}")`, {
    display: "swap",
    unicodeRange,
  });
  document.fonts.add(face);
  return face;
}

/** The phone app's typeface in subsets, at a third of the size. */
export function loadFonts(): void {
  for (const [family, { latin, extended }] of Object.entries(FAMILIES)) {
    addFont(family, latin)
      .load()
      .catch(() => {});
    addFont(family, extended, EXTENDED);
  }
}

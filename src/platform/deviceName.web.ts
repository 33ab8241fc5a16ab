// Most specific first: every browser also claims to be the ones after it.
const BROWSERS = {
  Edge: /Edg/,
  Opera: /OPR/,
  Samsung: /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  Android: /Android/,
  iPhone: /iPhone/,
  iPad: /iPad/,
  Windows: /Windows/,
  macOS: /Mac OS/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

export const deviceName = (): string =>
  [BROWSERS, SYSTEMS]
    .flatMap(
      (names) =>
        Object.entries(names).find(([, sign]) =>
          sign.test(navigator.userAgent),
        )?.[0] ?? [],
    )
    .join(" · ");

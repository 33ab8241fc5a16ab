import { create, type BitMatrix } from "qrcode";

/**
 * The squares of a card's QR. Searching for the best split and mask would take most of the
 * time and gain little: the code after `#` is base 32, and as good as random.
 */
export function cardQr(link: string): BitMatrix {
  const codeAt = link.indexOf("#") + 1;
  return create(
    [
      { mode: "byte", data: new TextEncoder().encode(link.slice(0, codeAt)) },
      { mode: "alphanumeric", data: link.slice(codeAt) },
    ],
    { errorCorrectionLevel: "M", maskPattern: 2 },
  ).modules;
}

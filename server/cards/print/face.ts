import QRCode from "qrcode";
import type { CardColors, CardDetail } from "@/core/cards/schemas";
import { CAPTIONS } from "@/core/cards/words";
import type { Language } from "@/core/problems";
import { longDate } from "../longDate";

type Doc = PDFKit.PDFDocument;

export interface Club {
  name: string;
  /** A `data:` URL. */
  logo: string | null;
  colors: CardColors;
  language: Language;
}

export interface CardContent {
  name: string;
  memberNo: string;
  details: CardDetail[];
  /** A square JPEG. */
  photo: Uint8Array | null;
  link: string;
}

// Lengths and type sizes are in millimetres.
export const CARD = { width: 85.6, height: 54 };
const EDGE = 4;
const BAND_HEIGHT = 14;
const LOGO_SIDE = 9;
const PHOTO = { y: 17, side: 21 };
const QR = { x: 55.6, y: 17, side: 26 };
const NAME_BOX = { x: EDGE, y: 39.5, width: QR.x - EDGE - 3, height: 11.5 };

const INK = "#0e0e11";
const QUIET_INK = "#53535a";
const LINE = "#d2d2db";
const SMALLEST_TYPE = 1.8;
/** Emoji and other scripts are left out, since they would print as boxes. */
const NOT_IN_TYPEFACE = /[^\p{Script=Latin}\s!-~¡-ÿ–—‘’“”•…]/gu;

interface TextBox {
  x: number;
  y: number;
  width: number;
  height: number;
  size: number;
  color: string;
  font?: "bold" | "semibold";
  align?: "center";
}

/** Centres text in the height of its box. It shrinks to fit, and is cut only at the smallest size. */
function write(doc: Doc, typed: string, box: TextBox) {
  const { x, y, width, height, color, font = "bold", align } = box;
  const text = typed
    .normalize("NFKC")
    .replace(NOT_IN_TYPEFACE, "")
    .replace(/\s+/g, " ")
    .trim();
  const heightAt = (size: number) =>
    doc.fontSize(size).heightOfString(text, { width });
  doc.font(font).fillColor(color);
  let { size } = box;
  while (size > SMALLEST_TYPE && heightAt(size) > height) size -= 0.1;
  const spare = Math.max(0, height - heightAt(size));
  doc.text(text, x, y + spare / 2, { width, height, align, ellipsis: true });
}

function drawBand(doc: Doc, { name, logo, colors, language }: Club) {
  doc.save().rect(0, 0, CARD.width, BAND_HEIGHT).clip();
  doc.rect(0, 0, CARD.width, BAND_HEIGHT).fill(colors.background);
  for (const radius of [7, 11, 17]) doc.circle(CARD.width - 1, 1, radius);
  doc.lineWidth(0.2).strokeOpacity(0.3).stroke(colors.accent).restore();

  if (logo) {
    const top = (BAND_HEIGHT - LOGO_SIDE) / 2;
    doc.save().roundedRect(EDGE, top, LOGO_SIDE, LOGO_SIDE, 2).clip();
    doc.rect(EDGE, top, LOGO_SIDE, LOGO_SIDE).fill("white");
    doc.image(logo, EDGE, top, {
      fit: [LOGO_SIDE, LOGO_SIDE],
      align: "center",
      valign: "center",
    });
    doc.restore();
  }
  const x = logo ? EDGE + LOGO_SIDE + 2.5 : EDGE;
  const width = CARD.width - EDGE - x;
  write(doc, name, {
    x,
    y: 2.2,
    width,
    height: 6.2,
    size: 4,
    color: colors.text,
  });
  const title = CAPTIONS.title[language].toUpperCase();
  write(doc, title, {
    x,
    y: 8.4,
    width,
    height: 3,
    size: 2,
    color: colors.accent,
  });
}

/** Without a photo, leaves a frame in which one can be stuck. */
function drawPhoto(doc: Doc, photo: Uint8Array | null) {
  const { y, side } = PHOTO;
  doc.save().roundedRect(EDGE, y, side, side, 2.5).clip();
  if (photo) {
    doc.image(Buffer.from(photo), EDGE, y, { width: side, height: side });
  } else {
    const middle = EDGE + side / 2;
    doc.rect(EDGE, y, side, side).fill("#f0f0f4");
    doc
      .circle(middle, y + 8.5, 3.8)
      .ellipse(middle, y + side, 7.5, 7)
      .fill(LINE);
  }
  doc.restore();
}

function drawFacts(
  doc: Doc,
  { memberNo, details }: CardContent,
  language: Language,
) {
  const x = EDGE + PHOTO.side + 3;
  const width = QR.x - 3 - x;
  const facts: CardDetail[] = [
    { label: CAPTIONS.memberNo, value: memberNo },
    ...details,
  ];
  facts.forEach(({ label, value, isDate }, index) => {
    const y = PHOTO.y - 0.2 + index * 7.3;
    const caption = label[language].toUpperCase();
    write(doc, caption, {
      x,
      y,
      width,
      height: 2.4,
      size: SMALLEST_TYPE,
      color: QUIET_INK,
      font: "semibold",
    });
    const shown = isDate ? longDate(value, language) : value;
    write(doc, shown, {
      x,
      y: y + 2.1,
      width,
      height: 4.8,
      size: index === 0 ? 3.6 : 2.8,
      color: INK,
    });
  });
}

/** One path, so that no viewer leaves hairlines between the modules. */
function drawQr(doc: Doc, link: string) {
  const { modules } = QRCode.create(link, { errorCorrectionLevel: "M" });
  doc
    .save()
    .translate(QR.x, QR.y)
    .scale(QR.side / modules.size);
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      const start = column;
      while (column < modules.size && modules.get(row, column)) column++;
      if (column > start) doc.rect(start, row, column - start, 1);
    }
  }
  doc.fill("black").restore();
}

/** Draws one card at the origin. Its body is white, which an office printer can do well. */
export function drawCard(doc: Doc, club: Club, card: CardContent): void {
  doc.rect(0, 0, CARD.width, CARD.height).lineWidth(0.1).stroke(LINE);
  drawBand(doc, club);
  drawPhoto(doc, card.photo);
  drawFacts(doc, card, club.language);
  write(doc, card.name, { ...NAME_BOX, size: 4, color: INK });
  drawQr(doc, card.link);
  write(doc, CAPTIONS.scanToCheck[club.language], {
    x: QR.x - 2,
    y: QR.y + QR.side + 2.4,
    width: QR.side + 4,
    height: 3,
    size: SMALLEST_TYPE,
    color: QUIET_INK,
    font: "semibold",
    align: "center",
  });
}

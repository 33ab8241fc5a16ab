import { createRequire } from "node:module";
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { CAPTIONS } from "@/core/cards/words";
import { batches } from "../../database/batches";
import { CARD, drawCard, type CardContent, type Club } from "./face";

export interface CardSheets {
  club: Omit<Club, "logo"> & { logo: Uint8Array | null };
  cards: CardContent[];
}

// Lengths are in millimetres.
const POINTS_PER_MM = 72 / 25.4;
const A4 = { width: 210, height: 297 };
const COLUMNS = 2;
const ROWS = 5;
/** Cards touch, so that one cut serves two. */
const LEFT = (A4.width - COLUMNS * CARD.width) / 2;
const TOP = (A4.height - ROWS * CARD.height) / 2;
const MARK = { gap: 2, length: 5 };

const { resolve } = createRequire(import.meta.url);
const fontFile = (weight: string) =>
  resolve(
    `@expo-google-fonts/plus-jakarta-sans/${weight}/PlusJakartaSans_${weight}.ttf`,
  );

/** Marks every edge of the cards, in the margins around them. */
function drawCutMarks(doc: PDFKit.PDFDocument, count: number) {
  const columns = Math.min(count, COLUMNS);
  const rows = Math.ceil(count / COLUMNS);
  const before = MARK.gap + MARK.length;
  for (let column = 0; column <= columns; column++) {
    const x = LEFT + column * CARD.width;
    for (const y of [TOP - before, TOP + rows * CARD.height + MARK.gap]) {
      doc.moveTo(x, y).lineTo(x, y + MARK.length);
    }
  }
  for (let row = 0; row <= rows; row++) {
    const y = TOP + row * CARD.height;
    for (const x of [LEFT - before, LEFT + columns * CARD.width + MARK.gap]) {
      doc.moveTo(x, y).lineTo(x + MARK.length, y);
    }
  }
  doc.lineWidth(0.15).stroke("black");
}

/** A PDF of A4 sheets with up to ten cards each. */
export async function drawCardSheets({
  club,
  cards,
}: CardSheets): Promise<Uint8Array> {
  const doc = new PDFDocument({
    autoFirstPage: false,
    lang: club.language,
    info: { Title: `${CAPTIONS.title[club.language]}: ${club.name}` },
  });
  doc.registerFont("bold", fontFile("700Bold"));
  doc.registerFont("semibold", fontFile("600SemiBold"));
  // PDFKit embeds a picture once only if it is given as text.
  const logo =
    club.logo &&
    `data:image/jpeg;base64,${Buffer.from(club.logo).toString("base64")}`;

  for (const sheet of batches(cards, COLUMNS * ROWS)) {
    doc.addPage({ size: "A4", margin: 0 }).scale(POINTS_PER_MM);
    sheet.forEach((card, index) => {
      doc
        .save()
        .translate(
          LEFT + (index % COLUMNS) * CARD.width,
          TOP + Math.floor(index / COLUMNS) * CARD.height,
        );
      drawCard(doc, { ...club, logo }, card);
      doc.restore();
    });
    drawCutMarks(doc, sheet.length);
  }
  doc.end();
  return buffer(doc);
}

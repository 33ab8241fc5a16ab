import { execFileSync, spawnSync } from "node:child_process";
import jsQR from "jsqr";
import sharp from "sharp";

const DPI = 200;
const pixels = (millimetres: number) => Math.round((millimetres * DPI) / 25.4);

/** Poppler reads the PDFs. Debian's package is poppler-utils. */
export const hasPoppler = !spawnSync("pdftoppm", ["-v"]).error;

const poppler = (program: string, args: string[], input: Buffer) =>
  execFileSync(program, args, { input, maxBuffer: 64e6 });

export const textOfPdf = (pdf: Buffer) =>
  poppler("pdftotext", ["-raw", "-", "-"], pdf).toString();

/** The ten places of one A4 sheet at 200 dpi, each cut out at 85.6 × 54 mm, as PNGs. */
export function cutOutCards(pdf: Buffer, page = 1): Promise<Buffer[]> {
  const sheet = poppler(
    "pdftoppm",
    ["-r", `${DPI}`, "-f", `${page}`, "-singlefile", "-png", "-"],
    pdf,
  );
  return Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      sharp(sheet)
        .extract({
          left: pixels(19.4 + (index % 2) * 85.6),
          top: pixels(13.5 + Math.floor(index / 2) * 54),
          width: pixels(85.6),
          height: pixels(54),
        })
        .toBuffer(),
    ),
  );
}

/** What a reader that shares no code with our encoder finds in a picture. */
export async function readQrIn(picture: Buffer): Promise<string | undefined> {
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

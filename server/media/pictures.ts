import type { Metadata } from "sharp";
import {
  MAX_PICTURE_MEGAPIXELS,
  MEGABYTE,
  PICTURE_SIDE,
  THUMBNAIL_SIDE,
} from "@/core/media/limits";
import { Problem } from "@/core/problems";

export interface Picture {
  full: Uint8Array;
  thumb: Uint8Array;
}

/** Loaded at the first upload: it would add a fifth to an idle server's memory. */
async function loadSharp() {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.concurrency(1);
  // Strangers' bytes reach only these three decoders, never the ones for SVG, TIFF and the rest.
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({
    operation: ["Jpeg", "Png", "Webp"].map(
      (format) => `VipsForeignLoad${format}Buffer`,
    ),
  });
  return sharp;
}

let loaded: ReturnType<typeof loadSharp> | undefined;

const fitting = (side: number) =>
  ({
    width: side,
    height: side,
    fit: "inside",
    withoutEnlargement: true,
  }) as const;

const MAX_SIDE = 16_384;
const MAX_DECODED_BYTES = 96 * MEGABYTE;

/** A camera's JPEG is shrunk as it is read. Any other picture may be held whole. */
function megapixelLimit({ format, isProgressive, channels, depth }: Metadata) {
  if (!isProgressive && format === "jpeg") return MAX_PICTURE_MEGAPIXELS;
  const sampleBytes = format === "png" && depth === "uchar" ? 1 : 2;
  const fits = Math.floor(MAX_DECODED_BYTES / (channels * sampleBytes) / 1e6);
  return Math.min(fits, MAX_PICTURE_MEGAPIXELS);
}

function requireReadableSize(metadata: Metadata): void {
  const { width, height } = metadata;
  const megapixels = megapixelLimit(metadata);
  if (width * height > megapixels * 1e6)
    throw new Problem("tooManyPixels", { megapixels });
  if (Math.max(width, height) > MAX_SIDE)
    throw new Problem("pictureTooLong", { max: MAX_SIDE });
}

/** Whether it is no larger than what the app sends, so that it takes little time and memory. */
export async function isSmallPicture(upload: Uint8Array): Promise<boolean> {
  if (upload.length === 0 || upload.length > 2 * MEGABYTE) return false;
  const sharp = await (loaded ??= loadSharp());
  return sharp(upload)
    .metadata()
    .then(
      ({ format, width, height }) =>
        format === "jpeg" && Math.max(width, height) <= PICTURE_SIDE,
      () => false,
    );
}

/** Upright, downsized JPEGs in sRGB that carry none of the upload's metadata. */
export async function preparePicture(upload: Uint8Array): Promise<Picture> {
  const sharp = await (loaded ??= loadSharp());
  try {
    // Some cameras write harmless faults that the default level refuses.
    const input = sharp(upload, { failOn: "error", limitInputPixels: false });
    requireReadableSize(await input.metadata());
    const full = await input
      .autoOrient()
      .resize(fitting(PICTURE_SIDE))
      .flatten({ background: "white" })
      .jpeg({ quality: 82 })
      .toBuffer();
    const thumb = await sharp(full)
      .resize(fitting(THUMBNAIL_SIDE))
      // Every member fetches a poster's thumbnail. This table gives smaller files at no cost in time.
      .jpeg({ quality: 72, quantisationTable: 3 })
      .toBuffer();
    return { full, thumb };
  } catch (cause) {
    throw cause instanceof Problem
      ? cause
      : new Problem("notAPicture", {}, { cause });
  }
}

const PORTRAIT_SIDE = 224;

/** A small square, for a page that carries its picture inline. */
export async function toPortrait(thumb: Buffer): Promise<Buffer> {
  const sharp = await (loaded ??= loadSharp());
  return sharp(thumb)
    .resize(PORTRAIT_SIDE, PORTRAIT_SIDE)
    .jpeg({ quality: 70 })
    .toBuffer();
}

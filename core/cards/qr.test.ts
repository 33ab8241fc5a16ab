import jsQR from "jsqr";
import QRCode from "qrcode";
import sharp from "sharp";
import { expect, test } from "vitest";
import { MAX_MEMBER_NO } from "../communities/numbers";
import { sampleLink } from "./testing/sample";

const SIDE = 220;

/** Drawn by the encoder that the app uses, scaled as a screen would, and read by another library. */
async function scan(link: string) {
  const { data } = await sharp(
    await QRCode.toBuffer(link, { errorCorrectionLevel: "M", margin: 0 }),
  )
    .resize(SIDE, SIDE)
    .extend({ top: 16, bottom: 16, left: 16, right: 16, background: "white" })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), SIDE + 32, SIDE + 32);
}

test.each([
  ["a one-word name", { claims: { name: "Sukarni" } }, 13],
  [
    "the longest name, number, date and a server address of 100 characters",
    {
      checkUrl: `https://${"a".repeat(92)}/c`,
      claims: {
        name: "Ñ".repeat(30),
        memberNo: "x".repeat(MAX_MEMBER_NO),
        validUntil: "9999-12-31",
      },
    },
    16,
  ],
  ["60 letters with accents", { claims: { name: "Ánéí".repeat(15) } }, 16],
])("the QR with %s is read at 220 px", async (_, card, maxVersion) => {
  const link = sampleLink(card);
  const read = await scan(link);
  expect(read?.data).toBe(link);
  expect(read.version).toBeLessThanOrEqual(maxVersion);
});

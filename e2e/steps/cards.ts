import type { Page } from "@playwright/test";
import jsQR from "jsqr";
import sharp from "sharp";

export const qrOn = (page: Page) => page.getByRole("img", { name: /QR/ });

/** What an independent reader finds in a screenshot of the card. */
export async function readQr(page: Page) {
  await qrOn(page).waitFor();
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data ?? "";
}

/** Resolves once a card is on the device, without opening it. */
export const cardKept = (page: Page) =>
  page.waitForFunction(() => localStorage.wallet?.includes("credential"));

import type { Page } from "@playwright/test";
import { readQrIn } from "@/server/cards/testing/pdf";
import { text } from "../support/test";

export const qrOn = (page: Page) => page.getByRole("img", { name: /QR/ });

/** What an independent reader finds in a screenshot of the card. */
export async function readQr(page: Page) {
  await qrOn(page).waitFor();
  return (await readQrIn(await page.screenshot())) ?? "";
}

/** Resolves once a card is on the device, without opening it. */
export const cardKept = (page: Page) =>
  page.waitForFunction(() => localStorage.wallet?.includes("credential"));

/** Resolves once an admin's scanner says that the members and their photos are on the device. */
export const rosterReady = (page: Page) =>
  text(page, /^Ready without signal/).waitFor({ timeout: 60_000 });

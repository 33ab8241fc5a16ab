import type { Page } from "@playwright/test";

/**
 * Stands in for the receiver, and moves the page's clock along with its fixes: the browser's
 * own emulation stamps positions with real time, at which a 2 km walk takes 25 minutes.
 */
export async function attachGps(page: Page) {
  await page.context().grantPermissions(["geolocation"]);
  await page.addInitScript(`
    const realNow = Date.now;
    Date.now = () => realNow() + Number(sessionStorage.ahead ?? 0);
    navigator.geolocation.watchPosition = (listener) => ((window.gps = listener), 1);
    navigator.geolocation.clearWatch = () => delete window.gps;
    window.arriveAt = (latitude, longitude, seconds, accuracy = 4) => {
      sessionStorage.ahead = Number(sessionStorage.ahead ?? 0) + seconds * 1000;
      return gps({ coords: { latitude, longitude, accuracy }, timestamp: Date.now() });
    };`);
  await page.reload();
}

/** Walks north from one distance to another, with a fix every 50 m. */
export async function walk(page: Page, fromM: number, toM: number) {
  await page.waitForFunction(() => "gps" in window);
  await page.evaluate(
    `for (let m = ${fromM}; m <= ${toM}; m += 50) arriveAt(-6.2 + m / 111195, 106.8, m === ${fromM} ? 0 : 36)`,
  );
}

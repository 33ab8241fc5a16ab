import { dateInZone } from "@/core/dates";
import { anExpense, aVehicle } from "@/core/sync/testing/samples";
import { pushRecords } from "./steps/records";
import { button, choice, expect, tab, test, text } from "./support/test";

test("a tab scrolls through its pages, keeps its place, and follows the language", async ({
  server,
  open,
}) => {
  const account = await server.signIn();
  const vehicle = aVehicle();
  const date = dateInZone(Date.now(), "Asia/Jakarta");
  await pushRecords(account, {
    vehicle: [vehicle],
    expense: Array.from({ length: 100 }, (_, at) =>
      anExpense(vehicle.id, {
        id: `00000000-0000-4000-8000-${String(at).padStart(12, "0")}`,
        date,
        amountIdr: 1000 + at,
      }),
    ),
  });
  const { page } = await open(account, { path: "/costs" });
  await expect(page.getByTestId("costs-total")).toHaveText("Rp104,950");

  const oldest = text(page, "Rp1,000");
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldest).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });

  await tab(page, "Garage").click();
  await expect(oldest).toBeHidden();
  for (let stops = 0; stops < 15; stops++) {
    await page.keyboard.press("Tab");
    await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
  }
  await tab(page, "Costs").click();
  await expect(oldest).toBeInViewport();

  await button(page, "Settings").click();
  await choice(page, "Indonesia").click();
  await button(page, "Kembali").click();
  await expect(page.getByTestId("costs-total")).toHaveText("Rp104.950");
});

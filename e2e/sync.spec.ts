import type { Page } from "@playwright/test";
import { pullChanges } from "@/core/sync/routes";
import { aVehicle } from "@/core/sync/testing/samples";
import { addExpense, expenseRow } from "./steps/costs";
import { addService, addVehicle, goBack } from "./steps/garage";
import { pushRecords } from "./steps/records";
import type { Account } from "./support/server";
import {
  button,
  dialogButton,
  expect,
  expectAccessible,
  field,
  tab,
  test,
  text,
} from "./support/test";

const PLATE = "B1234XYZ";
const card = (page: Page) => button(page, /^Honda Vario 125/);

const pushVehicle = (account: Account) =>
  pushRecords(account, { vehicle: [aVehicle({ plate: PLATE })] });

async function liveOnServer({ call }: Account) {
  const { changes } = await call(pullChanges);
  return changes
    .filter(({ row }) => !row.deletedAt)
    .map(({ entity, row }) => row.plate ?? entity)
    .sort();
}

test("check 12: an expense and a service logged offline reach a second device", async ({
  person,
}) => {
  const phone = await person();
  const { page } = phone;
  await pushVehicle(phone);
  const { page: laptop } = await person({ email: phone.email, path: "/costs" });
  await expect(card(page)).toBeVisible();

  await phone.goOffline();
  await card(page).click();
  await addService(
    page,
    [
      ["Engine oil", "150000"],
      ["Brake pads", "85000"],
    ],
    "12600",
  );
  await goBack(page);
  await addExpense(page, "50000");
  await page.goto("/");
  await expect(text(page, "2 changes waiting to sync")).toBeVisible();
  await expect(text(laptop, "No expenses recorded")).toBeVisible();

  await phone.goOnline();
  await expect(expenseRow(laptop, "Fuel", "Rp50,000")).toBeVisible();
  await expect(expenseRow(laptop, "Service", "Rp235,000")).toBeVisible();
  await tab(laptop, "Garage").click();
  await expect(card(laptop)).toContainText("12,600");
  await expect(text(page, /waiting to sync/)).toBeHidden();
});

test.describe("a plate added on two offline devices", () => {
  async function meetConflict(phone) {
    const { page } = phone;
    await phone.goOffline();
    await addVehicle(page);
    await goBack(page);
    await pushVehicle(phone);
    await phone.goOnline();
    await expect(text(page, "1 change needs attention")).toBeVisible();
    await button(page, "Review").click();
    await expect(text(page, /already has the plate B1234XYZ/)).toBeVisible();
    return page as Page;
  }

  test("can be merged", async ({ person }) => {
    const phone = await person();
    const page = await meetConflict(phone);
    await expectAccessible(page);
    await button(page, "Merge the two").click();
    await dialogButton(page, "Merge").click();
    await expect(text(page, "Nothing needs attention")).toBeVisible();
    await goBack(page);
    await expect(card(page)).toHaveCount(1);
    await expect(card(page)).toContainText("12,000");
    await expect
      .poll(() => liveOnServer(phone))
      .toEqual([PLATE, "odometerReading"]);
  });

  test("can be given another plate", async ({ person }) => {
    const phone = await person();
    const page = await meetConflict(phone);
    await button(page, "Change plate").click();
    await button(page, "Save").click();
    await expect(page.getByRole("dialog")).toContainText(
      "already has the plate",
    );
    await field(page, "Plate").fill("d 1 a");
    await button(page, "Save").click();
    await expect(text(page, "Nothing needs attention")).toBeVisible();
    await expect
      .poll(() => liveOnServer(phone))
      .toEqual([PLATE, "D1A", "odometerReading"]);
  });
});

test("a second tab takes the database over, and the first can take it back", async ({
  person,
}) => {
  const { page, context } = await person();
  await addVehicle(page);
  await goBack(page);
  const second = await context.newPage();
  await second.goto("/");
  await expect(card(second)).toBeVisible();
  await expect(text(page, "Garasi is open in another tab.")).toBeVisible();
  await button(page, "Use it here").click();
  await expect(card(page)).toBeVisible();
  await expect(text(second, "Garasi is open in another tab.")).toBeVisible();
});

test("a full browser names the cause, keeps the form, and saves once there is room", async ({
  person,
  server,
}) => {
  const phone = await person();
  const { page, context } = phone;
  await pushVehicle(phone);
  await expect(card(page)).toBeVisible();
  await phone.installed();
  const devtools = await context.newCDPSession(page);
  const origin = server.url;
  await devtools.send("Storage.overrideQuotaForOrigin", {
    origin,
    quotaSize: 1,
  });
  await page.goto("/costs");

  await button(page, "Add expense").click();
  await field(page, "Amount").fill("50000");
  await button(page, "Save").click();
  await expect(text(page, /This device has run out of storage/)).toBeVisible();
  await devtools.send("Storage.overrideQuotaForOrigin", { origin });
  await button(page, "Retry").click();
  await expect(expenseRow(page, "Fuel", "Rp50,000")).toBeVisible();
  await expect.poll(() => liveOnServer(phone)).toEqual([PLATE, "expense"]);
  await page.reload();
  await expect(expenseRow(page, "Fuel", "Rp50,000")).toBeVisible();
});

import type { Page } from "@playwright/test";
import { addDays, addMonths } from "@/core/dates";
import { SETTINGS_ID } from "@/core/sync/ids";
import { plainPicture } from "@/server/media/testing/pictures";
import { expenseRow } from "./steps/costs";
import {
  addService,
  addVehicle,
  fillService,
  fillVehicle,
  goBack,
  logReading,
  serviceItem,
} from "./steps/garage";
import { addPhotos, jpegFile } from "./steps/media";
import { pushRecords } from "./steps/records";
import { midday } from "./support/midday";
import {
  button,
  choice,
  dialogButton,
  expect,
  expectAccessible,
  field,
  tab,
  test,
  text,
} from "./support/test";

const card = (page: Page) => button(page, /Honda Vario 125/);
const reading = (page: Page, km: string, source: string) =>
  button(page, new RegExp(`^${km} .* · ${source}$`));

test("check 1: a new account opens on an empty Garage with Add vehicle", async ({
  person,
}) => {
  const { page } = await person();
  await expect(text(page, "No vehicles yet")).toBeVisible();
  await expect(button(page, "Add vehicle")).toBeVisible();
  await expectAccessible(page);
});

test("check 2: a motorcycle added as b 1234 xyz at 12000 shows B1234XYZ and 12,000 km", async ({
  person,
}) => {
  const { page } = await person();
  await button(page, "Add vehicle").click();
  await field(page, "Find your model").fill("vario 125");
  await button(page, "Honda Vario 125").click();
  await expect(choice(page, "Motorcycle")).toBeChecked();
  await field(page, "Year").fill("1899");
  await field(page, "Plate").fill("b 1234 xyz");
  await field(page, "Starting odometer").fill("12000");
  await button(page, "Save").click();
  await expect(
    text(page, "The year must be between 1900 and next year."),
  ).toBeVisible();
  await expectAccessible(page);
  await field(page, "Year").fill("2022");
  await button(page, "Save").click();
  await expect(text(page, "Not set")).toBeVisible();
  await goBack(page);
  await expect(card(page)).toContainText("B1234XYZ");
  await expect(card(page)).toContainText("12,000 km");

  await fillVehicle(page, { plate: "B-1234-XYZ" });
  await button(page, "Save").click();
  await expect(
    text(page, "You already have a vehicle with plate B1234XYZ."),
  ).toBeVisible();
});

test("check 3: 11,500 after 12,000 is rejected", async ({ person }) => {
  const { page } = await person();
  await addVehicle(page);
  await button(page, "Odometer").click();
  await logReading(page, "11,500");
  await expect(text(page, "Odometer cannot go backwards.")).toBeVisible();
  await expect(reading(page, "11,500 km", "Manual")).toBeHidden();
  await expectAccessible(page);
  await button(page, /^12,000 km on /).click();
  await expect(field(page, "Odometer")).toHaveValue("12,000");
  await goBack(page);

  await test.step("a jump asks first, and can be corrected afterwards", async () => {
    await logReading(page, "126.000");
    await dialogButton(page, "It is right").click();
    await reading(page, "126,000 km", "Manual").click();
    await field(page, "Odometer").fill("12.600");
    await button(page, "Save").click();
    await expect(reading(page, "12,600 km", "Manual")).toBeVisible();
    await goBack(page);
    await expect(text(page, "12,600 km")).toBeVisible();
  });
});

test("check 4: oil due at 13,000 is due soon at 12,600 and overdue at 13,100", async ({
  person,
}) => {
  const { page } = await person();
  await addVehicle(page);
  await button(page, "Set reminders").click();
  await button(page, "Add reminder").click();
  await field(page, "Component").fill("Oil");
  await field(page, "Every").fill("3,000");
  await field(page, "At odometer").fill("10,000");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(text(page, "OK")).toBeVisible();
  await expect(text(page, "13,000 km")).toBeVisible();
  await expect(text(page, /Notifications need the phone app/)).toBeVisible();
  await expectAccessible(page);
  await goBack(page);

  for (const [km, status, left] of [
    ["12,600", "Due soon", "400 km left"],
    ["13,100", "Overdue", "100 km over"],
  ]) {
    await button(page, "Odometer").click();
    await logReading(page, km);
    await expect(text(page, left)).toBeVisible();
    await goBack(page);
    await expect(text(page, status)).toBeVisible();
  }
  await goBack(page);
  await expect(card(page)).toContainText("Service overdue");
});

test("check 5: an STNK that expires in 6 days has a badge of 6 days", async ({
  person,
}) => {
  const { timezoneId, today } = midday();
  const { page } = await person({ timezoneId });
  const taxDueDate = addDays(today, -3);
  await addVehicle(page, { stnkExpiryDate: addDays(today, 6), taxDueDate });
  await goBack(page);
  await expect(text(page, "STNK · 6 days")).toBeVisible();
  await expect(text(page, "Tax · Expired")).toBeVisible();
  await expectAccessible(page);

  await test.step("paying the tax keeps its anniversary and offers the expense", async () => {
    await card(page).click();
    await button(page, "Mark as paid, Annual tax (PKB)").click();
    await dialogButton(page, "Mark as paid").click();
    await expect(button(page, "Record expense")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Record expense").click();
    await expect(choice(page, "Tax")).toBeChecked();
    await goBack(page);
    await button(page, "Edit vehicle").click();
    await expect(field(page, "Tax due date")).toHaveValue(
      addMonths(taxDueDate, 12),
    );
  });
});

test("check 6: a service of 150,000 and 85,000 is a service expense of 235,000 in Costs", async ({
  person,
}) => {
  const { page } = await person();
  await addVehicle(page);
  await addService(page, [
    ["Engine oil", "150000"],
    ["Brake pads", "85rb"],
  ]);
  await goBack(page);
  await tab(page, "Costs").click();
  await expect(expenseRow(page, "Service", "Rp235,000")).toBeVisible();
});

test("reminders are set from a service or from suggestions, and follow its edits", async ({
  person,
}) => {
  const { page } = await person();
  await addVehicle(page);
  await fillService(
    page,
    [
      ["Entered by mistake", "1"],
      ["oli mesin", "60.000"],
    ],
    "12.600",
  );
  await button(page, "Remove, Item 1").click();
  await expect(text(page, "Rp60,000")).toBeVisible();
  await serviceItem(page, 1).getByRole("switch").click();
  await expect(field(page, "Every")).toHaveValue("3,000");
  await expectAccessible(page);
  await button(page, "Save").click();
  await button(page, "All reminders").click();
  await expect(text(page, /^15,600 km or /)).toBeVisible();
  for (const name of ["V-belt", "Spark plug"])
    await page.getByRole("checkbox", { name }).click();
  await button(page, "Add 2 reminders").click();
  await expect(button(page, "I don't know")).toBeVisible();
  await page
    .getByRole("group", { name: "Spark plug" })
    .getByLabel("At odometer")
    .fill("4000");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(text(page, "600 km over")).toBeVisible();
  await expect(text(page, "4,000 km · date unknown")).toBeVisible();
  await expect(text(page, "Counting from")).toBeVisible();
  await expect(text(page, "36,000 km")).toBeVisible();
  await goBack(page);

  await button(page, "All services").click();
  await button(page, /^Engine oil .* 12,600 km/).click();
  await field(page, "Odometer").fill("12500");
  await button(page, "Save").click();
  await expectAccessible(page);
  await button(page, /^Engine oil .* 12,500 km/).click();
  await button(page, "Delete service").click();
  await dialogButton(page, "Delete").click();
  await expect(text(page, "No services yet")).toBeVisible();
  await goBack(page);
  await expect(text(page, "12,000 km")).toBeVisible();
  await expect(text(page, "No expenses recorded")).toBeVisible();
});

test("a vehicle with a photo and a service, made offline, reach a second device and leave it again", async ({
  person,
}) => {
  const first = await person();
  const { page } = first;

  const shownWidth = (on: Page) =>
    card(on)
      .locator("img")
      .evaluate((image: HTMLImageElement) => image.naturalWidth);
  await expect(text(page, "No vehicles yet")).toBeVisible();
  await first.goOffline();

  await fillVehicle(page);
  await addPhotos(page, await jpegFile(plainPicture(800, 500)));
  await button(page, "Save").click();
  await addService(page, [["Chain set", "350rb"]], "12300");
  await page.goto("/");
  await expect.poll(() => shownWidth(page)).toBe(800);
  const waiting = text(page, /waiting/);
  await expect(waiting).toBeVisible();
  await first.goOnline();
  await expect(waiting).toBeHidden();

  const second = (await person({ email: first.email })).page;
  await expect(card(second)).toContainText("12,300 km");
  await expect.poll(() => shownWidth(second)).toBe(800);
  await card(second).click();
  await expect(button(second, /^Chain set .* Rp350,000$/)).toBeVisible();
  await button(second, "Edit vehicle").click();
  await button(second, "Delete vehicle").click();
  await dialogButton(second, "Delete").click();
  await expect(text(second, "No vehicles yet")).toBeVisible();
  await expect(text(page, "No vehicles yet")).toBeVisible();
});

test("in miles, what is shown can be typed back without going backwards", async ({
  person,
}) => {
  const owner = await person();
  const { page } = owner;
  await addVehicle(page);
  await pushRecords(owner, { settings: [{ id: SETTINGS_ID, units: "mi" }] });
  await page.reload();
  await expect(text(page, "7,456 mi")).toBeVisible();
  await button(page, "Odometer").click();
  await logReading(page, "7456");
  await expect(reading(page, "7,456 mi", "Manual")).toHaveCount(2);
});

import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { unzipSync } from "fflate";
import { addDays, DAY_MS, monthOf } from "@/core/dates";
import { budgetId } from "@/core/sync/ids";
import { pullChanges } from "@/core/sync/routes";
import { aService, aVehicle } from "@/core/sync/testing/samples";
import { goBack } from "./steps/garage";
import { addPhotos, jpegFile } from "./steps/media";
import { pushRecords } from "./steps/records";
import { midday } from "./support/midday";
import {
  button,
  dialogButton,
  expect,
  expectAccessible,
  expectToast,
  field,
  test,
  text,
} from "./support/test";

const { timezoneId, today } = midday();
const vehicle = aVehicle({ plate: "B1A", taxDueDate: addDays(today, 20) });
const vehicleId = vehicle.id;

/** On the Detail of a vehicle that showed 41,200 km yesterday. */
async function openVehicle(server, person, records = {}) {
  const account = await server.signIn();
  const reading = {
    id: randomUUID(),
    vehicleId,
    date: addDays(today, -1),
    km: 41_200,
  };
  await pushRecords(account, {
    vehicle: [vehicle],
    odometerReading: [reading],
    ...records,
  });
  const owner = await person({ email: account.email, timezoneId });
  await button(owner.page, /^Honda Vario/).click();
  return owner;
}

async function download(page: Page, name: string | RegExp) {
  const started = page.waitForEvent("download");
  await button(page, name).click();
  return readFileSync(await (await started).path());
}

test("old services are written up one after another, with no odometer filled in", async ({
  server,
  person,
}) => {
  const { page } = await openVehicle(server, person);
  await button(page, "Service").click();
  await expect(field(page, "Odometer")).toHaveValue("41,200");
  await field(page, "Date").fill("2022-03-05");
  await expect(field(page, "Odometer")).toHaveValue("");
  await field(page, "Odometer").fill("4000");
  await field(page, "Component").fill("Engine oil");
  await field(page, "Workshop").fill("AHASS");
  await button(page, "Save and add another").click();
  await expect(field(page, "Component")).toHaveValue("");
  await expect(field(page, "Odometer")).toHaveValue("");
  await expect(field(page, "Workshop")).toHaveValue("AHASS");
  await goBack(page);
  await expect(button(page, /^Engine oil 5 Mar 2022 · 4,000 km/)).toBeVisible();

  await test.step("the Odometer Log follows the date past midnight", async () => {
    await button(page, "Odometer").click();
    await expect(field(page, "Date")).toHaveValue(today);
    await page.clock.setFixedTime(Date.now() + DAY_MS);
    await page.evaluate("dispatchEvent(new Event('visibilitychange'))");
    await expect(field(page, "Date")).toHaveValue(addDays(today, 1));
  });
});

test("an expense adds its reading, asks about a date ahead, and warns of its budget", async ({
  server,
  person,
}) => {
  const month = monthOf(today);
  const id = budgetId(vehicleId, month, "fuel");
  const { page } = await openVehicle(server, person, {
    budget: [{ id, vehicleId, month, category: "fuel", limitIdr: 30_000 }],
  });
  await button(page, "Expense").click();
  await field(page, "Amount").fill("50rb");
  await field(page, "Date").fill(addDays(today, 365));
  await button(page, "Save").click();
  await dialogButton(page, "Correct it").click();
  await field(page, "Date").fill(today);
  await field(page, "Odometer").fill("52000");
  await expect(
    page.getByRole("checkbox", { name: "Add to the Odometer Log" }),
  ).toBeChecked();
  await button(page, "Save").click();
  await dialogButton(page, "It is right").click();
  await expectToast(page, "Fuel: Rp20,000 over budget.");
  await expect(text(page, "52,000 km")).toBeVisible();
});

test("a form left open undoes no payment, and keeps no photo that was not saved", async ({
  server,
  person,
}) => {
  const owner = await openVehicle(server, person);
  const { page } = owner;
  const onServer = async () =>
    (await owner.call(pullChanges)).changes.find(
      ({ row }) => row.id === vehicleId,
    ).row;
  await button(page, "Edit vehicle").click();
  await addPhotos(page, await jpegFile());
  const taxDueDate = addDays(today, 385);
  await pushRecords(owner, { vehicle: [{ ...vehicle, taxDueDate }] });
  await addPhotos(page, { ...(await jpegFile()), buffer: Buffer.from("text") });
  await expectToast(page, "could not be read");
  await button(page, "Save").click();
  await expect(text(page, "385 days")).toBeVisible();
  await expect
    .poll(onServer)
    .toMatchObject({ taxDueDate, photoUrls: [expect.any(String)] });

  await owner.goOffline();
  await button(page, "Edit vehicle").click();
  await addPhotos(page, await jpegFile());
  await expect(button(page, "Remove photo 2")).toBeVisible();
  await goBack(page);
  await dialogButton(page, "Discard").click();
  await button(page, "Mark as sold").click();
  await dialogButton(page, "Mark as sold").click();
  await expect(text(page, "1 change waiting to sync")).toBeVisible();
});

test("a sold vehicle keeps its history, for its buyer and in the owner's download", async ({
  server,
  person,
}) => {
  const { page } = await openVehicle(server, person, {
    service: [
      aService(vehicleId, { workshop: "<b>Joe</b>", notes: "Private" }),
    ],
  });
  await button(page, "Mark as sold").click();
  await dialogButton(page, "Mark as sold").click();
  await expect(text(page, "No vehicles yet")).toBeVisible();
  await button(page, "1 sold vehicle").click();
  await button(page, /B1A · Sold/).click();
  await expectAccessible(page);

  await button(page, "Share service history").click();
  const plain = String(await download(page, "Share"));
  expect(plain).toContain("&lt;b&gt;Joe");
  expect(plain).not.toMatch(/Rp|Private/);
  await button(page, "Share service history").click();
  await page.getByRole("switch", { name: "Include costs" }).click();
  expect(String(await download(page, "Share"))).toContain("Rp235,000");

  await button(page, "Move back to the Garage").click();
  await goBack(page);
  await expect(text(page, "Tax · 20 days")).toBeVisible();
  await button(page, "Settings").click();
  const files = unzipSync(await download(page, /^Download my data/));
  expect(String(Buffer.from(files["services.csv"]))).toContain("Private");
});

test("a service on a vehicle that was deleted elsewhere can be moved to another", async ({
  server,
  person,
}) => {
  const owner = await openVehicle(server, person, {
    vehicle: [
      vehicle,
      aVehicle({ make: "Yamaha", model: "NMAX", plate: "D2B" }),
    ],
  });
  const { page } = owner;
  await owner.goOffline();
  await button(page, "Service").click();
  await field(page, "Component").fill("Chain set");
  await button(page, "Save").click();
  await expectToast(page, "Service saved");
  await goBack(page);
  const deletedAt = new Date().toISOString();
  await pushRecords(owner, { vehicle: [{ id: vehicleId, deletedAt }] });
  await owner.goOnline();
  await button(page, "Review").click();
  await expect(
    text(page, "Its vehicle was deleted on another device."),
  ).toBeVisible();
  await button(page, "Move").click();
  await dialogButton(page, "D2B · Yamaha NMAX").click();
  await expect(text(page, "Nothing needs attention")).toBeVisible();
  await goBack(page);
  await expect(button(page, /^Yamaha NMAX/)).toContainText("41,200 km");
});

test("a first sync that fails says so, until a later one gets through", async ({
  server,
  person,
}) => {
  const account = await server.signIn();
  await pushRecords(account, { vehicle: [vehicle] });
  const { page, context } = await person({
    email: account.email,
    path: "/health",
  });
  await context.route("**/sync/garage", (route) => route.abort());
  await page.goto(`/vehicle/${vehicleId}`);
  await expect(
    text(page, /^The rest of your records will arrive/),
  ).toBeVisible();
  await expect(text(page, "Nothing here")).toBeHidden();
  await page.goto("/");
  await expect(text(page, "Could not load your vehicles")).toBeVisible();
  await expect(button(page, "Retry")).toBeVisible();
  await context.unrouteAll();
  await expect(button(page, /^Honda Vario/)).toBeVisible();
});

import type { Page } from "@playwright/test";
import { button, choice, expect, field } from "../support/test";

interface VehicleEntry {
  type?: "Car" | "Motorcycle";
  make?: string;
  model?: string;
  plate?: string;
  odometer?: string;
  taxDueDate?: string;
  stnkExpiryDate?: string;
}

/** From the Garage to a filled Vehicle Form. */
export async function fillVehicle(page: Page, entry: VehicleEntry = {}) {
  const {
    type = "Motorcycle",
    make = "Honda",
    model = "Vario 125",
    plate = "b 1234 xyz",
    odometer = "12000",
  } = entry;
  await button(page, "Add vehicle").click();
  await choice(page, type).click();
  await field(page, "Make").fill(make);
  await field(page, "Model").fill(model);
  await field(page, "Year").fill("2022");
  await field(page, "Plate").fill(plate);
  await field(page, "Starting odometer").fill(odometer);
  if (entry.taxDueDate)
    await field(page, "Tax due date").fill(entry.taxDueDate);
  if (entry.stnkExpiryDate)
    await field(page, "STNK expiry date").fill(entry.stnkExpiryDate);
}

/** From the Garage to the new vehicle's Detail. Gives its id. */
export async function addVehicle(page: Page, entry: VehicleEntry = {}) {
  await fillVehicle(page, entry);
  await button(page, "Save").click();
  await expect(button(page, "Edit vehicle")).toBeVisible();
  return new URL(page.url()).pathname.split("/").at(-1)!;
}

export const goBack = (page: Page) => button(page, "Back").click();

/** On the Odometer Log. */
export async function logReading(page: Page, km: string) {
  await field(page, "New reading").fill(km);
  await button(page, "Save reading").click();
}

export const serviceItem = (page: Page, number: number) =>
  page.getByRole("group", { name: `Item ${number}` });

/** From Vehicle Detail to a filled Service Form. */
export async function fillService(
  page: Page,
  items: [component: string, cost: string][],
  odometer?: string,
) {
  await button(page, "Service").click();
  if (odometer) await field(page, "Odometer").fill(odometer);
  for (const [index, [component, cost]] of items.entries()) {
    if (index > 0) await button(page, "Add item").click();
    await serviceItem(page, index + 1)
      .getByLabel("Component")
      .fill(component);
    await serviceItem(page, index + 1)
      .getByLabel("Cost")
      .fill(cost);
  }
}

/** From Vehicle Detail and back to it. */
export async function addService(...entry: Parameters<typeof fillService>) {
  const [page] = entry;
  await fillService(...entry);
  await button(page, "Save").click();
  await expect(button(page, "Edit vehicle")).toBeVisible();
}

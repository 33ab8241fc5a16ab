import { aTrip, aVehicle } from "@/core/sync/testing/samples";
import { windingRide } from "@/core/trips/testing/rides";
import { addVehicle, goBack } from "./steps/garage";
import { pushRecords } from "./steps/records";
import { attachGps, walk } from "./steps/trips";
import {
  button,
  dialogButton,
  expect,
  expectAccessible,
  expectToast,
  field,
  tab,
  test,
  text,
} from "./support/test";

test("check 8: a 2 km walk is saved with its route, and adds a reading of 13,102", async ({
  person,
}) => {
  const { page } = await person();
  await attachGps(page);
  await addVehicle(page, { odometer: "13100" });
  await goBack(page);
  await tab(page, "Trips").click();
  await expect(
    text(page, "Recording runs only while the app is open."),
  ).toBeVisible();
  await button(page, "Start").click();
  await walk(page, 0, 2000);
  await expect(text(page, "2 km")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Stop").evaluate((stop: HTMLElement) => [
    stop.click(),
    stop.click(),
  ]);
  await field(page, "Title").fill("Morning walk");
  await expect(page.getByLabel("Title", { exact: true })).toHaveCount(1);
  await field(page, "Start odometer").fill("131000");
  await button(page, "Save").click();
  await dialogButton(page, "Correct it").click();
  await field(page, "Start odometer").fill("13100");
  await expectAccessible(page);
  await button(page, "Save").click();

  await expect(
    page.getByRole("heading", { name: "Morning walk" }),
  ).toBeVisible();
  await expect(text(page, "2 km")).toBeVisible();
  await expect(text(page, /^2[45]:\d\d$/).first()).toBeVisible();
  await expect(page.getByRole("img", { name: "Route" })).toBeVisible();
  await expectAccessible(page);
  await goBack(page);
  await expect(text(page, / · 2[4-6] min$/)).toBeVisible();
  await tab(page, "Garage").click();
  await expect(text(page, "13,102 km")).toBeVisible();
});

test("check 9: with location denied, the Recorder explains and Start is disabled", async ({
  person,
}) => {
  const { page, context } = await person();
  await context.grantPermissions([]);
  await tab(page, "Trips").click();
  await expect(text(page, /Location is turned off for Garasi/)).toBeVisible();
  await expect(button(page, "Open Settings")).toBeVisible();
  await expect(button(page, "Start")).toBeDisabled();
});

test("a trip that a crash cut short reopens paused and goes on; a short one asks to be discarded", async ({
  person,
}) => {
  const { page } = await person({ path: "/trips" });
  await attachGps(page);
  await button(page, "Start").click();
  await walk(page, 0, 50);
  await button(page, "Stop").click();
  await expect(text(page, "Discard?")).toBeVisible();
  await dialogButton(page, "Discard").click();

  await button(page, "Start").click();
  await walk(page, 0, 1200);
  await expect(text(page, "1.2 km")).toBeVisible();
  await page.goto("/");
  await tab(page, "Trips, unfinished trip").click();
  await expect(text(page, "Paused")).toBeVisible();
  await expect(text(page, "1.2 km")).toBeVisible();
  await button(page, "Resume").click();
  await walk(page, 5000, 5300);
  await expect(text(page, "1.5 km")).toBeVisible();

  await page.evaluate("arriveAt(-6.1, 106.8, 1, 2000)");
  await page.evaluate("arriveAt(-6.1, 106.8, 10, 2000)");
  await expect(text(page, "Not recording")).toBeVisible();
  await expect(button(page, "Open Settings")).toBeVisible();
});

test("check 10: a shared trip appears at the top of a second user's feed", async ({
  person,
}) => {
  const [ana, budi] = await Promise.all([
    person({ name: "Ana", path: "/trips" }),
    person({ name: "Budi", path: "/story" }),
  ]);
  const vehicle = aVehicle();
  await pushRecords(ana, {
    vehicle: [vehicle],
    trip: [aTrip(vehicle.id, { points: windingRide(600) })],
  });
  await ana.page.getByRole("button", { name: /Puncak/ }).click();
  await button(ana.page, "Share as Story").click();
  await field(ana.page, "Caption").fill("Mist all the way <b>up</b>");
  await expectAccessible(ana.page);
  await button(ana.page, "Publish").click();

  const top = budi.page.getByRole("button", { name: /Puncak/ }).first();
  await expect(top).toContainText("Mist all the way <b>up</b>");
  await expectAccessible(budi.page);
  await top.click();
  await button(budi.page, "Like").click();
  await expect(text(budi.page, "1 like")).toBeVisible();
  await button(budi.page, "Report Story").click();
  await button(budi.page, "Spam or a scam").click();
  await expectToast(budi.page, "Reported");
  await button(budi.page, "Hide Ana").click();
  await dialogButton(budi.page, "Hide").click();
  await expect(text(budi.page, /Mist all the way/)).toBeHidden();
  await button(budi.page, "Hidden authors").click();
  await button(budi.page, "Show again").click();
  await expect(text(budi.page, /Mist all the way/)).toBeVisible();

  await text(ana.page, /Mist all the way/).click();
  await button(ana.page, "Delete Story").click();
  await dialogButton(ana.page, "Delete").click();
  await expect(tab(ana.page, "Stories")).toBeVisible();
  await expect(text(ana.page, /Mist all the way/)).toBeHidden();

  await tab(ana.page, "Trips").click();
  await ana.page.getByRole("button", { name: /Puncak/ }).click();
  await button(ana.page, "Edit trip").click();
  await button(ana.page, "Delete trip").click();
  await dialogButton(ana.page, "Delete").click();
  await expect(text(ana.page, "No trips yet")).toBeVisible();
});

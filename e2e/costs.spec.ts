import { monthOf } from "@/core/dates";
import { shiftMonth } from "@/core/costs/months";
import { aService, aVehicle, anExpense } from "@/core/sync/testing/samples";
import tokens from "@/src/theme/tokens.json";
import { addBudget, addExpense, costsTotal, expenseRow } from "./steps/costs";
import { pushRecords } from "./steps/records";
import { midday } from "./support/midday";
import {
  button,
  choice,
  dialogButton,
  expect,
  expectAccessible,
  expectToast,
  field,
  test,
  text,
} from "./support/test";

const rgb = (hex: string) =>
  `rgb(${[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(", ")})`;

test("check 7: fuel of 420,000 fills a budget of 500,000 to 84%, in the warning colour", async ({
  server,
  person,
}) => {
  const account = await server.signIn();
  await pushRecords(account, { vehicle: [aVehicle()] });
  const { page } = await person({
    email: account.email,
    path: "/costs",
    timezoneId: midday().timezoneId,
  });
  await expect(text(page, "No expenses recorded")).toBeVisible();

  await addBudget(page, "500.000", "Fuel");
  const bar = page.getByRole("progressbar", { name: "Fuel" });
  const expectBar = async (percent: string, colour: string) => {
    await expect(text(page, percent)).toBeVisible();
    await expect(bar.locator("div")).toHaveCSS("background-color", rgb(colour));
  };
  await addExpense(page, "300rb");
  await addExpense(page, "15000", "Parking");
  await expectBar("60%", tokens.dark.accent);
  await addExpense(page, "Rp120.000");
  await expectToast(page, "Fuel: 84% of the budget is spent.");
  await expectBar("84%", tokens.dark.warning);
  await expect(bar).toHaveAttribute("aria-valuenow", "84");
  await expect(costsTotal(page)).toHaveText("Rp435,000");
  await expectAccessible(page);

  await button(page, /^Fuel 84%/).click();
  await field(page, "Limit").fill("400000");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expectBar("105%", tokens.dark.danger);

  await button(page, /^Fuel 105%/).click();
  await choice(page, "All categories").click();
  await button(page, "Save").click();
  await expect(button(page, /^All categories 108%/)).toBeVisible();
  await expect(bar).toBeHidden();

  await button(page, "Add budget").click();
  await field(page, "Limit").fill("1jt");
  await button(page, "Save").click();
  await expect(text(page, /already has a budget/).first()).toBeVisible();
});

test("Costs follows the vehicle and the months, and an expense can be edited and deleted", async ({
  server,
  person,
}) => {
  const { timezoneId, today } = midday();
  const thisMonth = monthOf(today);
  const on = (monthsAgo: number) => ({
    date: `${shiftMonth(thisMonth, -monthsAgo)}-01`,
  });
  const [scooter, car] = [
    aVehicle(),
    aVehicle({ type: "car", model: "Avanza", plate: "D1A" }),
  ];
  const account = await server.signIn();
  await pushRecords(account, {
    vehicle: [scooter, car],
    service: [aService(scooter.id, on(1))],
    expense: [
      anExpense(scooter.id, on(0)),
      anExpense(car.id, { ...on(2), category: "toll", amountIdr: 9_000 }),
    ],
  });
  const { page } = await person({
    email: account.email,
    path: "/costs",
    timezoneId,
  });
  await expect(costsTotal(page)).toHaveText("Rp50,000");
  await button(page, "Earlier").click();
  await expect(expenseRow(page, "Service", "Rp235,000")).toContainText(
    "Engine oil",
  );

  await button(page, /^Period/).click();
  await expectAccessible(page);
  await button(page, "Last 3 months").click();
  await expect(costsTotal(page)).toHaveText("Rp294,000");
  await choice(page, "Avanza · D1A").click();
  await expect(costsTotal(page)).toHaveText("Rp9,000");

  await expenseRow(page, "Toll", "Rp9,000").click();
  await field(page, "Amount").fill("15,65");
  await button(page, "Save").click();
  await expect(text(page, /whole/i)).toBeVisible();
  await expectAccessible(page);
  await field(page, "Amount").fill("12rb");
  await field(page, "Note").fill("Cipularang");
  await button(page, "Save").click();

  await expenseRow(page, "Toll", "Rp12,000").click();
  await expect(field(page, "Note")).toHaveValue("Cipularang");
  await button(page, "Delete expense").click();
  await dialogButton(page, "Delete").click();
  await expect(text(page, "No expenses recorded")).toBeVisible();
});

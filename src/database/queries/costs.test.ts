import { beforeEach, expect, test } from "vitest";
import { aService, aVehicle, anExpense } from "@/core/sync/testing/samples";
import { deleteRecord, saveRecord, writeRecords } from "../records";
import { openTestDatabase } from "../testing/database";
import { saveBudget } from "./budgetWrites";
import { listBudgets, listExpenses, readExtent, readSummary } from "./costs";

const [scooter, car] = [aVehicle(), aVehicle()];
const MARCH = { from: "2026-03", to: "2026-03" };

beforeEach(async () => {
  await openTestDatabase();
  for (const vehicle of [scooter, car]) await saveRecord("vehicle", vehicle);
  await saveRecord("service", aService(scooter.id));
  for (const expense of [
    anExpense(scooter.id, { date: "2026-02-28", amountIdr: 1 }),
    anExpense(scooter.id, { date: "2026-03-01", amountIdr: 400_000 }),
    anExpense(scooter.id, { date: "2026-03-31", amountIdr: 20_000 }),
    anExpense(scooter.id, { date: "2026-04-01", amountIdr: 2 }),
    anExpense(car.id, { date: "2026-03-10", amountIdr: 1_000_000_000 }),
  ])
    await saveRecord("expense", expense);
});

test("a summary counts its months to the day, services included", async () => {
  const summary = await readSummary(scooter.id, MARCH);
  expect(summary).toMatchObject({
    totalIdr: 655_000,
    count: 3,
    byCategory: [
      { category: "fuel", totalIdr: 420_000 },
      { category: "service", totalIdr: 235_000 },
    ],
  });
  expect(summary.byMonth.slice(-3)).toEqual([
    { month: "2026-01", totalIdr: 0, inRange: false },
    { month: "2026-02", totalIdr: 1, inRange: false },
    { month: "2026-03", totalIdr: 655_000, inRange: true },
  ]);
  expect((await readSummary(null, MARCH)).totalIdr).toBe(1_000_655_000);
  expect(await readExtent(null)).toEqual({ from: "2026-02", to: "2026-04" });
});

test("a deleted vehicle's expenses leave the sums", async () => {
  await deleteRecord("vehicle", car.id);
  expect((await readSummary(null, MARCH)).totalIdr).toBe(655_000);
  expect(await readExtent(car.id)).toBeNull();
});

test("pages neither skip nor repeat expenses that were saved in one instant", async () => {
  await writeRecords(
    Array.from({ length: 9 }, () => ({
      entity: "expense",
      row: anExpense(car.id),
    })),
  );
  const filter = { vehicleId: null, range: MARCH };
  const all = await listExpenses(filter, null, 100);
  const paged = [];
  while (paged.length < all.length)
    paged.push(...(await listExpenses(filter, paged.at(-1) ?? null, 4)));
  expect(paged).toEqual(all);
  expect(all.slice(0, 3)).toMatchObject([
    { date: "2026-03-31", items: null },
    { date: "2026-03-10" },
    { date: "2026-03-05", items: [{ component: "Engine oil" }, {}] },
  ]);
});

const fuel = {
  vehicleId: scooter.id,
  month: "2026-03",
  category: "fuel",
  limitIdr: 500_000,
} as const;

test("a budget counts its own vehicle, month and category", async () => {
  for (const category of ["fuel", "all", "wash"] as const)
    await saveBudget({ ...fuel, category });
  expect(await listBudgets(null, "2026-03")).toMatchObject([
    { category: "all", spentIdr: 655_000 },
    { category: "fuel", spentIdr: 420_000 },
    { category: "wash", spentIdr: 0 },
  ]);
  expect(await listBudgets(car.id, "2026-03")).toEqual([]);
});

test("there is one budget a vehicle, month and category, and an edit can move it", async () => {
  await saveBudget(fuel);
  await expect(saveBudget(fuel)).rejects.toMatchObject({
    code: "budgetExists",
  });

  const [shown] = await listBudgets(null, "2026-03");
  await saveBudget({ ...fuel, limitIdr: 600_000 }, shown);
  await saveBudget({ ...fuel, month: "2026-04" }, shown);
  expect(await listBudgets(null, "2026-03")).toEqual([]);
  expect(await listBudgets(null, "2026-04")).toMatchObject([{ spentIdr: 2 }]);
  await saveBudget(fuel);
  expect(await listBudgets(null, "2026-03")).toHaveLength(1);
});

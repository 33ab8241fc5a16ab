import type { Page } from "@playwright/test";
import { button, choice, expect, field, tab } from "../support/test";

export const costsTotal = (page: Page) => page.getByTestId("costs-total");

/** An expense in a list, such as `expenseRow(page, "Service", "Rp235,000")`. */
export const expenseRow = (page: Page, category: string, amount: string) =>
  button(page, new RegExp(`^${category} \\d.* ${amount}$`));

async function fillAndSave(
  page: Page,
  label: string,
  amount: string,
  category: string,
) {
  await field(page, label).fill(amount);
  await choice(page, category).click();
  await button(page, "Save").click();
  await expect(field(page, label)).toBeHidden();
}

/** From any tab, for the first vehicle. Ends on Costs. */
export async function addExpense(
  page: Page,
  amount: string,
  category = "Fuel",
) {
  await tab(page, "Costs").click();
  await button(page, "Add expense").click();
  await fillAndSave(page, "Amount", amount, category);
}

/** From any tab, for the first vehicle and the month on screen. Ends on Costs. */
export async function addBudget(
  page: Page,
  limit: string,
  category = "All categories",
) {
  await tab(page, "Costs").click();
  await button(page, "Add budget").click();
  await fillAndSave(page, "Limit", limit, category);
}

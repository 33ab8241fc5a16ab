import type { Page } from "@playwright/test";
import type { NewCommunity } from "@/core/communities/community";
import type { ActionOptions } from "@/core/communities/actionOptions";
import type { Application } from "@/core/communities/requests";
import { membershipAction } from "@/core/communities/actionRoutes";
import { createCommunity, joinCommunity } from "@/core/communities/routes";
import type { Account } from "../support/server";
import { button, expect, field, tab, text } from "../support/test";

// Over HTTP, for tests that are about something else.

export const foundClub = (admin: Account, settings?: Partial<NewCommunity>) =>
  admin.call(createCommunity, { body: { name: "Vario Riders", ...settings } });

export const applyTo = (
  person: Account,
  { id }: { id: string },
  details?: Partial<Application>,
) =>
  person.call(joinCommunity, {
    params: { id },
    body: { name: person.user.displayName, ...details },
  });

export async function admit(
  admin: Account,
  person: Account,
  club: { id: string },
  body: ActionOptions = {},
) {
  const { id } = await applyTo(person, club);
  return admin.call(membershipAction("approve"), { params: { id }, body });
}

// On screen.

/** From any tab. */
export async function openClub(page: Page, name: string) {
  await tab(page, "Communities").click();
  await field(page, "Search by name or city").fill(name);
  // Rows move until the search has answered, and other tests' communities are among them.
  await expect(button(page, /\d members?/)).toHaveCount(1);
  await button(page, new RegExp(`^${name}`)).click();
}

const STORED_VALUES = `new Promise((resolve) => {
  indexedDB.open("keyval-store").onsuccess = ({ target: { result: db } }) => {
    db.transaction("keyval").objectStore("keyval").getAll().onsuccess = ({ target }) =>
      resolve(JSON.stringify(target.result.filter((saved) => saved?.data?.items)));
    db.close();
  };
})`;

/** Resolves once the device has stored an active membership. */
export async function membershipKept(page: Page) {
  await page.goto("/community");
  await button(page, /^Membership card of /).waitFor();
  await expect
    .poll(() => page.evaluate(STORED_VALUES))
    .toContain('"status":"active"');
}

/** From Community Detail. */
export async function sendRequest(page: Page) {
  await button(page, "Join").click();
  await button(page, "Send request").click();
  await expect(text(page, "Pending")).toBeVisible();
}

/** From Community Detail. */
export async function openAdmin(page: Page, view = "Requests") {
  await button(page, /^Community Admin/).click();
  await tab(page, view).click();
}

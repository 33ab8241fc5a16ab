import { expect, expectAccessible, tab, test } from "./support/test";

test("the installed web app reloads with no network, in the device's language", async ({
  person,
}) => {
  const { page, goOffline } = await person({ locale: "id-ID" });
  await expect(tab(page, "Garasi")).toHaveAttribute("aria-selected", "true");
  await expectAccessible(page);
  await goOffline();
  await page.reload();
  await tab(page, "Biaya").click();
  await expect(
    page.getByRole("heading", { name: "Biaya", exact: true }),
  ).toBeVisible();
});

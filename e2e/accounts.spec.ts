import { askForCode, enterCode } from "./steps/accounts";
import { freshEmail } from "./support/server";
import {
  button,
  expect,
  expectAccessible,
  field,
  tab,
  test,
  text,
} from "./support/test";

test("a new person signs in with a code, gives a name once, and opens the app offline", async ({
  visitor,
  server,
}) => {
  const { page, goOffline } = await visitor();
  const email = freshEmail();
  await field(page, "E-mail").fill("ana@example");
  await button(page, "Send code").click();
  await expect(
    text(page, "Enter an e-mail address like name@example.com."),
  ).toBeVisible();
  await expectAccessible(page);

  const code = await askForCode(
    page,
    server,
    email,
    ` ${email.toUpperCase()} `,
  );
  await expect(text(page, /The code appears in its terminal/)).toBeVisible();
  // The phone closes the app while its owner reads the mail.
  await page.reload();
  await enterCode(page, code === "000000" ? "000001" : "000000");
  await expect(text(page, "This code is wrong or has expired.")).toBeVisible();
  await expectAccessible(page);
  await enterCode(page, code);

  await field(page, "Your name").fill("Ana");
  await expectAccessible(page);
  await button(page, "Continue").click();
  await expect(tab(page, "Garage")).toBeVisible();

  await goOffline();
  await page.reload();
  await expect(tab(page, "Garage")).toBeVisible();
});

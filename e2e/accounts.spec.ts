import { deleteMe, getMe, listDevices, signOut } from "@/core/accounts/routes";
import { askForCode, enterCode, signIn, signUp } from "./steps/accounts";
import { admit, foundClub } from "./steps/communities";
import { addPhotos, jpegFile } from "./steps/media";
import { membershipAction } from "@/core/communities/actionRoutes";
import { freshEmail } from "./support/server";
import {
  button,
  choice,
  dialogButton,
  expect,
  expectAccessible,
  expectToast,
  field,
  tab,
  test,
  text,
} from "./support/test";

test("a new person signs in with a code, is asked a name only when it is needed, and opens the app offline", async ({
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

  await expect(text(page, "No vehicles yet")).toBeVisible();

  await page.goto("/community/new");
  await field(page, "Your name").fill("Ana");
  await expectAccessible(page);
  await button(page, "Continue").click();
  await expect(field(page, "City")).toBeVisible();

  await goOffline();
  await page.goto("/");
  await expect(tab(page, "Garage")).toBeVisible();
});

test("profile and garage settings follow the person; language and theme stay with the device", async ({
  person,
}) => {
  const { page, email } = await person({ path: "/settings" });
  await button(page, /^Ana/).click();
  await addPhotos(page, await jpegFile());
  await field(page, "Your name").fill("Ana Wijaya");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(button(page, /^Ana Wijaya/)).toBeVisible();

  await choice(page, "30").click();
  await choice(page, "Miles").click();
  await choice(page, "Light").click();
  await expectAccessible(page);
  await choice(page, "Indonesia").click();
  await expect(text(page, "Pengaturan")).toBeVisible();

  const second = await person({ email, path: "/settings" });
  await expect(choice(second.page, "Miles")).toBeChecked();
  await expect(choice(second.page, "30")).toBeChecked();
  await expect(choice(second.page, "Light")).not.toBeChecked();
  await expect(button(second.page, /^Ana Wijaya/).locator("img")).toBeVisible();
});

test("a person moves their account to a new address, and their other device follows", async ({
  person,
  server,
}) => {
  const { page, email: old } = await person({ path: "/settings" });
  const laptop = await person({ email: old, path: "/settings" });
  const taken = (await server.signIn()).email;
  async function send(email: string) {
    const code = server.nextCode(email);
    await field(page, "New address").fill(email);
    await button(page, "Send code").click();
    await expect(field(page, "Code")).toBeVisible();
    return code;
  }
  await button(page, "Change e-mail address").click();
  await enterCode(page, await send(taken));
  await expect(
    text(page, /^This address already has an account/),
  ).toBeVisible();
  await expectAccessible(page);

  const email = freshEmail();
  await button(page, "Use another address").click();
  const code = await send(email);
  await page.reload();
  await enterCode(page, code);
  await expectToast(page, `You now sign in with ${email}`);
  await expect(text(laptop.page, email)).toBeVisible();
});

test("signing out asks before losing a change, and leaves nothing on the device", async ({
  person,
  server,
}) => {
  const { page, email, user, goOffline, goOnline } = await person({
    path: "/settings",
  });
  await goOffline();
  await choice(page, "Miles").click();
  await expect(choice(page, "Miles")).toBeChecked();
  await button(page, "Sign out").click();
  await expect(text(page, "1 change has not synced")).toBeVisible();
  await dialogButton(page, "Sign out anyway").click();
  await expect(field(page, "E-mail")).toHaveValue("");
  const stored = () =>
    page.evaluate(async () =>
      JSON.stringify([{ ...localStorage }, await caches.keys()]),
    );
  await expect.poll(stored).not.toMatch(new RegExp(`${user.id}|${email}`));

  await goOnline();
  await signIn(page, server, email);
  await button(page, "Settings").click();
  await expect(choice(page, "Kilometres")).toBeChecked();

  // With a connection the change is sent first, so there is nothing to lose.
  await choice(page, "Miles").click();
  await expect(choice(page, "Miles")).toBeChecked();
  await button(page, "Sign out").click();
  await dialogButton(page, "Sign out").click();
  await signIn(page, server, email);
  await button(page, "Settings").click();
  await expect(choice(page, "Miles")).toBeChecked();
});

test("a device that is signed out from another returns to Sign-in, and loses nothing", async ({
  person,
  server,
}) => {
  const phone = await person({ path: "/settings" });
  await phone.goOffline();
  await choice(phone.page, "Miles").click();

  const laptop = await person({
    email: phone.email,
    path: "/settings/devices",
  });
  await expect(text(laptop.page, "This device")).toBeVisible();
  await expectAccessible(laptop.page);
  await button(laptop.page, "Sign out Unnamed device").click();
  await dialogButton(laptop.page, "Sign out").click();
  await expect(text(laptop.page, "Unnamed device")).toHaveCount(1);

  await phone.goOnline();
  await expect(field(phone.page, "E-mail")).toHaveValue(phone.email);
  await expect(text(phone.page, /signed out from another one/)).toBeVisible();
  await signIn(phone.page, server, phone.email);
  await expect(tab(phone.page, "Garage")).toBeVisible();
  expect((await laptop.call(listDevices)).items[1]?.name).toMatch(/^Chrome · /);
  await laptop.page.goto("/settings");
  await expect(choice(laptop.page, "Miles")).toBeChecked();
});

test("whoever signs in next starts in their own Garage, and a deleted account's device says why it is empty", async ({
  person,
  server,
}) => {
  const { page, call } = await person({ path: "/community/new" });
  await expect(field(page, "City")).toBeVisible();
  await call(signOut);
  const budi = await server.signIn({ name: "Budi" });
  await signIn(page, server, budi.email);
  await expect(text(page, "No vehicles yet")).toBeVisible();

  await button(page, "Add vehicle").last().click();
  await budi.call(deleteMe);
  await expect(text(page, /^Your account was deleted, and/)).toBeVisible();
  await signUp(page, server);
  await expect(text(page, "No vehicles yet")).toBeVisible();
});

test("a sole admin names a successor, then deletes the account", async ({
  person,
  server,
}) => {
  const ana = await person({ path: "/settings" });
  const club = await foundClub(ana);
  const successor = await admit(
    ana,
    await server.signIn({ name: "Budi" }),
    club,
  );
  const { page } = ana;
  await button(page, "Delete account").click();
  await expect(button(page, "Delete account")).toBeDisabled();
  await expectAccessible(page);
  await button(page, club.name).click();
  await expect(page).toHaveURL(/\/admin/);
  await ana.call(membershipAction("promote"), {
    params: { id: successor.id },
    body: {},
  });
  await button(page, "Back").click();

  await button(page, "Delete account").click();
  await dialogButton(page, "Delete").click();
  await expect(field(page, "E-mail")).toHaveValue("");
  await expect(ana.call(getMe)).rejects.toMatchObject({ code: "unauthorized" });
  await signUp(page, server, { email: ana.email });
  await expect(tab(page, "Garage")).toBeVisible();
});

test("a forgotten tab does not sign the device out with its old token", async ({
  person,
}) => {
  const {
    page: forgotten,
    context,
    call,
  } = await person({ path: "/settings", serviceWorkers: "block" });
  await expect(button(forgotten, /^Ana/)).toBeVisible();
  const current = await context.newPage();
  /** Opens the device list with an access token that has run out. */
  async function refreshIn(page: typeof current) {
    await page.route(
      "/me/devices",
      (route) => route.fulfill({ status: 401, json: { code: "unauthorized" } }),
      { times: 1 },
    );
    // The list shows from memory the second time, before the token is renewed.
    const renewed = page.waitForResponse(
      (answer) => answer.url().endsWith("/me/devices") && answer.ok(),
    );
    await button(page, /^Devices/).click();
    await renewed;
    await expect(text(page, /^Signed in /)).toBeVisible();
    await button(page, "Back").click();
  }
  await current.goto("/settings");
  await refreshIn(current);
  await refreshIn(current);
  await current.close();

  await button(forgotten, "Use it here").click();
  await refreshIn(forgotten);
  expect((await call(listDevices)).items).toHaveLength(1);
});

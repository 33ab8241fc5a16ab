import type { Page } from "@playwright/test";
import {
  addPasskey,
  PASSKEY_REDIRECT,
  requestNewPasskey,
  requestPasskeySignIn,
  showPasskeyPage,
  verifyPasskey,
} from "@/core/accounts/passkeys";
import { routeUrl } from "@/core/route";
import { pkce } from "@/server/accounts/testing/authenticator";
import {
  button,
  dialogButton,
  expect,
  expectAccessible,
  test,
  text,
} from "./support/test";

async function plugInAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("WebAuthn.enable");
  await devTools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test("a passkey is added, signs in, and stops working once removed", async ({
  person,
}) => {
  const { page } = await person({ path: "/settings/passkeys" });
  await plugInAuthenticator(page);
  async function signOutAndUsePasskey() {
    await page.goto("/settings");
    await button(page, "Sign out").click();
    await dialogButton(page, "Sign out").click();
    await button(page, "Use a passkey").click();
  }

  await expect(text(page, "No passkeys yet")).toBeVisible();
  await button(page, "Add a passkey").click();
  await expect(text(page, /^Added /)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Add a passkey").click();
  await expect(
    text(page, "This device already has a passkey for your account."),
  ).toBeVisible();

  await signOutAndUsePasskey();
  await button(page, "Settings").click();
  await button(page, /^Passkeys/).click();
  await expect(text(page, /^Last used /)).toBeVisible();
  await button(page, /^Remove /).click();
  await dialogButton(page, "Remove").click();
  await expect(text(page, "No passkeys yet")).toBeVisible();

  await signOutAndUsePasskey();
  await expect(text(page, /This passkey was removed/)).toBeVisible();
});

test("the page that a phone opens makes a passkey, and signs in with it", async ({
  visitor,
  server,
}) => {
  const ana = await server.signIn();
  const { page } = await visitor({ path: "/health" });
  await plugInAuthenticator(page);
  // This browser has no app to open, so the test reads the link in its place.
  await page.addInitScript(() =>
    addEventListener(
      "click",
      (event) =>
        event.target instanceof HTMLAnchorElement && event.preventDefault(),
    ),
  );

  /** What the phone's app does around the page. */
  async function visit(
    begin: typeof requestNewPasskey | typeof requestPasskeySignIn,
  ) {
    const { codeVerifier, codeChallenge } = pkce();
    const { challenge } = await ana.call(begin, { body: { codeChallenge } });
    const query = {
      challenge,
      code_challenge: codeChallenge,
      redirect_uri: PASSKEY_REDIRECT,
      state: "s1",
    };
    await page.goto(routeUrl(showPasskeyPage, { query }));
    await button(page, "Continue").click();
    const link = await page
      .getByRole("link", { name: "Return to Garasi" })
      .getAttribute("href");
    expect(link).toMatch(`${PASSKEY_REDIRECT}?state=s1&`);
    const answer = new URL(link!).searchParams;
    return {
      challenge,
      codeVerifier,
      credential: JSON.parse(answer.get("code")!),
      error: answer.get("error"),
    };
  }

  await ana.call(addPasskey, { body: await visit(requestNewPasskey) });
  await expectAccessible(page);
  expect((await visit(requestNewPasskey)).error).toBe("passkeyExists");
  const { user } = await ana.call(verifyPasskey, {
    body: await visit(requestPasskeySignIn),
  });
  expect(user).toEqual(ana.user);
});

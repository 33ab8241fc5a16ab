import type { Page } from "@playwright/test";
import { freshEmail, type RunningServer } from "../support/server";
import { button, field } from "../support/test";

export async function askForCode(
  page: Page,
  server: RunningServer,
  email: string,
  typed = email,
) {
  const code = server.nextCode(email);
  await field(page, "E-mail").fill(typed);
  await button(page, "Send code").click();
  return code;
}

/** The sixth digit sends it. */
export const enterCode = (page: Page, code: string) =>
  field(page, "Code").fill(code);

/** From the Sign-in screen, for a person who has an account. */
export const signIn = async (
  page: Page,
  server: RunningServer,
  email: string,
) => enterCode(page, await askForCode(page, server, email));

/** From the Sign-in screen, for a new person, who has no name yet. Answers with their address. */
export async function signUp(
  page: Page,
  server: RunningServer,
  { email = freshEmail() } = {},
) {
  await signIn(page, server, email);
  return email;
}

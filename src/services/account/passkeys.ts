import {
  addPasskey,
  requestNewPasskey,
  requestPasskeySignIn,
  verifyPasskey,
} from "@/core/accounts/passkeys";
import { parseOrRefuse } from "@/core/problems/fromIssue";
import { currentLanguage } from "@/src/i18n";
import { askAuthenticator } from "@/src/platform/authenticator";
import { deviceName } from "@/src/platform/deviceName";
import { beginSession } from "@/store/session";
import { api, serverUrl } from "../api/client";

async function answerTo(
  request: typeof requestNewPasskey | typeof requestPasskeySignIn,
) {
  const answer = await askAuthenticator({
    origin: serverUrl(),
    language: currentLanguage(),
    begin: (codeChallenge) => api(request, { body: { codeChallenge } }),
  });
  return answer && { ...answer, deviceName: deviceName() };
}

export async function signInWithPasskey(): Promise<void> {
  const answer = await answerTo(requestPasskeySignIn);
  if (!answer) return;
  beginSession(
    await api(verifyPasskey, {
      body: parseOrRefuse(verifyPasskey.body, answer),
    }),
  );
}

/** Answers false if the person backs out. */
export async function createPasskey(): Promise<boolean> {
  const answer = await answerTo(requestNewPasskey);
  if (!answer) return false;
  await api(addPasskey, { body: parseOrRefuse(addPasskey.body, answer) });
  return true;
}

import { getServerInfo, requestCode, verifyCode } from "@/core/accounts/routes";
import { linkAt } from "@/core/links/routes";
import { Problem } from "@/core/problems";
import { currentLanguage } from "@/src/i18n";
import { deviceName } from "@/src/platform/deviceName";
import { usePreferences } from "@/store/preferences";
import { beginSession, useSession } from "@/store/session";
import { awaitCode, stopAwaitingCode } from "@/store/signIn";
import { api } from "../api/client";

/** The server answers only once the mail has left, which may take 45 s. */
export const WAIT_FOR_MAIL = { timeoutMs: 55_000 };

const linkCode = () => linkAt(usePreferences.getState().returnTo ?? "")?.code;

export async function sendCode(email: string): Promise<void> {
  const body = { email, language: currentLanguage(), invite: linkCode() };
  await api(requestCode, { body }, WAIT_FOR_MAIL);
  awaitCode(email);
}

export async function signInWithCode(body: {
  email: string;
  code: string;
}): Promise<void> {
  const { user, revoked } = useSession.getState();
  const formerAccount =
    user?.email === body.email && !revoked
      ? { id: user.id, createdAt: user.createdAt }
      : undefined;
  beginSession(
    await api(verifyCode, {
      body: {
        ...body,
        deviceName: deviceName(),
        formerAccount,
        invite: linkCode(),
      },
    }),
  );
  stopAwaitingCode();
}

/** Keeps the address only if a Garasi server answers there. */
export async function chooseServer(serverUrl: string): Promise<void> {
  const before = usePreferences.getState().serverUrl;
  usePreferences.setState({ serverUrl });
  try {
    getServerInfo.response.parse(
      await api(getServerInfo, undefined, { timeoutMs: 8000 }),
    );
  } catch (cause) {
    usePreferences.setState({ serverUrl: before });
    throw new Problem("noServerThere", {}, { cause });
  }
}

import {
  getServerInfo,
  requestCode,
  updateMe,
  verifyCode,
} from "@/core/accounts/routes";
import { CODE_MINUTES } from "@/core/accounts/user";
import { MINUTE_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import type { RouteInput } from "@/core/route";
import { currentLanguage } from "@/src/i18n";
import { deviceName } from "@/src/platform/deviceName";
import { usePreferences } from "@/store/preferences";
import { beginSession, useSession } from "@/store/session";
import { useSignIn } from "@/store/signIn";
import { api } from "../api/client";

export async function sendCode(email: string): Promise<void> {
  await api(requestCode, { body: { email, language: currentLanguage() } });
  useSignIn.setState({
    awaited: { email, until: Date.now() + CODE_MINUTES * MINUTE_MS },
  });
}

export const stopAwaitingCode = (): void =>
  void useSignIn.setState({ awaited: null });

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
      body: { ...body, deviceName: deviceName(), formerAccount },
    }),
  );
  stopAwaitingCode();
}

export async function saveProfile(
  body: RouteInput<typeof updateMe>["body"],
): Promise<void> {
  const user = await api(updateMe, { body });
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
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

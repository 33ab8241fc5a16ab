import {
  changeEmail,
  requestEmailChange,
  updateMe,
} from "@/core/accounts/routes";
import type { User } from "@/core/accounts/user";
import type { RouteInput } from "@/core/route";
import { currentLanguage } from "@/src/i18n";
import { useSession } from "@/store/session";
import { awaitCode } from "@/store/signIn";
import { api } from "../api/client";
import { WAIT_FOR_MAIL } from "./signIn";

const showUser = (user: User): void => void useSession.setState({ user });

export const saveProfile = (body: RouteInput<typeof updateMe>["body"]) =>
  api(updateMe, { body }).then(showUser);

export async function sendEmailCode(email: string): Promise<void> {
  const body = { email, language: currentLanguage() };
  await api(requestEmailChange, { body }, WAIT_FOR_MAIL);
  awaitCode(email, useSession.getState().user?.id);
}

export const saveEmail = (body: RouteInput<typeof changeEmail>["body"]) =>
  api(changeEmail, { body }).then(showUser);

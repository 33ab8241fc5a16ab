import { PASSKEY_REDIRECT } from "@/core/accounts/passkeys";

/** Android also hands the passkey page's redirect to the router, where it names no screen. */
export const redirectSystemPath = ({
  path,
}: {
  path: string;
}): string | null => (path.startsWith(PASSKEY_REDIRECT) ? null : path);

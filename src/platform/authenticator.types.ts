import type { PasskeyAttempt } from "@/core/accounts/passkeys";
import type { Language } from "@/core/problems";

export interface AuthenticatorRequest {
  /** The server's origin, which its passkeys belong to. */
  origin: string;
  language: Language;
  begin: (codeChallenge: string) => Promise<PasskeyAttempt>;
}

export interface AuthenticatorAnswer {
  challenge: string;
  codeVerifier: string;
  credential: unknown;
}

/** Has the device make or use a passkey. Answers null if the person backs out. */
export type AskAuthenticator = (
  request: AuthenticatorRequest,
) => Promise<AuthenticatorAnswer | null>;

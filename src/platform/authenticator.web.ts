import {
  bufferToBase64URLString,
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON as CreationOptions,
  type PublicKeyCredentialRequestOptionsJSON as RequestOptions,
} from "@simplewebauthn/browser";
import { Problem } from "@/core/problems";
import type { AskAuthenticator } from "./authenticator.types";

/** The web app is already on the server's origin, so it needs no second page. */
export const askAuthenticator: AskAuthenticator = async ({ begin }) => {
  const codeVerifier = bufferToBase64URLString(
    crypto.getRandomValues(new Uint8Array(32)).buffer,
  );
  const digest = await crypto.subtle.digest(
    "SHA-256",
    new TextEncoder().encode(codeVerifier),
  );
  const { kind, challenge, options } = await begin(
    bufferToBase64URLString(digest),
  );
  try {
    const credential = await (kind === "add"
      ? startRegistration({
          optionsJSON: options as unknown as CreationOptions,
        })
      : startAuthentication({
          optionsJSON: options as unknown as RequestOptions,
        }));
    return { challenge, codeVerifier, credential };
  } catch (cause) {
    const { name } = cause as Error;
    if (name === "NotAllowedError" || name === "AbortError") return null;
    throw new Problem(
      name === "InvalidStateError" ? "passkeyExists" : "passkeyRefused",
      {},
      { cause },
    );
  }
};

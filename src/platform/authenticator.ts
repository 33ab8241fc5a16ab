import { AuthRequest } from "expo-auth-session";
import { PASSKEY_REDIRECT, showPasskeyPage } from "@/core/accounts/passkeys";
import { Problem } from "@/core/problems";
import type { AskAuthenticator } from "./authenticator.types";

export const askAuthenticator: AskAuthenticator = async ({
  origin,
  language,
  begin,
}) => {
  const request = new AuthRequest({
    clientId: "garasi",
    redirectUri: PASSKEY_REDIRECT,
    extraParams: { language },
  });
  // This call is what makes the request's PKCE pair.
  const { codeChallenge = "" } = await request.getAuthRequestConfigAsync();
  const { challenge } = await begin(codeChallenge);
  request.extraParams.challenge = challenge;

  const result = await request.promptAsync(
    { authorizationEndpoint: origin + showPasskeyPage.path },
    // The page needs no cookies, and without them iOS asks no extra question.
    { preferEphemeralSession: true },
  );
  if (result.type === "error") {
    throw new Problem(
      result.params.error === "passkeyExists"
        ? "passkeyExists"
        : "passkeyRefused",
    );
  }
  if (result.type !== "success") return null;
  return {
    challenge,
    codeVerifier: request.codeVerifier ?? "",
    credential: JSON.parse(result.params.code ?? "null") as unknown,
  };
};

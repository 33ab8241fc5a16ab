import { z } from "zod";
import { idParams, pageOf, route } from "../route";
import { deviceName } from "./routes";
import { signedInSchema } from "./user";

/** The only place that the passkey page returns to. */
export const PASSKEY_REDIRECT = "garasi://passkey";

const base64url = (max: number) =>
  z
    .string()
    .max(max)
    .regex(/^[\w-]*$/);

/** Names one attempt, and is the challenge that the authenticator signs. */
const challenge = base64url(43).length(43);

// PKCE: only the app that began an attempt can finish it, whoever else sees the redirect.
const begin = z.object({ codeChallenge: base64url(43).length(43) });
const finish = z.object({
  challenge,
  codeVerifier: z.string().min(43).max(128),
  deviceName,
});

const attemptSchema = z.object({
  kind: z.enum(["add", "signIn"]),
  challenge: z.string(),
  /** WebAuthn's options in their JSON form. */
  options: z.record(z.string(), z.unknown()),
});
export type PasskeyAttempt = z.infer<typeof attemptSchema>;

const credentialWith = <Shape extends z.ZodRawShape>(response: Shape) =>
  z.object({
    id: base64url(1400),
    rawId: base64url(1400),
    type: z.literal("public-key"),
    response: z.object({ clientDataJSON: base64url(2000), ...response }),
  });

const passkeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

export const requestPasskeySignIn = route({
  method: "POST",
  path: "/auth/passkey/request",
  summary: "Begin signing in with a passkey",
  public: true,
  body: begin,
  response: attemptSchema,
});

export const verifyPasskey = route({
  method: "POST",
  path: "/auth/passkey/verify",
  summary: "Sign in with the authenticator's answer",
  public: true,
  body: finish.extend({
    credential: credentialWith({
      authenticatorData: base64url(4000),
      signature: base64url(2000),
    }),
  }),
  response: signedInSchema,
});

export const showPasskeyPage = route({
  method: "GET",
  path: "/auth/passkey",
  summary: "The page on which a phone uses its passkey",
  public: true,
  query: z.object({
    challenge,
    code_challenge: begin.shape.codeChallenge,
    redirect_uri: z.literal(PASSKEY_REDIRECT),
    state: base64url(128),
    language: z.enum(["en", "id"]).default("en"),
  }),
});

export const requestNewPasskey = route({
  method: "POST",
  path: "/me/passkeys/request",
  summary: "Begin adding a passkey",
  body: begin,
  response: attemptSchema,
});

export const addPasskey = route({
  method: "POST",
  path: "/me/passkeys",
  summary: "Add the passkey that the authenticator made",
  body: finish.extend({
    credential: credentialWith({ attestationObject: base64url(20_000) }),
  }),
  response: passkeySchema,
});

export const listPasskeys = route({
  method: "GET",
  path: "/me/passkeys",
  summary: "The person's passkeys",
  response: pageOf(passkeySchema),
});

export const removePasskey = route({
  method: "DELETE",
  path: "/me/passkeys/:id",
  summary: "Remove a passkey",
  params: idParams,
});

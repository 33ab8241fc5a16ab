import { z } from "zod";
import { email, id, instant, mediaUrl, text } from "../fields";
import { idParams, pageOf, route } from "../route";
import {
  deviceSchema,
  displayName,
  signedInSchema,
  signInCode,
  userSchema,
} from "./user";

/** Shown in the list of signed-in devices. */
export const deviceName = text(80).optional();

/** The code of the invite or claim link that the person came by, for a server that limits sign-up. */
const invite = text(64).optional();

const language = z.enum(["en", "id"]).default("en");

export const getServerInfo = route({
  method: "GET",
  path: "/auth/info",
  summary: "What the app needs to know before anyone signs in",
  public: true,
  response: z.object({
    codeDelivery: z.enum(["mail", "terminal"]),
    /** Passkeys work only where the app reaches the server by this address. */
    passkeyOrigin: z.string().nullable(),
    sentryDsn: z.string().nullable(),
  }),
});

export const requestCode = route({
  method: "POST",
  path: "/auth/otp/request",
  summary: "Send a one-time code to an address",
  public: true,
  body: z.object({ email, language, invite }),
});

export const verifyCode = route({
  method: "POST",
  path: "/auth/otp/verify",
  summary: "Sign in with a one-time code",
  public: true,
  body: z.object({
    email,
    code: signInCode,
    deviceName,
    invite,
    /** The account whose records the device still holds, in case a restore has lost it. */
    formerAccount: z.object({ id, createdAt: instant }).optional(),
  }),
  response: signedInSchema,
});

export const refreshSession = route({
  method: "POST",
  path: "/auth/refresh",
  summary: "Exchange a refresh token for new tokens",
  public: true,
  body: z.object({ refreshToken: z.string().max(200) }),
  response: signedInSchema,
});

export const signOut = route({
  method: "POST",
  path: "/auth/sign-out",
  summary: "Sign this device out",
});

export const getMe = route({
  method: "GET",
  path: "/me",
  summary: "The signed-in person",
  response: userSchema,
});

export const updateMe = route({
  method: "PATCH",
  path: "/me",
  summary: "Change the display name or the avatar",
  body: z.object({
    displayName: displayName.optional(),
    avatarUrl: mediaUrl.nullish(),
  }),
  response: userSchema,
});

export const requestEmailChange = route({
  method: "POST",
  path: "/me/email/request",
  summary: "Send a one-time code to the address that the account is to move to",
  body: z.object({ email, language }),
});

export const changeEmail = route({
  method: "PUT",
  path: "/me/email",
  summary: "Move the account to a new address, and tell the old one",
  body: z.object({ email, code: signInCode }),
  response: userSchema,
});

export const deleteMe = route({
  method: "DELETE",
  path: "/me",
  summary: "Close the account at once, and have all its records erased",
});

export const listDevices = route({
  method: "GET",
  path: "/me/devices",
  summary: "The signed-in devices: this one, then the most recently used",
  response: pageOf(deviceSchema),
});

export const signOutDevice = route({
  method: "DELETE",
  path: "/me/devices/:id",
  summary: "Sign a device out, ending its sockets and revoking its cards",
  params: idParams,
});

import { z } from "zod";
import { requiredText } from "../fields";

export const CODE_MINUTES = 10;

export const displayName = requiredText(80);

/** Six digits, also when pasted from a mail as "123 456". */
export const signInCode = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "badCode");

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Empty until the person gives one, or joins or claims a membership. */
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  lastSeenAt: z.string(),
  current: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

import { z } from "zod";

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Empty until a new person has given one. */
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

import { createHash, randomBytes, randomUUID } from "node:crypto";
import type { SignedIn, User } from "@/core/accounts/user";
import type { Context } from "../context";
import type { Caller } from "../http/serve";

const hashToken = (token: string): string =>
  createHash("sha256").update(token).digest("base64url");
const newToken = (): string => randomBytes(32).toString("base64url");

export async function startSession(
  { db }: Context,
  user: User,
): Promise<SignedIn> {
  const accessToken = newToken();
  await db
    .insertInto("sessions")
    .values({
      id: randomUUID(),
      userId: user.id,
      accessHash: hashToken(accessToken),
    })
    .execute();
  return { accessToken, refreshToken: newToken(), user };
}

export async function findCaller(
  { db }: Context,
  accessToken: string,
): Promise<Caller | null> {
  const caller = await db
    .selectFrom("sessions")
    .select(["id as sessionId", "userId"])
    .where("accessHash", "=", hashToken(accessToken))
    .executeTakeFirst();
  return caller ?? null;
}

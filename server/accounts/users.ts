import { randomUUID } from "node:crypto";
import type { User } from "@/core/accounts/user";
import type { Context } from "../context";

export function findOrCreateUser(
  { db, now }: Context,
  email: string,
  displayName = "",
): Promise<User> {
  return db
    .insertInto("users")
    .values({
      id: randomUUID(),
      email,
      displayName,
      createdAt: new Date(now()).toISOString(),
    })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning(["id", "email", "displayName", "avatarUrl", "createdAt"])
    .executeTakeFirstOrThrow();
}

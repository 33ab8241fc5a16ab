import { randomUUID } from "node:crypto";
import type { User } from "@/core/accounts/user";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import type { Database } from "../database/types";
import type { Bus } from "../realtime/bus";

export const AVATAR = "avatar";

const USER_COLUMNS = [
  "id",
  "email",
  "displayName",
  "avatarUrl",
  "createdAt",
] as const;

export async function readUser(db: Database, id: string): Promise<User> {
  return db
    .selectFrom("users")
    .select(USER_COLUMNS)
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
}

/** Locks the account against deletion, and refuses a deleted one. Take it before a community's lock. */
export const lockUser = (trx: Database, id: string): Promise<User> =>
  trx
    .updateTable("users")
    .set({ deletedAt: null })
    .where("id", "=", id)
    .where("deletedAt", "is", null)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow(() => new Problem("unauthorized"));

/** Tells a person's devices that their name, picture or address changed. Call it after the commit. */
export const publishAccount = (bus: Bus, userId: string): void =>
  bus.publish({
    audience: { users: [userId] },
    event: { type: "account.updated" },
  });

/** Gives an account that has no name yet the one on its membership, so that nobody is asked twice. */
export async function adoptName(
  trx: Database,
  userId: string,
  name: string,
): Promise<void> {
  await trx
    .updateTable("users")
    .set({ displayName: name })
    .where("id", "=", userId)
    .where("displayName", "=", "")
    .where("deletedAt", "is", null)
    .execute();
}

export function findOrCreateUser(
  { db, now }: Context,
  email: string,
  displayName = "",
  id: string = randomUUID(),
): Promise<User> {
  return db
    .insertInto("users")
    .values({
      id,
      email,
      displayName,
      createdAt: new Date(now()).toISOString(),
    })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

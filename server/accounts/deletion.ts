import { MINUTE_MS } from "@/core/dates";
import { lockCommunitiesOf } from "../communities/access";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { deleteMedia } from "../media/holders";
import type { BusMessage } from "../realtime/bus";
import { endSessions } from "./sessions";
import { AVATAR, lockUser } from "./users";

/** Requests that were under way when the account closed have ended by then. */
const ERASE_AFTER = 10 * MINUTE_MS;

/** Runs one hook of every feature in one transaction, and publishes their messages after it. */
async function runHooks(
  context: Context,
  hook: "closeAccount" | "eraseAccount",
  userId: string,
  first: (trx: Database) => Promise<unknown>,
): Promise<void> {
  const held: BusMessage[] = [];
  const bus = {
    ...context.bus,
    publish: (message: BusMessage) => void held.push(message),
  };
  await context.db.transaction().execute(async (trx) => {
    await first(trx);
    // Communities are locked before posts and Stories, in the order that admins lock them, to avoid a deadlock.
    await lockCommunitiesOf(trx, userId);
    // In reverse, since each feature depends on those before it.
    for (const feature of context.features.toReversed()) {
      await feature[hook]?.(trx, userId, { ...context, bus });
    }
  });
  for (const message of held) context.bus.publish(message);
}

/** Hides the person everywhere, or changes nothing if a feature refuses. */
export const closeEverywhere = (
  context: Context,
  userId: string,
): Promise<void> =>
  runHooks(context, "closeAccount", userId, (trx) => lockUser(trx, userId));

export async function eraseClosedAccounts(context: Context): Promise<void> {
  const closed = await context.db
    .selectFrom("users")
    .select("id")
    .where(
      "deletedAt",
      "<=",
      new Date(context.now() - ERASE_AFTER).toISOString(),
    )
    .execute();
  const failures: unknown[] = [];
  for (const { id } of closed) {
    // The lock makes a second process wait, and then find nothing left.
    await runHooks(context, "eraseAccount", id, (trx) =>
      trx
        .updateTable("users")
        .set({ avatarUrl: null })
        .where("id", "=", id)
        .execute(),
    ).catch((error: unknown) => failures.push(error));
  }
  // One account that cannot be erased must not hold up those after it.
  if (failures.length > 0) throw failures[0];
}

export async function closeAccount(
  trx: Database,
  userId: string,
  { bus, now }: Context,
): Promise<void> {
  bus.publish({ endedSessions: await endSessions(trx, { userId }, now()) });
  await trx
    .insertInto("deletedAccountSessions")
    .columns(["familyHash", "endedAt"])
    .expression(
      trx
        .selectFrom("sessions")
        .select(["familyHash", "endedAt"])
        .where("userId", "=", userId),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx.deleteFrom("passkeys").where("userId", "=", userId).execute();
  await deleteMedia(trx, AVATAR, [userId]);
  // The address is free at once: signing in with it again starts an empty account.
  await trx
    .updateTable("users")
    .set({
      email: userId,
      displayName: "",
      avatarUrl: null,
      deletedAt: new Date(now()).toISOString(),
    })
    .where("id", "=", userId)
    .execute();
}

export async function eraseAccount(
  trx: Database,
  userId: string,
): Promise<void> {
  await trx
    .deleteFrom("passkeyAttempts")
    .where("userId", "=", userId)
    .execute();
  await trx.deleteFrom("sessions").where("userId", "=", userId).execute();
  await trx.deleteFrom("users").where("id", "=", userId).execute();
}

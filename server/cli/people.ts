import {
  eraseCommunity,
  KEPT_DAYS,
  removeCommunity,
  reviveCommunity,
} from "../communities/deletion";
import { findMembership, lockCommunity } from "../communities/access";
import { publishMemberships } from "../communities/events";
import { updateMembership } from "../communities/membershipWrites";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { communitiesWithoutAdmin, removeAccount } from "../operations/removal";
import { OperatorError } from "../operatorError";
import { printable } from "./text";

const accountOf = (db: Database, address: string) =>
  db
    .selectFrom("users")
    .select(["id", "email"])
    .where("email", "=", address.trim().toLowerCase())
    .where("deletedAt", "is", null)
    .executeTakeFirstOrThrow(
      () => new OperatorError(`There is no account for ${address}.`),
    );

const communityOf = (db: Database, id: string) =>
  db
    .selectFrom("communities")
    .select(["name", "deletedAt"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(
      () =>
        new OperatorError(
          `There is no community ${id}. Its id is in the address of its page, and in \`garasi usage\`.`,
        ),
    );

/** Adds a line for each community that needs the operator to name an admin. */
export async function withMissingAdmins(
  db: Database,
  outcome: string,
): Promise<string> {
  const lines = (await communitiesWithoutAdmin(db)).map(
    ({ id, name }) =>
      `${printable(name)} has no admin. Name one: garasi make-admin ${id} ADDRESS`,
  );
  return [outcome, ...lines].join("\n");
}

async function describeHidden(db: Database, id: string): Promise<string> {
  const { name } = await communityOf(db, id);
  return `${printable(name)} is hidden, and is erased after ${KEPT_DAYS} days. Until then, \`garasi restore-community ${id}\` brings it back, and \`garasi erase-community\` frees its space.`;
}

export async function removeAccountOf(
  context: Context,
  address: string,
): Promise<string> {
  const { id, email } = await accountOf(context.db, address);
  const lines = [
    `${email} is signed out and hidden. The server erases its data within the hour.`,
  ];
  for (const communityId of await removeAccount(context, id))
    lines.push(await describeHidden(context.db, communityId));
  return withMissingAdmins(context.db, lines.join("\n"));
}

export async function removeCommunityOf(
  context: Context,
  id: string,
): Promise<string> {
  const outcome = await describeHidden(context.db, id);
  await removeCommunity(context, id);
  return outcome;
}

export async function eraseCommunityOf(
  context: Context,
  id: string,
): Promise<string> {
  const { name, deletedAt } = await communityOf(context.db, id);
  if (!deletedAt)
    throw new OperatorError(
      `${printable(name)} is in use. Run \`garasi remove-community\` first.`,
    );
  await eraseCommunity(context, id);
  return `${printable(name)} is erased.`;
}

export async function restoreCommunityOf(
  context: Context,
  id: string,
): Promise<string> {
  const { name, deletedAt } = await communityOf(context.db, id);
  if (!(await reviveCommunity(context, id)))
    throw new OperatorError(
      `${printable(name)} is ${deletedAt ? "being erased" : "not deleted"}.`,
    );
  return withMissingAdmins(
    context.db,
    `${printable(name)} is back, with its members and posts.`,
  );
}

export async function makeAdmin(
  { db, bus, now }: Context,
  id: string,
  address: string,
): Promise<string> {
  const { name, deletedAt } = await communityOf(db, id);
  if (deletedAt)
    throw new OperatorError("Run `garasi restore-community` first.");
  const account = await accountOf(db, address);
  const promoted = await db.transaction().execute(async (trx) => {
    await lockCommunity(trx, id);
    const membership = await findMembership(trx, id, account.id);
    if (membership?.status !== "active")
      throw new OperatorError(
        `${account.email} is not a member of ${printable(name)}.`,
      );
    return updateMembership(trx, membership, { role: "admin" }, now());
  });
  publishMemberships(bus, id, [promoted]);
  return `${account.email} is an admin of ${printable(name)}.`;
}

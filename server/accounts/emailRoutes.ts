import type { FastifyInstance } from "fastify";
import { changeEmail, requestEmailChange } from "@/core/accounts/routes";
import { Problem } from "@/core/problems";
import { findMembership, lockCommunitiesOf } from "../communities/access";
import { rememberBans } from "../communities/bans";
import { publishMemberships } from "../communities/events";
import { updateMembership } from "../communities/membershipWrites";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { serve } from "../http/serve";
import { queueAddressNotice } from "../mail/outbox";
import { createCodes } from "./codes";
import { networkOf } from "./network";
import { lockUser, publishAccount, readUser } from "./users";

/** Moves an account to a verified address. Answers with the memberships that changed with it. */
async function saveEmail(
  trx: Database,
  context: Context,
  userId: string,
  email: string,
) {
  const { email: oldEmail } = await lockUser(trx, userId);
  const taken = await trx
    .selectFrom("users")
    .select("id")
    .where("email", "=", email)
    .executeTakeFirst();
  if (taken) throw new Problem("emailTaken");

  const communities = await lockCommunitiesOf(trx, userId);
  // The old address becomes free, and a new account on it must stay banned.
  await rememberBans(trx, userId, oldEmail);
  await trx
    .updateTable("users")
    .set({ email })
    .where("id", "=", userId)
    .execute();
  await queueAddressNotice(trx, context, { userId, oldEmail, newEmail: email });

  const changed = [];
  for (const { id } of communities) {
    const own = await findMembership(trx, id, userId);
    if (own)
      changed.push(await updateMembership(trx, own, { email }, context.now()));
  }
  return changed;
}

export async function emailRoutes(
  app: FastifyInstance,
  context: Context,
): Promise<void> {
  const { db, bus } = context;
  const codes = await createCodes(context);

  // Only someone who has the code learns whether the address has an account.
  serve(app, requestEmailChange, async ({ caller, body, request }) => {
    const { email, language } = body;
    const user = await readUser(db, caller.userId);
    if (user.email === email) throw new Problem("emailUnchanged");
    await codes.send(
      { email, network: networkOf(request), forUserId: user.id },
      language,
    );
  });

  serve(app, changeEmail, async ({ caller, body, request }) => {
    const { email, code } = body;
    const user = await readUser(db, caller.userId);
    // A retry after a lost answer.
    if (user.email === email) return user;
    await codes.redeem(
      { email, network: networkOf(request), forUserId: user.id },
      code,
    );
    const changed = await db
      .transaction()
      .execute((trx) => saveEmail(trx, context, user.id, email));
    publishAccount(bus, user.id);
    for (const membership of changed)
      publishMemberships(bus, membership.communityId, [membership]);
    return { ...user, email };
  });
}

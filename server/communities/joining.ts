import type { User } from "@/core/accounts/user";
import { askedFields, withAnswers } from "@/core/communities/clubFields";
import { canApply } from "@/core/communities/machine";
import type { Membership } from "@/core/communities/membership";
import {
  answersFor,
  applicationFaults,
  type Application,
} from "@/core/communities/requests";
import { Problem } from "@/core/problems";
import { adoptName, lockUser } from "../accounts/users";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { lockCommunity, requireVisible } from "./access";
import { receiveApplication } from "./applications";
import { cleanDetails, completeDetails } from "./details";
import { insertMembership, updateMembership } from "./membershipWrites";
import { publishMemberships } from "./events";
import { holdAnswers, holdPhoto } from "./pictures";
import { fieldValuesOf, membershipView, toSettings } from "./rows";
import type { CommunityRow, MembershipRow } from "./tables";

async function submit(
  trx: Database,
  community: CommunityRow,
  membership: MembershipRow,
  { id: userId, email }: { id: string; email: string },
  application: Application,
  now: number,
): Promise<MembershipRow> {
  const settings = toSettings(community);
  const [fault] = applicationFaults(settings, application);
  if (fault) throw fault;

  const { name, acceptsRules } = application;
  const asked = askedFields(settings.form.questions);
  const answers = withAnswers(
    fieldValuesOf(membership),
    asked,
    answersFor(asked, application.answers),
  );
  const after = await updateMembership(
    trx,
    membership,
    {
      ...cleanDetails(application),
      name,
      email,
      statedMemberNo: application.statedMemberNo || null,
      answers: JSON.stringify(answers),
      rulesAcceptedAt: acceptsRules ? new Date(now).toISOString() : null,
      status: "pending",
      reason: null,
    },
    now,
  );
  await holdPhoto(trx, after.id, after.photoUrl, userId);
  await holdAnswers(trx, community, after, userId);
  return receiveApplication(trx, community, after, application.proofUrl, now);
}

/** A ban or suspension of an imported entry holds for the owner of its address, claimed or not. */
async function barredAs(trx: Database, communityId: string, email: string) {
  const membership = await trx
    .selectFrom("memberships")
    .select("status")
    .where("email", "=", email)
    .where("communityId", "=", communityId)
    .where("status", "in", ["banned", "suspended"])
    .where("userId", "is", null)
    .executeTakeFirst();
  return membership?.status;
}

async function joinLocked(
  trx: Database,
  { features, now }: Context,
  community: CommunityRow,
  person: Pick<User, "id" | "email" | "displayName">,
  application: Application,
): Promise<MembershipRow> {
  const userId = person.id;
  let claimed: MembershipRow | undefined;
  for (const { claimOnJoin } of features)
    claimed ??= await claimOnJoin?.(trx, community, userId, now(), application);
  const { membership: own } = await requireVisible(trx, community.id, userId);
  if (claimed && !canApply(claimed))
    return completeDetails(trx, community, claimed, application, userId, now());

  const status = canApply(own)
    ? await barredAs(trx, community.id, person.email)
    : own?.status;
  if (status === "banned" || status === "suspended") throw new Problem(status);
  if (own && !canApply(own)) return own;
  const blank =
    own ?? (await insertMembership(trx, community.id, person, now()));
  return submit(trx, community, blank, person, application, now());
}

/** Asking again while pending or admitted changes nothing, so a retry is safe. */
export async function join(
  context: Context,
  communityId: string,
  userId: string,
  application: Application,
): Promise<Membership> {
  const { db, bus, now } = context;
  const { community, joined } = await db.transaction().execute(async (trx) => {
    const person = await lockUser(trx, userId);
    const community = await lockCommunity(trx, communityId);
    const joined = await joinLocked(
      trx,
      context,
      community,
      person,
      application,
    );
    if (!person.displayName) await adoptName(trx, userId, joined.name);
    return { community, joined };
  });
  publishMemberships(bus, communityId, [joined]);
  return membershipView(community, now(), "self")(joined);
}

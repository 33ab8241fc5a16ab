import { readCode, type Claims } from "@/core/cards/format";
import type { Verdict } from "@/core/cards/schemas";
import { serialOf } from "@/core/cards/serial";
import { judge } from "@/core/cards/verdict";
import type { Context } from "../context";
import { readPortrait } from "../media/portrait";
import { publicKeys } from "./keys";
import { restoreGapsOf } from "./restore";
import { revocationsOf } from "./verificationData";

const serialIn = (claims: Claims) => serialOf(claims.holder, claims.deviceKey);

/** What the records add to a card: the whole name, a renewal and the photo. */
async function currentDetails(context: Context, claims: Claims) {
  const row = await context.db
    .selectFrom("cards")
    .innerJoin("memberships", "memberships.id", "cards.membershipId")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(({ fn }) => [
      "memberships.name",
      "memberships.validUntil",
      fn.coalesce("memberships.photoUrl", "users.avatarUrl").as("photoUrl"),
    ])
    .where("cards.communityId", "=", claims.communityId)
    .where("cards.serial", "=", serialIn(claims))
    .executeTakeFirst();
  if (!row) return {};
  const { photoUrl, ...details } = row;
  const photo = photoUrl && (await readPortrait(context, photoUrl));
  return {
    ...details,
    ...(photo && {
      photo: `data:image/jpeg;base64,${photo.toString("base64")}`,
    }),
  };
}

/** Only signatures and revocations decide, so a card issued after the last backup still passes. */
export async function liveVerdict(
  context: Context,
  link: string,
  communityId?: string,
): Promise<Verdict> {
  const { db, now } = context;
  const code = readCode(link);
  const claims = code?.claims;
  const trust = {
    keys: await publicKeys(db),
    revocations: claims
      ? await revocationsOf(db, claims.communityId, serialIn(claims))
      : {},
    restoreGaps: claims && (await restoreGapsOf(db, claims.communityId)),
    asOf: null,
  };
  const verdict = judge(code, { trust, communityId, now: now() });
  if (!claims || !("member" in verdict)) return verdict;

  const community = await db
    .selectFrom("communities")
    .select("name")
    .where("id", "=", claims.communityId)
    .executeTakeFirst();
  return {
    ...verdict,
    member: {
      ...verdict.member,
      communityName: community?.name,
      ...(verdict.kind === "valid" && (await currentDetails(context, claims))),
    },
  };
}

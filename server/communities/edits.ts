import { askedFields, withAnswers } from "@/core/communities/clubFields";
import {
  DETAIL_KEYS,
  mapDetails,
  MEMBER_DETAILS,
  type MemberDetails,
} from "@/core/communities/details";
import type { Membership } from "@/core/communities/membership";
import { normalisePhone } from "@/core/communities/phone";
import {
  answerFaults,
  detailFaults,
  type MemberEdit,
} from "@/core/communities/requests";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import { lockMembership } from "./access";
import { changedFields, updateMembership } from "./membershipWrites";
import { publishMemberships } from "./events";
import { writeHistory } from "./history";
import { requireFreeNumber } from "./numbers";
import { holdAnswers, holdPhoto } from "./pictures";
import { fieldsOf, fieldValuesOf, membershipView, toSettings } from "./rows";

/** Details as they are stored: empty text is null, and a phone number is international. */
export function cleanDetails<Details extends Partial<MemberDetails>>(
  details: Details,
): Details {
  const sent = DETAIL_KEYS.filter((key) => details[key] !== undefined);
  const clean = mapDetails(sent, (key) => {
    const value = details[key];
    if (!value) return null;
    return MEMBER_DETAILS[key].kind === "phone"
      ? requirePhone(value, key)
      : value;
  });
  return { ...details, ...clean };
}

export function requirePhone(typed: string, field: string): string {
  const phone = normalisePhone(typed);
  if (!phone) throw new Problem("badPhone", { field });
  return phone;
}

export async function changeMembership(
  { db, bus, now }: Context,
  membershipId: string,
  actorId: string,
  who: "admin" | "self",
  { answers, ...edit }: MemberEdit,
): Promise<Membership> {
  const { community, after } = await db.transaction().execute(async (trx) => {
    const { community, membership } = await lockMembership(
      trx,
      membershipId,
      actorId,
      who,
    );
    const all = fieldsOf(community);
    const editable = who === "admin" ? all : askedFields(all);
    const [badAnswer] = answerFaults(editable, answers, who);
    if (badAnswer) throw badAnswer;
    const values = fieldValuesOf(membership);
    const changes = {
      ...cleanDetails(edit),
      answers: JSON.stringify(withAnswers(values, editable, answers ?? [])),
    };
    const fields = changedFields(
      { ...membership, answers: JSON.stringify(values) },
      changes,
    );
    if (fields.length === 0) return { community, after: membership };

    if (who === "self") {
      if (membership.status !== "active" && membership.status !== "pending")
        throw new Problem("membersOnly");
      const [fault] = detailFaults(toSettings(community), edit);
      if (fault) throw fault;
    }
    // A claimed entry shows the address that its person has proved.
    if (fields.includes("email") && membership.userId)
      throw new Problem("invalid", { field: "email" });
    if (changes.memberNo)
      await requireFreeNumber(
        trx,
        community.id,
        membership.id,
        changes.memberNo,
      );

    const after = await updateMembership(trx, membership, changes, now());
    if (fields.includes("photoUrl"))
      await holdPhoto(trx, membership.id, after.photoUrl, actorId);
    if (fields.includes("answers"))
      await holdAnswers(trx, community, after, actorId);
    const details = {
      fields,
      ...(fields.includes("memberNo") && { memberNo: changes.memberNo }),
      ...(fields.includes("validUntil") && { validUntil: changes.validUntil }),
    };
    await writeHistory(
      trx,
      {
        communityId: community.id,
        membershipId,
        actorId,
        action: "edit",
        details,
      },
      now(),
    );
    return { community, after };
  });
  publishMemberships(bus, community.id, [after]);
  return membershipView(community, now(), who)(after);
}

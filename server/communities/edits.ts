import type { Membership } from "@/core/communities/membership";
import { normalisePhone } from "@/core/communities/phone";
import {
  detailFaults,
  type MemberEdit,
  type OwnDetails,
} from "@/core/communities/requests";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import { lockMembership, todayIn } from "./access";
import { changedFields, updateMembership } from "./membershipWrites";
import { publishMemberships } from "./events";
import { writeHistory } from "./history";
import { reserveNumber } from "./numbers";
import { holdPhoto } from "./pictures";
import { toMembership, toSettings } from "./rows";

/** Details as they are stored: empty text is null, and a phone number is international. */
export function cleanDetails<Details extends OwnDetails>(
  details: Details,
): Details {
  const clean: OwnDetails = { ...details };
  for (const field of ["phone", "plate", "vehicle"] as const)
    if (clean[field] === "") clean[field] = null;
  if (clean.phone) {
    clean.phone = normalisePhone(clean.phone);
    if (!clean.phone) throw new Problem("badPhone", { field: "phone" });
  }
  return { ...details, ...clean };
}

export async function changeMembership(
  { db, bus, now }: Context,
  membershipId: string,
  actorId: string,
  who: "admin" | "self",
  edit: MemberEdit & OwnDetails,
): Promise<Membership> {
  const { community, after } = await db.transaction().execute(async (trx) => {
    const { community, membership } = await lockMembership(
      trx,
      membershipId,
      actorId,
      who,
    );
    const changes = cleanDetails(edit);
    const fields = changedFields(membership, changes);
    if (fields.length === 0) return { community, after: membership };

    if (who === "self") {
      if (membership.status !== "active" && membership.status !== "pending")
        throw new Problem("membersOnly");
      const [fault] = detailFaults(toSettings(community), changes);
      if (fault) throw fault;
    }
    // A claimed entry shows the address that its person has proved.
    if (fields.includes("email") && membership.userId)
      throw new Problem("invalid", { field: "email" });
    if (changes.memberNo)
      await reserveNumber(trx, community.id, membership.id, changes.memberNo);

    const after = await updateMembership(trx, membership, changes, now());
    if (fields.includes("photoUrl"))
      await holdPhoto(trx, membership.id, after.photoUrl, actorId);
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
  return toMembership(after, todayIn(community, now()));
}

import { askedFields, withAnswers } from "@/core/communities/clubFields";
import type { Membership } from "@/core/communities/membership";
import {
  answerFaults,
  detailFaults,
  type MemberEdit,
} from "@/core/communities/requests";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { lockMembership } from "./access";
import { cleanDetails } from "./details";
import { publishMemberships } from "./events";
import { writeHistory } from "./history";
import { changedFields, updateMembership } from "./membershipWrites";
import { requireFreeNumber } from "./numbers";
import { holdAnswers, holdPhoto } from "./pictures";
import { fieldsOf, fieldValuesOf, membershipView, toSettings } from "./rows";
import type { CommunityRow, MembershipRow } from "./tables";

interface Editor {
  userId: string;
  as: "admin" | "self";
}

/** Checks and saves an edit under the lock. Answers with the row and the names of what changed. */
export async function applyEdit(
  trx: Database,
  community: CommunityRow,
  membership: MembershipRow,
  editor: Editor,
  edit: MemberEdit,
  now: number,
): Promise<{ after: MembershipRow; fields: string[] }> {
  const { form } = toSettings(community);
  const byAdmin = editor.as === "admin";
  const editable = byAdmin ? form.questions : askedFields(form.questions);
  const values = fieldValuesOf(membership);
  const changes = {
    ...edit,
    ...cleanDetails(edit),
    answers: JSON.stringify(withAnswers(values, editable, edit.answers ?? [])),
  };
  const fields = changedFields(
    { ...membership, answers: JSON.stringify(values) },
    changes,
  );
  if (fields.length === 0) return { after: membership, fields };

  if (!byAdmin && !["active", "pending"].includes(membership.status))
    throw new Problem("membersOnly");
  const [fault] = [
    ...(byAdmin ? [] : detailFaults({ form }, { ...edit, answers: [] })),
    ...answerFaults(editable, edit.answers, editor.as, values),
  ];
  if (fault) throw fault;
  // A claimed entry shows the address that its person has proved.
  if (fields.includes("email") && membership.userId)
    throw new Problem("invalid", { field: "email" });
  if (edit.memberNo)
    await requireFreeNumber(trx, community.id, membership.id, edit.memberNo);

  const after = await updateMembership(trx, membership, changes, now);
  if (fields.includes("photoUrl"))
    await holdPhoto(trx, after.id, after.photoUrl, editor.userId);
  if (fields.includes("answers"))
    await holdAnswers(trx, community, after, editor.userId);
  return { after, fields };
}

export async function changeMembership(
  { db, bus, now }: Context,
  membershipId: string,
  editor: Editor,
  edit: MemberEdit,
): Promise<Membership> {
  const { community, after } = await db.transaction().execute(async (trx) => {
    const { community, membership } = await lockMembership(
      trx,
      membershipId,
      editor.userId,
      editor.as,
    );
    const { after, fields } = await applyEdit(
      trx,
      community,
      membership,
      editor,
      edit,
      now(),
    );
    const [was, is] = [fieldValuesOf(membership), fieldValuesOf(after)];
    const labels = fieldsOf(community)
      .filter(({ id }) => was[id] !== is[id])
      .map(({ label }) => label);
    const details = {
      fields,
      ...(labels.length > 0 && { title: labels.join(", ") }),
      ...(fields.includes("memberNo") && { memberNo: edit.memberNo }),
      ...(fields.includes("validUntil") && { validUntil: edit.validUntil }),
    };
    if (fields.length > 0)
      await writeHistory(
        trx,
        {
          communityId: community.id,
          membershipId,
          actorId: editor.userId,
          action: "edit",
          details,
        },
        now(),
      );
    return { community, after };
  });
  publishMemberships(bus, community.id, [after]);
  return membershipView(community, now(), editor.as)(after);
}

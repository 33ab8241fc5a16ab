import {
  askedFields,
  toAnswers,
  withAnswers,
} from "@/core/communities/clubFields";
import {
  DETAIL_KEYS,
  mapDetails,
  MEMBER_DETAILS,
  pickDetails,
  type MemberDetails,
} from "@/core/communities/details";
import { normalisePhone } from "@/core/communities/phone";
import {
  answerFaults,
  applicationFaults,
  type Application,
} from "@/core/communities/requests";
import { Problem } from "@/core/problems";
import type { Database } from "../database/types";
import { updateMembership } from "./membershipWrites";
import { holdAnswers, holdPhoto } from "./pictures";
import { fieldValuesOf, toSettings } from "./rows";
import type { CommunityRow, MembershipRow } from "./tables";

export function requirePhone(typed: string, field: string): string {
  const phone = normalisePhone(typed);
  if (!phone) throw new Problem("badPhone", { field });
  return phone;
}

/** The details among these values, as they are stored: empty text is null, and a phone number is international. */
export function cleanDetails(
  values: Partial<MemberDetails>,
): Partial<MemberDetails> {
  const sent = DETAIL_KEYS.filter((key) => values[key] !== undefined);
  return mapDetails(sent, (key) => {
    const value = values[key];
    if (!value) return null;
    return MEMBER_DETAILS[key].kind === "phone"
      ? requirePhone(value, key)
      : value;
  });
}

/**
 * Adds what a person filled in to the entry that they have just claimed. What they left empty keeps
 * the entry's value. Refuses if something that the club requires is still missing.
 */
export async function completeDetails(
  trx: Database,
  community: CommunityRow,
  membership: MembershipRow,
  sent: Omit<Application, "name">,
  userId: string,
  now: number,
): Promise<MembershipRow> {
  const settings = toSettings(community);
  const asked = askedFields(settings.form.questions);
  const details = pickDetails(cleanDetails(sent), membership);
  const given = sent.answers?.filter(({ value }) => value) ?? [];
  const values = withAnswers(fieldValuesOf(membership), asked, given);
  const rulesAcceptedAt = sent.acceptsRules
    ? new Date(now).toISOString()
    : membership.rulesAcceptedAt;

  const missing = applicationFaults(settings, {
    ...details,
    answers: toAnswers(asked, values),
    acceptsRules: rulesAcceptedAt !== null,
    // The entry's own values are not judged: one may be a choice that the club no longer offers.
  }).filter(({ code }) => code === "required" || code === "rulesNotAccepted");
  const [fault] = [...answerFaults(asked, sent.answers, "admin"), ...missing];
  if (fault) throw fault;

  const after = await updateMembership(
    trx,
    membership,
    { ...details, answers: JSON.stringify(values), rulesAcceptedAt },
    now,
  );
  await holdPhoto(trx, after.id, after.photoUrl, userId);
  await holdAnswers(trx, community, after, userId);
  return after;
}

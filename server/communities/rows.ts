import { randomBytes } from "node:crypto";
import {
  askedFields,
  toAnswers,
  type ClubField,
  type FieldValues,
} from "@/core/communities/clubFields";
import type {
  ApplicationForm,
  Contact,
  Dues,
  Settings,
} from "@/core/communities/community";
import { INVITE_BYTES } from "@/core/communities/invite";
import type { Membership } from "@/core/communities/membership";
import { fold } from "@/core/communities/search";
import { effectiveStatus, isAdmin } from "@/core/communities/status";
import { dateInZone } from "@/core/dates";
import { sortNameOf } from "./searchColumns";
import type { CommunityRow, MembershipRow } from "./tables";

// Spread, since the column's default is an empty list.
export const fieldValuesOf = ({
  answers,
}: Pick<MembershipRow, "answers">): FieldValues => ({
  ...(JSON.parse(answers) as FieldValues),
});

export const fieldsOf = ({ form }: Pick<CommunityRow, "form">): ClubField[] =>
  (JSON.parse(form) as ApplicationForm).questions;

export const removedFieldsOf = ({
  removedFields,
}: Pick<CommunityRow, "removedFields">) =>
  JSON.parse(removedFields) as ClubField[];

/** Every field in which a member may have a value. */
export const storedFieldsOf = (
  community: Pick<CommunityRow, "form" | "removedFields">,
): ClubField[] => [...fieldsOf(community), ...removedFieldsOf(community)];

/** Turns a community's rows into what an admin, or each row's own person, may see of them. */
export function membershipView(
  community: Pick<CommunityRow, "form" | "removedFields" | "timeZone">,
  now: number,
  viewer: "admin" | "self",
): (row: MembershipRow) => Membership {
  const today = dateInZone(now, community.timeZone);
  const all = storedFieldsOf(community);
  const asked = askedFields(all);
  return (row) => ({
    ...row,
    status: effectiveStatus(row, today),
    answers: toAnswers(
      viewer === "admin" || isAdmin(row) ? all : asked,
      fieldValuesOf(row),
    ),
  });
}

/** With the fields that only admins may see. */
export const toSettings = (row: CommunityRow) => ({
  ...row,
  listed: row.listed === 1,
  cardEnabled: row.cardEnabled === 1,
  printedCards: row.printedCards === 1,
  form: JSON.parse(row.form) as ApplicationForm,
  dues: JSON.parse(row.dues) as Dues,
  contacts: JSON.parse(row.contacts) as Contact[],
  cardDetails: JSON.parse(row.cardDetails) as string[],
});

export const settingsColumns = (settings: Settings) => ({
  ...settings,
  listed: Number(settings.listed),
  cardEnabled: Number(settings.cardEnabled),
  printedCards: Number(settings.printedCards),
  form: JSON.stringify(settings.form),
  dues: JSON.stringify(settings.dues),
  contacts: JSON.stringify(settings.contacts),
  cardDetails: JSON.stringify(settings.cardDetails),
  sortName: sortNameOf(settings.name),
  search: `${fold(settings.name)} ${fold(settings.city)}`,
});

/** Hexadecimal, since chat apps drop a dash or an underscore from the end of a link. */
export const newInviteCode = (): string =>
  randomBytes(INVITE_BYTES).toString("hex");

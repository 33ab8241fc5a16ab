import { randomBytes } from "node:crypto";
import type { ApplicationForm, Settings } from "@/core/communities/community";
import { INVITE_BYTES } from "@/core/communities/invite";
import type { Answer, Membership } from "@/core/communities/membership";
import { fold } from "@/core/communities/search";
import { effectiveStatus } from "@/core/communities/status";
import { sortNameOf } from "./search";
import type { CommunityRow, MembershipRow } from "./tables";

export const toMembership = (
  row: MembershipRow,
  today: string,
): Membership => ({
  ...row,
  status: effectiveStatus(row, today),
  answers: JSON.parse(row.answers) as Answer[],
});

export const toSettings = (row: CommunityRow) => ({
  ...row,
  listed: row.listed === 1,
  cardEnabled: row.cardEnabled === 1,
  form: JSON.parse(row.form) as ApplicationForm,
});

export const settingsColumns = (settings: Settings) => ({
  ...settings,
  listed: Number(settings.listed),
  cardEnabled: Number(settings.cardEnabled),
  form: JSON.stringify(settings.form),
  sortName: sortNameOf(settings.name),
  search: `${fold(settings.name)} ${fold(settings.city)}`,
});

/** Hexadecimal, since chat apps drop a dash or an underscore from the end of a link. */
export const newInviteCode = (): string =>
  randomBytes(INVITE_BYTES).toString("hex");

import {
  askedFields,
  type ClubField,
  type FieldValues,
} from "../communities/clubFields";
import {
  isDetailKey,
  MEMBER_DETAILS,
  type MemberDetails,
} from "../communities/details";
import type { CardDetail } from "./schemas";

/** One of a club's `cardDetails`, without a member's value. */
export type CardField = Omit<CardDetail, "value"> & { key: string };

/** Leaves out a field that was removed, or made private, after it had been chosen. */
export const cardFieldsOf = (
  keys: string[],
  fields: ClubField[],
): CardField[] =>
  keys.flatMap((key): CardField[] => {
    if (isDetailKey(key)) return [{ key, label: MEMBER_DETAILS[key].label }];
    const field = askedFields(fields).find(({ id }) => id === key);
    if (!field || field.kind === "photo") return [];
    const label = { en: field.label, id: field.label };
    return [{ key, label, ...(field.kind === "date" && { isDate: true }) }];
  });

/** A member's values in those fields. Undefined where there are none. */
export function cardDetailsOf(
  fields: CardField[],
  member: MemberDetails,
  values: FieldValues,
): CardDetail[] | undefined {
  const details = fields.flatMap(({ key, ...field }) => {
    const value = isDetailKey(key) ? member[key] : values[key];
    return value && typeof value === "string" ? [{ ...field, value }] : [];
  });
  return details.length > 0 ? details : undefined;
}

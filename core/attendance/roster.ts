import type { Code } from "../cards/layout";
import type { VerdictMember } from "../cards/schemas";
import { holderOf, printedSerialOf } from "../cards/serial";
import { utcOffsetHoursOf } from "../cards/validity";
import type { Lookup } from "../cards/verdict";
import type { TimeZone } from "../dates";
import type { Person } from "./list";
import { itemsOf, type Parts } from "./parts";
import type { RosterMember } from "./schemas";
import { indexForSearch, type SearchIndex } from "./search";

/** What an admin's phone needs to know of the community itself, and when it last heard of changes. */
export interface RosterSummary {
  asOf: string;
  timeZone: TimeZone;
  acceptsPrinted: boolean;
  cardColor: string | null;
}

export interface RosterIndex extends SearchIndex {
  /** By membership id, by holder, and by the serial of a card that was printed before a merge. */
  byKey: Map<string, RosterMember>;
}

export type Roster = RosterSummary & RosterIndex;

export function indexRoster(parts: Parts<RosterMember>): RosterIndex {
  const members = itemsOf(parts);
  const byKey = new Map<string, RosterMember>();
  for (const member of members) {
    byKey.set(member.id, member).set(member.holder, member);
    member.printedSerials?.forEach((serial) => byKey.set(serial, member));
  }
  return { ...indexForSearch(members), byKey };
}

export function memberNamedBy(
  { byKey }: RosterIndex,
  code: Code,
): RosterMember | undefined {
  if (!code.printed) return byKey.get(code.claims.holder);
  const { membershipId, printedAt } = code.claims;
  return (
    byKey.get(printedSerialOf(membershipId, printedAt)) ??
    byKey.get(membershipId)
  );
}

export function lookUp(roster: Roster, code: Code): Lookup {
  const member = memberNamedBy(roster, code);
  return {
    asOf: roster.asOf,
    record: member && {
      member: {
        name: member.name,
        memberNo: member.memberNo ?? "",
        validUntil: member.validUntil,
        details: member.cardDetails,
        color: roster.cardColor ?? undefined,
      },
      status: member.status,
      utcOffsetHours: utcOffsetHoursOf(roster.timeZone),
      printedVoidUpTo: roster.acceptsPrinted
        ? (member.printedVoidUpTo ?? 0)
        : Infinity,
    },
  };
}

export const toPerson = ({
  id,
  holder,
  name,
  memberNo,
}: RosterMember): Person => ({
  membershipId: id,
  holder,
  name,
  memberNo,
});

/** Whom to check in for a code that has been judged, whether or not the roster has them yet. */
export function personNamedBy(
  roster: RosterIndex | undefined,
  code: Code,
  { name, memberNo }: VerdictMember,
): Person {
  const member = roster && memberNamedBy(roster, code);
  if (member) return toPerson(member);
  if (!code.printed) return { holder: code.claims.holder, name, memberNo };
  const { membershipId } = code.claims;
  return { membershipId, holder: holderOf(membershipId), name, memberNo };
}

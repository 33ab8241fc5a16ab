import type { Attendee, CheckIn } from "./schemas";

/** A gate knows people by their holder: a phone's card does not carry the membership's id. */
export type Person = Pick<Attendee, "holder" | "name" | "memberNo"> &
  Pick<CheckIn, "membershipId">;

/** It carries the person's name, so that the list can show it before the server has it. */
export type UnsentCheckIn = CheckIn & Person;

export type ListedPerson = Person & Omit<Attendee, "membershipId">;

function withCheckIn(
  listed: ListedPerson | undefined,
  { at, undone, ...person }: UnsentCheckIn,
): ListedPerson {
  const others = listed?.checkIns.filter((other) => other !== at) ?? [];
  const checkIns = undone ? others : [...others, at].sort();
  const [first = null] = checkIns;
  return {
    ...(listed ?? { ...person, going: false }),
    // The server has corrected the time of a gate whose clock ran ahead.
    cameAt: listed?.checkIns[0] === first ? listed.cameAt : first,
    checkIns,
  };
}

/** The server's list of an activity, by holder, with this phone's unsent check-ins laid over it. */
export function attendanceOf(
  listed: ReadonlyMap<string, Attendee>,
  unsent: UnsentCheckIn[],
) {
  const changed = new Map<string, ListedPerson>();
  const find = (holder: string) => changed.get(holder) ?? listed.get(holder);
  for (const checkIn of unsent) {
    changed.set(checkIn.holder, withCheckIn(find(checkIn.holder), checkIn));
  }
  const everyone = [...changed.values()];
  for (const person of listed.values()) {
    if (!changed.has(person.holder)) everyone.push(person);
  }
  return {
    find,
    came: everyone.filter((person) => person.cameAt),
    absent: everyone.filter((person) => person.going && !person.cameAt),
  };
}

export const checkInOf = (
  { membershipId, holder, name, memberNo }: Person,
  at: string,
): UnsentCheckIn => ({
  membershipId,
  holder,
  name,
  memberNo,
  at,
});

/** What takes a person off the list. */
export const undoOf = (person: ListedPerson): UnsentCheckIn[] =>
  person.checkIns.map((at) => ({ ...checkInOf(person, at), undone: true }));

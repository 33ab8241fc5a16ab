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

export const GROUPS = ["came", "absent"] as const;
export type Group = (typeof GROUPS)[number];
type Counts = Record<Group, number>;

function groupOf(person: ListedPerson | undefined): Group | undefined {
  if (person?.cameAt) return "came";
  return person?.going ? "absent" : undefined;
}

function count(counts: Counts, person: ListedPerson | undefined, step = 1) {
  const group = groupOf(person);
  if (group) counts[group] += step;
}

/** The server's list of an activity, by holder. */
export function indexAttendees(attendees: Attendee[]) {
  const listed = new Map<string, Attendee>();
  const counts: Counts = { came: 0, absent: 0 };
  for (const attendee of attendees) {
    listed.set(attendee.holder, attendee);
    count(counts, attendee);
  }
  return { listed, counts };
}

/** Lays this phone's unsent check-ins over the server's list. Only `peopleIn` goes through all of it. */
export function attendanceOf(
  index: ReturnType<typeof indexAttendees>,
  unsent: UnsentCheckIn[],
) {
  const { listed } = index;
  const counts = { ...index.counts };
  const changed = new Map<string, ListedPerson>();
  const find = (holder: string) => changed.get(holder) ?? listed.get(holder);
  for (const checkIn of unsent) {
    const before = find(checkIn.holder);
    const after = withCheckIn(before, checkIn);
    changed.set(checkIn.holder, after);
    count(counts, before, -1);
    count(counts, after);
  }
  function peopleIn(group: Group): ListedPerson[] {
    const everyone = [...changed.values()];
    for (const person of listed.values()) {
      if (!changed.has(person.holder)) everyone.push(person);
    }
    return everyone.filter((person) => groupOf(person) === group);
  }
  return { find, counts, peopleIn };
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

import type { Settings } from "@/core/communities/community";
import type { CommunityRow, MembershipRow } from "../../communities/tables";
import { seedCommunity, seedMember } from "../../communities/testing/fixtures";
import type { Person, TestServer } from "../server";

export const CALLERS = [
  "anonymous",
  "stranger",
  "pending",
  "rejected",
  "expired",
  "suspended",
  "member",
  "admin",
  "otherAdmin",
] as const;
export type CallerKind = (typeof CALLERS)[number];

export const ADMINS: CallerKind[] = ["admin"];
export const MEMBERS: CallerKind[] = ["member", "admin"];
/** Those who have an entry in the community, whatever its status. */
export const KNOWN: CallerKind[] = [
  "pending",
  "rejected",
  "expired",
  "suspended",
  ...MEMBERS,
];
export const SIGNED_IN: CallerKind[] = [...KNOWN, "stranger", "otherAdmin"];

/** Besides the callers: `founder` is a second admin, and `subject` is there to be acted on. */
const CAST = [...SIGNED_IN, "founder", "subject"];
export type People = Record<
  Exclude<CallerKind, "anonymous"> | "founder" | "subject",
  Person
>;

export async function signInCast(server: TestServer): Promise<People> {
  const people = [];
  for (const name of CAST)
    people.push([
      name,
      await server.signIn(`${name.toLowerCase()}@example.com`),
    ]);
  const cast: People = Object.fromEntries(people);
  await seedCommunity(server, cast.otherAdmin, { name: "Another club" });
  return cast;
}

export type World = Awaited<ReturnType<typeof seatCast>>;

/** A new community with the cast in it. */
export const createWorld = async (
  server: TestServer,
  people: People,
  settings: Partial<Settings> = {},
) =>
  seatCast(
    server,
    people,
    await seedCommunity(server, people.founder, settings),
  );

/** Puts the cast into the founder's community, each to stand as their name says. */
export async function seatCast(
  server: TestServer,
  people: People,
  community: CommunityRow,
) {
  const seed = (person: Person | null, values: Partial<MembershipRow> = {}) =>
    seedMember(server, community.id, person, values);
  const validUntil = "2099-01-01";
  const entries: Partial<Record<CallerKind, MembershipRow>> = {
    pending: await seed(people.pending, { status: "pending" }),
    rejected: await seed(people.rejected, { status: "rejected" }),
    expired: await seed(people.expired, { validUntil: "2020-01-01" }),
    suspended: await seed(people.suspended, { status: "suspended" }),
    member: await seed(people.member, { validUntil }),
    admin: await seed(people.admin, { role: "admin", validUntil }),
  };
  return { server, people, community, entries, seed };
}

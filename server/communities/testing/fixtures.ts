import { randomUUID } from "node:crypto";
import type { ClubField } from "@/core/communities/clubFields";
import { DEFAULT_SETTINGS, type Settings } from "@/core/communities/community";
import { addDays, dateInZone } from "@/core/dates";
import { batches } from "../../database/batches";
import type { Context } from "../../context";
import { allocateNumber } from "../numbers";
import { newInviteCode, settingsColumns } from "../rows";
import { searchColumns } from "../searchColumns";
import type { MembershipRow } from "../tables";

type Server = { context: Pick<Context, "db" | "now"> };
type Someone = { user: { id: string; email: string; displayName: string } };

/** Writes a community with `admin` as its first member, past the routes and their limits. */
export async function seedCommunity(
  server: Server,
  admin: Someone,
  settings: Partial<Settings> = {},
) {
  const { db, now } = server.context;
  const community = await db
    .insertInto("communities")
    .values({
      ...settingsColumns({
        ...DEFAULT_SETTINGS,
        name: "Vario Riders",
        ...settings,
      }),
      id: randomUUID(),
      inviteCode: newInviteCode(),
      createdAt: new Date(now()).toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const adminMembership = await seedMember(server, community.id, admin, {
    role: "admin",
  });
  return { ...community, adminMembership };
}

/**
 * Writes a membership: active, lifetime and with the next number unless `values` say otherwise.
 * With no person it is an imported entry. For an expired one, give a past `validUntil`.
 */
export async function seedMember(
  { context: { db, now } }: Server,
  communityId: string,
  person: Someone | null,
  values: Partial<MembershipRow> = {},
): Promise<MembershipRow> {
  const at = new Date(now()).toISOString();
  const row = await db
    .insertInto("memberships")
    .values({
      id: randomUUID(),
      communityId,
      userId: person?.user.id,
      name: person?.user.displayName ?? "Imported member",
      email: person?.user.email,
      status: "active",
      requestedAt: values.status === "pending" ? at : null,
      sortName: "",
      search: "",
      createdAt: at,
      updatedAt: at,
      ...values,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (
    !row.memberNo &&
    !["pending", "rejected", "withdrawn"].includes(row.status)
  )
    row.memberNo = await allocateNumber(db, communityId);
  return db
    .updateTable("memberships")
    .set({ memberNo: row.memberNo, ...searchColumns(row) })
    .where("id", "=", row.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

const GIVEN = [
  "Agus",
  "Budi",
  "Citra",
  "Déwi",
  "Eko",
  "Fajar",
  "Gita",
  "Hadi",
  "Indra",
  "Joko",
  "Rina",
  "Siti",
  "Wayan",
];
const FAMILY = [
  "Santoso",
  "Wijaya",
  "Lestari",
  "Pratama",
  "Siregar",
  "Nugroho",
  "Hidayat",
  "Putri",
  "Saputra",
  "Wenda",
  "Halim",
];

const choice = (options: string[]) => ({ kind: "choice" as const, options });

/** The columns that a club's spreadsheet has besides the usual six. */
export const CROWD_FIELDS: ClubField[] = (
  [
    [
      "chapter",
      "Chapter",
      choice(Array.from({ length: 40 }, (_, at) => `Chapter ${at + 1}`)),
    ],
    ["blood", "Blood type", choice(["A", "B", "AB", "O"])],
    ["shirt", "Shirt", choice(["S", "M", "L", "XL", "XXL"])],
    ["born", "Date of birth", { kind: "date" }],
    ["address", "Address", { kind: "text" }],
    ["job", "Occupation", { kind: "text" }],
    ["kin", "Emergency contact", { kind: "text" }],
    ["notes", "Notes", { kind: "text", adminOnly: true }],
  ] as const
).map(([id, label, rest]) => ({ id, label, required: false, ...rest }));

function sampleValue({ kind, label, options = [] }: ClubField, index: number) {
  if (kind === "choice") return options[index % options.length];
  return kind === "date"
    ? `${1960 + (index % 45)}-03-${10 + (index % 19)}`
    : `${label} of member ${index}`;
}

/** Many imported entries, numbered from 10001, of which about a quarter have expired. */
export async function seedCrowd(
  { context: { db, now } }: Server,
  communityId: string,
  count: number,
  fields: ClubField[] = [],
) {
  const at = new Date(now()).toISOString();
  const today = dateInZone(now(), "Asia/Jakarta");
  const rows = Array.from({ length: count }, (_, index) => {
    const details = {
      name: `${GIVEN[index % GIVEN.length]} ${FAMILY[index % FAMILY.length]}`,
      memberNo: String(10_001 + index),
      plate: `B${1000 + (index % 9000)}XY${"ABC"[index % 3]}`,
      phone: `+62812${String(index).padStart(8, "0")}`,
      answers: JSON.stringify(
        Object.fromEntries(
          fields.map((field) => [field.id, sampleValue(field, index)]),
        ),
      ),
    };
    return {
      ...details,
      ...searchColumns(details),
      id: randomUUID(),
      communityId,
      status: "active" as const,
      validUntil: addDays(today, (index % 480) - 120),
      createdAt: at,
      updatedAt: at,
    };
  });
  await db.transaction().execute(async (trx) => {
    for (const batch of batches(rows)) {
      await trx.insertInto("memberships").values(batch).execute();
    }
  });
}

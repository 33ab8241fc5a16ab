import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import { formatMemberNo, numberKey } from "@/core/communities/numbers";
import { outdatesCards, renewedUntil } from "@/core/communities/status";
import { Problem } from "@/core/problems";
import { bestTable, type Table } from "@/core/roster/columns";
import { hasKeyColumn, ROSTER_FIELDS } from "@/core/roster/fields";
import type { Roster } from "@/core/roster/match";
import { planImport, type Plan } from "@/core/roster/plan";
import { reportColumns, reportSteps } from "@/core/roster/report";
import type { importRoster, Report } from "@/core/roster/routes";
import { readRows, type Row } from "@/core/roster/rows";
import type { RouteValues } from "@/core/route";
import { revokeCards } from "../cards/revoke";
import { lockAsAdmin, todayIn } from "../communities/access";
import { publishMemberships } from "../communities/events";
import { writeHistory } from "../communities/history";
import { searchColumns } from "../communities/search";
import type { CommunityRow } from "../communities/tables";
import type { Context } from "../context";
import { batches } from "../database/batches";
import type { Database } from "../database/types";
import { readSheets } from "./file";

type Options = RouteValues<typeof importRoster>["query"];

const ROWS_A_TURN = 250;

/** Lets other requests in between, since checking a large roster's cells takes about half a second. */
async function readInTurns(table: Table): Promise<Row[]> {
  const rows: Row[] = [];
  for (const row of readRows(table))
    if (rows.push(row) % ROWS_A_TURN === 0) await nextTurn();
  return rows;
}

async function loadRoster(db: Database, communityId: string): Promise<Roster> {
  const entries = await db
    .selectFrom("memberships")
    .leftJoin("claims", "claims.membershipId", "memberships.id")
    .select(["id", "userId", "status", "importedEmail", ...ROSTER_FIELDS])
    .where("communityId", "=", communityId)
    .execute();
  const numbers = await db
    .selectFrom("memberNumbers")
    .select(["numberKey", "membershipId"])
    .where("communityId", "=", communityId)
    .execute();
  return {
    entries,
    numbers: new Map(numbers.map((row) => [row.numberKey, row.membershipId])),
  };
}

async function plan(
  db: Database,
  community: CommunityRow,
  rows: Row[],
  now: number,
): Promise<Plan> {
  const today = todayIn(community, now);
  return planImport(rows, await loadRoster(db, community.id), {
    ...community,
    defaultValidity: renewedUntil(today, community.termMonths, today),
  });
}

/** Answers with the entries that it wrote. */
async function carryOut(
  trx: Database,
  communityId: string,
  { steps, nextNumber }: Plan,
  now: number,
) {
  const at = new Date(now).toISOString();
  const written = steps.flatMap((step) => {
    if (step.outcome !== "added" && step.outcome !== "updated") return [];
    const before = step.outcome === "updated" ? step.entry : undefined;
    const id = before?.id ?? randomUUID();
    return [
      { id, userId: before?.userId ?? null, before, details: step.details },
    ];
  });

  for (const batch of batches(written)) {
    await trx
      .insertInto("memberships")
      .values(
        batch.map(({ id, details }) => ({
          id,
          communityId,
          status: "active" as const,
          memberNo: details.memberNo,
          name: details.name,
          email: details.email,
          phone: details.phone,
          plate: details.plate,
          validUntil: details.validUntil,
          ...searchColumns(details),
          createdAt: at,
          updatedAt: at,
        })),
      )
      .onConflict((conflict) =>
        conflict
          .column("id")
          .doUpdateSet((eb) =>
            Object.fromEntries(
              (
                [...ROSTER_FIELDS, "sortName", "search", "updatedAt"] as const
              ).map((column) => [column, eb.ref(`excluded.${column}`)]),
            ),
          ),
      )
      .execute();
    await trx
      .insertInto("memberNumbers")
      .values(
        batch.map(({ id, details }) => ({
          communityId,
          numberKey: numberKey(details.memberNo ?? ""),
          membershipId: id,
        })),
      )
      // The plan has refused other people's numbers, so a known one is this entry's own.
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await trx
    .updateTable("communities")
    .set({ nextNumber })
    .where("id", "=", communityId)
    .execute();

  const outdated = written.filter(
    ({ before, details }) =>
      before?.userId && outdatesCards(before, { ...before, ...details }),
  );
  await revokeCards(trx, { membershipIds: outdated.map(({ id }) => id) }, now);
  return written;
}

async function commit(
  { db, bus, now }: Context,
  communityId: string,
  actorId: string,
  rows: Row[],
  skipBad: boolean,
): Promise<Plan> {
  const { planned, written } = await db.transaction().execute(async (trx) => {
    const { community } = await lockAsAdmin(trx, communityId, actorId);
    const planned = await plan(trx, community, rows, now());
    const bad = planned.steps.filter(({ outcome }) => outcome === "bad");
    if (bad[0] && !skipBad)
      throw new Problem("rosterHasBadRows", {
        count: bad.length,
        row: bad[0].row.number,
      });

    const written = await carryOut(trx, communityId, planned, now());
    const updated = written.filter(({ before }) => before).length;
    const details = { added: written.length - updated, updated };
    if (written.length > 0)
      await writeHistory(
        trx,
        { communityId, actorId, action: "import", details },
        now(),
      );
    return { planned, written };
  });
  publishMemberships(bus, communityId, written);
  return planned;
}

export async function importFile(
  context: Context,
  community: CommunityRow,
  actorId: string,
  bytes: Buffer,
  options: Options,
): Promise<Report> {
  const sheets = await readSheets(bytes);
  const [first, ...rest] = sheets.filter(
    ({ name }) => options.sheet === undefined || name === options.sheet,
  );
  if (!first) throw new Problem("rosterEmpty");
  const guessed = bestTable([first, ...rest]);
  const table = { ...guessed, columns: options.columns ?? guessed.columns };
  const columns = reportColumns(table);
  // An empty sheet is still previewed where the admin can turn to another.
  const imported = options.dryRun !== "true";
  if (
    !columns.some(({ example }) => example) &&
    (imported || sheets.length < 2)
  )
    throw new Problem("rosterEmpty");

  const usable = hasKeyColumn(table.columns);
  if (imported && !usable) throw new Problem("rosterNoKeyColumn");
  const rows = usable ? await readInTurns(table) : [];
  const { steps, nextNumber } = imported
    ? await commit(
        context,
        community.id,
        actorId,
        rows,
        options.skipBad === "true",
      )
    : await plan(context.db, community, rows, context.now());
  return {
    imported,
    sheets: sheets.flatMap(({ name }) => name ?? []),
    sheet: table.sheet.name,
    columns,
    ...reportSteps(steps),
    nextMemberNo: formatMemberNo(community, nextNumber),
  };
}

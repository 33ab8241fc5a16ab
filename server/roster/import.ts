import { randomUUID } from "node:crypto";
import { termEndAfter } from "@/core/communities/term";
import { Problem } from "@/core/problems";
import type { Entry } from "@/core/roster/match";
import type { ImportOptions } from "@/core/roster/options";
import { lockUser } from "../accounts/users";
import { lockAsAdmin, requireAdmin, todayIn } from "../communities/access";
import { publishMemberships } from "../communities/events";
import { fieldsOf, toSettings } from "../communities/rows";
import type { CommunityRow } from "../communities/tables";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { giveWay } from "../work/giveWay";
import { pagesOfEntries } from "./entries";
import {
  importVersion,
  logBatch,
  requireQuota,
  writtenSoFar,
  type ImportRun,
} from "./importLog";
import { writeBatch } from "./importWrites";
import { pack, unpack, type Packed } from "./packing";
import type { PlannedImport } from "./planTask";

/** A plan is made again when members change under it. */
const MAX_PLANS = 4;

async function plan(
  { db, work, now }: Context,
  run: ImportRun,
  bytes: Buffer,
  options: ImportOptions,
) {
  const { communityId, actorId } = run;
  const version = await importVersion(db, communityId);
  const { community } = await requireAdmin(db, communityId, actorId);
  const entryPages: Packed<Entry[]>[] = [];
  for await (const page of pagesOfEntries(db, communityId))
    entryPages.push(pack(page));
  const today = todayIn(community, now());
  const { numberPrefix, numberDigits, nextNumber, form } = community;
  const club = {
    numberPrefix,
    numberDigits,
    nextNumber,
    today,
    termUntil: termEndAfter(undefined, community, today),
    fields: fieldsOf(community),
  };
  const written = await writtenSoFar(db, run);
  const planned = await work.run(
    "planRoster",
    { bytes, options, club, entryPages, written },
    actorId,
  );
  return { ...planned, version, form };
}

/** Saves the fields and the count of numbers, and answers with the form as it is stored. */
async function saveSettings(
  trx: Database,
  community: CommunityRow,
  { fields, nextNumber }: PlannedImport,
) {
  const form = JSON.stringify({
    ...toSettings(community).form,
    questions: fields,
  });
  await trx
    .updateTable("communities")
    .set({ form, nextNumber: Math.max(nextNumber, community.nextNumber) })
    .where("id", "=", community.id)
    .execute();
  return form;
}

/** Writes a batch a transaction, so that others do not wait. False if the plan went out of date. */
async function carryOut(
  { db, bus, now }: Context,
  run: ImportRun,
  planned: Awaited<ReturnType<typeof plan>>,
): Promise<boolean> {
  const { communityId, actorId } = run;
  let { form } = planned;
  for (const [index, packed] of planned.batches.entries()) {
    await giveWay();
    const batch = unpack(packed);
    const written = await db.transaction().execute(async (trx) => {
      // The account's lock keeps imports into two communities within one quota.
      await lockUser(trx, actorId);
      const { community } = await lockAsAdmin(trx, communityId, actorId);
      const version = await importVersion(trx, communityId);
      if (version !== planned.version + index || community.form !== form)
        return undefined;

      const bytes = index === 0 ? planned.bytes : 0;
      await requireQuota(trx, actorId, bytes);
      const rows = await writeBatch(trx, communityId, batch, now());
      if (!rows) return undefined;
      if (index === 0) form = await saveSettings(trx, community, planned);
      const [added, updated] = [batch.additions.length, batch.updates.length];
      await logBatch(trx, run, { added, updated, bytes }, now());
      return rows;
    });
    if (!written) return false;
    publishMemberships(bus, communityId, written);
  }
  return true;
}

/** Previews or imports a file. Answers with the `Report` as JSON. */
export async function importFile(
  context: Context,
  communityId: string,
  actorId: string,
  bytes: Buffer,
  options: ImportOptions,
): Promise<string> {
  const requestId = options.requestId ?? randomUUID();
  const run = { communityId, actorId, requestId };
  for (let plans = 0; plans < MAX_PLANS; plans++) {
    const planned = await plan(context, run, bytes, options);
    if (await carryOut(context, run, planned)) return planned.report;
  }
  throw new Problem("rosterChanged");
}

import { keyIdOf } from "@/core/cards/format";
import type { SyncedVerificationData } from "@/core/cards/schemas";
import { prefixesOf, type Revocations } from "@/core/cards/serial";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { publicKeys } from "./keys";
import { restoreGapsOf } from "./restore";

/** A community's revocations: all of them, or only those that could apply to one serial. */
export async function revocationsOf(
  db: Database,
  communityId: string,
  serial?: string,
): Promise<Revocations> {
  const all = db
    .selectFrom("cardRevocations")
    .select(["prefix", "upTo"])
    .where("communityId", "=", communityId);
  const query = serial ? all.where("prefix", "in", prefixesOf(serial)) : all;
  const rows = await query.execute();
  return Object.fromEntries(rows.map(({ prefix, upTo }) => [prefix, upTo]));
}

/** Taken from the content, so that it also changes when a restore takes the list back. */
export async function verificationVersion(
  db: Database,
  communityId: string,
): Promise<string> {
  const { count, sum } = await db
    .selectFrom("cardRevocations")
    .select(({ fn }) => [fn.countAll().as("count"), fn.sum("upTo").as("sum")])
    .where("communityId", "=", communityId)
    .executeTakeFirstOrThrow();
  const keyIds = (await publicKeys(db)).map(keyIdOf);
  const restores = (await restoreGapsOf(db, communityId)).map(
    (gap) => gap.until,
  );
  return [...keyIds, count, sum ?? 0, ...restores].join("-");
}

export async function verificationDataOf(
  { db, now }: Context,
  communityId: string,
): Promise<SyncedVerificationData> {
  // Read in this order, the content is never older than its time and its version.
  return {
    asOf: new Date(now()).toISOString(),
    version: await verificationVersion(db, communityId),
    keys: await publicKeys(db),
    revocations: await revocationsOf(db, communityId),
    restoreGaps: await restoreGapsOf(db, communityId),
  };
}

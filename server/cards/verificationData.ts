import { keyIdOf } from "@/core/cards/layout";
import type { SyncedVerificationData } from "@/core/cards/schemas";
import { EVERY_CARD, holderIn, type Revocations } from "@/core/cards/serial";
import type { Context } from "../context";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import { publicKeys } from "./keys";
import { restoreGapsOf } from "./restore";

const allRevocations = (db: Database, communityId: string) =>
  db
    .selectFrom("cardRevocations")
    .select(["prefix", "upTo"])
    .where("communityId", "=", communityId);

const revocationsFor = prepared(
  (db, card: { communityId: string; holder: string; serial: string }) =>
    allRevocations(db, card.communityId).where("prefix", "in", [
      EVERY_CARD,
      card.holder,
      card.serial,
    ]),
);

const toRevocations = (rows: { prefix: string; upTo: number }[]): Revocations =>
  Object.fromEntries(rows.map(({ prefix, upTo }) => [prefix, upTo]));

/** The revocations that could apply to one serial. */
export const revocationsOf = async (
  db: Database,
  communityId: string,
  serial: string,
): Promise<Revocations> =>
  toRevocations(
    await revocationsFor(db, { communityId, holder: holderIn(serial), serial }),
  );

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
    revocations: toRevocations(await allRevocations(db, communityId).execute()),
    restoreGaps: await restoreGapsOf(db, communityId),
  };
}

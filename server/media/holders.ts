import { randomUUID } from "node:crypto";
import { mediaIdOf, mediaUrlOf } from "@/core/media/urls";
import { Problem } from "@/core/problems";
import { batches } from "../database/batches";
import type { Database } from "../database/types";
import { discardMedia, isHeld } from "./trash";

/** A thing that shows pictures. The `mediaReaders` entry of its kind says who else may see them. */
export interface Holder {
  kind: string;
  id: string;
  /** The pictures are a community's: their uploader cannot delete them, and they outlast that account. */
  communal?: true;
}

type Urls = readonly (string | null | undefined)[];

const idsOf = (urls: Urls): string[] =>
  [...new Set(urls)].flatMap((url) => (url ? [mediaIdOf(url)] : []));

/** Reserves unknown URLs for this person, and answers with those that are someone else's. */
export async function claimMedia(
  trx: Database,
  urls: Urls,
  ownerId: string,
): Promise<Set<string>> {
  // Sorted, so that two transactions lock rows in the same order.
  const ids = idsOf(urls).sort();
  const foreign = new Set(ids.map(mediaUrlOf));
  for (const batch of batches(ids)) {
    const own = await trx
      .insertInto("media")
      .values(batch.map((id) => ({ id, ownerId, bytes: 0, deleted: 0 })))
      .onConflict((conflict) =>
        conflict
          .column("id")
          .doUpdateSet({ unusedSince: null })
          .where("media.ownerId", "=", ownerId),
      )
      .returning("id")
      .execute();
    for (const { id } of own) foreign.delete(mediaUrlOf(id));
  }
  return foreign;
}

/** Replaces the pictures of many things of one kind. Their URLs must have passed `claimMedia`. */
export async function holdClaimedMedia(
  trx: Database,
  { kind, communal }: Omit<Holder, "id">,
  holders: readonly { id: string; urls: Urls }[],
): Promise<void> {
  const urlsByHolder = new Map(holders.map(({ id, urls }) => [id, urls]));
  await releaseMedia(trx, kind, [...urlsByHolder.keys()]);
  const rows = [...urlsByHolder].flatMap(([holderId, urls]) =>
    idsOf(urls).map((mediaId) => ({
      kind,
      holderId,
      mediaId,
      communal: communal ? (1 as const) : (0 as const),
    })),
  );
  for (const batch of batches(rows)) {
    await trx
      .insertInto("mediaHolders")
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

async function heldIds(
  trx: Database,
  kind: string,
  holderIds: string[],
): Promise<string[]> {
  const rows = await trx
    .selectFrom("mediaHolders")
    .select("mediaId")
    .where("kind", "=", kind)
    .where("holderId", "in", holderIds)
    .execute();
  return rows.map((row) => row.mediaId);
}

/** Replaces the pictures of one thing. Those that it did not have yet must be `ownerId`'s. */
export async function setHeldMedia(
  trx: Database,
  holder: Holder,
  urls: Urls,
  ownerId: string,
): Promise<void> {
  const held = await heldIds(trx, holder.kind, [holder.id]);
  const added = idsOf(urls).filter((id) => !held.includes(id));
  const foreign = await claimMedia(trx, added.map(mediaUrlOf), ownerId);
  if (foreign.size > 0) throw new Problem("foreignMedia");
  await holdClaimedMedia(trx, holder, [{ id: holder.id, urls }]);
}

/** These things are gone. Their pictures stay with their owners until the sweep. */
export async function releaseMedia(
  trx: Database,
  kind: string,
  holderIds: readonly string[],
): Promise<void> {
  for (const batch of batches(holderIds)) {
    await trx
      .deleteFrom("mediaHolders")
      .where("kind", "=", kind)
      .where("holderId", "in", batch)
      .execute();
  }
}

/** These things are gone, and so are their pictures, unless something else shows them. */
export async function deleteMedia(
  trx: Database,
  kind: string,
  holderIds: readonly string[],
): Promise<void> {
  for (const holders of batches(holderIds)) {
    const ids = await heldIds(trx, kind, holders);
    await releaseMedia(trx, kind, holders);
    for (const batch of batches(ids)) {
      await discardMedia(trx, (eb) =>
        eb.and([eb("id", "in", batch), eb.not(isHeld(eb))]),
      );
    }
  }
}

/** Gives a thing its own copies of a person's uploaded pictures, and answers with their URLs in order. */
export async function copyMedia(
  trx: Database,
  holder: Holder,
  urls: readonly string[],
  ownerId: string,
): Promise<string[]> {
  // Claiming also locks the originals, so their files cannot go before the copies commit.
  const foreign = await claimMedia(trx, urls, ownerId);
  if (foreign.size > 0) throw new Problem("foreignMedia");

  const copies: string[] = [];
  for (const url of urls) {
    const original = await trx
      .selectFrom("media")
      .selectAll()
      .where("id", "=", mediaIdOf(url))
      .executeTakeFirstOrThrow();
    if (original.deleted) throw new Problem("notFound");
    if (!original.file) throw new Problem("mediaNotUploaded");
    const id = randomUUID();
    await trx
      .insertInto("media")
      .values({ ...original, id })
      .execute();
    copies.push(mediaUrlOf(id));
  }
  await holdClaimedMedia(trx, holder, [{ id: holder.id, urls: copies }]);
  return copies;
}

import type { Expression, ExpressionBuilder, SqlBool } from "kysely";
import type { Context } from "../context";
import { batches } from "../database/batches";
import type { Database, Tables } from "../database/types";
import { storeKeys } from "./stores/store";

type MediaBuilder = ExpressionBuilder<Tables, "media">;
type MediaFilter = (eb: MediaBuilder) => Expression<SqlBool>;

const holdersOf = (eb: MediaBuilder) =>
  eb
    .selectFrom("mediaHolders")
    .select("mediaId")
    .whereRef("mediaId", "=", "media.id");

export const isHeld: MediaFilter = (eb) => eb.exists(holdersOf(eb));

export const isCommunal: MediaFilter = (eb) =>
  eb.exists(holdersOf(eb).where("communal", "=", 1));

export async function trashFiles(
  trx: Database,
  rows: { file: string | null }[],
  dueAt = 0,
): Promise<void> {
  const files = [...new Set(rows.flatMap((row) => row.file ?? []))].sort();
  for (const batch of batches(files)) {
    await trx
      .insertInto("mediaTrash")
      .values(batch.map((file) => ({ file, dueAt })))
      .onConflict((conflict) => conflict.column("file").doUpdateSet({ dueAt }))
      .execute();
  }
}

/** Takes the pictures away and keeps their ids taken. Answers with how many there were. */
export async function discardMedia(
  trx: Database,
  filter: MediaFilter,
): Promise<number> {
  const rows = await trx
    .updateTable("media")
    .set({ deleted: 1, bytes: 0 })
    .where(filter)
    .returning(["id", "file"])
    .execute();
  await trashFiles(trx, rows);
  for (const batch of batches(rows.map((row) => row.id))) {
    await trx
      .updateTable("media")
      .set({ file: null })
      .where("id", "in", batch)
      .execute();
  }
  return rows.length;
}

/** Removes the pictures and every trace of them. */
export async function purgeMedia(
  trx: Database,
  filter: MediaFilter,
): Promise<void> {
  const rows = await trx
    .deleteFrom("media")
    .where(filter)
    .returning("file")
    .execute();
  await trashFiles(trx, rows);
}

/** Removes from the store the files that no picture uses any more. */
export async function emptyTrash({ db, store, now }: Context): Promise<void> {
  const due = await db
    .selectFrom("mediaTrash")
    .select("file")
    .where("dueAt", "<=", now())
    .execute();
  for (const { file } of due) {
    const users = db.selectFrom("media").select("id").where("file", "=", file);
    const kept = await db.transaction().execute(async (trx) => {
      // The entry is locked first: the last copy's deletion then either shows below or adds a new entry.
      await trashFiles(trx, [{ file }]);
      const { rows } = await trx.executeQuery(users.limit(1));
      if (rows.length > 0) await dropTrashEntry(trx, file);
      return rows.length > 0;
    });
    if (kept) continue;
    await Promise.all(Object.values(storeKeys(file)).map(store.remove));
    await dropTrashEntry(db, file);
  }
}

export async function dropTrashEntry(
  trx: Database,
  file: string,
): Promise<void> {
  await trx.deleteFrom("mediaTrash").where("file", "=", file).execute();
}

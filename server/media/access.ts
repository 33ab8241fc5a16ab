import type { Context } from "../context";

/** The picture's file, if this person uploaded it or may see something that shows it. */
export async function findReadableFile(
  context: Context,
  userId: string,
  id: string,
): Promise<string | null> {
  const rows = await context.db
    .selectFrom("media")
    .leftJoin("mediaHolders", "mediaId", "id")
    .select(["ownerId", "file", "kind", "holderId"])
    .where("id", "=", id)
    .execute();
  for (const { ownerId, file, kind, holderId } of rows) {
    if (!file || ownerId === userId) return file;
    if (!kind || !holderId) continue;
    for (const { mediaReaders } of context.features) {
      if (await mediaReaders?.[kind]?.(context, userId, holderId)) return file;
    }
  }
  return null;
}

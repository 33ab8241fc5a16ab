import { randomUUID } from "node:crypto";
import { batches } from "../../database/batches";
import type { Database } from "../../database/types";

/** Active members with accounts, written past the routes. */
export async function seedAccounts(
  db: Database,
  communityId: string,
  count: number,
) {
  const createdAt = new Date().toISOString();
  const people = Array.from({ length: count }, (_, index) => {
    const id = randomUUID();
    return {
      id,
      email: `${id}@example.com`,
      displayName: `Member ${index}`,
      createdAt,
    };
  });
  await db.transaction().execute(async (trx) => {
    for (const batch of batches(people)) {
      await trx.insertInto("users").values(batch).execute();
      await trx
        .insertInto("memberships")
        .values(
          batch.map(({ id, displayName: name }) => ({
            id,
            communityId,
            userId: id,
            name,
            status: "active" as const,
            sortName: name.toLowerCase(),
            search: "",
            createdAt,
            updatedAt: createdAt,
          })),
        )
        .execute();
    }
  });
  return people;
}

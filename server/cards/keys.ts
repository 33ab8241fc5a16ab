import { randomBytes } from "node:crypto";
import { keyIdOf, publicKeyOf } from "@/core/cards/format";
import type { Database } from "../database/types";

async function addKey(db: Database, position: number): Promise<void> {
  const secretKey = randomBytes(32).toString("hex");
  await db
    .insertInto("cardKeys")
    .values({ position, publicKey: publicKeyOf(secretKey), secretKey })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Runs at start, not at first use, so that even the earliest backup holds the keys. */
export async function ensureCardKeys(db: Database): Promise<void> {
  await addKey(db, 1);
  await addKey(db, 2);
}

export async function publicKeys(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom("cardKeys")
    .select("publicKey")
    .orderBy("position")
    .execute();
  return rows.map((row) => row.publicKey);
}

export async function signingKey(db: Database) {
  const { position, publicKey, secretKey } = await db
    .selectFrom("cardKeys")
    .selectAll()
    .where("secretKey", "is not", null)
    .$narrowType<{ secretKey: string }>()
    .orderBy("position")
    .limit(1)
    .executeTakeFirstOrThrow();
  return { position, keyId: keyIdOf(publicKey), secretKey };
}

/**
 * Starts signing with the key that checkers already know as the next, and publishes another.
 * The old secret is erased; its public half stays, so issued cards stay valid.
 */
export function rotateCardKey(db: Database): Promise<{ keyId: string }> {
  return db.transaction().execute(async (trx) => {
    await ensureCardKeys(trx);
    const { position } = await signingKey(trx);
    await addKey(trx, position + 2);
    await trx
      .updateTable("cardKeys")
      .set({ secretKey: null })
      .where("position", "=", position)
      .execute();
    const { keyId } = await signingKey(trx);
    return { keyId };
  });
}

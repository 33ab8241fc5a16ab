import { randomBytes } from "node:crypto";
import { publicKeyOf } from "@/core/cards/format";
import { keyIdOf } from "@/core/cards/layout";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import { OperatorError } from "../operatorError";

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

const trustedKeys = prepared((db) =>
  db
    .selectFrom("cardKeys")
    .select("publicKey")
    .where("withdrawn", "=", 0)
    .orderBy("position"),
);

export const publicKeys = async (db: Database): Promise<string[]> =>
  (await trustedKeys(db, {})).map((row) => row.publicKey);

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

async function retireSigningKey(trx: Database): Promise<void> {
  const { position } = await signingKey(trx);
  await addKey(trx, position + 2);
  await trx
    .updateTable("cardKeys")
    .set({ secretKey: null })
    .where("position", "=", position)
    .execute();
}

/**
 * Starts signing with the key that checkers already know as the next, and publishes another.
 * The old secret is erased; its public half stays, so issued cards stay valid.
 */
export function rotateCardKey(db: Database): Promise<{ keyId: string }> {
  return db.transaction().execute(async (trx) => {
    await ensureCardKeys(trx);
    await retireSigningKey(trx);
    const { keyId } = await signingKey(trx);
    return { keyId };
  });
}

export interface CardKey {
  keyId: string;
  state: "withdrawn" | "retired" | "signing" | "next";
}

/** Oldest first. */
export async function listCardKeys(db: Database): Promise<CardKey[]> {
  await ensureCardKeys(db);
  const signing = await signingKey(db);
  const rows = await db
    .selectFrom("cardKeys")
    .select(["position", "publicKey", "withdrawn"])
    .orderBy("position")
    .execute();
  return rows.map(({ position, publicKey, withdrawn }) => {
    const keyId = keyIdOf(publicKey);
    if (withdrawn) return { keyId, state: "withdrawn" };
    if (position === signing.position) return { keyId, state: "signing" };
    return { keyId, state: position < signing.position ? "retired" : "next" };
  });
}

/**
 * Stops trusting a key that has leaked, and answers with the id of the key that signs from now on.
 * Phones get new cards at their next contact. Cards printed with that key must be printed again.
 */
export function withdrawCardKey(
  db: Database,
  keyId: string,
): Promise<{ keyId: string }> {
  return db.transaction().execute(async (trx) => {
    const keys = await trx.selectFrom("cardKeys").selectAll().execute();
    const leaked = keys.find(
      ({ publicKey }) => keyIdOf(publicKey) === keyId.toLowerCase(),
    );
    if (!leaked) throw new OperatorError(`There is no card key ${keyId}.`);
    while ((await signingKey(trx)).position <= leaked.position) {
      await retireSigningKey(trx);
    }
    await trx
      .updateTable("cardKeys")
      .set({ withdrawn: 1 })
      .where("position", "=", leaked.position)
      .execute();
    return { keyId: (await signingKey(trx)).keyId };
  });
}

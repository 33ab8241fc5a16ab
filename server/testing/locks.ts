import { sql } from "kysely";
import { vi } from "vitest";
import type { Database } from "../database/types";

/**
 * PostgreSQL only. Opens a transaction with `first`, lets `send` run into its locks, then does
 * `last` and commits. Answers with the request's status.
 */
export async function crossTransaction(
  db: Database,
  first: (trx: Database) => Promise<unknown>,
  send: () => Promise<{ statusCode: number }>,
  last?: (trx: Database) => Promise<unknown>,
) {
  const { answer } = await db.transaction().execute(async (trx) => {
    await first(trx);
    const answer = send().then(({ statusCode }) => statusCode);
    await vi.waitUntil(async () => {
      const { rows } = await sql`select 1 from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`.execute(
        db,
      );
      return rows.length > 0;
    }, 30_000);
    await last?.(trx);
    return { answer };
  });
  return answer;
}

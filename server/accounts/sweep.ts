import type { Context } from "../context";
import { SESSION_IDLE_LIFE } from "./sessions";

export async function sweepExpired({ db, now }: Context): Promise<void> {
  for (const table of [
    "accessTokens",
    "signInCodes",
    "passkeyAttempts",
  ] as const) {
    await db.deleteFrom(table).where("expiresAt", "<=", now()).execute();
  }
  await db.deleteFrom("counters").where("resetsAt", "<=", now()).execute();
  // A session that only lapsed stays listed, so that its device's cards can still be revoked.
  for (const table of ["sessions", "deletedAccountSessions"] as const) {
    await db
      .deleteFrom(table)
      .where("endedAt", "<=", now() - SESSION_IDLE_LIFE)
      .execute();
  }
}

import { createHmac, randomUUID } from "node:crypto";
import { loadSecret } from "../database/secrets";
import type { Database } from "../database/types";

const SEAL_DIGITS = 12;

/** An account's id ends in a seal over its address, so that nobody else can ask for it after a restore has lost the account. */
export async function createAccountIds(db: Database) {
  const secret = await loadSecret(db, "accountIds");
  function seal(id: string, email: string): string {
    const head = id.slice(0, -SEAL_DIGITS);
    const hash = createHmac("sha256", secret)
      .update(head + email)
      .digest("hex");
    return head + hash.slice(0, SEAL_DIGITS);
  }
  return {
    make: (email: string) => seal(randomUUID(), email),
    wasMadeFor: (email: string, id: string) => seal(id, email) === id,
  };
}

import { createHmac, randomInt } from "node:crypto";
import { CODE_MINUTES } from "@/core/accounts/user";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import { loadSecret } from "../database/secrets";
import type { Database } from "../database/types";
import { addToCounter } from "./counters";

interface Limit {
  per: "addressAndNetwork" | "address" | "network";
  max: number;
  windowMs: number;
}

// One network reaches only a fifth of an address's daily cap, so it cannot lock the owner out.
const WRONG_TRIES: Limit[] = [
  { per: "addressAndNetwork", max: 5, windowMs: 10 * MINUTE_MS },
  { per: "addressAndNetwork", max: 20, windowMs: DAY_MS },
  { per: "address", max: 100, windowMs: DAY_MS },
];
const REQUESTS: Limit[] = [
  { per: "addressAndNetwork", max: 10, windowMs: 10 * MINUTE_MS },
  { per: "addressAndNetwork", max: 30, windowMs: DAY_MS },
  { per: "address", max: 150, windowMs: DAY_MS },
  // Room for a whole meet on one Wi-Fi, resends included.
  { per: "network", max: 2000, windowMs: HOUR_MS },
];

/** A resend replaces only its own network's code, so a stranger's request cancels nobody's. */
const LIVE_CODES = 3;

export interface Applicant {
  email: string;
  network: string;
}

export async function createCodes({ db, now }: Context) {
  const secret = await loadSecret(db, "signInCodes");
  const keyedHash = (...parts: string[]) =>
    createHmac("sha256", secret).update(parts.join("\n")).digest("base64url");

  /** Counts under a row lock. A refusal rolls the transaction back, and so counts nothing. */
  async function count(
    trx: Database,
    refusal: "tooManyTries" | "tooManyCodes",
    { email, network }: Applicant,
    amount: 1 | -1,
  ) {
    const subjects = {
      addressAndNetwork: `${email} ${network}`,
      address: email,
      network,
    };
    const limits = refusal === "tooManyTries" ? WRONG_TRIES : REQUESTS;
    for (const { per, max, windowMs } of limits) {
      const key = keyedHash(refusal, String(windowMs), subjects[per]);
      const counted = await addToCounter(trx, { key, windowMs }, amount, now());
      if (counted.count > max) {
        throw new Problem(refusal, {
          minutes: Math.ceil((counted.resetsAt - now()) / MINUTE_MS),
        });
      }
    }
  }

  async function issue(applicant: Applicant): Promise<string> {
    const code = String(randomInt(1_000_000)).padStart(6, "0");
    const addressHash = keyedHash(applicant.email);
    const fresh = {
      codeHash: keyedHash(applicant.email, code),
      expiresAt: now() + CODE_MINUTES * MINUTE_MS,
    };
    await db.transaction().execute(async (trx) => {
      await count(trx, "tooManyCodes", applicant, 1);
      await trx
        .insertInto("signInCodes")
        .values({
          addressHash,
          networkHash: keyedHash(applicant.network),
          ...fresh,
        })
        .onConflict((conflict) =>
          conflict.columns(["addressHash", "networkHash"]).doUpdateSet(fresh),
        )
        .execute();
      const newest = trx
        .selectFrom("signInCodes")
        .select("networkHash")
        .where("addressHash", "=", addressHash)
        .orderBy("expiresAt", "desc")
        .limit(LIVE_CODES);
      await trx
        .deleteFrom("signInCodes")
        .where("addressHash", "=", addressHash)
        .where("networkHash", "not in", newest)
        .execute();
    });
    return code;
  }

  /** Uses a code up, or throws. */
  async function redeem(applicant: Applicant, code: string): Promise<void> {
    const right = await db.transaction().execute(async (trx) => {
      // Counted before the comparison, so that guesses sent at once cannot outrun the limit.
      await count(trx, "tooManyTries", applicant, 1);
      const used = await trx
        .deleteFrom("signInCodes")
        .where("addressHash", "=", keyedHash(applicant.email))
        .where("codeHash", "=", keyedHash(applicant.email, code))
        .where("expiresAt", ">", now())
        .returning("addressHash")
        .executeTakeFirst();
      if (used) await count(trx, "tooManyTries", applicant, -1);
      return used !== undefined;
    });
    if (!right) throw new Problem("wrongCode");
  }

  return { issue, redeem };
}

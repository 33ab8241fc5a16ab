import { createHmac, randomInt } from "node:crypto";
import { CODE_MINUTES } from "@/core/accounts/user";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/dates";
import { Problem, type Language } from "@/core/problems";
import type { Context } from "../context";
import { loadSecret } from "../database/secrets";
import type { Database } from "../database/types";
import { addToCounter, takeFromCounter } from "./counters";
import { deliverCode } from "./mail";

type Refusal = "tooManyTries" | "tooManyCodes";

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
];
// Signing in takes a person's codes off these counts. So any number of members behind one
// address get in, while a stranger, whose codes nobody uses, soon stops.
const UNUSED_CODES: Limit[] = [
  { per: "network", max: 500, windowMs: HOUR_MS },
  { per: "network", max: 1000, windowMs: DAY_MS },
];

/** A resend replaces only its own network's code, so a stranger's request cancels nobody's. */
const LIVE_CODES = 3;

const newCode = () => String(randomInt(1_000_000)).padStart(6, "0");

export interface Applicant {
  email: string;
  network: string;
  /** The account that wants this address. Such a code works only for that, and signs nobody in. */
  forUserId?: string;
}

export async function createCodes(context: Context) {
  const { db, now } = context;
  const secret = await loadSecret(db, "signInCodes");
  const keyedHash = (...parts: string[]) =>
    createHmac("sha256", secret).update(parts.join("\n")).digest("base64url");

  const addressHashOf = ({ email, forUserId }: Applicant) =>
    forUserId ? keyedHash(email, forUserId) : keyedHash(email);

  function countersOf(refusal: Refusal, limits: Limit[], applicant: Applicant) {
    const { email, network } = applicant;
    const subjects = {
      addressAndNetwork: `${email} ${network}`,
      address: email,
      network,
    };
    return limits.map((limit) => ({
      ...limit,
      refusal,
      key: keyedHash(refusal, String(limit.windowMs), subjects[limit.per]),
    }));
  }
  type Counter = ReturnType<typeof countersOf>[number];

  /** How many of a network's unused codes went to this address. */
  const ownUnused = ({ email, network }: Applicant) => ({
    key: keyedHash("unused", email, network),
    windowMs: DAY_MS,
  });

  /** Counts under a row lock. A refusal rolls the transaction back, and so counts nothing. */
  async function count(trx: Database, counters: Counter[]) {
    for (const counter of counters) {
      const counted = await addToCounter(trx, counter, 1, now());
      if (counted.count > counter.max) {
        throw new Problem(counter.refusal, {
          minutes: Math.ceil((counted.resetsAt - now()) / MINUTE_MS),
        });
      }
    }
  }

  async function uncount(trx: Database, counters: { key: string }[], by = 1) {
    for (const { key } of counters) await takeFromCounter(trx, key, by);
  }

  /** Makes a code valid. */
  async function issue(
    applicant: Applicant,
    code = newCode(),
    language: Language | null = null,
  ): Promise<string> {
    const addressHash = addressHashOf(applicant);
    const fresh = {
      codeHash: keyedHash(applicant.email, code),
      expiresAt: now() + CODE_MINUTES * MINUTE_MS,
      language,
    };
    await db.transaction().execute(async (trx) => {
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

  /** A code that could not be sent counts against no limit, and replaces no earlier code. */
  async function send(applicant: Applicant, language: Language): Promise<void> {
    const { email, forUserId } = applicant;
    const code = newCode();
    const own = ownUnused(applicant);
    const limits = [...REQUESTS, ...UNUSED_CODES];
    const counters = countersOf("tooManyCodes", limits, applicant);
    await db.transaction().execute(async (trx) => {
      await addToCounter(trx, own, 1, now());
      await count(trx, counters);
    });
    try {
      const use = forUserId ? "newAddress" : "signIn";
      await deliverCode(context, { email, code, language, use });
    } catch (error) {
      await db.transaction().execute((trx) => uncount(trx, [own, ...counters]));
      throw error;
    }
    await issue(applicant, code, language);
  }

  async function markUsed(trx: Database, applicant: Applicant) {
    const own = await trx
      .deleteFrom("counters")
      .where("key", "=", ownUnused(applicant).key)
      .returning("count")
      .executeTakeFirst();
    const counters = countersOf("tooManyCodes", UNUSED_CODES, applicant);
    if (own) await uncount(trx, counters, own.count);
  }

  /** Uses a code up, or throws. Answers with the language in which it was asked for. */
  async function redeem(applicant: Applicant, code: string) {
    const tries = countersOf("tooManyTries", WRONG_TRIES, applicant);
    const redeemed = await db.transaction().execute(async (trx) => {
      // Counted before the comparison, so that guesses sent at once cannot outrun the limit.
      await count(trx, tries);
      const used = await trx
        .deleteFrom("signInCodes")
        .where("addressHash", "=", addressHashOf(applicant))
        .where("codeHash", "=", keyedHash(applicant.email, code))
        .where("expiresAt", ">", now())
        .returning("language")
        .executeTakeFirst();
      if (!used) return undefined;
      await uncount(trx, tries);
      await markUsed(trx, applicant);
      return used;
    });
    if (!redeemed) throw new Problem("wrongCode");
    return redeemed;
  }

  return { issue, send, redeem };
}

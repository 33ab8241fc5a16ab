import { sql } from "kysely";
import { HOUR_MS, MINUTE_MS } from "@/core/dates";
import type { Context } from "../context";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import { compose } from "./compose";
import {
  lastOpenPriority,
  releaseOne,
  reserveOne,
  sentToday,
} from "./dailyLimit";
import { MailFailure, SEND_TIMEOUT_MS } from "./mailer";
import type { OutboxRow } from "./tables";

/** Longer than sending can take, so a claim lapses only if its process has died. */
const CLAIM_MS = SEND_TIMEOUT_MS + 15_000;

/** A run ends after this, because shutting down waits for it. The next one carries on. */
const RUN_MS = 2_500;

const LONGEST_OUTAGE_WAIT_MS = MINUTE_MS;

/** From 5 seconds to 6 hours, which makes about three days of tries. */
const MAX_DEFERRALS = 20;
const retryDelay = (deferrals: number) =>
  Math.min(5_000 * 3 ** deferrals, 6 * HOUR_MS);

/** `dropped`: there is no longer anything to say. `postponed`: no mail can be sent just now. */
type Outcome = "sent" | "failed" | "dropped" | "deferred" | "postponed";

const keyOf = ({ kind, topic, userId }: OutboxRow) => ({ kind, topic, userId });

const firstDue = prepared((db, values: { now: number; through: number }) =>
  db
    .selectFrom("mailOutbox")
    .selectAll()
    .where("priority", "<=", values.through)
    .where("dueAt", "<=", values.now)
    .where("claimedUntil", "<=", values.now)
    .orderBy("priority")
    .orderBy("dueAt")
    .limit(sql.lit(1)),
);

async function claimNext({ config, db, now }: Context) {
  const next = async (on: Database, sent: number) =>
    (
      await firstDue(on, {
        now: now(),
        through: lastOpenPriority(config, sent),
      })
    )[0];
  // Most runs find nothing, and so write nothing.
  if (!(await next(db, await sentToday(db, now())))) return undefined;

  return db.transaction().execute(async (trx) => {
    // The count's lock makes processes claim one after another.
    const row = await next(trx, await reserveOne(trx, now()));
    const claimed =
      row &&
      (await trx
        .updateTable("mailOutbox")
        .set({ claimedUntil: now() + CLAIM_MS, nextData: null })
        .where((eb) => eb.and({ ...keyOf(row), dueAt: row.dueAt }))
        .returningAll()
        .executeTakeFirst());
    if (!claimed) await releaseOne(trx);
    return claimed;
  });
}

const settle = ({ db, now }: Context, row: OutboxRow, outcome: Outcome) =>
  db.transaction().execute(async (trx) => {
    if (outcome !== "sent") await releaseOne(trx);
    const unclaim = trx
      .updateTable("mailOutbox")
      .set({ claimedUntil: 0 })
      .where((eb) => eb.and(keyOf(row)));
    if (outcome === "postponed") return void (await unclaim.execute());
    if (outcome === "deferred") {
      const { deferrals } = row;
      const dueAt = now() + retryDelay(deferrals);
      return void (await unclaim
        .set({ dueAt, deferrals: deferrals + 1 })
        .execute());
    }

    if (row.kind === "posts" && outcome !== "dropped")
      await trx
        .updateTable("mailings")
        .set(outcome, (eb) => eb(outcome, "+", 1))
        .where("announcementId", "=", row.topic)
        .execute();
    const { numDeletedRows } = await trx
      .deleteFrom("mailOutbox")
      .where((eb) => eb.and(keyOf(row)))
      .where("nextData", "is", null)
      .executeTakeFirstOrThrow();
    if (!numDeletedRows)
      await unclaim
        .set((eb) => ({
          data: eb.fn.coalesce("nextData", "data"),
          queuedAt: now(),
          deferrals: 0,
        }))
        .execute();
  });

/** Sends one message after another. It ends with an error if the mail server takes none. */
async function sendUntil(context: Context, deadline: number): Promise<void> {
  const { mailer } = context;
  while (performance.now() < deadline) {
    await mailer.urgentSent();
    const row = await claimNext(context);
    if (!row) return;
    // A fault in writing the message counts as a deferral, so that it holds up no other.
    let outcome: Outcome =
      row.deferrals < MAX_DEFERRALS ? "deferred" : "failed";
    try {
      const message = await compose(context, row);
      if (message) await mailer.send(message);
      outcome = message ? "sent" : "dropped";
    } catch (error) {
      if (!(error instanceof MailFailure)) throw error;
      if (error.kind === "refused") outcome = "failed";
      else if (error.kind !== "deferred") {
        outcome = "postponed";
        if (mailer.outage()) throw error;
        return;
      }
    } finally {
      await settle(context, row, outcome);
    }
  }
}

/** Sends what is due. Safe in several processes at once. */
export async function sendDueMail(context: Context): Promise<void> {
  const { config, mailer, now } = context;
  if (!config.smtpUrl) return;
  // Each wait is as long as the outage so far.
  const { since = 0, lastTriedAt = 0 } = mailer.outage() ?? {};
  if (
    now() - lastTriedAt <
    Math.min(lastTriedAt - since, LONGEST_OUTAGE_WAIT_MS)
  )
    return;

  const deadline = performance.now() + RUN_MS;
  // One connection is left free for sign-in codes.
  const length = Math.max(1, config.mailConnections - 1);
  const runs = Array.from({ length }, () => sendUntil(context, deadline));
  for (const run of await Promise.allSettled(runs))
    if (run.status === "rejected") throw run.reason;
}

import { setImmediate as nextTurn } from "node:timers/promises";
import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import { expiryReminders } from "@/core/communities/reminders";
import { isAdmin } from "@/core/communities/status";
import { addDays } from "@/core/dates";
import { REMINDER_HOUR } from "@/core/notifications";
import type { Context } from "../context";
import { readDueNotices } from "../sync/due";
import { PRIORITY, queueMail, sendsMail, type NewMail } from "./outbox";
import { remindingPhones } from "./preferences";

dayjs.extend(timezone);

const PAGE_SIZE = 200;

/** A run ends after this, because shutting down waits for it. The next one carries on. */
const RUN_MS = 5_000;

/** Reminders of days on which the server was off are still sent, up to this many days late. */
const CATCH_UP_DAYS = 3;

interface Person {
  userId: string;
  plannedOn: string;
}

const isToTell = (date: string, { plannedOn }: Person, today: string) =>
  date === today ||
  (plannedOn !== "" &&
    date > plannedOn &&
    date < today &&
    date >= addDays(today, -CATCH_UP_DAYS));

async function membershipMail(
  { db }: Context,
  people: Person[],
  today: string,
) {
  const memberships = await db
    .selectFrom("memberships")
    .select([
      "communityId",
      "userId",
      "role",
      "status",
      "validUntil",
      "renewal",
    ])
    .select((eb) =>
      eb
        .selectFrom("memberships as waiting")
        .select("waiting.id")
        .whereRef("waiting.communityId", "=", "memberships.communityId")
        .where("waiting.requestedAt", "is not", null)
        .limit(1)
        .as("request"),
    )
    .where(
      "userId",
      "in",
      people.map(({ userId }) => userId),
    )
    .execute();
  const expiry: NewMail[] = [];
  const requests: NewMail[] = [];
  for (const person of people) {
    const { userId } = person;
    for (const own of memberships.filter((row) => row.userId === userId)) {
      const topic = own.communityId;
      if (own.request && isAdmin(own)) requests.push({ topic, userId });
      if (
        expiryReminders(own).some(({ date }) => isToTell(date, person, today))
      )
        expiry.push({ topic, userId, data: { validUntil: own.validUntil } });
    }
  }
  return { expiry, requests };
}

async function garageMail(
  { db, now }: Context,
  people: Person[],
  today: string,
) {
  const ids = people.map(({ userId }) => userId);
  const owners = await db
    .selectFrom("syncHeads")
    .select("ownerId")
    .where("ownerId", "in", ids)
    .where(
      "ownerId",
      "not in",
      remindingPhones(db, now()).where("sessions.userId", "in", ids),
    )
    .execute();
  const mails: NewMail[] = [];
  for (const person of people) {
    const { userId } = person;
    if (!owners.some(({ ownerId }) => ownerId === userId)) continue;
    for (const { id, date } of await readDueNotices(db, userId, today, "en"))
      if (isToTell(date, person, today))
        mails.push({ topic: id, userId, data: { date: today } });
    // SQLite answers at once, so requests would otherwise wait for the whole page.
    await nextTurn();
  }
  return mails;
}

async function planDay(context: Context, people: Person[], today: string) {
  const { expiry, requests } = await membershipMail(context, people, today);
  const garage = await garageMail(context, people, today);
  await context.db.transaction().execute(async (trx) => {
    // Of two processes at the same work, each queues only for those whom it marks.
    const marked = await trx
      .updateTable("mailProfiles")
      .set({ plannedOn: today })
      .where(
        "userId",
        "in",
        people.map(({ userId }) => userId),
      )
      .where("plannedOn", "<", today)
      .returning("userId")
      .execute();
    const ids = new Set(marked.map(({ userId }) => userId));
    for (const [kind, priority, mails] of [
      ["requests", PRIORITY.personal, requests],
      ["garage", PRIORITY.personal, garage],
      // A whole community's memberships can end on one day.
      ["expiry", PRIORITY.bulk, expiry],
    ] as const)
      await queueMail(
        trx,
        context,
        { kind, priority },
        mails.filter(({ userId }) => ids.has(userId)),
      );
  });
}

/** Once a day for each person, from 09:00 where they are: waiting requests, expiry and the garage. */
export async function queueDailyMail(context: Context): Promise<void> {
  const { config, db, now } = context;
  if (!sendsMail(config)) return;
  const deadline = performance.now() + RUN_MS;
  await db
    .insertInto("mailProfiles")
    .columns(["userId"])
    .expression(
      db
        .selectFrom("users")
        .leftJoin("mailProfiles", "mailProfiles.userId", "users.id")
        .select("users.id")
        .where("mailProfiles.userId", "is", null),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const zones = await db
    .selectFrom("mailProfiles")
    .select("timeZone")
    .distinct()
    .execute();
  for (const { timeZone } of zones) {
    const clock = dayjs(now()).tz(timeZone);
    const today = clock.format("YYYY-MM-DD");
    while (clock.hour() >= REMINDER_HOUR && performance.now() < deadline) {
      const people = await db
        .selectFrom("mailProfiles")
        .select(["userId", "plannedOn"])
        .where("timeZone", "=", timeZone)
        .where("plannedOn", "<", today)
        .limit(PAGE_SIZE)
        .execute();
      if (people.length === 0) break;
      await planDay(context, people, today);
    }
  }
}

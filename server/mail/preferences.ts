import type { FastifyInstance } from "fastify";
import { sql, type SqlBool } from "kysely";
import { DAY_MS } from "@/core/dates";
import {
  describeDevice,
  getMailSettings,
  MAIL_KINDS,
  updateMailSettings,
  type MailKind,
  type MailSettings,
} from "@/core/mail/routes";
import type { Language } from "@/core/problems";
import type { Context } from "../context";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import { serve } from "../http/serve";
import { sendsMail } from "./outbox";
import type { OutboxKind } from "./tables";

/** For someone who has not signed in or opened the app since the server began to send mail. */
const DEFAULT_LANGUAGE: Language = "id";

/** An app that was removed says nothing, so a phone that is silent for this long counts as gone. */
const PHONE_SILENCE_MS = 30 * DAY_MS;

/** Whether the person in that column has left this kind of mail on. */
export const wantsMail = (userIdColumn: string, kind: MailKind) =>
  sql<SqlBool>`not exists (select 1 from "mailOptOuts"
    where "mailOptOuts"."userId" = ${sql.ref(userIdColumn)} and "mailOptOuts"."kind" = ${kind})`;

/** The sessions of phones that raise the garage's reminders themselves. */
export const remindingPhones = (db: Database, now: number) =>
  db
    .selectFrom("sessions")
    .innerJoin("remindingDevices", "sessionId", "sessions.id")
    .select("sessions.userId")
    .where("endedAt", "is", null)
    .where("lastSeenAt", ">", now - PHONE_SILENCE_MS);

const recipient = prepared((db, values: { userId: string; kind: OutboxKind }) =>
  db
    .selectFrom("users")
    .leftJoin("mailProfiles", "mailProfiles.userId", "users.id")
    .leftJoin("mailOptOuts", (join) =>
      join
        .onRef("mailOptOuts.userId", "=", "users.id")
        .on("mailOptOuts.kind", "=", values.kind),
    )
    .select(["users.email", "mailProfiles.language", "mailOptOuts.kind"])
    .where("users.id", "=", values.userId)
    .where("users.deletedAt", "is", null),
);

/** Undefined once the account is closed. The address is the one that they sign in with. */
export async function findRecipient(
  db: Database,
  userId: string,
  kind: OutboxKind,
) {
  const [found] = await recipient(db, { userId, kind });
  return (
    found && {
      email: found.email,
      language: found.language ?? DEFAULT_LANGUAGE,
      optedOut: found.kind !== null,
    }
  );
}

export async function saveMailProfile(
  db: Database,
  userId: string,
  profile: { language: Language; timeZone?: string },
): Promise<void> {
  await db
    .insertInto("mailProfiles")
    .values({ userId, ...profile })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(profile))
    .execute();
}

export async function setMailKind(
  db: Database,
  userId: string,
  kind: MailKind,
  on: boolean,
): Promise<void> {
  await (
    on
      ? db
          .deleteFrom("mailOptOuts")
          .where("userId", "=", userId)
          .where("kind", "=", kind)
      : db
          .insertInto("mailOptOuts")
          .values({ userId, kind })
          .onConflict((conflict) => conflict.doNothing())
  ).execute();
}

/** Some browsers report "Etc/Unknown". */
function knownZone(timeZone: string): string | undefined {
  try {
    return Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

export function preferenceRoutes(
  app: FastifyInstance,
  { config, db, now }: Context,
): void {
  async function settingsOf(userId: string): Promise<MailSettings> {
    const off = await db
      .selectFrom("mailOptOuts")
      .select("kind")
      .where("userId", "=", userId)
      .execute();
    const phone = await remindingPhones(db, now())
      .where("sessions.userId", "=", userId)
      .executeTakeFirst();
    return {
      available: sendsMail(config),
      kinds: Object.fromEntries(
        MAIL_KINDS.map((kind) => [kind, !off.some((row) => row.kind === kind)]),
      ) as MailSettings["kinds"],
      remindedByPhone: phone !== undefined,
    };
  }

  serve(app, getMailSettings, ({ caller }) => settingsOf(caller.userId));

  serve(app, updateMailSettings, async ({ caller: { userId }, body }) => {
    await db.transaction().execute(async (trx) => {
      for (const kind of MAIL_KINDS) {
        const on = body[kind];
        if (on !== undefined) await setMailKind(trx, userId, kind, on);
      }
    });
    return settingsOf(userId);
  });

  serve(app, describeDevice, ({ caller: { userId, sessionId }, body }) =>
    db.transaction().execute(async (trx) => {
      await saveMailProfile(trx, userId, {
        language: body.language,
        timeZone: knownZone(body.timeZone),
      });
      await (
        body.reminds
          ? trx
              .insertInto("remindingDevices")
              .values({ sessionId })
              .onConflict((conflict) => conflict.doNothing())
          : trx
              .deleteFrom("remindingDevices")
              .where("sessionId", "=", sessionId)
      ).execute();
    }),
  );
}

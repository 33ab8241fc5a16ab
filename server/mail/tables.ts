import type { Generated, Migration, Selectable } from "kysely";
import type { MailKind } from "@/core/mail/routes";
import type { Language } from "@/core/problems";
import { partOf, required } from "../database/columns";

export type OutboxKind = MailKind | "addressChanged";

export interface MailTables {
  /** Who is to be told about what. The message is written when it is sent, from what is true then. */
  mailOutbox: {
    kind: OutboxKind;
    /** What it is about: a community, a post or a date. */
    topic: string;
    userId: string;
    /** The lowest goes first. */
    priority: number;
    /** JSON of what cannot be looked up later, such as the state that the person last knew. */
    data: string;
    /** Set when it is queued again while being sent: the data of the message that must follow. */
    nextData: string | null;
    queuedAt: number;
    dueAt: number;
    /** Until then one process is sending it. */
    claimedUntil: Generated<number>;
    deferrals: Generated<number>;
  };
  /** A post that is mailed. Its recipients are put in the outbox a page at a time. */
  mailings: {
    announcementId: string;
    /** The last user id that was queued, or null once all are. */
    queuedThrough: string | null;
    sent: Generated<number>;
    failed: Generated<number>;
  };
  mailProfiles: {
    userId: string;
    language: Generated<Language>;
    timeZone: Generated<string>;
    /** The last local date whose reminders were queued. */
    plannedOn: Generated<string>;
  };
  mailOptOuts: { userId: string; kind: OutboxKind };
  /** Signed-in phones that may raise notifications. */
  remindingDevices: { sessionId: string };
  /** The language in which a code was asked for becomes that of the account's mail. */
  signInCodes: { language: Language | null };
}

export const mailMigration: Migration = {
  async up({ schema }) {
    const orElse =
      (value: string | number): typeof required =>
      (column) =>
        column.notNull().defaultTo(value);

    await schema
      .createTable("mailOutbox")
      .addColumn("kind", "text", required)
      .addColumn("topic", "text", required)
      .addColumn("userId", "text", partOf("users"))
      .addColumn("priority", "integer", required)
      .addColumn("data", "text", required)
      .addColumn("nextData", "text")
      .addColumn("queuedAt", "bigint", required)
      .addColumn("dueAt", "bigint", required)
      .addColumn("claimedUntil", "bigint", orElse(0))
      .addColumn("deferrals", "integer", orElse(0))
      .addPrimaryKeyConstraint("mailOutbox_key", ["kind", "topic", "userId"])
      .execute();
    await schema
      .createIndex("mailOutbox_due")
      .on("mailOutbox")
      .columns(["priority", "dueAt"])
      .execute();

    await schema
      .createTable("mailings")
      .addColumn("announcementId", "text", partOf("announcements"))
      .addColumn("queuedThrough", "text")
      .addColumn("sent", "integer", orElse(0))
      .addColumn("failed", "integer", orElse(0))
      .addPrimaryKeyConstraint("mailings_key", ["announcementId"])
      .execute();

    await schema
      .createTable("mailProfiles")
      .addColumn("userId", "text", partOf("users"))
      .addColumn("language", "text", orElse("id"))
      .addColumn("timeZone", "text", orElse("Asia/Jakarta"))
      .addColumn("plannedOn", "text", orElse(""))
      .addPrimaryKeyConstraint("mailProfiles_key", ["userId"])
      .execute();

    await schema
      .createTable("mailOptOuts")
      .addColumn("userId", "text", partOf("users"))
      .addColumn("kind", "text", required)
      .addPrimaryKeyConstraint("mailOptOuts_key", ["userId", "kind"])
      .execute();

    await schema
      .createTable("remindingDevices")
      .addColumn("sessionId", "text", partOf("sessions"))
      .addPrimaryKeyConstraint("remindingDevices_key", ["sessionId"])
      .execute();

    await schema
      .alterTable("signInCodes")
      .addColumn("language", "text")
      .execute();
  },
};

export type OutboxRow = Selectable<MailTables["mailOutbox"]>;

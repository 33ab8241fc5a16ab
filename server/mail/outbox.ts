import { sql, type Expression } from "kysely";
import type { MembershipRow } from "../communities/tables";
import type { Config } from "../config";
import type { Context } from "../context";
import { batches } from "../database/batches";
import type { Database } from "../database/types";
import type { OutboxKind } from "./tables";

export const PRIORITY = {
  account: 0,
  urgent: 1,
  personal: 2,
  bulk: 3,
} as const;

/** A decision or a change waits this long, so that one taken back at once is never mailed. */
export const UNDO_HOLD_MS = 10_000;

/** Decisions on more people than this at once wait with the bulk mail. */
const BULK_FROM = 50;

export type MailContext = Pick<Context, "config" | "now">;

/** Whether the server sends any mail besides sign-in codes. */
export const sendsMail = ({ smtpUrl, mailDailyLimit }: Config): boolean =>
  smtpUrl !== undefined && mailDailyLimit > 0;

export interface NewMail {
  topic: string;
  userId: string;
  data?: object;
}

/** The same mail to everyone whom a query finds, however many they are. */
interface GroupMail extends Omit<NewMail, "userId"> {
  people: Expression<{ userId: string }>;
}

/**
 * Call it in the transaction of the mail's cause. A person has at most one message of a kind and
 * topic waiting: queueing another postpones that one, and keeps its data.
 */
export async function queueMail(
  trx: Database,
  { config, now }: MailContext,
  how: { kind: OutboxKind; priority: number; holdMs?: number },
  mails: NewMail[] | GroupMail,
): Promise<void> {
  const { kind, priority, holdMs = 0 } = how;
  if (priority === PRIORITY.account ? !config.smtpUrl : !sendsMail(config))
    return;
  const shared = { kind, priority, queuedAt: now(), dueAt: now() + holdMs };
  const columnsOf = ({ topic, data = {} }: Omit<NewMail, "userId">) => ({
    ...shared,
    topic,
    data: JSON.stringify(data),
  });
  const insert = trx.insertInto("mailOutbox").onConflict((conflict) =>
    conflict.columns(["kind", "topic", "userId"]).doUpdateSet((eb) => ({
      priority,
      dueAt: shared.dueAt,
      nextData: eb.fn.coalesce("mailOutbox.nextData", "excluded.data"),
    })),
  );

  if (Array.isArray(mails)) {
    for (const batch of batches(mails))
      await insert
        .values(
          batch.map((mail) => ({ ...columnsOf(mail), userId: mail.userId })),
        )
        .execute();
    return;
  }
  const columns = columnsOf(mails);
  await insert
    .columns(["userId", ...(Object.keys(columns) as (keyof typeof columns)[])])
    // Without a `where`, SQLite would read `on conflict` as part of a join.
    .expression(
      sql`select "userId", ${sql.join(Object.values(columns))} from ${mails.people} as "people" where true`,
    )
    .execute();
}

export type KnownMembership = Pick<
  MembershipRow,
  "status" | "validUntil" | "renewal"
>;

/**
 * For any action of an admin, and for its undoing. It takes the memberships as they were before.
 * Each person is later told how theirs differs from that, if it still does.
 */
export const queueDecisionMail = (
  trx: Database,
  context: MailContext,
  before: (KnownMembership & Pick<MembershipRow, "communityId" | "userId">)[],
): Promise<void> =>
  queueMail(
    trx,
    context,
    {
      kind: "decisions",
      priority: before.length > BULK_FROM ? PRIORITY.bulk : PRIORITY.personal,
      holdMs: UNDO_HOLD_MS,
    },
    before.flatMap(({ communityId, userId, status, validUntil, renewal }) =>
      userId
        ? { topic: communityId, userId, data: { status, validUntil, renewal } }
        : [],
    ),
  );

/** Tells an account's former address of the change. It cannot be turned off. */
export const queueAddressNotice = (
  trx: Database,
  context: MailContext,
  change: { userId: string; oldEmail: string; newEmail: string },
): Promise<void> =>
  queueMail(
    trx,
    context,
    { kind: "addressChanged", priority: PRIORITY.account },
    [
      {
        topic: change.oldEmail,
        userId: change.userId,
        data: { newEmail: change.newEmail },
      },
    ],
  );

import type { Kysely } from "kysely";
import type { AccountsTables } from "../accounts/tables";
import type { MediaTables } from "../media/tables";
import type { SyncTables } from "../sync/tables";
import type { CommunitiesTables } from "../communities/tables";
import type { RosterTables } from "../roster/tables";
import type { CardsTables } from "../cards/tables";
import type { AnnouncementsTables } from "../announcements/tables";
import type { StoriesTables } from "../stories/tables";
import type { ApprovalTables } from "../communities/approvalTables";
import type { MailTables } from "../mail/tables";
import type { AttendanceTables } from "../attendance/tables";
import type { OperationsTables } from "../operations/tables";

/**
 * Columns keep to what SQLite and PostgreSQL share: flags are 0 or 1, dates and JSON are
 * text, and instants are ISO text or a bigint of milliseconds.
 */
export type Tables = {
  secrets: { name: string; value: string };
} & AccountsTables &
  MediaTables &
  SyncTables &
  CommunitiesTables &
  RosterTables &
  CardsTables &
  AnnouncementsTables &
  StoriesTables &
  ApprovalTables &
  MailTables &
  AttendanceTables &
  OperationsTables;

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

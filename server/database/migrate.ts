import {
  DEFAULT_MIGRATION_LOCK_TABLE,
  DEFAULT_MIGRATION_TABLE,
  Migrator,
  sql,
  type Migration,
} from "kysely";
import { accountsMigration } from "../accounts/tables";
import { mediaMigration } from "../media/tables";
import { syncMigration } from "../sync/tables";
import { communitiesMigration } from "../communities/tables";
import { rosterMigration } from "../roster/tables";
import { cardsMigration } from "../cards/tables";
import { announcementsMigration } from "../announcements/tables";
import { storiesMigration } from "../stories/tables";
import { memberFieldsMigration } from "../communities/fieldsMigration";
import { approvalsMigration } from "../communities/approvalTables";
import { importsMigration } from "../roster/importsMigration";
import { accountChangesMigration } from "../accounts/changesMigration";
import { mailMigration } from "../mail/tables";
import { activityChangesMigration } from "../announcements/changesMigration";
import { printedCardsMigration } from "../cards/printedMigration";
import { checkInsMigration } from "../attendance/tables";
import { fieldMergeMigration } from "../sync/mergeMigration";
import { storyRoutesMigration } from "../stories/routesMigration";
import { operationsMigration } from "../operations/tables";
import { OperatorError } from "../operatorError";
import { secretsMigration } from "./secrets";
import type { Database } from "./types";

/** Append only: a released migration never changes. */
const migrations: Record<string, Migration> = {
  "001-secrets": secretsMigration,
  "002-accounts": accountsMigration,
  "003-media": mediaMigration,
  "004-sync": syncMigration,
  "005-communities": communitiesMigration,
  "006-roster": rosterMigration,
  "007-cards": cardsMigration,
  "008-announcements": announcementsMigration,
  "009-stories": storiesMigration,
  "010-member-fields": memberFieldsMigration,
  "011-approvals": approvalsMigration,
  "012-imports": importsMigration,
  "013-account-changes": accountChangesMigration,
  "014-mail": mailMigration,
  "015-activity-changes": activityChangesMigration,
  "016-printed-cards": printedCardsMigration,
  "017-check-ins": checkInsMigration,
  "018-field-merge": fieldMergeMigration,
  "019-story-routes": storyRoutesMigration,
  "020-operations": operationsMigration,
};

export const LATEST_MIGRATION = Object.keys(migrations).at(-1) ?? "";

export const MIGRATION_TABLES = [
  DEFAULT_MIGRATION_TABLE,
  DEFAULT_MIGRATION_LOCK_TABLE,
];

/** The name of the last migration that has run, or undefined for a database that is not ours. */
export async function schemaVersion(db: Database): Promise<string | undefined> {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return;
  const { rows } = await sql<{ name: string | null }>`
    select max(name) as name from ${sql.id(DEFAULT_MIGRATION_TABLE)}
  `.execute(db);
  return rows[0]?.name ?? undefined;
}

/** Safe in several processes at once: on PostgreSQL they take turns under a lock. */
export async function migrate(db: Database, upTo?: string): Promise<void> {
  const version = upTo ?? (await schemaVersion(db));
  if (version && !(version in migrations)) {
    throw new OperatorError(
      "This data is from a newer version of Garasi. Upgrade the program.",
    );
  }
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await (upTo
    ? migrator.migrateTo(upTo)
    : migrator.migrateToLatest());
  if (error) throw error;
}

import { Migrator, type Migration } from "kysely";
import { accountsMigration } from "../accounts/tables";
import { mediaMigration } from "../media/tables";
import { syncMigration } from "../sync/tables";
import { communitiesMigration } from "../communities/tables";
import { rosterMigration } from "../roster/tables";
import { cardsMigration } from "../cards/tables";
import { announcementsMigration } from "../announcements/tables";
import { storiesMigration } from "../stories/tables";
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
};

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

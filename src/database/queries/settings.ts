import { desc } from "drizzle-orm";
import { DEFAULT_SETTINGS } from "@/core/defaultSettings";
import type { Settings } from "@/core/records";
import { database } from "../client";
import { settings } from "../schema";

export async function readSettings(db = database()): Promise<Settings> {
  const [saved] = await db
    .select({ leadDays: settings.leadDays, units: settings.units })
    .from(settings)
    .orderBy(desc(settings.updatedAt))
    .limit(1);
  return saved ?? DEFAULT_SETTINGS;
}

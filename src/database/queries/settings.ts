import { desc } from "drizzle-orm";
import { DEFAULT_LEAD_DAYS, type RecordOf } from "@/core/records";
import { database } from "../client";
import { settings } from "../schema";

export type Settings = Omit<RecordOf<"settings">, "id">;

export const DEFAULT_SETTINGS: Settings = {
  leadDays: DEFAULT_LEAD_DAYS,
  units: "km",
};

export async function readSettings(db = database()): Promise<Settings> {
  const [saved] = await db
    .select({ leadDays: settings.leadDays, units: settings.units })
    .from(settings)
    .orderBy(desc(settings.updatedAt))
    .limit(1);
  return saved ?? DEFAULT_SETTINGS;
}

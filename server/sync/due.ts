import { dueNotices } from "@/core/garage/due";
import type { DueNotice } from "@/core/garage/notices";
import type { Language } from "@/core/problems";
import { DEFAULT_SETTINGS } from "@/core/defaultSettings";
import type { Entity } from "@/core/records";
import { withAddedOn } from "@/core/sync/derived";
import type { Database } from "../database/types";
import { collect, readReadings, readRecords } from "./read";

/** What the owner's phone would tell them, and on which days: past ones and ones to come. */
export async function readDueNotices(
  db: Database,
  ownerId: string,
  today: string,
  language: Language,
): Promise<DueNotice[]> {
  const all = <E extends Entity>(entity: E) =>
    collect(readRecords(db, ownerId, entity));
  const vehicles = await all("vehicle");
  if (vehicles.length === 0) return [];
  const rules = await all("reminderRule");
  const [settings = DEFAULT_SETTINGS] = (await all("settings")).sort(
    (a, b) => b.updatedAt - a.updatedAt,
  );
  const records = {
    vehicles,
    settings,
    rules: rules.map(withAddedOn),
    services: rules.length ? await all("service") : [],
    readings: rules.length ? await collect(readReadings(db, ownerId)) : [],
  };
  return dueNotices(records, today, language);
}

import { sql, type Migration, type SqlBool } from "kysely";
import { barePlate } from "@/core/garage/vehicle";
import type { Database } from "../database/types";
import { tripReadingText } from "./incoming";
import type { SyncRecord } from "./tables";

type Key = Pick<SyncRecord, "ownerId" | "id">;

const keyIs = ({ ownerId, id }: Key) =>
  sql<SqlBool>`"ownerId" = ${ownerId} and id = ${id}`;

export const fieldMergeMigration: Migration = {
  async up(db: Database) {
    for (const column of ["fieldStamps", "tripReading"])
      await db.schema
        .alterTable("syncRecords")
        .addColumn(column, "text")
        .execute();

    const live = (entity: "vehicle" | "trip") =>
      db
        .selectFrom("syncRecords")
        .select(["ownerId", "id", "plate"])
        .where("entity", "=", entity)
        .where("size", ">", 0)
        .execute();
    const update = (key: Key, values: Partial<SyncRecord>) =>
      db.updateTable("syncRecords").set(values).where(keyIs(key)).execute();

    for (const vehicle of await live("vehicle")) {
      const plate = barePlate(vehicle.plate ?? "");
      if (plate !== vehicle.plate) await update(vehicle, { plate });
    }
    for (const trip of await live("trip")) {
      const { content } = await db
        .selectFrom("syncRecords")
        .select("content")
        .where(keyIs(trip))
        .executeTakeFirstOrThrow();
      const tripReading = tripReadingText(JSON.parse(content ?? "{}"));
      if (tripReading) await update(trip, { tripReading });
    }
  },
};

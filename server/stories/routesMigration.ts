import { randomInt } from "node:crypto";
import type { Migration } from "kysely";
import {
  EXTRA_RADIUS_M,
  hideEnds,
  publicRoute,
} from "@/core/stories/publicRoute";
import type { Database } from "../database/types";

/** Hides where each shared trip paused. Where the trip is gone, the Story's own route is cut. */
export const storyRoutesMigration: Migration = {
  async up(db: Database) {
    const stories = await db.selectFrom("stories").select("id").execute();
    for (const { id } of stories) {
      const { route, content } = await db
        .selectFrom("stories")
        .leftJoin("syncRecords", (join) =>
          join
            .onRef("syncRecords.ownerId", "=", "stories.authorId")
            .onRef("syncRecords.id", "=", "stories.tripId"),
        )
        .select(["route", "content"])
        .where("stories.id", "=", id)
        .executeTakeFirstOrThrow();
      const cut = content
        ? publicRoute(JSON.parse(content))
        : hideEnds(JSON.parse(route), () => randomInt(EXTRA_RADIUS_M));
      await db
        .updateTable("stories")
        .set({ route: JSON.stringify(cut) })
        .where("id", "=", id)
        .execute();
    }
  },
};

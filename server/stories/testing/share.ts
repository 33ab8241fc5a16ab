import { createStory } from "@/core/stories/routes";
import { pushChanges } from "@/core/sync/routes";
import { aTrip } from "@/core/sync/testing/samples";
import { windingRide } from "@/core/trips/testing/rides";
import type { Person } from "../../testing/server";

export async function syncTrip({ call }: Pick<Person, "call">, fields = {}) {
  const row = {
    ...aTrip(null),
    points: windingRide(400),
    breaks: [],
    ...fields,
    updatedAt: new Date().toISOString(),
  };
  await call(pushChanges, { body: { changes: [{ entity: "trip", row }] } });
  return row;
}

/** Syncs a new trip and shares it: in public, unless a community is named. */
export async function shareStory(
  author: Pick<Person, "call">,
  fields: { communityId?: string; caption?: string; photoUrls?: string[] } = {},
) {
  const { id: tripId } = await syncTrip(author);
  return author.call(createStory, {
    body: {
      tripId,
      visibility: fields.communityId ? "community" : "public",
      ...fields,
    },
  });
}

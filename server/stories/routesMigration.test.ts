import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { getStory } from "@/core/stories/routes";
import { metresBetween } from "@/core/trips/geometry";
import { windingRide } from "@/core/trips/testing/rides";
import { sqliteFile } from "../database/open";
import { startOnReleasedData, unpackReleased } from "../testing/released";
import { createTestServer } from "../testing/server";

const pause = windingRide(900)[450];
const metresToPause = ({ route }) =>
  Math.min(...route.flat().map((point) => metresBetween(point, pause)));

async function expectPauseHidden(server, facts) {
  const before = facts.answers.find(({ url }) => url.startsWith("/stories/"));
  expect(metresToPause(before.body)).toBeLessThan(5);
  const reader = await server.signIn();
  const story = await reader.call(getStory, { params: { id: facts.storyId } });
  expect(story.route).not.toEqual([]);
  expect(metresToPause(story)).toBeGreaterThanOrEqual(500);
}

test("a Story from 0.1.0 no longer shows where its trip paused", async () => {
  const { server, facts } = await startOnReleasedData();
  await expectPauseHidden(server, facts);
});

test("nor does one whose trip has been deleted", async () => {
  const { dataDir, facts } = unpackReleased();
  new Sqlite(sqliteFile(dataDir))
    .exec(
      "update syncRecords set content = null, size = 0 where entity = 'trip'",
    )
    .close();
  const server = await createTestServer({ DATA_DIR: dataDir });
  onTestFinished(server.close);
  await expectPauseHidden(server, facts);
});

import { AssertionError } from "node:assert";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import * as edit from "@/core/sync/edit";
import * as merge from "@/core/sync/merge";
import * as versions from "@/core/sync/versions";
import { createTestServer } from "@/server/testing/server";
import * as outbox from "@/src/database/outbox";
import * as settling from "@/src/database/settle";
import { runHistory } from "./testing/history";

const SABOTAGE = {
  "acknowledging by version": () => {
    const { settle } = settling;
    vi.spyOn(settling, "settle").mockImplementation(async (tx, verdicts) => {
      await settle(tx, verdicts);
      const applied = verdicts.filter(({ outcome }) => outcome === "applied");
      await outbox.dequeue(
        tx,
        applied.map(({ sent }) => sent),
      );
    });
  },
  "stamping after the previous version": () =>
    vi.spyOn(versions, "nextStamp").mockImplementation((now) => now),
  "letting the last write win": () =>
    vi.spyOn(versions, "supersedes").mockReturnValue(true),
  "merging field by field": () =>
    vi
      .spyOn(merge, "mergeVersions")
      .mockImplementation((current, incoming) =>
        versions.supersedes(incoming, current) ? incoming : current,
      ),
  "saving only what a form changed": () => {
    const { editVersion } = edit;
    vi.spyOn(edit, "editVersion").mockImplementation(
      (current, { fields }, stamp) => editVersion(current, { fields }, stamp),
    );
  },
  "capping future stamps": () =>
    vi.spyOn(outbox, "capStamps").mockResolvedValue([]),
  "uploading again after a restore": () =>
    vi.spyOn(outbox, "queueEverything").mockResolvedValue(),
};

let server;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

// The server also clamps future stamps, so few histories depend on the device doing so.
const FIRST_SEED = { "capping future stamps": 223 };

async function runHistories(first = 1) {
  for (let seed = first; seed < first + 200; seed++)
    await runHistory(server, seed);
}

test.for(Object.keys(SABOTAGE))(
  "the simulation fails without %s",
  async (name) => {
    SABOTAGE[name]();
    await expect(runHistories(FIRST_SEED[name])).rejects.toBeInstanceOf(
      AssertionError,
    );
  },
);

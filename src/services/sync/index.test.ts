import { onlineManager } from "@tanstack/react-query";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import { pullChanges } from "@/core/sync/routes";
import { aTrip, aVehicle } from "@/core/sync/testing/samples";
import { pushRecords } from "@/e2e/steps/records";
import { createTestServer } from "@/server/testing/server";
import { database } from "@/src/database/client";
import { saveRecord } from "@/src/database/records";
import { vehicles } from "@/src/database/schema";
import { usePreferences } from "@/store/preferences";
import { beginSession, statusOf, useSession } from "@/store/session";
import { openDevice, watchDevice } from "../device";
import { queryClient } from "../queryClient";
import { emitRealtime } from "../realtime/listeners";
import { countPending, flush, start } from "./index";
import { useSyncStatus } from "./status";

// Without a window, react-query takes this for a server and sets no timers.
vi.hoisted(() => vi.stubGlobal("window", {}));
vi.mock("@/src/platform/server", () => ({ defaultServerUrl: "" }));
vi.mock("@/src/platform/presence", () => ({ watchPresence() {} }));
vi.mock("@/src/platform/secureStorage", () => ({
  secureStorage: { getItem: () => null, setItem() {}, removeItem() {} },
}));
vi.mock("@/src/database/files", async () => {
  const { default: Sqlite } = await import("better-sqlite3");
  const { connect } = await import("@/src/database/connection");
  const { migrations, nodeDriver } =
    await import("@/src/database/testing/database");
  const files = {};
  return {
    openFile(userId, now) {
      const driver = nodeDriver((files[userId] ??= new Sqlite(":memory:")));
      return connect({ ...driver, close: async () => {} }, migrations, now);
    },
  };
});

let server;
let stop = () => {};
const onServer = async (person) => (await person.call(pullChanges)).changes;
const onDevice = () => database().select().from(vehicles);

async function signIn(email?) {
  const person = await server.signIn(email);
  beginSession(person);
  await openDevice();
  return person;
}

beforeAll(async () => {
  server = await createTestServer();
  const serverUrl = await server.app.listen({ port: 0, host: "127.0.0.1" });
  usePreferences.setState({ serverUrl });
  queryClient.mount();
  watchDevice();
});
afterEach(() => {
  stop();
  queryClient.clear();
  vi.useRealTimers();
  vi.restoreAllMocks();
});
afterAll(() => server.close());

test("a lapsed session loses nothing, and the next person neither sees nor sends it", async () => {
  const ana = await signIn();
  await saveRecord("vehicle", aVehicle());
  useSession.setState({
    tokens: { accessToken: "old", refreshToken: "old.old" },
  });
  await flush();
  expect(statusOf(useSession.getState())).toBe("lapsed");
  expect(await countPending()).toBe(1);

  const budi = await signIn();
  await flush();
  expect([await onDevice(), await onServer(budi), await onServer(ana)]).toEqual(
    [[], [], []],
  );

  await signIn(ana.user.email);
  await flush();
  expect(await countPending()).toBe(0);
  expect(await onServer(ana)).toHaveLength(1);
});

test("a round does not go on in the name of someone who signs in during it", async () => {
  await signIn();
  await saveRecord("vehicle", aVehicle());
  const budi = await server.signIn();
  const send = fetch;
  vi.spyOn(globalThis, "fetch").mockImplementationOnce((...request) => {
    beginSession(budi);
    return send(...request);
  });
  vi.spyOn(console, "warn").mockReturnValue();
  await flush();
  expect([await onDevice(), await onServer(budi)]).toEqual([[], []]);
});

test("a save goes out, and another device's change comes in, unasked", async () => {
  const ana = await signIn();
  stop = start();
  await flush();
  await saveRecord("trip", aTrip(null));
  await expect.poll(() => onServer(ana), { timeout: 10_000 }).toHaveLength(1);
  await flush();

  await pushRecords(ana, { vehicle: [aVehicle()] });
  emitRealtime({ type: "sync.changed" });
  await expect.poll(onDevice, { timeout: 10_000 }).toHaveLength(1);
});

test("a change announced during the first round is not missed", async () => {
  const ana = await signIn();
  await flush();
  const send = fetch;
  vi.spyOn(globalThis, "fetch").mockImplementationOnce(async (...request) => {
    const response = await send(...request);
    await pushRecords(ana, { vehicle: [aVehicle()] });
    emitRealtime({ type: "sync.changed" });
    return response;
  });
  stop = start();
  await expect.poll(onDevice, { timeout: 10_000 }).toHaveLength(1);
});

test("failures are retried ever more slowly, and at once on reconnecting", async () => {
  const ana = await signIn();
  await saveRecord("vehicle", aVehicle());
  const tries = vi
    .spyOn(globalThis, "fetch")
    .mockRejectedValue(new TypeError());
  vi.spyOn(Math, "random").mockReturnValue(1);
  vi.useFakeTimers();
  onlineManager.setOnline(false);
  stop = start();
  // At 0, 2, 6, 14, 30 and 62 seconds.
  await vi.advanceTimersByTimeAsync(100_000);
  expect(tries).toHaveBeenCalledTimes(6);
  expect(useSyncStatus.getState()).toMatchObject({
    waiting: 1,
    failure: "unreachable",
  });

  vi.useRealTimers();
  tries.mockRestore();
  onlineManager.setOnline(true);
  await expect.poll(() => onServer(ana), { timeout: 10_000 }).toHaveLength(1);
});

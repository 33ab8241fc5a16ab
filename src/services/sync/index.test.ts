import { signInOnDevice, startServerForDevice } from "@/src/testing/device";
import { onlineManager } from "@tanstack/react-query";
import { afterEach, expect, test, vi } from "vitest";
import { pullChanges } from "@/core/sync/routes";
import { aTrip, aVehicle } from "@/core/sync/testing/samples";
import { pushRecords } from "@/e2e/steps/records";
import { database } from "@/src/database/client";
import { saveRecord } from "@/src/database/records";
import { vehicles } from "@/src/database/schema";
import { currentSession } from "@/store/currentSession";
import { beginSession, statusOf, useSession } from "@/store/session";
import { createRefresher } from "../realtime/refresh";
import { countPending, flush, start } from "./index";
import { useSyncStatus } from "@/store/syncStatus";

const server = await startServerForDevice();
let stop = () => {};
const onServer = async (person) => (await person.call(pullChanges)).changes;
const onDevice = () => database().select().from(vehicles);

async function signIn(email?) {
  const person = await server.signIn(email);
  (await signInOnDevice(person)).queries.mount();
  return person;
}

afterEach(() => {
  stop();
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test("a lapsed session loses nothing, and the next person neither sees nor sends it", async () => {
  const ana = await signIn();
  await saveRecord("vehicle", aVehicle());
  useSession.setState({
    tokens: { accessToken: "old", refreshToken: "old.old" },
  });
  await flush();
  expect(statusOf(useSession.getState())).toBe("lapsed");
  expect(await countPending(currentSession())).toBe(1);

  const budi = await signIn();
  await flush();
  expect([await onDevice(), await onServer(budi), await onServer(ana)]).toEqual(
    [[], [], []],
  );

  await signIn(ana.user.email);
  await flush();
  expect(await countPending(currentSession())).toBe(0);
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
  await flush();
  expect([await onDevice(), await onServer(budi)]).toEqual([[], []]);
});

test("a save goes out, and another device's change comes in, unasked", async () => {
  const ana = await signIn();
  stop = start(currentSession());
  await flush();
  await saveRecord("trip", aTrip(null));
  await expect.poll(() => onServer(ana), { timeout: 10_000 }).toHaveLength(1);
  await flush();

  await pushRecords(ana, { vehicle: [aVehicle()] });
  createRefresher(currentSession()).handle({ type: "sync.changed" });
  await expect.poll(onDevice, { timeout: 10_000 }).toHaveLength(1);
});

test("a change announced during the first round is not missed", async () => {
  const ana = await signIn();
  await flush();
  const send = fetch;
  vi.spyOn(globalThis, "fetch").mockImplementationOnce(async (...request) => {
    const response = await send(...request);
    await pushRecords(ana, { vehicle: [aVehicle()] });
    createRefresher(currentSession()).handle({ type: "sync.changed" });
    return response;
  });
  stop = start(currentSession());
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
  stop = start(currentSession());
  // At 0, 4, 12, 28 and 60 seconds.
  await vi.advanceTimersByTimeAsync(100_000);
  expect(tries).toHaveBeenCalledTimes(5);
  expect(useSyncStatus.getState()).toMatchObject({
    waiting: 1,
    failure: "unreachable",
  });

  vi.useRealTimers();
  tries.mockRestore();
  onlineManager.setOnline(true);
  await expect.poll(() => onServer(ana), { timeout: 10_000 }).toHaveLength(1);
});

import { waitFor } from "@testing-library/react-native";
import { api } from "../api/client";
import { invalidatePaths, queryClient } from "../queryClient";
import { reconcileReminders } from "../reminders/reconcile";
import { start } from "./index";
import { CLUB_PATHS } from "./paths";
import { planExpiryReminders } from "./planner";
import { useWaitingCount } from "./waiting";

const mockKept = new Map();
jest.mock("@/src/database/cache", () => ({
  readCache: async (key) => mockKept.get(key) ?? null,
  writeCache: async (key, value) => void mockKept.set(key, value),
  removeCache: async (key) => void mockKept.delete(key),
}));
jest.mock("../api/client", () => ({ api: jest.fn() }));
jest.mock("../reminders/reconcile", () => ({
  reconcileReminders: jest.fn(async () => {}),
}));

const listOf = (status, waitingCount) => ({
  items: [
    {
      id: "club",
      name: "Vario Riders",
      timeZone: "Asia/Jakarta",
      waitingCount,
      membership: { status, validUntil: "2090-03-31", renewal: null },
    },
  ],
});

afterEach(() => queryClient.clear());

test("the badge and the reminders follow the server, and reminders outlast a restart", async () => {
  api.mockResolvedValue(listOf("pending", 0));
  const stop = start();
  await waitFor(() => expect(reconcileReminders).toHaveBeenCalledTimes(1));
  expect(await planExpiryReminders()).toEqual([]);

  api.mockResolvedValue(listOf("active", 3));
  await invalidatePaths(...CLUB_PATHS);
  await waitFor(() => expect(reconcileReminders).toHaveBeenCalledTimes(2));
  expect(useWaitingCount.getState()).toBe(3);
  await waitFor(() => expect([...mockKept.values()][0]).toContain("active"));

  stop();
  queryClient.clear();
  expect(useWaitingCount.getState()).toBe(0);
  expect(await planExpiryReminders()).toMatchObject([
    {
      at: new Date(2090, 2, 1, 9).getTime(),
      title: "Vario Riders: membership ends in 30 days",
      path: "/community/club",
    },
    { at: new Date(2090, 2, 24, 9).getTime() },
  ]);
});

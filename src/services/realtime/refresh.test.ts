import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { refreshCopies } from "../announcements/feeds";
import { invalidate } from "../queryClient";
import { createRefresher } from "./refresh";

vi.mock("../announcements/feeds", () => ({
  POST_PATHS: [],
  refreshCopies: vi.fn(async () => {}),
}));
vi.mock("../announcements/inbox", () => ({
  readInbox() {},
  refreshInbox: async () => {},
}));
vi.mock("../announcements/notifications", () => ({}));
vi.mock("../communities/mine", () => ({
  knownCommunities: () => [{ id: "large", memberCount: 2000 }],
}));
vi.mock("../queryClient", () => ({ invalidate: vi.fn(async () => {}) }));

const POSTED = { type: "announcement.created", communityId: "1", id: "1" };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.resetAllMocks();
});

test("a hundred phones answer one post spread over time", async () => {
  let phone = 0;
  vi.spyOn(Math, "random").mockImplementation(() => (phone + 0.5) / 100);
  for (; phone < 100; phone++) createRefresher().handle(POSTED);
  await vi.advanceTimersByTimeAsync(150);
  expect(invalidate).toHaveBeenCalledTimes(10);
  await vi.advanceTimersByTimeAsync(1350);
  expect(invalidate).toHaveBeenCalledTimes(100);
  expect(refreshCopies).not.toHaveBeenCalled();
  await vi.runAllTimersAsync();
  expect(refreshCopies).toHaveBeenCalledTimes(100);
});

test("a large community's phones take longer over it", async () => {
  vi.spyOn(Math, "random").mockReturnValue(0.5);
  createRefresher().handle({ ...POSTED, communityId: "large" });
  await vi.advanceTimersByTimeAsync(4900);
  expect(invalidate).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(200);
  expect(invalidate).toHaveBeenCalledTimes(1);
});

test("a burst of events costs one fetch, and a later event another", async () => {
  const refresher = createRefresher();
  for (const fetches of [1, 2]) {
    for (let count = 0; count < 50; count++) refresher.handle(POSTED);
    await vi.runAllTimersAsync();
    expect(invalidate).toHaveBeenCalledTimes(fetches);
  }
});

test("a reconnection does not wait behind a slow job, and nothing runs after the stop", async () => {
  vi.spyOn(Math, "random").mockReturnValue(0.9);
  const refresher = createRefresher();
  refresher.handle(POSTED);
  refresher.handle({ type: "connected" });
  refresher.handle({ type: "from.a.newer.server" });
  await vi.advanceTimersByTimeAsync(100);
  expect(refreshCopies).toHaveBeenCalledTimes(1);
  refresher.stop();
  expect(vi.getTimerCount()).toBe(0);
});

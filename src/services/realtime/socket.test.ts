import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { CLOSE, HEARTBEAT_MS } from "@/core/realtime/protocol";
import { createSocket } from "./socket";

class FakeSocket {
  sent = [];
  closed = false;
  openedAt = Date.now();
  constructor(readonly url) {
    sockets.push(this);
  }
  send = (text) => this.sent.push(JSON.parse(text));
  close = () => (this.closed = true);
  receive = (frame) => this.onmessage?.({ data: JSON.stringify(frame) });
  accept() {
    this.onopen();
    this.receive({ type: "ready" });
  }
}

let sockets: FakeSocket[];
let signals;
let token;
let client;
const latest = () => sockets.at(-1)!;

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal("WebSocket", FakeSocket);
  vi.spyOn(Math, "random").mockReturnValue(0.5);
  sockets = [];
  signals = [];
  token = "first";
  client = createSocket({
    url: () => "ws://localhost/ws",
    token: () => token,
    renewToken: async () => (token = "renewed"),
    onSignal: (signal) => signals.push(signal.type),
  });
  client.resume();
});

afterEach(() => {
  client.pause();
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** Fails the newest socket, and answers with the wait before the next. */
function waitAfterFailure() {
  const failedAt = Date.now();
  latest().onclose({ code: 1006 });
  vi.advanceTimersToNextTimer();
  return latest().openedAt - failedAt;
}

test("sends the token in the first frame, and passes events on", () => {
  latest().accept();
  latest().receive({ type: "sync.changed" });
  latest().receive({ type: "pong" });
  expect(latest().url).toBe("ws://localhost/ws");
  expect(latest().sent).toEqual([{ type: "hello", token: "first" }]);
  expect(signals).toEqual(["connected", "sync.changed"]);
});

test("waits longer after each failure, up to a limit, and by chance", () => {
  expect(Array.from({ length: 6 }, waitAfterFailure)).toEqual([
    2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
  vi.mocked(Math.random).mockReturnValue(0.1);
  expect(waitAfterFailure()).toBe(6000);
});

test("starts afresh only once a connection has proved itself", () => {
  waitAfterFailure();
  latest().accept();
  expect(waitAfterFailure()).toBe(4000);
  latest().accept();
  latest().receive({ type: "pong" });
  expect(waitAfterFailure()).toBe(2000);
});

test("replaces a socket whose heartbeat goes unanswered, and tells listeners to catch up", () => {
  const first = latest();
  first.accept();
  vi.advanceTimersByTime(HEARTBEAT_MS);
  first.receive({ type: "pong" });
  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(first.sent.slice(1)).toEqual([{ type: "ping" }, { type: "ping" }]);
  expect(first.closed).toBe(false);

  vi.advanceTimersByTime(12_000);
  expect(first.closed).toBe(true);
  latest().accept();
  expect(signals).toEqual(["connected", "connected"]);
});

test("gives up on a handshake that hangs", () => {
  vi.advanceTimersByTime(12_000);
  expect(sockets.map(({ closed }) => closed)).toEqual([true, false]);
});

test("renews a refused token and returns at once, but not twice in a row", async () => {
  latest().onclose({ code: CLOSE.unauthorized });
  await vi.advanceTimersByTimeAsync(0);
  latest().onopen();
  expect(latest().sent).toEqual([{ type: "hello", token: "renewed" }]);

  latest().onclose({ code: CLOSE.unauthorized });
  await vi.advanceTimersByTimeAsync(0);
  expect(sockets).toHaveLength(2);
});

test("stays closed while paused, and needs no wait on resuming", () => {
  latest().onclose({ code: 1006 });
  client.pause();
  vi.advanceTimersByTime(10 * HEARTBEAT_MS);
  expect(sockets).toHaveLength(1);
  client.resume();
  client.resume();
  expect(sockets).toHaveLength(2);
});

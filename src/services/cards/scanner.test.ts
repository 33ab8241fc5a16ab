import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { holderOf } from "@/core/cards/serial";
import { NOW, sampleLink } from "@/core/cards/testing/sample";
import { createScanner, LINGER_MS, SERVER_WAIT_MS } from "./scanner";

const sari = sampleLink();
const budi = sampleLink({ claims: { name: "Budi", holder: holderOf("budi") } });

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const judgeHere = async (code) => ({
  kind: !code
    ? "notACard"
    : code.claims.name === "Budi"
      ? "revoked"
      : "validAsOf",
});

function openScanner(deps = {}) {
  const [states, news] = [[], []];
  const scanner = createScanner({
    judgeHere,
    isOnline: () => "askServer" in deps,
    onState(state) {
      states.push(state.verdict?.kind ?? state);
      if (state.isNew) news.push(state.verdict.kind);
    },
    ...deps,
  });
  async function film(links, milliseconds) {
    for (let time = 0; time < milliseconds; time += 300) {
      links.forEach(scanner.see);
      await vi.advanceTimersByTimeAsync(300);
    }
  }
  return { ...scanner, states, news, film };
}

test("online it takes the server's verdict, and sends no stray text there", async () => {
  const askServer = vi.fn(async () => ({ kind: "revoked" }));
  const { film, states } = openScanner({ askServer });
  await film(["https://example.com/menu"], 300);
  await film([sari], 900);
  expect(states).toEqual(["notACard", "checking", "revoked"]);
  expect(askServer.mock.calls).toEqual([[sari]]);
});

test("it judges by itself when the request fails", async () => {
  const { film, news } = openScanner({
    askServer: () => Promise.reject(new TypeError("offline")),
  });
  await film([sari], 300);
  expect(news).toEqual(["validAsOf"]);
});

test("it judges by itself when the server is slow, at once for the next in line, and takes the late verdict", async () => {
  const answers = [];
  const { see, reset, states, news } = openScanner({
    askServer: () => new Promise((answer) => answers.push(answer)),
  });
  see(sari);
  await vi.advanceTimersByTimeAsync(SERVER_WAIT_MS);
  expect(states).toEqual(["checking", "validAsOf"]);

  reset();
  see(sari);
  await vi.advanceTimersByTimeAsync(0);
  expect(states.at(-1)).toBe("validAsOf");

  // The first answer is about someone who has moved on.
  answers[0]({ kind: "stale" });
  answers[1]({ kind: "revoked" });
  await vi.advanceTimersByTimeAsync(0);
  expect(news).toEqual(["validAsOf", "validAsOf", "revoked"]);
});

test("it gives a queue one verdict each, and clears the last", async () => {
  const { film, states, news } = openScanner();
  await film([sari, "a poster behind them"], 12_000);
  expect(news).toEqual(["validAsOf"]);
  await film([budi], 1500);
  expect(news).toEqual(["validAsOf", "revoked"]);
  await film([], LINGER_MS);
  expect(states.at(-1)).toBe("waiting");
});

test("a card whose code changes in front of the camera is not a second scan", async () => {
  const { film, states, news } = openScanner();
  await film([sari], 900);
  await film([sampleLink({ at: NOW + 30_000 })], 1500);
  expect(states).toEqual(["validAsOf", "validAsOf"]);
  expect(news).toEqual(["validAsOf"]);
});

test("a phone that takes seconds to judge does so once", async () => {
  const slow = vi.fn((code) => {
    vi.advanceTimersByTime(3000);
    return judgeHere(code);
  });
  const { film, news } = openScanner({ judgeHere: slow });
  await film([sari, budi], 6000);
  expect(slow).toHaveBeenCalledTimes(1);
  expect(news).toEqual(["validAsOf"]);
});

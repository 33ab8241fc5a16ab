import { onlineManager } from "@tanstack/react-query";
import {
  afterAll,
  afterEach,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from "vitest";
import { membershipAction } from "@/core/communities/actionRoutes";
import { editMembership, editOwnDetails } from "@/core/communities/routes";
import { MINUTE_MS } from "@/core/dates";
import { phoneOf, seedClub } from "@/server/cards/testing/holder";
import { seedMember } from "@/server/communities/testing/fixtures";
import { uploadPicture } from "@/server/media/testing/pictures";
import { createTestServer } from "@/server/testing/server";
import { openTestDatabase } from "@/src/database/testing/database";
import { usePreferences } from "@/store/preferences";
import { beginSession, lapseSession } from "@/store/session";
import { useSavedCardsStore } from "@/store/savedCards";
import { start } from ".";
import { forgetMedia, keepOffline } from "../media/files";
import { queryClient } from "../queryClient";
import { emitRealtime } from "../realtime/listeners";
import { makeCode } from "./deviceKey";
import { createScanner, LINGER_MS, PATIENCE_MS } from "./scanner";
import { currentVerificationData, verificationQuery } from "./verificationData";
import { clearCards, dropIfRevoked, savedCardsQuery } from "./savedCards";

const { stored, storage } = vi.hoisted(() => {
  const stored = new Map<string, string>();
  const storage = {
    getItem: (key) => stored.get(key) ?? null,
    setItem: (key, value) => void stored.set(key, value),
    removeItem: async (key) => void stored.delete(key),
  };
  return { stored, storage };
});
vi.mock("@/src/platform/secureStorage", () => ({ secureStorage: storage }));
vi.mock("@/src/platform/cardStorage", () => ({ cardStorage: storage }));
vi.mock("@/src/platform/server", () => ({ defaultServerUrl: "" }));
vi.mock("@/src/platform/random", () => ({
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
}));
vi.mock("../media/files", () => ({
  keepOffline: vi.fn(),
  forgetMedia: vi.fn(),
}));

const server = await createTestServer();
usePreferences.setState({
  serverUrl: await server.app.listen({ port: 0, host: "127.0.0.1" }),
});
afterAll(() => server.close());

const kept = () => useSavedCardsStore.getState().wallet;
const refresh = () => queryClient.fetchQuery(savedCardsQuery);
const loadVerificationData = () =>
  queryClient.fetchQuery(verificationQuery(club.community.id));
const remove = ({ id }) =>
  club.admin.call(membershipAction("remove"), { params: { id }, body: {} });

let club, me, entry, stop;
beforeEach(async () => {
  club = await seedClub(server, { name: "Sari" });
  me = await server.signIn();
  entry = await seedMember(server, club.community.id, me);
  beginSession(me);
  await openTestDatabase();
});
afterEach(async () => {
  stop?.();
  vi.useRealTimers();
  vi.restoreAllMocks();
  onlineManager.setOnline(true);
  queryClient.clear();
  await clearCards();
});

describe("the wallet", () => {
  test("follows the server without being opened, pictures and scanner's lists included", async () => {
    const params = { id: entry.id };
    const photoUrl = await uploadPicture(server, me);
    await me.call(editOwnDetails, { params, body: { photoUrl } });
    const event = {
      type: "membership.updated",
      communityId: club.community.id,
    } as const;

    stop = start();
    await expect.poll(loadVerificationData).not.toBeNull();
    expect(keepOffline).toHaveBeenCalledWith(photoUrl);
    expect((await club.online(await makeCode(kept().cards[0]))).kind).toBe(
      "valid",
    );

    await club.admin.call(editMembership, { params, body: { name: "Dewi" } });
    emitRealtime(event);
    await expect.poll(() => kept().cards[0].name).toBe("Dewi");

    await remove(entry);
    emitRealtime(event);
    await expect.poll(loadVerificationData).toBeNull();
    expect(stored.get("wallet")).not.toContain("credential");
    expect(forgetMedia).toHaveBeenCalledWith(photoUrl);
  });

  test("downloads revocations only when they have changed, and still moves their time on", async () => {
    await refresh();
    const { asOf } = await loadVerificationData();
    const requests = vi.spyOn(globalThis, "fetch");
    server.setTime(server.context.now() + MINUTE_MS);
    await refresh();
    expect(requests).toHaveBeenCalledTimes(1);
    expect(
      Date.parse(currentVerificationData(club.community.id).asOf) -
        Date.parse(asOf),
    ).toBeGreaterThan(MINUTE_MS / 2);
  });

  test("signs codes by the server's clock when the phone's is wrong", async () => {
    server.setTime(server.context.now() + 10 * MINUTE_MS);
    await refresh();
    expect((await club.online(await makeCode(kept().cards[0]))).kind).toBe(
      "valid",
    );
  });

  test("outlasts a lapsed session, until the public check says revoked", async () => {
    stop = start();
    await expect.poll(loadVerificationData).not.toBeNull();
    lapseSession(false);
    const [card] = kept().cards;
    expect(await dropIfRevoked(card)).toBe(false);
    await remove(entry);
    expect(await dropIfRevoked(card)).toBe(true);
    expect(kept()).toMatchObject({
      cards: [],
      withheld: { [club.community.id]: "revoked" },
    });
  });

  test("is wiped with its key when the device is signed out from elsewhere", async () => {
    stop = start();
    await expect.poll(loadVerificationData).not.toBeNull();
    lapseSession(true);
    expect(kept()).toBeNull();
    expect(stored.has("cardKey")).toBe(false);
  });
});

describe("the scanner", () => {
  async function openScanner() {
    await loadVerificationData();
    const [states, news] = [[], []];
    const scanner = await createScanner(club.community.id, {
      onState: ({ kind }) => states.push(kind),
      onNews: ({ kind }) => news.push(kind),
    });
    stop = scanner.reset;
    return { ...scanner, states, news };
  }
  const stopTime = () =>
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "performance"] });

  test("asks the server when online, and so knows of a revocation since its last sync", async () => {
    await refresh();
    const { see, states } = await openScanner();
    await remove(club.entry);
    see(club.card.show());
    await expect.poll(() => states).toEqual(["checking", "revoked"]);
  });

  test("must sync if it never has, and sends no stray text to the server", async () => {
    const requests = vi
      .spyOn(globalThis, "fetch")
      .mockRejectedValue(new TypeError("offline"));
    const { see, news } = await openScanner();
    see("https://example.com/menu");
    expect(requests).not.toHaveBeenCalled();
    see(club.card.show());
    await expect.poll(() => news).toEqual(["notACard", "mustSync"]);
  });

  test("judges by itself when the server is slow, at once for the next in line, and takes the late word", async () => {
    await refresh();
    const { see, reset, states, news } = await openScanner();
    const answers = [];
    vi.spyOn(globalThis, "fetch").mockImplementation(
      () => new Promise((answer) => answers.push(answer)),
    );
    stopTime();
    see(club.card.show());
    await vi.advanceTimersByTimeAsync(PATIENCE_MS);
    expect(states).toEqual(["checking", "validAsOf"]);

    reset();
    see(club.card.show());
    await vi.advanceTimersByTimeAsync(0);
    expect(states.at(-1)).toBe("validAsOf");

    // The first answer is about someone who has moved on.
    answers[0](Response.json({ kind: "stale" }));
    answers[1](Response.json({ kind: "revoked", member: { name: "Sari" } }));
    await vi.waitFor(() =>
      expect(news).toEqual(["validAsOf", "validAsOf", "revoked"]),
    );
  });

  test("gives a queue one verdict each, and clears the last", async () => {
    const second = phoneOf(server, await server.signIn());
    const { id } = await seedMember(server, club.community.id, second);
    const revoked = (await second.takeCard()).show();
    await remove({ id });
    await refresh();
    const { see, states, news } = await openScanner();
    onlineManager.setOnline(false);
    stopTime();

    const valid = club.card.show();
    for (let frame = 0; frame < 40; frame++) {
      see(valid);
      see("a poster behind them");
      vi.advanceTimersByTime(300);
    }
    expect(news).toEqual(["validAsOf"]);

    vi.advanceTimersByTime(1000);
    see(revoked);
    expect(news).toEqual(["validAsOf", "revoked"]);
    vi.advanceTimersByTime(LINGER_MS);
    expect(states.at(-1)).toBe("waiting");
  });
});

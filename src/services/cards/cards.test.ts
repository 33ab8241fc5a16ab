import { signInOnDevice, startServerForDevice } from "@/src/testing/device";
import { small as stored } from "@/src/testing/platform";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { membershipAction } from "@/core/communities/actionRoutes";
import { editMembership, editOwnDetails } from "@/core/communities/routes";
import { MINUTE_MS } from "@/core/dates";
import { seedClub } from "@/server/cards/testing/holder";
import { seedMember } from "@/server/communities/testing/fixtures";
import { uploadPicture } from "@/server/media/testing/pictures";
import { lapseSession } from "@/store/session";
import { useSavedCardsStore } from "@/store/savedCards";
import { start } from ".";
import { forgetMedia, keepOffline } from "../media/files";
import { createRefresher } from "../realtime/refresh";
import { makeCode } from "./deviceKey";
import { currentVerificationData } from "./verificationData";
import { clearCards, dropIfRevoked, savedCardsQuery } from "./savedCards";

vi.mock("../media/files", () => ({
  keepOffline: vi.fn(),
  forgetMedia: vi.fn(),
}));

const server = await startServerForDevice();

const kept = () => useSavedCardsStore.getState().wallet;
const refresh = () => session.queries.fetchQuery(savedCardsQuery(session));
const loadVerificationData = () => currentVerificationData(club.community.id);
const remove = ({ id }) =>
  club.admin.call(membershipAction("remove"), { params: { id }, body: {} });

let club, me, entry, session, stop;
beforeEach(async () => {
  club = await seedClub(server, { name: "Sari" });
  me = await server.signIn();
  entry = await seedMember(server, club.community.id, me);
  session = await signInOnDevice(me);
});
afterEach(async () => {
  stop?.();
  vi.useRealTimers();
  vi.restoreAllMocks();
  await clearCards();
});

describe("the store of saved cards", () => {
  test("follows the server without being opened, pictures and scanner's lists included", async () => {
    const params = { id: entry.id };
    const photoUrl = await uploadPicture(server, me);
    await me.call(editOwnDetails, { params, body: { photoUrl } });
    const event = {
      type: "membership.updated",
      communityId: club.community.id,
    } as const;

    stop = start(session);
    await expect.poll(loadVerificationData).not.toBeNull();
    expect(keepOffline).toHaveBeenCalledWith(session, photoUrl);
    expect((await club.online(await makeCode(kept().cards[0]))).kind).toBe(
      "valid",
    );

    await club.admin.call(editMembership, { params, body: { name: "Dewi" } });
    createRefresher(session).handle(event);
    await expect.poll(() => kept().cards[0].name).toBe("Dewi");

    await remove(entry);
    createRefresher(session).handle(event);
    await expect.poll(loadVerificationData).toBeNull();
    await expect.poll(() => stored.get("wallet")).not.toContain("credential");
    expect(forgetMedia).toHaveBeenCalledWith(session, photoUrl);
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
    stop = start(session);
    await expect.poll(loadVerificationData).not.toBeNull();
    lapseSession(false);
    const [card] = kept().cards;
    expect(await dropIfRevoked(session, card)).toBe(false);
    await remove(entry);
    expect(await dropIfRevoked(session, card)).toBe(true);
    expect(kept()).toMatchObject({
      cards: [],
      withheld: { [club.community.id]: "revoked" },
    });
  });

  test("is wiped with its key when the device is signed out from elsewhere", async () => {
    stop = start(session);
    await expect.poll(loadVerificationData).not.toBeNull();
    lapseSession(true);
    await expect.poll(kept).toBeNull();
    expect(stored.has("cardKey")).toBe(false);
  });
});

import {
  restartApp,
  signInOnDevice,
  startServerForDevice,
} from "@/src/testing/device";
import { databases, small, values } from "@/src/testing/platform";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import {
  deleteMe,
  getMe,
  listDevices,
  signOutDevice,
  updateMe,
} from "@/core/accounts/routes";
import { membershipAction } from "@/core/communities/actionRoutes";
import { aVehicle } from "@/core/sync/testing/samples";
import { seedClub } from "@/server/cards/testing/holder";
import { seedMember } from "@/server/communities/testing/fixtures";
import { uploadPicture } from "@/server/media/testing/pictures";
import { saveRecord } from "@/src/database/records";
import { useSavedCardsStore } from "@/store/savedCards";
import { useSession } from "@/store/session";
import * as profile from "../account/profile";
import { deleteAccount, flushAndCount } from "../account/signOut";
import * as cards from "../cards";
import { savedCardsQuery } from "../cards/savedCards";
import { myCommunitiesQuery } from "../communities/mine";
import { adminPhotos, fileName, photoStores } from "../media/photoStores";
import { keptOffline } from "../offline/cache";
import { unsentWork } from "../offline/unsent";
import { createRefresher } from "../realtime/refresh";

const server = await startServerForDevice();

let club, communityId, me, entry, session;
let stops = [];

const loseSignal = () =>
  vi.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("offline"));
const keep = (name, options, queryFn = async () => name) =>
  session.queries.fetchQuery({
    queryKey: [name],
    queryFn,
    ...keptOffline(options),
  });
const kept = (name) => session.queries.getQueryData([name]);
const draft = () =>
  unsentWork(session, "draft", {
    communityId,
    adminOnly: true,
    count: () => 1,
  });
const fetchMine = () => session.queries.fetchQuery(myCommunitiesQuery(session));
const storedKeys = () =>
  [...values.keys()].filter((key) => key.startsWith(me.user.id));
const savedCards = () => useSavedCardsStore.getState().wallet?.cards;

beforeEach(async () => {
  club = await seedClub(server);
  communityId = club.community.id;
  me = await server.signIn();
  entry = await seedMember(server, communityId, me, { role: "admin" });
  session = await signInOnDevice(me);
  await fetchMine();
  await session.queries.fetchQuery(savedCardsQuery(session));
  await keep("posts", { communityId });
  await keep("roster", { communityId, adminOnly: true });
  await draft().update(() => "Dues");
});
afterEach(() => {
  stops.forEach((stop) => stop());
  vi.restoreAllMocks();
});

describe("the offline cache", () => {
  test("keeps what a query last held, with its age, and needs no database", async () => {
    session.queries.setQueryData(["posts"], "edited", { updatedAt: 1000 });
    session = await restartApp();
    expect(session.queries.getQueryState(["posts"])).toMatchObject({
      data: "edited",
      dataUpdatedAt: 1000,
    });
    expect(databases.has(me.user.id)).toBe(false);
  });

  test("of another version is not shown, and unsent work stays", async () => {
    for (const key of storedKeys())
      values.set(
        key,
        values.get(key).replace(/^{"version":\d+/, '{"version":0'),
      );
    session = await restartApp();
    expect([kept("posts"), await draft().read()]).toEqual([undefined, "Dues"]);
  });

  test("reads a large query only when it is fetched, and writes it only when it changes", async () => {
    await keep("large", { large: true }, async () => ["Ana"]);
    session = await restartApp();
    expect(kept("large")).toBeUndefined();
    const write = vi.spyOn(session.storage, "set");
    expect(
      await keep("large", { large: true }, async () => kept("large")),
    ).toEqual(["Ana"]);
    expect(write).not.toHaveBeenCalled();
  });

  test("loses an admin's part with the role, and the rest with the membership", async () => {
    const params = { id: entry.id };
    await adminPhotos(session, communityId).write("a.jpg", new Uint8Array(1));
    await club.admin.call(membershipAction("demote"), { params, body: {} });
    await fetchMine();
    expect(kept("roster")).toBeUndefined();
    session = await restartApp();
    expect([kept("posts"), kept("roster"), await draft().read()]).toEqual([
      "posts",
      undefined,
      null,
    ]);
    expect(await adminPhotos(session, communityId).list()).toEqual([]);

    await club.admin.call(membershipAction("remove"), { params, body: {} });
    await fetchMine();
    expect(storedKeys().filter((key) => key.includes(communityId))).toEqual([]);
  });

  test("does not take a community that was joined during the request for a lost one", async () => {
    const send = fetch;
    vi.spyOn(globalThis, "fetch").mockImplementationOnce(async (...request) => {
      const response = await send(...request);
      await keep("welcome", { communityId: "joined" });
      return response;
    });
    await fetchMine();
    expect(kept("welcome")).toBe("welcome");
  });
});

test("late work of one person reaches neither the server nor the device of the next", async () => {
  const [next, late] = [await server.signIn(), draft()];
  const answer = session.api(getMe).catch((error) => error);
  await signInOnDevice(next);
  const closed = { code: "unauthorized" };
  expect(await answer).toMatchObject(closed);
  await expect(session.api(getMe)).rejects.toMatchObject(closed);
  await expect(session.database.open()).rejects.toMatchObject(closed);
  await expect(late.update(() => "Late")).rejects.toMatchObject(closed);

  session = await signInOnDevice(me);
  expect(await draft().read()).toBe("Dues");
});

test("the question before a sign-out counts an unsent post along with the records", async () => {
  loseSignal();
  await saveRecord("vehicle", aVehicle());
  expect(await flushAndCount(session)).toBe(2);
});

describe("a deleted account leaves nothing on the device, which says why", () => {
  beforeEach(() => saveRecord("vehicle", aVehicle()));
  async function expectCleared() {
    expect(useSession.getState()).toMatchObject({ user: null, deleted: true });
    await expect
      .poll(() => [
        storedKeys(),
        savedCards(),
        small.has("cardKey"),
        databases.has(me.user.id),
      ])
      .toEqual([[], undefined, false, false]);
  }

  test("when it was deleted on another", async () => {
    await (await server.signIn(me.user.email)).call(deleteMe);
    await expect(session.api(getMe)).rejects.toMatchObject({
      code: "accountDeleted",
    });
    await expectCleared();
  });

  test("when the answer was lost", async () => {
    const send = fetch;
    vi.spyOn(globalThis, "fetch").mockImplementationOnce((...request) =>
      send(...request).then(() => Promise.reject(new TypeError("lost"))),
    );
    await expect(deleteAccount()).rejects.toMatchObject({
      code: "unreachable",
    });
    await deleteAccount();
    await expectCleared();
  });
});

test("signed out from elsewhere, a device drops cards and members' data, and keeps what only it has", async () => {
  await saveRecord("vehicle", aVehicle());
  const [{ id }] = (await me.call(listDevices)).items;
  await (
    await server.signIn(me.user.email)
  ).call(signOutDevice, { params: { id } });
  await expect(session.api(getMe)).rejects.toMatchObject({
    code: "deviceSignedOut",
  });
  await expect.poll(storedKeys).toEqual([expect.stringContaining("draft")]);
  expect([savedCards(), kept("roster"), databases.has(me.user.id)]).toEqual([
    undefined,
    undefined,
    true,
  ]);
});

test("a name and picture from another device follow at the next contact, on the offline card too", async () => {
  stops = [profile.start(session), cards.start(session)];
  await expect.poll(() => session.queries.isFetching()).toBe(0);
  const body = {
    displayName: "Dewi",
    avatarUrl: await uploadPicture(server, me),
  };
  await me.call(updateMe, { body });

  createRefresher(session).handle({ type: "account.updated" });
  await expect.poll(() => useSession.getState().user).toMatchObject(body);
  await expect
    .poll(() =>
      photoStores(session).pinned.has(fileName(body.avatarUrl, "thumb")),
    )
    .toBe(true);
  expect(savedCards()).toMatchObject([{ photoUrl: body.avatarUrl }]);
});

import {
  restartApp,
  signInOnDevice,
  startServerForDevice,
} from "@/src/testing/device";
import { afterEach, expect, test, vi } from "vitest";
import { deleteAnnouncement } from "@/core/announcements/routes";
import { checkInOf } from "@/core/attendance/list";
import { toPerson } from "@/core/attendance/roster";
import { putCheckIns } from "@/core/attendance/routes";
import { membershipAction } from "@/core/communities/actionRoutes";
import { editOwnDetails } from "@/core/communities/routes";
import { MINUTE_MS } from "@/core/dates";
import { postActivity } from "@/server/attendance/testing/gate";
import { seedClub } from "@/server/cards/testing/holder";
import { seedCrowd, seedMember } from "@/server/communities/testing/fixtures";
import { uploadPicture } from "@/server/media/testing/pictures";
import { values } from "@/src/testing/platform";
import { start } from ".";
import { myCommunitiesQuery } from "../communities/mine";
import { adminPhotos, fileName } from "../media/photoStores";
import { countUnsent } from "../offline/unsent";
import { queueCheckIns, sendCheckIns } from "./checkIns";
import { loadedRoster, rosterQuery } from "./offlineRoster";

const server = await startServerForDevice();
const realFetch = fetch;
const goOffline = () =>
  vi.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("offline"));
const eventually = (read) => expect.poll(read, { timeout: 10_000 });

let stop;
afterEach(() => {
  stop?.();
  vi.restoreAllMocks();
  values.clear();
});

async function joinAs(role) {
  const club = await seedClub(server, { name: "Sari Wulandari" });
  const { id } = club.community;
  const me = await server.signIn();
  const own = await seedMember(server, id, me, { role });
  const session = await signInOnDevice(me);
  const learnRoles = () =>
    session.queries.fetchQuery(myCommunitiesQuery(session));
  await learnRoles();
  const syncRoster = (on = session) =>
    on.queries.fetchQuery(rosterQuery(on, id));
  return { ...club, id, own, session, learnRoles, syncRoster };
}

test("an admin's device follows the members and their portraits, and loses them with the role", async () => {
  const {
    admin,
    member,
    membership,
    id,
    own,
    session,
    learnRoles,
    syncRoster,
  } = await joinAs("member");
  const stored = () => [...values.values()].join();
  const portraits = async () =>
    (await adminPhotos(session, id).list()).map(({ name }) => name);
  async function changeRole(action) {
    await admin.call(membershipAction(action), {
      params: { id: own.id },
      body: {},
    });
    await learnRoles();
  }
  async function changePhoto() {
    const photoUrl = await uploadPicture(server, member);
    await member.call(editOwnDetails, {
      params: { id: membership.id },
      body: { photoUrl },
    });
    return [fileName(photoUrl, "thumb")];
  }
  const requests = vi.spyOn(globalThis, "fetch");
  stop = start(session);
  const first = await changePhoto();
  expect(requests).not.toHaveBeenCalled();

  await changeRole("promote");
  await eventually(portraits).toEqual(first);
  expect(stored()).toContain("Sari Wulandari");
  const second = await changePhoto();
  await syncRoster();
  await eventually(portraits).toEqual(second);

  await changeRole("demote");
  expect(await portraits()).toEqual([]);
  expect(stored()).not.toContain("Sari Wulandari");
  expect(loadedRoster(session, id)).toBeUndefined();
});

test("a first download that is cut off is not used, and goes on where it stopped", async () => {
  const { id, session, syncRoster } = await joinAs("admin");
  await seedCrowd(server, id, 700);
  const requests = goOffline().mockImplementationOnce(realFetch);
  await expect(syncRoster()).rejects.toMatchObject({ code: "unreachable" });
  expect(loadedRoster(session, id)).toBeUndefined();

  requests.mockClear().mockImplementation(realFetch);
  await syncRoster();
  expect(requests).toHaveBeenCalledTimes(1);
  expect(loadedRoster(session, id).members).toHaveLength(703);
});

test("after a restart offline, the roster is as of the last contact, not the last change", async () => {
  const { id, syncRoster } = await joinAs("admin");
  await syncRoster();
  const later = server.context.now() + MINUTE_MS;
  server.setTime(later);
  await syncRoster();

  goOffline();
  const restarted = await restartApp();
  await syncRoster(restarted).catch(() => {});
  expect(Date.parse(loadedRoster(restarted, id).asOf)).toBeGreaterThanOrEqual(
    later,
  );
});

test("check-ins outlast a restart and a lost answer, and those of a deleted activity hold up no others", async () => {
  const { admin, id: communityId, session, syncRoster } = await joinAs("admin");
  await syncRoster();
  const checkIns = loadedRoster(session, communityId).members.map((member) =>
    checkInOf(toPerson(member), "2027-01-01T00:00:00.000Z"),
  );
  const deleted = await postActivity(admin, communityId, server.context.now());
  const kept = await postActivity(admin, communityId, server.context.now());
  for (const { id } of [deleted, kept])
    await queueCheckIns(session, { id, communityId }, checkIns);

  const loseAnswers = goOffline().mockImplementation((...request) =>
    realFetch(...request).then(() => Promise.reject(new TypeError("cut off"))),
  );
  await expect(sendCheckIns(session, communityId)).rejects.toMatchObject({
    code: "unreachable",
  });
  const restarted = await restartApp();
  expect(await countUnsent(restarted)).toBe(6);

  loseAnswers.mockRestore();
  await admin.call(deleteAnnouncement, { params: { id: deleted.id } });
  stop = start(restarted);
  await eventually(() => countUnsent(restarted)).toBe(0);
  expect(
    await admin.call(putCheckIns, {
      params: { id: kept.id },
      body: { checkIns: [] },
    }),
  ).toMatchObject({ count: 3 });
});

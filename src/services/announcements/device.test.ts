import {
  restartApp,
  signInOnDevice,
  startServerForDevice,
} from "@/src/testing/device";
import { afterEach, expect, test, vi } from "vitest";
import { deleteMe } from "@/core/accounts/routes";
import {
  changeAnnouncement,
  getAnnouncement,
  markRead,
  setGoing,
  setMuted,
} from "@/core/announcements/routes";
import { membershipAction } from "@/core/communities/actionRoutes";
import { DAY_MS, HOUR_MS } from "@/core/dates";
import { seedClub } from "@/server/announcements/testing/club";
import { seedMember } from "@/server/communities/testing/fixtures";
import { uploadPicture } from "@/server/media/testing/pictures";
import { notifier } from "@/src/platform/notifier";
import { usePreferences } from "@/store/preferences";
import { endSession } from "@/store/session";
import { clearExpired, knownCommunities } from "../communities/mine";
import { photoStores } from "../media/photoStores";
import { reconcileReminders } from "../reminders/reconcile";
import { feedQuery, fetchPost, loadedPosts, refreshCopies } from "./feeds";
import { readInbox, refreshInbox } from "./inbox";
import { followPosts } from "./live";
import { checkForNews } from "./news";
import { noteRead } from "./reads";

// The device's own code and database against the real server. Only the phone's parts stand in.
const phone = vi.hoisted(() => ({
  shown: [],
  scheduled: new Map(),
  fetchCards: vi.fn(async () => null),
}));
vi.mock("../cards/savedCards", () => ({
  savedCardsQuery: () => ({ queryKey: ["cards"], queryFn: phone.fetchCards }),
  clearCards() {},
}));
Object.assign(notifier, {
  access: async () => "granted",
  scheduled: async () => [...phone.scheduled.values()],
  cancel: async (id) => phone.scheduled.delete(id),
  async schedule(id, at, title, body, path) {
    if (at <= Date.now()) phone.shown.push({ title, body, path });
    else phone.scheduled.set(id, { id, at, title, body, path });
  },
});

const server = await startServerForDevice();
let session;

afterEach(() => {
  vi.restoreAllMocks();
  usePreferences.setState({ clockOffset: 0 });
});

async function signInOnPhone(person) {
  phone.shown.length = 0;
  phone.scheduled.clear();
  session = await signInOnDevice(person);
  await checkForNews();
  phone.fetchCards.mockClear();
}

async function memberWithPhone() {
  const club = await seedClub(server);
  await signInOnPhone(club.member);
  return club;
}

const loseSignal = () =>
  vi.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("offline"));
const reminders = () =>
  [...phone.scheduled.values()]
    .filter(({ id }) => id.startsWith("activity:"))
    .map(({ at }) => at);
const keysOf = async ({ id }) =>
  (await session.storage.keys()).filter((key) => key.startsWith(id));
const START = Date.parse("2091-03-01T00:00:00Z");

async function goToActivity(club, posterUrl?) {
  const eventAt = new Date(START).toISOString();
  const { id } = await club.post({ kind: "activity", eventAt, posterUrl });
  await club.member.call(setGoing, { params: { id }, body: { going: true } });
  await checkForNews();
  return { id };
}

test("the task notifies once of each new post, in order, and keeps it for reading", async () => {
  const club = await seedClub(server);
  await club.post({ title: "From before this phone" });
  await signInOnPhone(club.member);
  const first = await club.post({ title: "<b>First</b> {{title}}" });
  await club.post({ title: "Second" });
  await checkForNews();
  await checkForNews();

  expect(phone.shown).toEqual([
    {
      title: "Vario Riders",
      body: "<b>First</b> {{title}}",
      path: `/community/${club.id}/post/${first.id}`,
    },
    expect.objectContaining({ body: "Second" }),
  ]);
  expect(loadedPosts(session, club.id)).toHaveLength(3);
});

test("it is silent on what the open app has seen, what was read elsewhere, and what is muted", async () => {
  const club = await memberWithPhone();
  await club.post();
  await refreshInbox();
  const { id } = await club.post();
  await club.member.call(markRead, { ...club, body: { ids: [id] } });
  await checkForNews();
  await club.member.call(setMuted, { ...club, body: { muted: true } });
  await club.post();
  await checkForNews();
  await club.member.call(setMuted, { ...club, body: { muted: false } });
  await checkForNews();
  expect(phone.shown).toEqual([]);
});

test("a run that fails leaves its news for the next", async () => {
  const club = await memberWithPhone();
  await club.post();
  const signal = loseSignal();
  await expect(checkForNews()).rejects.toMatchObject({ code: "unreachable" });
  signal.mockRestore();
  await checkForNews();
  expect(phone.shown).toHaveLength(1);
});

test("an applicant is notified of the decision once, and has club and card without opening the app", async () => {
  const club = await seedClub(server);
  const applicant = await server.signIn();
  const { id } = await seedMember(server, club.id, applicant, {
    status: "pending",
  });
  await signInOnPhone(applicant);
  await club.admin.call(membershipAction("approve"), { params: { id } });
  await checkForNews();
  await checkForNews();
  expect(phone.shown).toEqual([
    {
      title: "Vario Riders",
      body: "Your membership was approved.",
      path: `/community/${club.id}`,
    },
  ]);
  expect(knownCommunities(await restartApp())).toMatchObject([
    { membership: { status: "active" } },
  ]);
  expect(phone.fetchCards).toHaveBeenCalledTimes(1);
});

test("reminders move with an activity and go when it is cancelled", async () => {
  const club = await memberWithPhone();
  const params = await goToActivity(club);
  expect(reminders()).toEqual([START - DAY_MS, START - 2 * HOUR_MS]);

  const eventAt = new Date(START + DAY_MS).toISOString();
  await club.admin.call(changeAnnouncement, { params, body: { eventAt } });
  await checkForNews();
  expect(reminders()).toEqual([START, START + 22 * HOUR_MS]);

  const body = { cancelled: true };
  await club.admin.call(changeAnnouncement, { params, body });
  await checkForNews();
  expect(reminders()).toEqual([]);
});

test.each(["removal", "expiry with no signal"])(
  "%s clears posts, posters and reminders",
  async (cause) => {
    const club = await memberWithPhone();
    await server.context.db
      .updateTable("memberships")
      .set({ validUntil: "2090-01-01" })
      .where("id", "=", club.membership.id)
      .execute();
    await goToActivity(club, await uploadPicture(server, club.admin));
    const kept = async () => [
      (await keysOf(club)).length,
      (await photoStores(session).pinned.list()).length,
      reminders().length,
    ];
    expect(await kept()).toEqual([1, 1, 2]);

    if (cause === "removal") {
      const params = { id: club.membership.id };
      await club.admin.call(membershipAction("remove"), { params });
      await checkForNews();
    } else {
      loseSignal();
      const clockOffset = Date.parse("2090-01-02T00:00:00+07:00") - Date.now();
      usePreferences.setState({ clockOffset });
      await clearExpired(session);
      await reconcileReminders(session);
    }
    expect(await kept()).toEqual([0, 0, 0]);
  },
);

test("a community joined since the last look at the inbox is not taken for a lost one", async () => {
  const club = await memberWithPhone();
  const joined = await seedClub(server);
  await seedMember(server, joined.id, club.member);
  await session.queries.fetchInfiniteQuery(feedQuery(session, joined.id));
  await clearExpired(session);
  expect(await keysOf(joined)).toHaveLength(1);
});

test("a post read with no signal lowers the count at once, and reaches the admin later", async () => {
  const club = await memberWithPhone();
  const { id } = await club.post();
  await club.post();
  await checkForNews();
  const post = loadedPosts(session, club.id)[1];
  const unread = async () => readInbox(session).communities[0].unread;

  const signal = loseSignal();
  await noteRead(club.id, [post]);
  await noteRead(club.id, [post]);
  expect(await unread()).toBe(1);

  session = await restartApp();
  signal.mockRestore();
  await refreshInbox();
  expect(await unread()).toBe(1);
  expect(
    await club.admin.call(getAnnouncement, { params: { id } }),
  ).toMatchObject({ readCount: 1 });
});

test("what was last read of a post is what shows after a restart", async () => {
  const club = await memberWithPhone();
  const { id } = await club.post({ title: "At the harbour" });
  await checkForNews();
  const body = { title: "At the stadium" };
  await club.admin.call(changeAnnouncement, { params: { id }, body });
  await fetchPost(session, club.id, id);
  expect(loadedPosts(await restartApp(), club.id)).toMatchObject([body]);
});

/** Hands the device the event that the server last published, as its socket would. */
const hearLastEvent = () =>
  followPosts(session, [server.published.at(-1).event]);

test.each([
  ["closed", checkForNews],
  ["open", hearLastEvent],
])(
  "with the app %s, a moved activity notifies once with old and new, and a typo does not",
  async (_, catchUp) => {
    const club = await memberWithPhone();
    const params = await goToActivity(club);
    phone.shown.length = 0;
    for (const body of [
      { title: "Sunmori" },
      { eventAt: "2091-03-01T01:00:00Z" },
      { body: "Typo" },
    ]) {
      await club.admin.call(changeAnnouncement, { params, body });
      await catchUp();
    }
    await checkForNews();
    expect(phone.shown.map(({ body }) => body)).toEqual([
      "Changed: Sunmori\nTime: Thu, 1 Mar 2091, 07:00 WIB → Thu, 1 Mar 2091, 08:00 WIB\nPlace: to be announced",
    ]);
  },
);

test("a new post costs an open app that post and its thumbnail, and leaves what a full fetch gives", async () => {
  const club = await memberWithPhone();
  const posterUrl = await uploadPicture(server, club.admin);
  const eventAt = new Date(START).toISOString();
  const requests = vi.spyOn(globalThis, "fetch");
  const { id } = await club.post({ kind: "activity", eventAt, posterUrl });
  await hearLastEvent();
  await refreshCopies(session);
  expect(requests.mock.calls.map(([url]) => url)).toEqual([
    expect.stringContaining(`/announcements/${id}`),
    expect.stringMatching(`${posterUrl}.*thumb`),
  ]);

  const change = (body) =>
    club.admin.call(changeAnnouncement, { params: { id }, body });
  const state = () => [
    session.queries.getQueryData(feedQuery(session, club.id).queryKey),
    readInbox(session),
  ];
  for (const step of [
    () => club.post({ kind: "activity", eventAt, pinned: true }),
    () => change({ pinned: true }),
    () => change({ eventAt: "2091-04-01T00:00:00Z" }),
    () => change({ pinned: false, eventAt: "2020-04-01T00:00:00Z" }),
  ]) {
    await step();
    requests.mockClear();
    await hearLastEvent();
    expect(String(requests.mock.calls)).not.toContain("/highlights");
    const patched = state();
    await refreshInbox();
    await session.queries.fetchInfiniteQuery(feedQuery(session, club.id));
    expect(patched).toEqual(state());
  }
});

test("reading the old plan with no signal does not hide a change", async () => {
  const club = await memberWithPhone();
  const params = await goToActivity(club);
  const signal = loseSignal();
  await noteRead(club.id, loadedPosts(session, club.id));
  await club.admin.call(changeAnnouncement, {
    params,
    body: { place: "Monas" },
  });
  signal.mockRestore();
  await checkForNews();
  expect(readInbox(session).communities[0].unread).toBe(1);
});

test("saved posts are unsigned at the next contact after their author deleted their account", async () => {
  const club = await memberWithPhone();
  await seedMember(server, club.id, await server.signIn(), { role: "admin" });
  await club.post();
  await checkForNews();
  await club.admin.call(deleteMe);
  await checkForNews();
  expect(loadedPosts(await restartApp(), club.id)).toMatchObject([
    { authorName: null },
  ]);
});

test("signed out, the task asks the server nothing", async () => {
  endSession();
  const request = vi.spyOn(globalThis, "fetch");
  await checkForNews();
  expect(request).not.toHaveBeenCalled();
});

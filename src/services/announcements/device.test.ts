import { afterAll, afterEach, expect, test, vi } from "vitest";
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
import { createTestServer } from "@/server/testing/server";
import { storedFeed, storedCommunityIds } from "@/src/database/queries/posts";
import { openTestDatabase } from "@/src/database/testing/database";
import { usePreferences } from "@/store/preferences";
import { beginSession, endSession } from "@/store/session";
import { loadMyCommunities } from "../communities/mine";
import { queryClient } from "../queryClient";
import { fetchFeed } from "./feeds";
import { forgetExpiredFeeds, refreshInbox } from "./inbox";
import { checkForNews } from "./news";
import { noteRead } from "./reads";
import { readInbox } from "./storedInbox";

// The device's own code and database against the real server. Only the phone's parts stand in.
const phone = vi.hoisted(() => ({
  shown: [],
  scheduled: new Map(),
  posters: new Set(),
  fetchCards: vi.fn(async () => null),
}));
vi.mock("expo-localization", () => ({ getLocales: () => [] }));
vi.mock("@/src/platform/server", () => ({ defaultServerUrl: "" }));
vi.mock("@/src/platform/secureStorage", () => ({
  secureStorage: { getItem: () => null, setItem() {} },
}));
vi.mock("../device", () => ({ openDevice: async () => {} }));
vi.mock("../cards/savedCards", () => ({
  savedCardsQuery: { queryKey: ["cards"], queryFn: phone.fetchCards },
}));
vi.mock("../media/files", () => ({
  keepOffline: async (url) => phone.posters.add(url),
  forgetMedia: async (url) => phone.posters.delete(url),
}));
vi.mock("@/src/platform/notifier", () => ({
  notifier: {
    access: async () => "granted",
    scheduled: async () => [...phone.scheduled.values()],
    cancel: async (id) => phone.scheduled.delete(id),
    async schedule(id, at, title, body, path) {
      if (at <= Date.now()) phone.shown.push({ title, body, path });
      else phone.scheduled.set(id, { id, at, title, body, path });
    },
  },
}));

const server = await createTestServer();
const serverUrl = await server.app.listen({ port: 0, host: "127.0.0.1" });
usePreferences.setState({ serverUrl });

afterEach(() => {
  vi.restoreAllMocks();
  usePreferences.setState({ clockOffset: 0 });
});
afterAll(() => server.close());

async function signInOnPhone(person) {
  phone.shown.length = 0;
  phone.scheduled.clear();
  phone.posters.clear();
  beginSession(person);
  await openTestDatabase();
  await checkForNews();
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
  expect((await storedFeed(club.id).read()).items).toHaveLength(3);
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
  queryClient.clear();
  expect(await loadMyCommunities()).toMatchObject([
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
      (await storedCommunityIds()).length,
      phone.posters.size,
      reminders().length,
    ];
    expect(await kept()).toEqual([1, 1, 2]);

    if (cause === "removal") {
      const params = { id: club.membership.id };
      await club.admin.call(membershipAction("remove"), { params });
      await refreshInbox();
    } else {
      loseSignal();
      const clockOffset = Date.parse("2090-01-02T00:00:00+07:00") - Date.now();
      usePreferences.setState({ clockOffset });
      await forgetExpiredFeeds();
    }
    expect(await kept()).toEqual([0, 0, 0]);
  },
);

test("a community joined since the last look at the inbox is not taken for a lost one", async () => {
  const club = await memberWithPhone();
  const joined = await seedClub(server);
  await seedMember(server, joined.id, club.member);
  await fetchFeed(joined.id);
  await forgetExpiredFeeds();
  expect(await storedCommunityIds()).toContain(joined.id);
});

test("a post read with no signal lowers the count at once, and reaches the admin later", async () => {
  const club = await memberWithPhone();
  const { id } = await club.post();
  await club.post();
  await checkForNews();
  const post = (await storedFeed(club.id).read()).items[1];
  const unread = async () => (await readInbox()).communities[0].unread;

  const signal = loseSignal();
  await noteRead(club.id, [post]);
  await noteRead(club.id, [post]);
  expect(await unread()).toBe(1);

  signal.mockRestore();
  await refreshInbox();
  expect(await unread()).toBe(1);
  expect(
    await club.admin.call(getAnnouncement, { params: { id } }),
  ).toMatchObject({ readCount: 1 });
});

test("signed out, the task asks the server nothing", async () => {
  endSession();
  const request = vi.spyOn(globalThis, "fetch");
  await checkForNews();
  expect(request).not.toHaveBeenCalled();
});

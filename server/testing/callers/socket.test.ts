import { afterAll, expect, test } from "vitest";
import {
  createAnnouncement,
  getInbox,
  listUnreadPosts,
  setGoing,
} from "@/core/announcements/routes";
import { membershipAction } from "@/core/communities/actionRoutes";
import {
  connectAs,
  openSocket,
  socketUrl,
} from "../../realtime/testing/sockets";
import { createTestServer } from "../server";
import { CALLERS, createWorld, MEMBERS, signInCast } from "./world";

const server = await createTestServer();
const people = await signInCast(server);
const url = await socketUrl(server);
afterAll(() => server.close());

const POST = { kind: "activity", title: "Sunmori", body: "" } as const;

test("each kind of caller hears on the socket only what it may", async () => {
  const { community, seed } = await createWorld(server, people);
  const applicant = await seed(people.subject, { status: "pending" });
  const witness = await connectAs(url, people.founder);
  const sockets = await Promise.all(
    CALLERS.map((caller) =>
      caller === "anonymous" ? openSocket(url) : connectAs(url, people[caller]),
    ),
  );

  const { id } = await people.founder.call(createAnnouncement, {
    params: { id: community.id },
    body: POST,
  });
  await witness.next("announcement.created");
  await people.founder.call(membershipAction("approve"), {
    params: { id: applicant.id },
    body: {},
  });
  await witness.next("membership.updated");
  await people.subject.call(setGoing, {
    params: { id },
    body: { going: true },
  });
  await witness.next("announcement.answered");

  const heard = {};
  for (const [index, caller] of CALLERS.entries())
    heard[caller] = (await sockets[index].events()).map(({ type }) => type);
  expect(heard).toEqual({
    ...Object.fromEntries(CALLERS.map((caller) => [caller, []])),
    member: ["announcement.created"],
    admin: [
      "announcement.created",
      "membership.updated",
      "announcement.answered",
    ],
  });
});

test("a post shows in the inbox of members only", async () => {
  const { community } = await createWorld(server, people);
  await people.founder.call(createAnnouncement, {
    params: { id: community.id },
    body: POST,
  });
  for (const caller of CALLERS.filter((kind) => kind !== "anonymous")) {
    const { communities } = await people[caller].call(getInbox);
    const { items } = await people[caller].call(listUnreadPosts);
    for (const list of [communities, items])
      expect(
        list.some(({ communityId }) => communityId === community.id),
        caller,
      ).toBe(MEMBERS.includes(caller));
  }
});

import * as routes from "@/core/announcements/routes";
import { uploadPicture } from "../../../media/testing/pictures";
import { callerRow } from "../row";
import { ADMINS, MEMBERS, SIGNED_IN, type World } from "../world";

const ACTIVITY = {
  kind: "activity",
  title: "Sunmori",
  body: "",
  eventAt: "2091-03-01T00:00:00Z",
} as const;

async function ofPost({ people, community }: World, posterUrl?: string) {
  const { id } = await people.founder.call(routes.createAnnouncement, {
    params: { id: community.id },
    body: { ...ACTIVITY, pinned: true, posterUrl },
  });
  return { params: { id } };
}

/** With something in the feed, so that a leak would have rows to show. */
async function ofFeed(world: World) {
  const params = { id: world.community.id };
  await ofPost(world);
  await world.people.founder.call(routes.createAnnouncement, {
    params,
    body: { ...ACTIVITY, eventAt: "2020-01-01T00:00:00Z" },
  });
  return { params };
}

const on = (target: typeof ofFeed) => (route, allowed, body?: object) =>
  callerRow({
    route,
    allowed,
    request: async (world) => ({ ...(await target(world)), body }),
  });
const inFeed = on(ofFeed);
const onPost = on(ofPost);

export const rows = [
  inFeed(routes.listAnnouncements, MEMBERS),
  inFeed(routes.getHighlights, MEMBERS),
  inFeed(routes.listPastActivities, MEMBERS),
  inFeed(routes.createAnnouncement, ADMINS, ACTIVITY),
  inFeed(routes.markRead, MEMBERS, { through: 1, positions: [1] }),
  inFeed(routes.setMuted, MEMBERS, { muted: true }),
  onPost(routes.getAnnouncement, MEMBERS),
  onPost(routes.changeAnnouncement, ADMINS, { title: "Changed" }),
  onPost(routes.deleteAnnouncement, ADMINS),
  onPost(routes.setGoing, MEMBERS, { going: true }),
  onPost(routes.listAttendees, MEMBERS),
  onPost(routes.listNonReaders, ADMINS),
  onPost(routes.getMailing, ADMINS),
  inFeed(routes.getMailReach, ADMINS),
  onPost(routes.getCalendarFile, MEMBERS),
  ...[routes.getInbox, routes.listUnreadPosts].map((route) =>
    callerRow({ route, allowed: SIGNED_IN, request: () => ({}) }),
  ),
  callerRow({
    route: { method: "GET", path: "/media/:id", summary: "" },
    when: "of a poster",
    allowed: MEMBERS,
    async request(world) {
      const url = await uploadPicture(world.server, world.people.founder);
      await ofPost(world, url);
      return { url };
    },
  }),
];

import * as routes from "@/core/stories/routes";
import { uploadPicture } from "../../../media/testing/pictures";
import { shareStory, syncTrip } from "../../../stories/testing/share";
import { callerRow } from "../row";
import { MEMBERS, SIGNED_IN, type World } from "../world";

// The cast outlives each world, so their earlier Stories go, to stay under the daily limit.
async function clubStory(
  { server, people, community }: World,
  photoUrls: string[] = [],
  author = people.founder,
) {
  await server.context.db
    .deleteFrom("stories")
    .where("authorId", "=", author.user.id)
    .execute();
  return shareStory(author, { communityId: community.id, photoUrls });
}

const onClubStory = (route, body?: object) =>
  callerRow({
    route,
    allowed: MEMBERS,
    request: async (world) => ({
      params: { id: (await clubStory(world)).id },
      body,
    }),
  });

export const rows = [
  callerRow({
    route: routes.createStory,
    allowed: MEMBERS,
    request: async ({ people, community }, caller) => ({
      body: {
        tripId: (
          await syncTrip(
            caller === "anonymous" ? people.founder : people[caller],
          )
        ).id,
        caption: "Puncak",
        visibility: "community",
        communityId: community.id,
      },
    }),
  }),
  callerRow({
    route: routes.listStories,
    allowed: SIGNED_IN,
    request: () => ({}),
  }),
  callerRow({
    route: routes.listHiddenAuthors,
    allowed: SIGNED_IN,
    request: () => ({}),
  }),
  callerRow({
    route: routes.unhideAuthor,
    allowed: SIGNED_IN,
    request: ({ people }) => ({ params: { id: people.founder.user.id } }),
  }),
  onClubStory(routes.getStory),
  onClubStory(routes.setLike, { liked: true }),
  onClubStory(routes.reportStory, { reason: "spam" }),
  onClubStory(routes.hideAuthor),
  callerRow({
    route: routes.deleteStory,
    allowed: ["member"],
    request: async (world) => ({
      params: { id: (await clubStory(world, [], world.people.member)).id },
    }),
  }),
  callerRow({
    route: { method: "GET", path: "/media/:id", summary: "" },
    when: "a community Story's photo",
    allowed: MEMBERS,
    request: async (world) => ({
      url: (
        await clubStory(world, [
          await uploadPicture(world.server, world.people.founder),
        ])
      ).photoUrls[0],
    }),
  }),
];

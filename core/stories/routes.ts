import { z } from "zod";
import { id, photoUrls, text } from "../fields";
import { cursorQuery, idParams, pageOf, route } from "../route";

export const STORIES_A_DAY = 30;
export const REPORT_REASONS = ["spam", "abuse", "privacy", "other"] as const;

const authorSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});

export const storySchema = z.object({
  id: z.string(),
  authorId: z.string(),
  author: authorSchema,
  tripId: z.string(),
  title: z.string(),
  caption: z.string(),
  photoUrls: z.array(z.string()),
  visibility: z.enum(["public", "community"]),
  communityId: z.string().nullable(),
  communityName: z.string().nullable(),
  route: z.array(z.array(z.object({ lat: z.number(), lng: z.number() }))),
  distanceM: z.number(),
  durationS: z.number(),
  likeCount: z.number(),
  liked: z.boolean(),
  createdAt: z.string(),
});
export type Story = z.infer<typeof storySchema>;

export const storyContent = z.object({
  caption: text(2000).default(""),
  photoUrls: photoUrls.default([]),
  communityId: id.nullish(),
});

export const createStory = route({
  method: "POST",
  path: "/stories",
  summary:
    "Publish a synced trip. Sending the same id again publishes nothing more",
  body: storyContent
    .extend({
      id: id.optional(),
      tripId: id,
      visibility: storySchema.shape.visibility,
    })
    .refine(
      (story) => (story.visibility === "community") === !!story.communityId,
      { path: ["communityId"], error: "storyAudience" },
    ),
  response: storySchema,
});

export const listStories = route({
  method: "GET",
  path: "/stories",
  summary: "The Stories that one may see, newest first",
  query: cursorQuery,
  response: pageOf(storySchema),
});

const onStory = { path: "/stories/:id", params: idParams };

export const getStory = route({
  ...onStory,
  method: "GET",
  summary: "One Story",
  response: storySchema,
});

export const deleteStory = route({
  ...onStory,
  method: "DELETE",
  summary: "Delete one's own Story and its photos",
});

export const setLike = route({
  ...onStory,
  method: "PUT",
  path: "/stories/:id/like",
  summary: "Like a Story, or take that back",
  body: z.object({ liked: z.boolean() }),
  response: storySchema,
});

export const reportStory = route({
  ...onStory,
  method: "POST",
  path: "/stories/:id/reports",
  summary: "Report a Story to the server's operator",
  body: z.object({ reason: z.enum(REPORT_REASONS) }),
});

export const listHiddenAuthors = route({
  method: "GET",
  path: "/stories/hidden-authors",
  summary: "The authors whom one has hidden",
  response: z.object({ items: z.array(authorSchema) }),
});

export const hideAuthor = route({
  ...onStory,
  method: "POST",
  path: "/stories/:id/hide-author",
  summary: "Hide all Stories by this one's author",
});

export const unhideAuthor = route({
  method: "DELETE",
  path: "/stories/hidden-authors/:id",
  summary: "See an author's Stories again",
  params: idParams,
});

import { z } from "zod";
import { RENEWALS } from "../communities/machine";
import { STORED_STATUSES } from "../communities/status";
import { TIME_ZONES } from "../dates";
import { id, instant, mediaUrl, requiredText, text } from "../fields";

export const POST_LIMITS = {
  title: 120,
  body: 5000,
  place: 200,
  pinned: 5,
  upcoming: 100,
  /** Only a community's newest posts count as unread, so the count costs the same at any age. */
  unreadWindow: 100,
  readsPerCall: 200,
} as const;

export const postKind = z.enum(["announcement", "activity"]);
export type PostKind = z.infer<typeof postKind>;

// Instants are stored in one spelling, so that text order is time order.
const eventInstant = instant
  .transform((value) => new Date(value).toISOString())
  .refine((value) => /^2\d{3}-/.test(value), "badDate");

/** What an admin writes. A change to any of it marks the post as edited. */
export const postContentSchema = z.object({
  title: requiredText(POST_LIMITS.title),
  body: text(POST_LIMITS.body),
  posterUrl: mediaUrl.nullish(),
  eventAt: eventInstant.nullish(),
  place: text(POST_LIMITS.place).nullish(),
});
export type PostContent = z.output<typeof postContentSchema>;

export const newPostSchema = postContentSchema.extend({
  /** Made by the sender, so that sending again posts nothing new. */
  id: id.optional(),
  kind: postKind,
  pinned: z.boolean().optional(),
});
export type NewPost = z.output<typeof newPostSchema>;

export const postChangeSchema = postContentSchema
  .extend({ pinned: z.boolean(), cancelled: z.boolean() })
  .partial();
export type PostChange = z.output<typeof postChangeSchema>;

export const announcementSchema = z.object({
  id: z.string(),
  communityId: z.string(),
  /** Rises with each post of a community. */
  position: z.number(),
  kind: postKind,
  title: z.string(),
  body: z.string(),
  posterUrl: z.string().nullable(),
  eventAt: z.string().nullable(),
  place: z.string().nullable(),
  /** The community's. */
  timeZone: z.enum(TIME_ZONES),
  /** Null once the author's account is deleted. */
  authorName: z.string().nullable(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
  pinned: z.boolean(),
  cancelled: z.boolean(),
  /** Whether the caller has read it. */
  read: z.boolean(),
  /** Whether it counts towards the caller's unread badge. */
  isNew: z.boolean(),
  /** For admins only. The author is not counted. */
  readCount: z.number().nullable(),
  /** The caller's answer, if any. */
  going: z.boolean().nullable(),
  goingCount: z.number(),
});
export type Announcement = z.infer<typeof announcementSchema>;

export const highlightsSchema = z.object({
  pinned: z.array(announcementSchema),
  upcoming: z.array(announcementSchema),
});
export type Highlights = z.infer<typeof highlightsSchema>;

export const attendeeSchema = z.object({
  membershipId: z.string(),
  name: z.string(),
  memberNo: z.string().nullable(),
  photoUrl: z.string().nullable(),
});

export const inboxSchema = z.object({
  /** Every community whose posts the caller may read now. */
  communities: z.array(
    z.object({
      communityId: z.string(),
      /** When the caller's validity ends, and their access with it. */
      accessEndsAt: z.string().nullable(),
      muted: z.boolean(),
      lastPosition: z.number(),
      /** Changes whenever a post does, so a device knows which of its copies are old. */
      revision: z.number(),
      unread: z.number(),
    }),
  ),
  /** Each of the caller's memberships, so that a device can tell what was decided since it last asked. */
  standings: z.array(
    z.object({
      communityId: z.string(),
      name: z.string(),
      open: z.boolean(),
      status: z.enum(STORED_STATUSES),
      renewal: z.enum(RENEWALS).nullable(),
      validUntil: z.string().nullable(),
    }),
  ),
  /** Upcoming activities that the caller is going to, less the cancelled. */
  going: z.array(
    z.object({
      id: z.string(),
      communityId: z.string(),
      title: z.string(),
      eventAt: z.string(),
      place: z.string().nullable(),
      timeZone: z.enum(TIME_ZONES),
    }),
  ),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const unreadPostSchema = z.object({
  id: z.string(),
  communityId: z.string(),
  position: z.number(),
  title: z.string(),
});
export type UnreadPost = z.infer<typeof unreadPostSchema>;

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
  activityDays: 90,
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
  endsAt: eventInstant.nullish(),
  place: text(POST_LIMITS.place).nullish(),
});
export type PostContent = z.output<typeof postContentSchema>;

export const newPostSchema = postContentSchema.extend({
  /** Made by the sender, so that sending again posts nothing new. */
  id: id.optional(),
  kind: postKind,
  pinned: z.boolean().optional(),
  /** Also mail it to the members. */
  email: z.boolean().optional(),
});
export type NewPost = z.output<typeof newPostSchema>;

export const postChangeSchema = postContentSchema
  .extend({
    pinned: z.boolean(),
    cancelled: z.boolean(),
    /** Mail it to the members, unless it was mailed before. */
    email: z.boolean(),
    /** Whether `place` is another place or a corrected spelling. Left out, the two texts decide. */
    newPlace: z.boolean(),
  })
  .partial();
export type PostChange = z.output<typeof postChangeSchema>;

/** What an activity was before it changed. Only what has changed is present. */
const previousSchema = z.object({
  time: z
    .object({ eventAt: z.string().nullable(), endsAt: z.string().nullable() })
    .optional(),
  place: z.string().nullish(),
  cancelled: z.boolean().optional(),
});
export type Previous = z.infer<typeof previousSchema>;

export const announcementSchema = z.object({
  id: z.string(),
  communityId: z.string(),
  /** Rises with each post of a community. An activity that changes takes a new one. */
  position: z.number(),
  kind: postKind,
  title: z.string(),
  body: z.string(),
  posterUrl: z.string().nullable(),
  eventAt: z.string().nullable(),
  endsAt: z.string().nullable(),
  place: z.string().nullable(),
  /** The community's. */
  timeZone: z.enum(TIME_ZONES),
  /** Null once the author's account is deleted. */
  authorName: z.string().nullable(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
  pinned: z.boolean(),
  cancelled: z.boolean(),
  /** When its time or place last changed, or it was cancelled or reinstated. */
  changedAt: z.string().nullable(),
  previous: previousSchema.nullable(),
  /** Whether the caller has read it, since it last changed. */
  read: z.boolean(),
  /** Whether it counts towards the caller's unread badge. */
  isNew: z.boolean(),
  /** For admins only. Whoever wrote or last changed it is not counted. */
  readCount: z.number().nullable(),
  /** For admins only: whether it is or was being mailed. */
  mailed: z.boolean().nullable(),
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
  /** For admins only. */
  photoUrl: z.string().nullable(),
});

export const nonReaderSchema = attendeeSchema.extend({
  phone: z.string().nullable(),
  going: z.boolean(),
  /** False for an imported member who has not signed in. */
  hasAccount: z.boolean(),
});

export const mailReachSchema = z.object({
  /** False where the server mails no posts. */
  available: z.boolean(),
  recipients: z.number(),
  /** How many of them fit under the daily limit now. */
  atOnce: z.number(),
  /** About when the last leaves, if some must wait. */
  finishesAt: z.string().nullable(),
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

export const unreadPostSchema = announcementSchema.pick({
  id: true,
  communityId: true,
  position: true,
  title: true,
  eventAt: true,
  endsAt: true,
  place: true,
  timeZone: true,
  cancelled: true,
  previous: true,
});
export type UnreadPost = z.infer<typeof unreadPostSchema>;

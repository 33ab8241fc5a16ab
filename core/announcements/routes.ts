import { z } from "zod";
import { id } from "../fields";
import { cursorQuery, idParams, pageOf, route } from "../route";
import {
  announcementSchema,
  attendeeSchema,
  highlightsSchema,
  inboxSchema,
  mailReachSchema,
  newPostSchema,
  nonReaderSchema,
  POST_LIMITS,
  postChangeSchema,
  unreadPostSchema,
} from "./schemas";

export const listAnnouncements = route({
  method: "GET",
  path: "/communities/:id/announcements",
  summary: "A community's posts, newest first",
  params: idParams,
  query: cursorQuery,
  response: pageOf(announcementSchema),
});

export const getHighlights = route({
  method: "GET",
  path: "/communities/:id/announcements/highlights",
  summary: "Pinned posts, and upcoming activities soonest first",
  params: idParams,
  response: highlightsSchema,
});

export const listPastActivities = route({
  method: "GET",
  path: "/communities/:id/announcements/past",
  summary: "Activities that are over, latest first",
  params: idParams,
  query: cursorQuery,
  response: pageOf(announcementSchema),
});

export const createAnnouncement = route({
  method: "POST",
  path: "/communities/:id/announcements",
  summary: "Post an announcement or an activity",
  params: idParams,
  body: newPostSchema,
  response: announcementSchema,
});

export const markRead = route({
  method: "POST",
  path: "/communities/:id/announcements/read",
  summary: "Record posts as read, or clear the unread count up to a position",
  params: idParams,
  body: z.object({
    ids: z.array(id).max(POST_LIMITS.readsPerCall).default([]),
    /** Names posts as they were when read, so that one which has changed since stays unread. */
    positions: z.array(z.int32()).max(POST_LIMITS.readsPerCall).default([]),
    through: z.int32().min(0).optional(),
  }),
});

export const setMuted = route({
  method: "PUT",
  path: "/communities/:id/announcements/mute",
  summary: "Turn a community's new-post notifications off or on",
  params: idParams,
  body: z.object({ muted: z.boolean() }),
});

export const getAnnouncement = route({
  method: "GET",
  path: "/announcements/:id",
  summary: "One post",
  params: idParams,
  response: announcementSchema,
});

export const changeAnnouncement = route({
  method: "PATCH",
  path: "/announcements/:id",
  summary: "Edit, pin, cancel or mail a post",
  params: idParams,
  body: postChangeSchema,
  response: announcementSchema,
});

export const deleteAnnouncement = route({
  method: "DELETE",
  path: "/announcements/:id",
  summary: "Delete a post and its poster",
  params: idParams,
});

export const setGoing = route({
  method: "PUT",
  path: "/announcements/:id/attendance",
  summary: "Say whether one is going to an activity",
  params: idParams,
  body: z.object({ going: z.boolean() }),
  response: announcementSchema,
});

export const listAttendees = route({
  method: "GET",
  path: "/announcements/:id/attendees",
  summary: "Who is going, in the order that they answered",
  params: idParams,
  query: cursorQuery,
  response: pageOf(attendeeSchema),
});

export const listNonReaders = route({
  method: "GET",
  path: "/announcements/:id/unread",
  summary: "Members who have not read a post, those who are going first",
  params: idParams,
  query: cursorQuery,
  response: pageOf(nonReaderSchema),
});

export const getMailReach = route({
  method: "GET",
  path: "/communities/:id/mail-reach",
  summary: "How many members a mailed post would reach, and when",
  params: idParams,
  response: mailReachSchema,
});

export const getMailing = route({
  method: "GET",
  path: "/announcements/:id/mailing",
  summary: "How far the mailing of a post has come",
  params: idParams,
  response: z.object({
    sent: z.number(),
    waiting: z.number(),
    failed: z.number(),
  }),
});

export const getCalendarFile = route({
  method: "GET",
  path: "/announcements/:id/calendar.ics",
  summary: "An activity as an iCalendar file",
  params: idParams,
});

export const getInbox = route({
  method: "GET",
  path: "/me/inbox",
  summary: "Unread counts by community, and the activities one is going to",
  response: inboxSchema,
});

export const listUnreadPosts = route({
  method: "GET",
  path: "/me/inbox/posts",
  summary:
    "The newest unread posts of communities that are not muted, and changed activities that one is going to",
  response: z.object({ items: z.array(unreadPostSchema) }),
});

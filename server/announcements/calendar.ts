import ical, { ICalEventStatus } from "ical-generator";
import { postPath } from "@/core/announcements/links";
import { HOUR_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import type { PostRow } from "./tables";

/** For an activity with no end, which calendars would show as a sliver. */
const SHOWN_LENGTH_MS = 2 * HOUR_MS;

export function calendarFile(post: PostRow, publicUrl: string): string {
  if (post.kind !== "activity") throw new Problem("notAnActivity");
  if (!post.eventAt) throw new Problem("activityUndated");
  const calendar = ical({ prodId: "//Garasi//Activities//EN" });
  calendar.createEvent({
    id: post.id,
    sequence: post.version,
    stamp: new Date(post.editedAt ?? post.createdAt),
    start: new Date(post.eventAt),
    end: new Date(post.endsAt ?? Date.parse(post.eventAt) + SHOWN_LENGTH_MS),
    summary: post.title,
    description: post.body || null,
    location: post.place,
    url: publicUrl + postPath(post),
    status: post.cancelledAt
      ? ICalEventStatus.CANCELLED
      : ICalEventStatus.CONFIRMED,
  });
  return calendar.toString();
}

import { z } from "zod";
import { instantInZone, type TimeZone } from "../dates";
import { calendarDate } from "../fields";
import {
  postContentSchema,
  postKind,
  type Announcement,
  type PostKind,
} from "./schemas";
import { clockInZone } from "./times";

/** The Announcement Form's fields, as typed. */
export interface Draft {
  kind: PostKind;
  title: string;
  body: string;
  posterUrl: string | null;
  date: string | null;
  time: string | null;
  place: string;
  pinned: boolean;
}

export function draftOf(post?: Announcement): Draft {
  const clock = post?.eventAt ? clockInZone(post.eventAt, post.timeZone) : null;
  return {
    kind: post?.kind ?? "announcement",
    title: post?.title ?? "",
    body: post?.body ?? "",
    posterUrl: post?.posterUrl ?? null,
    date: clock?.date ?? null,
    time: clock?.time ?? null,
    place: post?.place ?? "",
    pinned: post?.pinned ?? false,
  };
}

export const isSameDraft = (one: Draft, other: Draft): boolean =>
  (Object.keys(one) as (keyof Draft)[]).every((key) => one[key] === other[key]);

/** The instant that the draft names, unless it names none or the edited post's own. */
function movedTo(
  { date, time }: Pick<Draft, "date" | "time">,
  timeZone: TimeZone,
  edited?: Announcement,
): number | undefined {
  const before = draftOf(edited);
  return !date || !time || (date === before.date && time === before.time)
    ? undefined
    : instantInZone(date, time, timeZone);
}

const { title, body, posterUrl, place } = postContentSchema.shape;

/**
 * Turns a draft into a post. Date and time are those of the community's zone. A time that has
 * passed is taken for a slip, unless the post being edited already has it.
 */
export const draftSchema = (
  timeZone: TimeZone,
  now: () => number,
  edited?: Announcement,
) =>
  z
    .object({
      kind: postKind,
      title,
      body,
      posterUrl: posterUrl.unwrap(),
      date: calendarDate.nullable(),
      time: z.iso.time({ precision: -1 }).nullable(),
      place: place.unwrap().unwrap(),
      pinned: z.boolean(),
    })
    .superRefine((draft, context) => {
      if (draft.kind !== "activity") return;
      const refuse = (field: keyof Draft, message: string) =>
        context.addIssue({ code: "custom", path: [field], message });
      for (const field of ["date", "time", "place"] as const)
        if (!draft[field]) refuse(field, "required");
      const at = movedTo(draft, timeZone, edited);
      if (at !== undefined && at < now()) refuse("date", "activityInPast");
    })
    .transform(({ date, time, ...post }) => {
      if (post.kind !== "activity")
        return { ...post, eventAt: null, place: null };
      const at = movedTo({ date, time }, timeZone, edited);
      const eventAt =
        at === undefined ? edited?.eventAt : new Date(at).toISOString();
      return { ...post, eventAt };
    });

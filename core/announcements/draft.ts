import { z } from "zod";
import { instantInZone, type TimeZone } from "../dates";
import { calendarDate } from "../fields";
import { endRefusal } from "./activities";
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
  /** Null for an activity of one day, so that its end moves with its date. */
  endDate: string | null;
  endTime: string | null;
  place: string;
  /** Null until the admin says whether an edited place is another one. */
  newPlace: boolean | null;
  pinned: boolean;
  email: boolean;
}

export function draftOf(post?: Announcement): Draft {
  const start = post?.eventAt ? clockInZone(post.eventAt, post.timeZone) : null;
  const end = post?.endsAt ? clockInZone(post.endsAt, post.timeZone) : null;
  return {
    kind: post?.kind ?? "announcement",
    title: post?.title ?? "",
    body: post?.body ?? "",
    posterUrl: post?.posterUrl ?? null,
    date: start?.date ?? null,
    time: start?.time ?? null,
    endDate: end && end.date !== start?.date ? end.date : null,
    endTime: end?.time ?? null,
    place: post?.place ?? "",
    newPlace: null,
    pinned: post?.pinned ?? false,
    email: false,
  };
}

/** The fields that were typed earlier, laid over the post as it is now. */
export function resumeDraft(typed: Partial<Draft>, post?: Announcement): Draft {
  const current = draftOf(post);
  // A draft from 0.1.0 holds every field, so its time and place may only be the post's old ones.
  const { date, time, place } = current;
  const outdated = typed.kind && post?.editedAt;
  return { ...current, ...typed, ...(outdated && { date, time, place }) };
}

type Times = Pick<Draft, "date" | "time" | "endDate" | "endTime">;

/** The instants that a draft names. One that the edited post has already keeps its seconds. */
function instantsOf(
  { date, time, endDate, endTime }: Times,
  timeZone: TimeZone,
  edited?: Announcement,
) {
  function instant(
    day: string | null,
    clock: string | null,
    own?: string | null,
  ) {
    if (!day || !clock) return null;
    const at = new Date(instantInZone(day, clock, timeZone)).toJSON() as
      string | null;
    return at && own?.slice(0, 16) === at.slice(0, 16) ? own : at;
  }
  return {
    eventAt: instant(date, time, edited?.eventAt),
    endsAt: instant(
      endDate ?? date,
      endTime ?? (endDate && "23:59"),
      edited?.endsAt,
    ),
  };
}

const { title, body, posterUrl, place } = postContentSchema.shape;
const clockTime = z.iso.time({ precision: -1 });

/**
 * Turns a draft into a post. Dates and times are those of the community's zone. A start that has
 * passed is taken for a mistake, unless the post being edited already has it.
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
      time: clockTime.nullable(),
      endDate: calendarDate.nullable(),
      endTime: clockTime.nullable(),
      place: place.unwrap().unwrap(),
      newPlace: z.boolean().nullable(),
      pinned: z.boolean(),
      email: z.boolean(),
    })
    .superRefine((draft, context) => {
      if (draft.kind !== "activity") return;
      const refuse = (field: keyof Draft, message: string) =>
        context.addIssue({ code: "custom", path: [field], message });
      for (const field of ["date", "time", "place"] as const)
        if (!draft[field]) refuse(field, "required");
      const { eventAt, endsAt } = instantsOf(draft, timeZone, edited);
      if (!eventAt) return;
      if (eventAt !== edited?.eventAt && Date.parse(eventAt) < now())
        refuse("date", "activityInPast");
      const badEnd = endRefusal({ eventAt, endsAt });
      if (badEnd) refuse(draft.endDate ? "endDate" : "endTime", badEnd);
    })
    .transform(({ date, time, endDate, endTime, newPlace, ...post }) => ({
      ...post,
      newPlace: newPlace ?? undefined,
      ...(post.kind === "activity"
        ? instantsOf({ date, time, endDate, endTime }, timeZone, edited)
        : { eventAt: null, endsAt: null, place: null }),
    }));

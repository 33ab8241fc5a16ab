import { changeBetween } from "@/core/announcements/changes";
import { isOver } from "@/core/announcements/activities";
import { postPath } from "@/core/announcements/links";
import { factLines, headline } from "@/core/announcements/words";
import { hasAccess } from "@/core/communities/status";
import {
  postRecipients,
  type KnownActivity,
} from "../../announcements/mailings";
import { previousOf, scheduleOf } from "../../announcements/tables";
import { todayIn } from "../../communities/access";
import type { Database } from "../../database/types";
import { findMembershipIn, type LetterWriter } from "./letter";

const YOU_SAID_GOING = {
  en: "You had answered “Going” to this activity.",
  id: "Anda sudah menjawab “Ikut” untuk kegiatan ini.",
};

const findPost = (db: Database, id: string) =>
  db
    .selectFrom("announcements")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();

export const postLetter: LetterWriter = async ({ db, now }, row, language) => {
  const stored = await findPost(db, row.topic);
  if (!stored) return undefined;
  // An invitation that the daily limit has held back until after the activity.
  if (isOver(stored, now()) && !isOver(stored, row.queuedAt)) return undefined;
  const community = await postRecipients(db, stored, now())
    .select(["communities.name", "timeZone"])
    .where("memberships.userId", "=", row.userId)
    .executeTakeFirst();
  if (!community) return undefined;
  const post = {
    ...stored,
    ...scheduleOf(stored),
    previous: previousOf(stored),
    timeZone: community.timeZone,
  };
  return {
    about: community.name,
    title: headline(post, language),
    paragraphs: [
      post.kind === "activity" && factLines(post, language).join("\n"),
      post.body,
    ],
    path: postPath(post),
  };
};

export const activityChangeLetter: LetterWriter = async (
  { db, now },
  row,
  language,
) => {
  const known = JSON.parse(row.data) as KnownActivity;
  const found = await findMembershipIn(db, known.communityId, row.userId);
  if (!found || !hasAccess(found.membership, todayIn(found.community, now())))
    return undefined;
  const stored = await findPost(db, row.topic);
  const activity = stored
    ? { ...stored, ...scheduleOf(stored) }
    : { ...known, cancelled: true };
  const previous = changeBetween(known, activity, now());
  if (!previous) return undefined;
  const post = { ...activity, previous, timeZone: found.community.timeZone };
  return {
    about: found.community.name,
    title: headline(post, language),
    paragraphs: [
      factLines(post, language).join("\n"),
      YOU_SAID_GOING[language],
    ],
    path: stored ? postPath(stored) : `/community/${known.communityId}`,
  };
};

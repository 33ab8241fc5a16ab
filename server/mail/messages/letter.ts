import type { Language } from "@/core/problems";
import { findMembership, notDeleted } from "../../communities/access";
import type { Context } from "../../context";
import type { Database } from "../../database/types";
import type { OutboxRow } from "../tables";

/** What a message says. All of it is plain text. */
export interface Letter {
  /** The community or the vehicle that it concerns. */
  about?: string;
  title: string;
  paragraphs: (string | false | null | undefined)[];
  /** The screen that it is about. */
  path?: string;
}

/** Writes a message at the moment of sending, or nothing if it is no longer true or allowed. */
export type LetterWriter = (
  context: Context,
  row: OutboxRow,
  language: Language,
) => Promise<Letter | undefined>;

export async function findMembershipIn(
  db: Database,
  communityId: string,
  userId: string,
) {
  const community = await db
    .selectFrom("communities")
    .select(["id", "name", "timeZone"])
    .where("id", "=", communityId)
    .where(notDeleted)
    .executeTakeFirst();
  const membership = await findMembership(db, communityId, userId);
  return community && membership && { community, membership };
}

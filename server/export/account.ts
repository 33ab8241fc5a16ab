import { askedFields, toAnswers } from "@/core/communities/clubFields";
import { TEXT_DETAIL_KEYS } from "@/core/communities/details";
import { effectiveStatus } from "@/core/communities/status";
import { dateInZone } from "@/core/dates";
import { mediaUrlOf } from "@/core/media/urls";
import { notDeleted } from "../communities/access";
import { fieldsOf, fieldValuesOf } from "../communities/rows";
import type { Context } from "../context";
import type { Database } from "../database/types";
import { storeKeys } from "../media/stores/store";
import { isCommunal, isHeld } from "../media/trash";
import { picturePath, pictures, sheet, type ExportFile } from "./sheet";

const membershipsOf = (db: Database, userId: string) =>
  db
    .selectFrom("memberships")
    .innerJoin("communities", "communities.id", "communityId")
    .selectAll("memberships")
    .select(["communities.name as community", "timeZone", "form"])
    .where("userId", "=", userId)
    .where(notDeleted)
    .execute();

export const accountSheets = (
  { db, now }: Context,
  userId: string,
): ExportFile[] => [
  sheet(
    "account",
    () => db.selectFrom("users").selectAll().where("id", "=", userId).execute(),
    ({ avatarUrl }) => ({ picture: pictures(avatarUrl) }),
    "email,displayName,createdAt,picture",
  ),
  sheet(
    "memberships",
    () => membershipsOf(db, userId),
    (member) => ({
      status: effectiveStatus(member, dateInZone(now(), member.timeZone)),
    }),
    `community,name,memberNo,role,status,validUntil,${TEXT_DETAIL_KEYS.join()}`,
  ),
  sheet(
    "answers",
    () => membershipsOf(db, userId),
    (member) =>
      toAnswers(askedFields(fieldsOf(member)), fieldValuesOf(member)).map(
        ({ label, kind, value }) => ({
          question: label,
          answer: kind === "photo" ? pictures(value) : value,
        }),
      ),
    "community,question,answer",
  ),
  sheet(
    "stories",
    () =>
      db
        .selectFrom("stories")
        .select(["title", "caption", "photoUrls", "createdAt"])
        .where("authorId", "=", userId)
        .orderBy("createdAt")
        .execute(),
    ({ createdAt, photoUrls }) => ({
      sharedAt: new Date(createdAt).toISOString(),
      photos: pictures(...JSON.parse(photoUrls)),
    }),
    "sharedAt,title,caption,photos",
  ),
];

/** The person's own pictures. What they uploaded for a community is that community's. */
export async function pictureFiles(
  { db, store }: Context,
  userId: string,
): Promise<ExportFile[]> {
  const rows = await db
    .selectFrom("media")
    .select(["id", "file"])
    .where("ownerId", "=", userId)
    .where("file", "is not", null)
    .where((eb) => eb.and([isHeld(eb), eb.not(isCommunal(eb))]))
    .$narrowType<{ file: string }>()
    .execute();
  return rows.map(({ id, file }) => ({
    name: picturePath(mediaUrlOf(id)),
    async *content() {
      yield (await store.get(storeKeys(file).full)) ?? "";
    },
  }));
}

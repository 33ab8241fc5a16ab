import { randomUUID } from "node:crypto";
import { createAnnouncement, getInbox } from "@/core/announcements/routes";
import type { NewPost } from "@/core/announcements/schemas";
import { seedCommunity, seedMember } from "../../communities/testing/fixtures";
import type { Context } from "../../context";
import { batches } from "../../database/batches";
import type { Person, TestServer } from "../../testing/server";

/** A community with one admin and one member. */
export async function seedClub(server: TestServer, settings = {}) {
  const admin = await server.signIn();
  const member = await server.signIn();
  const { id } = await seedCommunity(server, admin, settings);
  const membership = await seedMember(server, id, member);
  return {
    id,
    params: { id },
    admin,
    member,
    membership,
    post: (body: Partial<NewPost> = {}) =>
      admin.call(createAnnouncement, {
        params: { id },
        body: { kind: "announcement", title: "Dues", body: "", ...body },
      }),
    unread: async (person: Person) =>
      (await person.call(getInbox)).communities.find(
        ({ communityId }) => communityId === id,
      )?.unread,
  };
}

/** Fills an empty board, past the routes. Every tenth post is an activity that is over. */
export async function seedPosts(
  { db, now }: Pick<Context, "db" | "now">,
  communityId: string,
  authorId: string,
  count: number,
) {
  const createdAt = new Date(now()).toISOString();
  const rows = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    communityId,
    authorId,
    position: index + 1,
    title: `Notice ${index + 1}`,
    body: "Kopdar this Saturday at the usual place. Bring your card, and check your tyres and lights before you set out.",
    createdAt,
    ...(index % 10 === 9
      ? {
          kind: "activity" as const,
          eventAt: new Date(Date.UTC(2020, 0, 1, index / 10)).toISOString(),
          place: "Parkir Timur Senayan",
        }
      : { kind: "announcement" as const, eventAt: null, place: null }),
  }));
  await db.transaction().execute(async (trx) => {
    await trx
      .insertInto("boards")
      .values({ communityId, lastPosition: count, revision: 1 })
      .execute();
    for (const batch of batches(rows))
      await trx.insertInto("announcements").values(batch).execute();
  });
}

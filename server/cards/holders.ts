import { notDeleted } from "../communities/access";
import type { Database } from "../database/types";
import type { Caller } from "../http/serve";

/** A person's memberships, with all that decides what card the calling device gets for each. */
export const cardHoldersOf = (db: Database, { userId, sessionId }: Caller) =>
  db
    .selectFrom("memberships")
    .innerJoin("communities", "communities.id", "memberships.communityId")
    .innerJoin("users", "users.id", "memberships.userId")
    .innerJoin("sessions", (join) => join.on("sessions.id", "=", sessionId))
    .leftJoin("cardReissues", "cardReissues.membershipId", "memberships.id")
    .leftJoin("cards", (join) =>
      join
        .on("cards.sessionId", "=", sessionId)
        .onRef("cards.communityId", "=", "communities.id"),
    )
    .where("memberships.userId", "=", userId)
    .where(notDeleted)
    .selectAll("memberships")
    .select((eb) => [
      "users.avatarUrl",
      "communities.name as communityName",
      "communities.logoUrl",
      "communities.cardEnabled",
      "communities.cardColor",
      "communities.cardDetails",
      "communities.form",
      "communities.timeZone",
      "cards.credential",
      eb
        .and([
          eb("cardReissues.at", ">=", eb.ref("sessions.createdAt")),
          eb(eb.fn.coalesce("trustedSessionId", eb.val("")), "!=", sessionId),
        ])
        .as("signedInBeforeReissue"),
    ]);

export type CardHolder = Awaited<
  ReturnType<ReturnType<typeof cardHoldersOf>["executeTakeFirstOrThrow"]>
>;

import { randomUUID } from "node:crypto";

import type { SignedIn, User } from "@/core/accounts/user";
import { DAY_MS, MINUTE_MS } from "@/core/dates";
import { Problem } from "@/core/problems";
import { revokeCards } from "../cards/revoke";
import type { Context } from "../context";
import { prepared } from "../database/prepared";
import type { Database } from "../database/types";
import type { Caller } from "../http/serve";
import { newRefreshToken, wasIssuedAfter } from "./refreshTokens";
import { wasRestoredAfter } from "./restore";
import { hashToken, newToken } from "./tokens";
import { lockUser, readUser } from "./users";

const ACCESS_TOKEN_LIFE = 15 * MINUTE_MS;
export const SESSION_IDLE_LIFE = 365 * DAY_MS;
/** Each retry of a refresh gets a successor of its own, and any of them may be the one that arrives. */
const MAX_SUCCESSORS = 10;

async function issueAccessToken(
  trx: Database,
  caller: Caller,
  now: number,
): Promise<string> {
  const token = newToken();
  await trx
    .insertInto("accessTokens")
    .values({
      ...caller,
      hash: hashToken(token),
      expiresAt: now + ACCESS_TOKEN_LIFE,
    })
    .execute();
  return token;
}

export function startSession(
  { db, now }: Context,
  user: User,
  deviceName = "",
): Promise<SignedIn> {
  const sessionId = randomUUID();
  const family = newToken();
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, user.id);
    const refreshToken = await newRefreshToken(trx, family, now());
    await trx
      .insertInto("sessions")
      .values({
        id: sessionId,
        userId: user.id,
        deviceName,
        familyHash: hashToken(family),
        refreshHashes: JSON.stringify([hashToken(refreshToken)]),
        createdAt: now(),
        lastSeenAt: now(),
      })
      .execute();
    const accessToken = await issueAccessToken(
      trx,
      { sessionId, userId: user.id },
      now(),
    );
    return { accessToken, refreshToken, user };
  });
}

const wasAccountDeleted = (db: Database, familyHash: string) =>
  db
    .selectFrom("deletedAccountSessions")
    .select("endedAt")
    .where("familyHash", "=", familyHash)
    .executeTakeFirst();

/**
 * A refresh token works until a successor of it is used, so a lost response signs nobody
 * out. Used after that, it must have been copied, and the session ends.
 */
export async function renewSession(
  context: Context,
  presented: string,
): Promise<SignedIn> {
  const [family = ""] = presented.split(".");
  const now = context.now();
  const outcome = await context.db
    .transaction()
    .execute<SignedIn | { endedSessions: string[] }>(async (trx) => {
      const session = await trx
        .updateTable("sessions")
        .set((eb) => ({ lastSeenAt: eb.ref("lastSeenAt") }))
        .where("familyHash", "=", hashToken(family))
        .where("lastSeenAt", ">", now - SESSION_IDLE_LIFE)
        .returning(["id", "userId", "refreshHashes", "lastSeenAt", "endedAt"])
        .executeTakeFirst();
      if (!session || session.endedAt !== null) {
        if (await wasAccountDeleted(trx, hashToken(family)))
          throw new Problem("accountDeleted");
        throw new Problem(session ? "deviceSignedOut" : "unauthorized");
      }
      const caller = { sessionId: session.id, userId: session.userId };

      const hash = hashToken(presented);
      const [lastUsed, ...successors] = JSON.parse(
        session.refreshHashes,
      ) as string[];
      if (hash !== lastUsed && !successors.includes(hash)) {
        if (!(await wasRestoredAfter(trx, session.lastSeenAt)))
          return { endedSessions: await endSessions(trx, caller, now) };
        // The device went on rotating its token after the backup, which is no theft.
        if (!(await wasIssuedAfter(trx, presented, session.lastSeenAt)))
          throw new Problem("unauthorized");
      }
      const refreshToken = await newRefreshToken(trx, family, now);
      const siblings =
        hash === lastUsed ? successors.slice(1 - MAX_SUCCESSORS) : [];
      await trx
        .updateTable("sessions")
        .set({
          lastSeenAt: now,
          refreshHashes: JSON.stringify([
            hash,
            ...siblings,
            hashToken(refreshToken),
          ]),
        })
        .where("id", "=", session.id)
        .execute();
      return {
        accessToken: await issueAccessToken(trx, caller, now),
        refreshToken,
        user: await readUser(trx, session.userId),
      };
    });
  if ("user" in outcome) return outcome;
  context.bus.publish(outcome);
  throw new Problem("deviceSignedOut");
}

/** Ends one session of a person, or all. Publish the returned ids after the commit, to end their sockets. */
export async function endSessions(
  trx: Database,
  { userId, sessionId }: { userId: string; sessionId?: string },
  now: number,
): Promise<string[]> {
  const ended = await trx
    .updateTable("sessions")
    .set({ endedAt: now, deviceName: "" })
    .where("userId", "=", userId)
    .where("endedAt", "is", null)
    .$if(sessionId !== undefined, (query) => query.where("id", "=", sessionId!))
    .returning("id")
    .execute();
  const sessionIds = ended.map(({ id }) => id);
  if (sessionIds.length > 0) {
    await trx
      .deleteFrom("accessTokens")
      .where("sessionId", "in", sessionIds)
      .execute();
    await revokeCards(trx, { sessionIds }, now);
  }
  return sessionIds;
}

const callersWith = prepared((db, token: { hash: string; now: number }) =>
  db
    .selectFrom("accessTokens")
    .select(["sessionId", "userId"])
    .where("hash", "=", token.hash)
    .where("expiresAt", ">", token.now),
);

/** Runs on every request: one read by primary key. Uncached, so that revocation is immediate. */
export async function findCaller(
  { db, now }: Context,
  accessToken: string,
): Promise<Caller | null> {
  const [caller] = await callersWith(db, {
    hash: hashToken(accessToken),
    now: now(),
  });
  return caller ?? null;
}

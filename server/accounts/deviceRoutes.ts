import type { FastifyInstance } from "fastify";
import { listDevices, signOut, signOutDevice } from "@/core/accounts/routes";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import { serve, type Caller } from "../http/serve";
import { endSessions } from "./sessions";

const MAX_LISTED = 200;

export function deviceRoutes(
  app: FastifyInstance,
  { db, bus, now }: Context,
): void {
  async function endDevice(device: Caller) {
    const endedSessions = await db
      .transaction()
      .execute((trx) => endSessions(trx, device, now()));
    if (endedSessions.length === 0) throw new Problem("notFound");
    bus.publish({ endedSessions });
  }

  serve(app, signOut, ({ caller }) => endDevice(caller));

  serve(app, signOutDevice, ({ caller, params }) =>
    endDevice({ userId: caller.userId, sessionId: params.id }),
  );

  serve(app, listDevices, async ({ caller }) => {
    const sessions = await db
      .selectFrom("sessions")
      .select(["id", "deviceName", "createdAt", "lastSeenAt"])
      .where("userId", "=", caller.userId)
      .where("endedAt", "is", null)
      .orderBy((eb) => eb("id", "=", caller.sessionId), "desc")
      .orderBy("lastSeenAt", "desc")
      .limit(MAX_LISTED)
      .execute();
    const items = sessions.map(({ id, deviceName, createdAt, lastSeenAt }) => ({
      id,
      name: deviceName,
      createdAt: new Date(createdAt).toISOString(),
      lastSeenAt: new Date(lastSeenAt).toISOString(),
      current: id === caller.sessionId,
    }));
    return { items, nextCursor: null };
  });
}

import websocket, { type WebSocket } from "@fastify/websocket";
import type { FastifyInstance } from "fastify";
import { CLOSE, SOCKET_PATH } from "@/core/realtime/protocol";
import { findCaller } from "../accounts/sessions";
import { activeMemberIds, adminIds } from "../communities/access";
import type { Context } from "../context";
import type { Feature } from "../feature";
import type { Audience, BusMessage } from "./bus";
import { attend } from "./connection";
import { createHub, encodeFrame, sendFrame } from "./hub";
import { SOCKET_LIMITS } from "./limits";

const READY = encodeFrame({ type: "ready" });

async function serveSockets(scope: FastifyInstance, context: Context) {
  await scope.register(websocket, {
    options: { maxPayload: SOCKET_LIMITS.frameBytes },
    // A client's fault, such as a frame that is too large. `ws` has already closed with the reason.
    errorHandler: (error) => scope.log.debug({ err: error }, "socket failed"),
    preClose: async () => closeAll(),
  });
  const { clients } = scope.websocketServer;
  const hub = createHub();
  let sessionEndings = 0;

  // Returning clients prove their session again and catch up, which mends whatever was missed.
  const closeAll = () => clients.forEach((each) => each.close(CLOSE.restart));

  async function peopleIn(audience: Audience): Promise<Iterable<string>> {
    const { db, now } = context;
    if ("users" in audience) return new Set(audience.users);
    if ("adminsOf" in audience) return adminIds(db, audience.adminsOf);
    if ("membersOf" in audience)
      return activeMemberIds(db, audience.membersOf, now());
    return hub.userIds();
  }

  async function deliver(message: BusMessage): Promise<void> {
    if ("gap" in message) closeAll();
    else if ("endedSessions" in message) {
      sessionEndings += 1;
      hub.closeSessions(message.endedSessions);
    } else if (!hub.isEmpty()) {
      hub.send(await peopleIn(message.audience), message.event);
    }
  }

  async function admit(socket: WebSocket, token: string): Promise<void> {
    const endingsBefore = sessionEndings;
    const caller = await findCaller(context, token);
    if (socket.readyState !== socket.OPEN) return;
    if (!caller) return socket.close(CLOSE.unauthorized);
    // A session that ended during the look-up may have been this one, and the hub could not know.
    if (sessionEndings !== endingsBefore) return admit(socket, token);
    if (hub.add(socket, caller)) sendFrame(socket, READY);
    else socket.close(CLOSE.overLimit);
  }

  context.bus.subscribe((message) => {
    deliver(message).catch((error: unknown) => {
      scope.log.error({ err: error }, "event not delivered");
      closeAll();
    });
  });

  // An upgrade that is refused, or aimed at another path, is no longer under the HTTP server's
  // time-outs. `ws` lifts this one from those that it accepts.
  scope.server.on("upgrade", ({ socket }) =>
    socket.setTimeout(SOCKET_LIMITS.refusedMs, () => socket.destroy()),
  );

  scope.get(
    SOCKET_PATH,
    { websocket: true, config: { public: true } },
    (socket, { headers }) => {
      if (clients.size > SOCKET_LIMITS.perProcess)
        return socket.close(CLOSE.overLimit);
      attend(socket, headers.authorization?.replace(/^Bearer /i, ""), (token) =>
        admit(socket, token).catch((error: unknown) => {
          scope.log.error({ err: error }, "socket not admitted");
          socket.close(CLOSE.serverError);
        }),
      );
    },
  );
}

export const realtime: Feature = {
  // In a scope of its own, so that the plugin's hooks do not run for every other route.
  async routes(app, context) {
    await app.register((scope) => serveSockets(scope, context));
  },
};

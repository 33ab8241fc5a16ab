import { once } from "node:events";
import { WebSocket } from "ws";
import type { RealtimeEvent } from "@/core/realtime/events";
import type { ServerFrame } from "@/core/realtime/protocol";
import type { TestServer } from "../../testing/server";

export async function socketUrl({ app }: Pick<TestServer, "app">) {
  if (!app.server.listening) await app.listen({ port: 0, host: "127.0.0.1" });
  return `ws://127.0.0.1:${app.addresses()[0]!.port}/ws`;
}

/** A real socket that has said nothing yet. */
export async function openSocket(
  url: string,
  options?: WebSocket.ClientOptions,
) {
  const socket = new WebSocket(url, options);
  const frames: ServerFrame[] = [];
  socket.on("message", (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  /** The first frame of that type that has not been taken yet. */
  async function next(type: ServerFrame["type"]) {
    for (;;) {
      const index = frames.findIndex((frame) => frame.type === type);
      if (index >= 0) return frames.splice(index, 1)[0]!;
      const code = await Promise.race([once(socket, "message"), closed]);
      if (typeof code === "number") throw new Error(`closed with ${code}`);
    }
  }
  const send = (frame: unknown) => socket.send(JSON.stringify(frame));

  return {
    socket,
    closed,
    send,
    next,
    /** Takes every event that the server has sent so far. */
    async events() {
      send({ type: "ping" });
      await next("pong");
      return frames.splice(0) as RealtimeEvent[];
    },
  };
}

/** A socket that the server has accepted for this person. */
export async function connectAs(url: string, person: { accessToken: string }) {
  const client = await openSocket(url);
  client.send({ type: "hello", token: person.accessToken });
  await client.next("ready");
  return client;
}

import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

const PACKET_BYTES = 2800;
/** A timer that fires this late does not cost the link any of its rate. */
const TIMER_SLACK_MS = 5;

/** Answers with a wait as long as sending takes, for one direction of a link that all connections share. */
function createPacer(bitsPerSecond: number) {
  let freeAt = 0;
  return async (bytes: number) => {
    const now = performance.now();
    freeAt =
      Math.max(freeAt, now - TIMER_SLACK_MS) + (bytes * 8000) / bitsPerSecond;
    if (freeAt > now) await sleep(freeAt - now);
  };
}

/**
 * A TCP proxy to a local port, as a mobile connection that can drop. Unlike a browser's own
 * throttling and offline mode, it also holds for workers.
 */
export async function slowLink(
  port: number,
  { bitsPerSecond = Infinity, roundTripMs = 0 } = {},
) {
  const [upload, download] = [bitsPerSecond, bitsPerSecond].map(createPacer);
  const sockets = new Set<Socket>();
  let downloaded = 0;
  let down = false;
  let trigger: { request: RegExp; dropped: () => void } | undefined;

  function drop() {
    down = true;
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  async function carry(from: Socket, to: Socket, pace: typeof upload) {
    for await (const chunk of from) {
      if (pace === upload && trigger?.request.test(String(chunk))) {
        drop();
        trigger.dropped();
        trigger = undefined;
      }
      for (let at = 0; at < chunk.length && !to.destroyed; at += PACKET_BYTES) {
        const packet = chunk.subarray(at, at + PACKET_BYTES);
        await pace(packet.length);
        if (pace === download) downloaded += packet.length;
        setTimeout(() => to.write(packet), roundTripMs / 2);
      }
    }
    setTimeout(() => to.end(), roundTripMs / 2);
  }

  const proxy = createServer({ noDelay: true }, async (client) => {
    if (down) return client.destroy();
    const server = connect({ port, host: "127.0.0.1", noDelay: true });
    const hangUp = () => [client, server].forEach((end) => end.destroy());
    for (const socket of [client, server])
      sockets.add(socket.on("error", hangUp));
    // TCP's handshake.
    await sleep(roundTripMs);
    carry(client, server, upload).catch(hangUp);
    carry(server, client, download).catch(hangUp);
  });
  await once(proxy.listen(0, "127.0.0.1").unref(), "listening");

  return {
    url: `http://localhost:${(proxy.address() as AddressInfo).port}`,
    /** Bytes sent towards the browser so far, headers included. */
    downloaded: () => downloaded,
    drop,
    /** Drops the link as soon as such a request is on its way. Resolves then. */
    dropAt: (request: RegExp) =>
      new Promise<void>((dropped) => (trigger = { request, dropped })),
    restore: () => void (down = false),
    async close() {
      drop();
      await once(proxy.close(), "close");
    },
  };
}

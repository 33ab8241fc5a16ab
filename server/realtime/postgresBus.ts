import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { Client } from "pg";
import { POSTGRES_CONNECTION } from "../database/open";
import { createLocalBus, type Bus, type BusMessage } from "./bus";

/** How a running server shows among the database's connections. */
export const LISTENER_NAME = "garasi listener";

const CHANNEL = "garasi";
// A notification holds less than 8,000 bytes.
const SLICES = /.{1,7800}/g;
const SILENT_BEATS = 3;

/** What one process tells the others. An empty one is a sign of life. */
interface Dispatch {
  messages: BusMessage[];
  leaving?: boolean;
}

interface Peer {
  slices: string;
  silentBeats: number;
}

/**
 * LISTEN/NOTIFY keeps nothing for a listener that is away. So this bus makes every loss known
 * as a `gap`: when a process's connection comes back, and when a process falls silent, since
 * it may have died between a commit and its message.
 */
export async function createPostgresBus(
  connectionString: string,
  { beatMs = 5000, onLoss = (_error: unknown) => {} } = {},
): Promise<Bus> {
  const { default: pg } = await import("pg");
  const self = randomUUID();
  const local = createLocalBus();
  const peers = new Map<string, Peer>();
  const closing = new AbortController();
  let client: Client | undefined;
  let outbox: BusMessage[] = [];
  let sending = Promise.resolve();

  function receive(payload: string): void {
    const [from = "", slice, more] = payload.split(" ");
    if (from === self) return;
    const peer = peers.get(from) ?? { slices: "", silentBeats: 0 };
    peers.set(from, peer);
    peer.silentBeats = 0;
    peer.slices += slice;
    if (more !== "0") return;

    const text = Buffer.from(peer.slices, "base64").toString();
    peer.slices = "";
    const dispatch = JSON.parse(text) as Dispatch;
    if (dispatch.leaving) peers.delete(from);
    dispatch.messages.forEach(local.publish);
  }

  /** Sends all that has gathered. One statement's notifications arrive together or not at all. */
  function send(leaving?: boolean): Promise<void> {
    return (sending = sending.then(async () => {
      const dispatch: Dispatch = { messages: outbox, leaving };
      outbox = [];
      const text = Buffer.from(JSON.stringify(dispatch)).toString("base64");
      const payloads = (text.match(SLICES) ?? []).map(
        (slice, index, all) => `${self} ${slice} ${all.length - 1 - index}`,
      );
      const used = client;
      await used
        ?.query("select pg_notify($1, p) from unnest($2::text[]) p", [
          CHANNEL,
          payloads,
        ])
        .catch((error: unknown) => reconnect(used, error));
    }));
  }

  function publish(message: BusMessage): void {
    local.publish(message);
    if (outbox.push(message) === 1) void send();
  }

  async function connect(): Promise<void> {
    const next = new pg.Client({
      connectionString,
      ...POSTGRES_CONNECTION,
      application_name: LISTENER_NAME,
      query_timeout: POSTGRES_CONNECTION.connectionTimeoutMillis,
    });
    next.on("error", (error) => reconnect(next, error));
    next.on("notification", ({ payload = "" }) => receive(payload));
    try {
      await next.connect();
      await next.query(`listen ${CHANNEL}`);
      closing.signal.throwIfAborted();
    } catch (error) {
      void next.end();
      throw error;
    }
    client = next;
  }

  function reconnect(lost: Client, error: unknown): void {
    if (client !== lost) return;
    client = undefined;
    void lost.end();
    peers.clear();
    onLoss(error);
    void (async () => {
      for (let wait = 100; !closing.signal.aborted; wait *= 2) {
        try {
          await sleep(Math.min(wait, beatMs), undefined, closing);
          await connect();
        } catch {
          continue;
        }
        // The others missed what this process could not send, just as it missed theirs.
        return publish({ gap: true });
      }
    })();
  }

  await connect();
  await send();
  const beat = setInterval(() => {
    void send();
    for (const [id, peer] of peers) {
      if (++peer.silentBeats <= SILENT_BEATS) continue;
      peers.delete(id);
      local.publish({ gap: true });
    }
  }, beatMs);

  return {
    subscribe: local.subscribe,
    publish,
    async close() {
      clearInterval(beat);
      closing.abort();
      await send(true);
      const last = client;
      client = undefined;
      await last?.end();
      await local.close();
    },
  };
}

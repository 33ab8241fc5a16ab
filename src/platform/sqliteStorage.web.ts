import { Problem } from "@/core/problems";

// One tab holds the files, so SQLite need not look for other writers before each read.
export const STORAGE_PRAGMAS =
  "pragma locking_mode = exclusive; pragma cache_size = -16000";

const NAME = "garasi-storage";
const GAVE_WAY = "garasi-gave-way";
const RETRY_MS = 100;

let claim: Promise<void> | undefined;
let beforeLeaving = async () => {};

const holdLock = (options: LockOptions) =>
  new Promise<boolean>((resolve, reject) => {
    navigator.locks
      .request(NAME, options, (lock) => {
        resolve(lock !== null);
        // Held until the page goes.
        return lock && new Promise(() => {});
      })
      .catch(reject);
  });

/** The other tab's worker outlives its lock by a moment, and ours gets one try at the files. */
async function filesReleased(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle("expo-sqlite", { create: true });
  for await (const handle of folder.values()) {
    for (let tries = 0; handle.kind === "file" && tries < 30; tries++) {
      try {
        await (await handle.createWritable()).abort();
        break;
      } catch {
        await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      }
    }
  }
}

async function takeOver(): Promise<void> {
  const channel = new BroadcastChannel(NAME);
  if (!(await holdLock({ ifAvailable: true }))) {
    const asking = setInterval(() => channel.postMessage(null), RETRY_MS);
    await holdLock({}).finally(() => clearInterval(asking));
    await filesReleased();
  }
  channel.onmessage = async () => {
    channel.close();
    await beforeLeaving().catch(() => {});
    sessionStorage.setItem(GAVE_WAY, "1");
    // Only the end of the page makes expo-sqlite's worker let go of its files.
    location.reload();
  };
}

/**
 * Only one tab can have the database open, and the newest gets it. The tab that gave way
 * is refused once, with `openElsewhere`; asking again takes the database back.
 */
export async function claimStorage(letGo: () => Promise<void>): Promise<void> {
  if (sessionStorage.getItem(GAVE_WAY)) {
    sessionStorage.removeItem(GAVE_WAY);
    throw new Problem("openElsewhere");
  }
  beforeLeaving = letGo;
  await (claim ??= takeOver());
}

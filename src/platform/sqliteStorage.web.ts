import { Problem } from "@/core/problems";

// One tab holds the files, so SQLite need not look for other writers before each read.
export const STORAGE_PRAGMAS =
  "pragma locking_mode = exclusive; pragma cache_size = -16000";

const NAME = "garasi-storage";
const GAVE_WAY = "garasi-gave-way";
const RETRY_MS = 100;
/** A tab that has not given way by then is frozen. */
const HANDOVER_MS = 5000;

let holding = false;
/** Why this tab does not try again until the person touches it. */
let refusal: "openElsewhere" | "unreachable" | undefined;
let workerFailed = false;

function refuseUntilTouched(code: NonNullable<typeof refusal>): void {
  refusal = code;
  for (const type of ["pointerdown", "keydown", "click"])
    addEventListener(type, () => (refusal = undefined), {
      capture: true,
      once: true,
    });
}

/** A tab that a link opens leaves the database alone. */
export const isNeededAtLaunch = (): boolean => location.pathname === "/";

const sqliteFolder = async (options?: { create: boolean }) =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(
    "expo-sqlite",
    options,
  );

/** False in a browser that has never opened the Garage, or cannot. */
export const mayHaveDatabases = (): Promise<boolean> =>
  sqliteFolder().then(Boolean, () => false);

/** Whether no other tab holds the files. */
export const isStorageFree = async (): Promise<boolean> =>
  holding ||
  !(await navigator.locks.query()).held?.some(({ name }) => name === NAME);

const holdLock = (options: LockOptions) =>
  new Promise<boolean>((resolve) => {
    navigator.locks
      .request(NAME, options, (lock) => {
        resolve(lock !== null);
        // Held until the page goes.
        return lock && new Promise(() => {});
      })
      .catch(() => resolve(false));
  });

/** The other tab's worker outlives its lock by a moment, and ours gets one try at the files. */
async function filesReleased(folder: FileSystemDirectoryHandle): Promise<void> {
  // Safari before 26 has no way to ask.
  if (!("createWritable" in FileSystemFileHandle.prototype)) return;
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

let beforeLeaving = async () => {};

async function takeOver(): Promise<void> {
  const folder = await sqliteFolder({ create: true }).catch((cause) => {
    throw new Problem(
      isSecureContext ? "noFileStorage" : "needsHttps",
      {},
      { cause },
    );
  });
  const gaveWay = sessionStorage.getItem(GAVE_WAY);
  sessionStorage.removeItem(GAVE_WAY);
  const channel = new BroadcastChannel(NAME);
  if (!(await holdLock({ ifAvailable: true }))) {
    // Otherwise two tabs would take the files from each other for ever.
    if (gaveWay) {
      refuseUntilTouched("openElsewhere");
      throw new Problem("openElsewhere");
    }
    const asking = setInterval(() => channel.postMessage(null), RETRY_MS);
    const patience = new AbortController();
    setTimeout(() => patience.abort(), HANDOVER_MS);
    const granted = await holdLock({ signal: patience.signal });
    clearInterval(asking);
    if (!granted) throw new Problem("otherTabAsleep");
    await filesReleased(folder);
  }
  holding = true;
  channel.onmessage = async () => {
    channel.close();
    refusal = "openElsewhere";
    await beforeLeaving().catch(() => {});
    sessionStorage.setItem(GAVE_WAY, "1");
    // Only the end of the page makes expo-sqlite's worker let go of its files.
    location.reload();
  };
  // WebKit drops the lock of a page that it keeps for the Back button.
  addEventListener("pageshow", ({ persisted }) => {
    if (persisted) location.reload();
  });
}

/** expo-sqlite waits for ever on a worker whose script did not load, and offers no way to listen to it. */
function failWithWorker<Opened>(open: () => Promise<Opened>): Promise<Opened> {
  const BrowserWorker = Worker;
  return new Promise<Opened>((resolve, reject) => {
    globalThis.Worker = class extends BrowserWorker {
      constructor(...values: ConstructorParameters<typeof BrowserWorker>) {
        super(...values);
        this.addEventListener("error", reject);
      }
    };
    open().then(resolve, reject);
  }).finally(() => (globalThis.Worker = BrowserWorker));
}

/**
 * Only one tab can have the database open, and the last to need it gets it. `letGo` is awaited
 * before this tab gives way.
 */
export async function withStorage<Opened>(
  open: () => Promise<Opened>,
  letGo: () => Promise<void>,
): Promise<Opened> {
  if (refusal) throw new Problem(refusal);
  beforeLeaving = letGo;
  if (!holding) await takeOver();
  try {
    if (!workerFailed) return await failWithWorker(open);
    // expo-sqlite starts one worker for each page, so trying again takes a reload, and that a signal.
    await fetch("/health");
    location.reload();
    return await new Promise<never>(() => {});
  } catch (cause) {
    workerFailed = true;
    refuseUntilTouched("unreachable");
    throw new Problem("unreachable", {}, { cause });
  }
}

import { signInOnDevice, startServerForDevice } from "@/src/testing/device";
import { randomBytes } from "node:crypto";
import sharp from "sharp";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { removeMedia } from "@/core/media/routes";
import { mediaIdOf } from "@/core/media/urls";
import { Problem } from "@/core/problems";
import { aVehicle } from "@/core/sync/testing/samples";
import { setHeldMedia } from "@/server/media/holders";
import {
  canSeePicture,
  plainPicture,
  uploadPicture,
} from "@/server/media/testing/pictures";
import { saveRecord } from "@/src/database/records";
import { openPhotoStore } from "@/src/platform/photoStore";
import { beginSession, endSession, lapseSession } from "@/store/session";
import { countUnsent } from "../offline/unsent";
import { invalidate } from "../queryClient";
import { addPhoto } from "./add";
import { forgetMedia, keepOffline, photoQuery } from "./files";
import { fileName, photoStores, type PhotoSize } from "./photoStores";
import { useUploads } from "@/store/uploads";
import {
  fetchVehiclePhotos,
  MAX_SEEN_FILES,
  removeUnusedFiles,
  resendMissing,
} from "./upkeep";
import {
  abandonUpload,
  flush as flushUploads,
  retryRefused,
  start,
  uploadNow,
} from "./uploads";

const server = await startServerForDevice({ STORAGE_LIMIT_MB: "1" });

const DAY = 24 * 60 * 60 * 1000;
const realFetch = fetch;
const network = (handle) => vi.stubGlobal("fetch", vi.fn(handle));
const goOffline = () => network(() => Promise.reject(new TypeError("offline")));
const goOnline = () => network(realFetch);

const small = () => plainPicture().jpeg().toBuffer();
const overTheLimit = () =>
  sharp(randomBytes(1600 * 1600 * 3), {
    raw: { width: 1600, height: 1600, channels: 3 },
  })
    .jpeg()
    .toBuffer();

async function take(toJpeg = small) {
  const { url, stored } = addPhoto(toJpeg);
  await stored;
  await flush();
  return url;
}

function shows(url, size: PhotoSize = "thumb") {
  session.queries.removeQueries({ queryKey: ["photo"] });
  return session.queries.fetchQuery(photoQuery(session, url, size)).then(
    () => true,
    () => false,
  );
}

let ana, session, stop;
const flush = () => flushUploads(session).catch(() => {});
const countPending = () => countUnsent(session);
async function filesOnDevice() {
  const lists = ["own", "pinned", "seen"].map((name) =>
    openPhotoStore("kept", `media-${ana.user.id}-${name}`).list(),
  );
  return (await Promise.all(lists)).flat();
}
const onServer = (url) => canSeePicture(server, ana, url);

beforeEach(async () => {
  goOnline();
  session = await signInOnDevice((ana = await server.signIn()));
});
afterEach(() => {
  stop?.();
  vi.useRealTimers();
});

describe("a chosen photo", () => {
  test("shows at once with no signal, and uploads by itself when the server is back", async () => {
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
    goOffline();
    stop = start(session);
    const { url } = addPhoto(small);
    expect(await shows(url)).toBe(true);
    await flush();
    expect(useUploads.getState().waiting).toBe(1);

    await invalidate(session, "uploads");
    goOnline();
    vi.advanceTimersToNextTimer();
    vi.useRealTimers();
    await vi.waitFor(
      () => expect(useUploads.getState().waiting).toBe(0),
      20_000,
    );
    expect(await onServer(url)).toBe(true);
  });

  test("stays queued through a lost answer, a Wi-Fi login page and a lapsed session", async () => {
    network((...request) =>
      realFetch(...request).then(() => Promise.reject(new TypeError("lost"))),
    );
    const url = await take();
    network(async () => new Response("<h1>Log in</h1>"));
    await flush();
    goOnline();
    lapseSession(false);
    await flush();
    expect(useUploads.getState()).toEqual({ waiting: 1, refused: [] });

    beginSession(ana);
    await flush();
    expect([await countPending(), await onServer(url)]).toEqual([0, true]);
  });

  test("that the server refuses holds up no other, and can be tried again or given up", async () => {
    goOffline();
    const [large, broken, fine] = [
      await take(overTheLimit),
      await take(async () => Buffer.from("x")),
      await take(),
    ];
    goOnline();
    await flush();
    expect(await onServer(fine)).toBe(true);
    expect(useUploads.getState().refused).toMatchObject([
      { url: large, code: "storageFull", params: { megabytes: 1 } },
      { url: broken, code: "notAPicture" },
    ]);
    await expect(uploadNow([large])).rejects.toMatchObject({
      code: "storageFull",
    });

    await abandonUpload(broken);
    server.context.config.storageLimitMb = 10;
    await retryRefused();
    await flush();
    expect([await countPending(), await onServer(large)]).toEqual([0, true]);
  });

  test("that the server keeps failing on holds up no other", async () => {
    goOffline();
    const [cursed, fine] = [await take(), await take()];
    network((url, init) =>
      init.body.get("id") === mediaIdOf(cursed)
        ? Response.json({ code: "unexpected" }, { status: 500 })
        : realFetch(url, init),
    );
    await flush();
    expect([await countPending(), await onServer(fine)]).toEqual([1, true]);
  });

  test("is on the server when `uploadNow` resolves, even if it was still being converted", async () => {
    const { url } = addPhoto(small);
    await uploadNow([url, null]);
    expect(await onServer(url)).toBe(true);
    await flush();
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  test("that cannot be converted says why and blocks no later one", async () => {
    const { stored } = addPhoto(() =>
      Promise.reject(new Problem("notAPicture")),
    );
    await expect(stored).rejects.toMatchObject({ code: "notAPicture" });
    expect(await onServer(await take())).toBe(true);
  });

  test("is sent again to a server that lacks it, but not after it was deleted", async () => {
    const [lost, deleted] = [await take(), await take()];
    const { db } = server.context;
    await db.deleteFrom("media").where("id", "=", mediaIdOf(lost)).execute();
    await setHeldMedia(
      db,
      { kind: "record", id: ana.user.id },
      [lost, deleted],
      ana.user.id,
    );
    await ana.call(removeMedia, { params: { id: mediaIdOf(deleted) } });

    await resendMissing(session);
    await flush();
    expect([await onServer(lost), await onServer(deleted)]).toEqual([
      true,
      false,
    ]);
  });

  test("is never shown to, or uploaded as, the next person on the device", async () => {
    const budi = await server.signIn();
    goOffline();
    const earlier = await take();
    goOnline();
    const { stored } = addPhoto(async () => {
      beginSession(budi);
      return small();
    });
    await expect(stored).rejects.toMatchObject({ code: "unauthorized" });
    session = await signInOnDevice(budi);
    await flush();
    expect(await shows(earlier)).toBe(false);
    expect(await canSeePicture(server, budi, earlier)).toBe(false);
  });
});

describe("a picture from the server", () => {
  test("is fetched once, and then shows with no signal", async () => {
    const url = await uploadPicture(server, ana);
    expect([await shows(url), await shows(url)]).toEqual([true, true]);
    expect(fetch).toHaveBeenCalledTimes(1);
    goOffline();
    expect([await shows(url), await shows(url, "full")]).toEqual([true, false]);
  });

  test("is not mistaken for a Wi-Fi login page", async () => {
    const url = await uploadPicture(server, ana);
    network(async () => new Response("<h1>Log in</h1>"));
    expect(await shows(url)).toBe(false);
    expect(await filesOnDevice()).toEqual([]);
  });

  test("kept for offline outlasts the cache and the session, until it is forgotten", async () => {
    const url = await uploadPicture(server, ana);
    await keepOffline(session, url);
    await photoStores(session).seen.clear();
    goOffline();
    lapseSession(false);
    expect(await shows(url)).toBe(true);
    await forgetMedia(session, url);
    expect(await shows(url)).toBe(false);
  });

  test("of a vehicle is fetched ahead, past one that has not been uploaded yet", async () => {
    const url = await uploadPicture(server, ana);
    await saveRecord(
      "vehicle",
      aVehicle({ photoUrls: [`/media/${crypto.randomUUID()}`, url] }),
    );
    await fetchVehiclePhotos(session);
    goOffline();
    expect(await shows(url, "full")).toBe(true);
  });

  test("that arrives after sign-out is not kept, and nothing else is either", async () => {
    await take();
    const url = await uploadPicture(server, ana);
    network(async (...request) => {
      endSession();
      return realFetch(...request);
    });
    await keepOffline(session, url);
    expect(await filesOnDevice()).toEqual([]);
  });
});

test("tidying removes old photos that nothing uses, and the oldest of too many seen", async () => {
  const [used, unused] = [await take(), await take()];
  await saveRecord("vehicle", aVehicle({ photoUrls: [used] }));
  goOffline();
  const unsent = await take();
  const { own, seen } = photoStores(session);
  vi.useFakeTimers({ toFake: ["Date"] });
  for (let index = 0; index <= MAX_SEEN_FILES; index++) {
    vi.setSystemTime(Date.now() + 1);
    await seen.write(String(index), new Uint8Array());
  }

  await removeUnusedFiles(session, Date.now() + 29 * DAY);
  expect([
    await seen.has("0"),
    await seen.has("1"),
    await own.has(fileName(unused)),
  ]).toEqual([false, true, true]);
  await removeUnusedFiles(session, Date.now() + 31 * DAY);
  expect((await own.list()).map(({ name }) => name)).toEqual([
    fileName(used),
    fileName(unsent),
  ]);
});

import { randomBytes, randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import path from "node:path";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { MAX_PICTURE_BYTES } from "@/core/media/limits";
import { listMissingMedia, removeMedia } from "@/core/media/routes";
import { mediaIdOf, mediaUrlOf } from "@/core/media/urls";
import {
  createTestServer,
  type Person,
  type TestServer,
} from "../testing/server";
import { media } from ".";
import {
  claimMedia,
  copyMedia,
  deleteMedia,
  releaseMedia,
  setHeldMedia,
} from "./holders";
import {
  canSeePicture,
  plainPicture,
  sendPicture,
  uploadPicture,
} from "./testing/pictures";

const DAY = 24 * 60 * 60 * 1000;
const album = { kind: "album", id: "a" };

let server: TestServer, ana: Person, budi: Person;
beforeEach(async () => {
  server = await createTestServer({ STORAGE_LIMIT_MB: "1" });
  [ana, budi] = [await server.signIn(), await server.signIn()];
});
afterEach(() => server.close());

const transact = (work) => server.context.db.transaction().execute(work);
const hold = (holder, urls, person = ana) =>
  transact((trx) => setHeldMedia(trx, holder, urls, person.user.id));
const download = async (url, person = ana) =>
  (await server.app.inject({ url, headers: person.headers })).rawPayload;
const remove = (url, person = ana) =>
  person.call(removeMedia, { params: { id: mediaIdOf(url) } });
const refusal = async (upload, person = ana) =>
  (await sendPicture(server, person, upload)).json().code;
const storedFiles = () =>
  readdirSync(path.join(server.context.config.dataDir), {
    recursive: true,
  }).filter((name) => String(name).endsWith(".jpg"));
const noise = (side) =>
  sharp(randomBytes(side * side * 3), {
    raw: { width: side, height: side, channels: 3 },
  })
    .jpeg({ quality: 95 })
    .toBuffer();

async function sweepOnDay(day) {
  server.setTime(Date.now() + day * DAY);
  for (const job of media.jobs!) await job.run(server.context);
  server.setTime(Date.now());
}

describe("an upload", () => {
  test("is turned upright, downsized and stripped of its metadata", async () => {
    const bytes = await plainPicture(2000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD0: { Make: "Nokia" },
        IFD3: { GPSLatitudeRef: "S", GPSLatitude: "6/1 12/1 0/1" },
      })
      .jpeg()
      .toBuffer();
    expect(await sharp(bytes).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.anything(),
    });

    const url = await uploadPicture(server, ana, { bytes });
    for (const [query, width] of [
      ["", 2048],
      ["?size=thumb", 512],
    ] as const) {
      const served = await sharp(await download(url + query)).metadata();
      expect(served).toMatchObject({ format: "jpeg", width });
      expect(served.height).toBeLessThan(width);
      expect(
        served.exif ?? served.icc ?? served.xmp ?? served.orientation,
      ).toBeUndefined();
    }
  });

  test.each(["png", "webp"] as const)(
    "in %s shows white where it was transparent",
    async (format) => {
      const bytes = await plainPicture(8, 8, "black")
        .ensureAlpha(0)
        .toFormat(format)
        .toBuffer();
      const served = await download(
        await uploadPicture(server, ana, { bytes }),
      );
      expect([
        ...(await sharp(served).raw().toBuffer()).subarray(0, 3),
      ]).toEqual([255, 255, 255]);
    },
  );

  test("sent again, or twice at once, is stored once and never replaced", async () => {
    const id = randomUUID();
    const urls = await Promise.all(
      [1, 2].map(() => uploadPicture(server, ana, { id })),
    );
    expect(urls).toEqual([mediaUrlOf(id), mediaUrlOf(id)]);
    const first = await download(urls[0]);
    await uploadPicture(server, ana, { id, bytes: await noise(20) });
    expect(await download(urls[0])).toEqual(first);
    await sweepOnDay(1);
    expect(storedFiles()).toHaveLength(2);
  });

  test("that is no usable picture is refused with the cause", async () => {
    const svg =
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const cutShort = (await noise(200)).subarray(0, 9000);
    for (const bytes of [
      Buffer.from(svg),
      Buffer.from("text"),
      Buffer.alloc(0),
      cutShort,
    ]) {
      expect(await refusal({ bytes })).toBe("notAPicture");
    }
    expect(await refusal({ id: "../../garasi.db" })).toBe("invalid");
    expect(await refusal({ bytes: Buffer.alloc(MAX_PICTURE_BYTES + 1) })).toBe(
      "fileTooLarge",
    );
    expect(storedFiles()).toEqual([]);
  });

  test("is refused from its header when it has too many pixels", async () => {
    const bytes = await plainPicture().png().toBuffer();
    bytes.writeUInt32BE(30_000, 16);
    bytes.writeUInt32BE(30_000, 20);
    bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
    expect(await refusal({ bytes })).toBe("tooManyPixels");
  });

  test.each([
    ["application/json", "{}", "fileMissing"],
    ["multipart/form-data", "x", "badRequest"],
    ["multipart/form-data; boundary=b", "--b--\r\n", "fileMissing"],
    [
      "multipart/form-data; boundary=b",
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
      "badRequest",
    ],
  ])("sent as %s %j is refused", async (type, payload, code) => {
    const headers = { ...ana.headers, "content-type": type };
    const response = await server.app.inject({
      method: "POST",
      url: "/media",
      headers,
      payload,
    });
    expect(response.json().code).toBe(code);
  });

  test("is refused past the account's storage, until something is deleted", async () => {
    const bytes = await noise(700);
    const [first, second] = await Promise.all(
      [1, 2, 3, 4].map(() => sendPicture(server, ana, { bytes })),
    ).then((responses) =>
      [200, 413].map((status) =>
        responses.filter((response) => response.statusCode === status),
      ),
    );
    expect(first).toHaveLength(2);
    expect(second.map((response) => response.json().code)).toEqual([
      "storageFull",
      "storageFull",
    ]);
    await uploadPicture(server, budi, { bytes });
    await remove(first[0].json().url);
    await uploadPicture(server, ana, { bytes });
  });

  test("onto a full disk says so and leaves nothing half-saved", async () => {
    const { put } = server.context.store;
    server.context.store.put = async (key, bytes) => {
      await put(key, bytes.subarray(0, 10));
      throw Object.assign(new Error("no space left on device"), {
        code: "ENOSPC",
      });
    };
    server.app.log.level = "silent";
    const id = randomUUID();
    expect(await refusal({ id })).toBe("serverDiskFull");
    expect(await canSeePicture(server, ana, mediaUrlOf(id))).toBe(false);

    server.context.store.put = put;
    await uploadPicture(server, ana, { id });
    await sweepOnDay(1);
    expect(storedFiles()).toHaveLength(2);
  });
});

describe("a picture", () => {
  test("is private until something that another may see holds it", async () => {
    const mediaReaders = {
      album: async (_, userId) => userId === budi.user.id,
    };
    server.context.features = [
      ...server.context.features,
      { routes() {}, mediaReaders },
    ];
    const url = await uploadPicture(server, ana);
    expect(await canSeePicture(server, budi, url)).toBe(false);

    await hold(album, [url]);
    expect(await canSeePicture(server, budi, url)).toBe(true);
    expect(await canSeePicture(server, await server.signIn(), url)).toBe(false);
    expect(await canSeePicture(server, server.anonymous, url)).toBe(false);

    await hold(album, []);
    expect(await canSeePicture(server, budi, url)).toBe(false);
  });

  test("may be held before its upload, and its id is then nobody else's", async () => {
    const id = randomUUID();
    const url = mediaUrlOf(id);
    await hold(album, [url]);
    expect((await ana.call(listMissingMedia)).items).toEqual([url]);
    expect((await budi.call(listMissingMedia)).items).toEqual([]);
    expect(await refusal({ id }, budi)).toBe("foreignMedia");

    await uploadPicture(server, ana, { id });
    expect((await ana.call(listMissingMedia)).items).toEqual([]);
  });

  test("cannot be attached, copied or deleted by another person", async () => {
    const url = await uploadPicture(server, ana);
    const foreign = { code: "foreignMedia" };
    await expect(hold(album, [url], budi)).rejects.toMatchObject(foreign);
    await expect(
      transact((trx) => copyMedia(trx, album, [url], budi.user.id)),
    ).rejects.toMatchObject(foreign);
    await expect(remove(url, budi)).rejects.toMatchObject({ code: "notFound" });
    expect(
      await transact((trx) =>
        claimMedia(trx, [url, mediaUrlOf(randomUUID())], budi.user.id),
      ),
    ).toEqual(new Set([url]));
    expect(await canSeePicture(server, ana, url)).toBe(true);
  });

  test("stays on a thing that another person edits", async () => {
    const [hers, his] = [
      await uploadPicture(server, ana),
      await uploadPicture(server, budi),
    ];
    await hold(album, [hers]);
    await hold(album, [hers, his], budi);
    await sweepOnDay(0);
    await sweepOnDay(40);
    expect(storedFiles()).toHaveLength(4);
  });

  test("once deleted is gone from the store, and its id stays taken", async () => {
    const url = await uploadPicture(server, ana);
    await remove(url);
    await remove(url);
    expect(storedFiles()).toEqual([]);
    expect(await refusal({ id: mediaIdOf(url) })).toBe("notFound");
    expect(await refusal({ id: mediaIdOf(url) }, budi)).toBe("foreignMedia");
  });

  test("and its copy are deleted apart from each other", async () => {
    const url = await uploadPicture(server, ana);
    const [copy] = await transact((trx) =>
      copyMedia(trx, album, [url], ana.user.id),
    );
    await remove(url);
    expect(await canSeePicture(server, ana, copy)).toBe(true);

    await transact((trx) => deleteMedia(trx, album.kind, [album.id]));
    expect(await canSeePicture(server, ana, copy)).toBe(false);
    await sweepOnDay(0);
    expect(storedFiles()).toEqual([]);
  });

  test("is swept 30 days after its last use, not after its upload", async () => {
    const [unused, used] = [
      await uploadPicture(server, ana),
      await uploadPicture(server, ana),
    ];
    await hold(album, [used]);
    await sweepOnDay(29);
    expect(await canSeePicture(server, ana, unused)).toBe(true);

    await transact((trx) => releaseMedia(trx, album.kind, [album.id]));
    await sweepOnDay(31);
    expect(await canSeePicture(server, ana, unused)).toBe(false);
    await sweepOnDay(60);
    expect(await canSeePicture(server, ana, used)).toBe(true);
    await sweepOnDay(62);
    expect(storedFiles()).toEqual([]);
  });

  test("goes with its owner's account, unless it is a community's", async () => {
    const [own, logo] = [
      await uploadPicture(server, ana),
      await uploadPicture(server, ana),
    ];
    await hold(album, [own]);
    await hold({ kind: "logo", id: "l", communal: true }, [logo]);
    await expect(remove(logo)).rejects.toMatchObject({ code: "notFound" });

    await transact((trx) =>
      media.eraseAccount!(trx, ana.user.id, server.context),
    );
    await sweepOnDay(0);
    expect(
      await server.context.db
        .selectFrom("media")
        .select(["id", "ownerId"])
        .execute(),
    ).toEqual([{ id: mediaIdOf(logo), ownerId: null }]);
    expect(storedFiles()).toHaveLength(2);
  });
});

import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { removeMedia } from "@/core/media/routes";
import { mediaIdOf } from "@/core/media/urls";
import { runCommand } from "../../cli";
import { readConfig } from "../../config";
import { createPostgresDatabase } from "../../testing/database";
import { scratchFolder } from "../../testing/folders";
import { createTestServer } from "../../testing/server";
import { canRunS3, startS3 } from "../../testing/services";
import { canSeePicture, uploadPicture } from "../testing/pictures";
import { openStore } from ".";
import { storeKeys } from "./store";

describe.runIf(canRunS3)("the S3 store", () => {
  let s3;
  beforeAll(async () => {
    s3 = await startS3();
    return s3.stop;
  });

  test("gives back what was put, and nothing once it is removed", async () => {
    const store = await openStore(readConfig(s3.settings));
    const bytes = Buffer.from([0, 255, 13, 10]);
    await store.put("ab/key.jpg", bytes);
    expect(await store.get("ab/key.jpg")).toEqual(bytes);
    await store.remove("ab/key.jpg");
    await store.remove("ab/key.jpg");
    expect(await store.get("ab/key.jpg")).toBeNull();
  });

  test("stops the start-up when its key is wrong", async () => {
    const config = readConfig({
      ...s3.settings,
      S3_SECRET_ACCESS_KEY: "wrong",
    });
    await expect(openStore(config)).rejects.toThrow(/\(S3_\*\).*403/);
  });

  test("receives a moved server's pictures, which then serve, back up and delete", async () => {
    const DATA_DIR = scratchFolder();
    const small = await createTestServer({ DATA_DIR });
    const ana = await small.signIn();
    const url = await uploadPicture(small, ana);
    await small.close();

    const postgres = await createPostgresDatabase();
    onTestFinished(postgres.drop);
    const settings = { ...s3.settings, DATABASE_URL: postgres.url };
    await runCommand(["move-to-postgres"], { ...settings, DATA_DIR });
    const large = await createTestServer({
      ...settings,
      DATA_DIR: scratchFolder(),
    });
    onTestFinished(large.close);
    expect(await canSeePicture(large, ana, url)).toBe(true);
    expect(await runCommand(["backup", scratchFolder()], settings)).toContain(
      "Pictures copied: 1.",
    );

    const { db, store } = large.context;
    const { file } = await db
      .selectFrom("media")
      .select("file")
      .executeTakeFirstOrThrow();
    await large
      .client(ana.accessToken)
      .call(removeMedia, { params: { id: mediaIdOf(url) } });
    expect(await store.get(storeKeys(file!).full)).toBeNull();
  });
});

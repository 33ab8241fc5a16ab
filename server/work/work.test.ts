import { writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { expect, onTestFinished, test } from "vitest";
import { MEGABYTE } from "@/core/media/limits";
import { preparePicture } from "../media/pictures";
import { plainPicture } from "../media/testing/pictures";
import { scratchFolder } from "../testing/folders";
import { createWorkQueue } from "./queue";
import { createWorkerProcess } from "./workerProcess";

const MISBEHAVING = `export default ({ input }) => {
  if (input === "spin") for (;;);
  if (input === "grow") for (const kept = []; ; ) kept.push(new Array(1e5).fill(1));
  return { result: { output: process.pid }, rss: 0 };
};`;

function realQueue(taskMs?) {
  const worker = path.join(scratchFolder(), "worker.mjs");
  writeFileSync(worker, MISBEHAVING);
  const queue = createWorkQueue(
    () => createWorkerProcess(pathToFileURL(worker)),
    taskMs,
  );
  onTestFinished(queue.close);
  return (input) => queue.run("preparePicture", input, "ana");
}

test("a task that takes too much memory is refused, and the next one runs in another process", async () => {
  const run = realQueue();
  const [tooBig, next] = [run("grow"), run("answer")];
  await expect(tooBig).rejects.toMatchObject({ code: "tooMuchWork" });
  expect(await next).toEqual(expect.any(Number));
  expect(await next).not.toBe(process.pid);
});

test("a task that takes too long is stopped", async () => {
  await expect(realQueue(1500)("spin")).rejects.toMatchObject({
    code: "tooMuchWork",
  });
});

test("one account's files neither go before another's nor crowd them out", async () => {
  const queue = createWorkQueue(() => ({
    run: async () => ({ output: 0 }),
    close: async () => {},
  }));
  const outcomes = [];
  const send = (who, megabytes) =>
    queue.run("preparePicture", new Uint8Array(megabytes * MEGABYTE), who).then(
      () => outcomes.push(who),
      ({ code }) => outcomes.push(`${who} ${code}`),
    );
  await Promise.all([
    ...[6, 6, 6, 6].map((size) => send("ana", size)),
    send("budi", 15),
    send("citra", 0.5),
  ]);
  expect(outcomes).toEqual([
    "ana rateLimited",
    "budi serverBusy",
    "ana",
    "citra",
    "ana",
    "ana",
  ]);
});

test("a picture that must be decoded whole has a lower limit of pixels", async () => {
  const jpeg = (progressive) =>
    plainPicture(5000, 3400).jpeg({ progressive }).toBuffer();
  expect((await preparePicture(await jpeg(false))).full.length).toBeGreaterThan(
    0,
  );
  await expect(preparePicture(await jpeg(true))).rejects.toMatchObject({
    code: "tooManyPixels",
    params: { megapixels: 16 },
  });
});

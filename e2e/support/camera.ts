import { rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { launchOptions } from "./browser";
import { test } from "./test";

const [WIDTH, HEIGHT] = [480, 640];

/** Gives a test file Chromium's fake camera, which plays a file. It reads the file whenever the camera starts. */
export function useFakeCamera() {
  const file = path.join(tmpdir(), `garasi-camera-${process.pid}.y4m`);
  const args = [
    ...launchOptions.args,
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${file}`,
  ];
  test.use({ launchOptions: { ...launchOptions, args } });
  test.afterAll(() => rmSync(file, { force: true }));
  return {
    /** Makes a film of one grey frame. */
    async pointAt(picture: Buffer) {
      const luma = await sharp(picture)
        .resize(WIDTH, HEIGHT, { fit: "contain" })
        .removeAlpha()
        .greyscale()
        .raw()
        .toBuffer();
      const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
      const chroma = Buffer.alloc(luma.length / 2, 128);
      writeFileSync(file, Buffer.concat([Buffer.from(header), luma, chroma]));
    },
  };
}

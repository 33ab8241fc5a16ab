import { writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";

const [WIDTH, HEIGHT] = [480, 640];

/** Chromium's fake camera, which plays a file. It reads the file whenever the camera starts. */
export function fakeCamera() {
  const file = path.join(tmpdir(), `garasi-camera-${process.pid}.y4m`);
  return {
    file,
    args: [
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${file}`,
    ],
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

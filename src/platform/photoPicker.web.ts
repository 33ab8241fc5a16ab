import { Problem } from "@/core/problems";
import { chooseFiles } from "./chooseFiles.web";
import { downsized, JPEG_QUALITY, type PhotoPicker } from "./photoPicker.types";

// expo-image-manipulator resizes pixel by pixel in JavaScript here, and turns transparency black.
async function toJpeg(file: File): Promise<Uint8Array<ArrayBuffer>> {
  const bitmap = await createImageBitmap(file).catch((cause: unknown) => {
    throw new Problem("notAPicture", {}, { cause });
  });
  const { width, height } = downsized(bitmap);
  // Not an OffscreenCanvas, which iOS lacks before 16.4.
  const canvas = Object.assign(document.createElement("canvas"), {
    width,
    height,
  });
  const pen = canvas.getContext("2d");
  if (!pen) throw new Problem("unexpected");
  pen.fillStyle = "white";
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = "high";
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, "image/jpeg", JPEG_QUALITY),
  );
  if (!jpeg) throw new Problem("notAPicture");
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** A phone's browser offers the camera in its file dialog, and asks for it by itself. */
export const photoPicker: PhotoPicker = {
  sources: ["library"],
  cameraAccess: async () => "granted",
  requestCamera: async () => "granted",
  async choose(_source, limit) {
    const files = await chooseFiles({ accept: "image/*", multiple: limit > 1 });
    return files.map((file) => () => toJpeg(file));
  },
};

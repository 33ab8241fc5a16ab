import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Problem } from "@/core/problems";
import {
  downsized,
  JPEG_QUALITY,
  type CameraAccess,
  type PhotoPicker,
} from "./photoPicker.types";

function toAccess(answer: ImagePicker.PermissionResponse): CameraAccess {
  if (answer.granted) return "granted";
  return answer.canAskAgain ? "unasked" : "blocked";
}

async function toJpeg(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(uri);
  const decoded: { release: () => void }[] = [context];
  try {
    // The picker's own width and height can be 0, or those from before turning upright.
    const upright = await context.renderAsync().catch((cause: unknown) => {
      throw new Problem("notAPicture", {}, { cause });
    });
    decoded.push(upright);
    const image = await context.resize(downsized(upright)).renderAsync();
    decoded.push(image);
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    const jpeg = new File(saved.uri);
    return await jpeg.bytes().finally(() => jpeg.delete());
  } finally {
    for (const bitmap of decoded) bitmap.release();
  }
}

export const photoPicker: PhotoPicker = {
  sources: ["camera", "library"],
  cameraAccess: async () =>
    toAccess(await ImagePicker.getCameraPermissionsAsync()),
  requestCamera: async () =>
    toAccess(await ImagePicker.requestCameraPermissionsAsync()),
  async choose(source, limit) {
    // The system's own library picker needs no permission.
    const { assets } = await (source === "camera"
      ? ImagePicker.launchCameraAsync({ mediaTypes: "images" })
      : ImagePicker.launchImageLibraryAsync({
          mediaTypes: "images",
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
          orderedSelection: true,
        }));
    return (assets ?? []).map(
      ({ uri }) =>
        () =>
          toJpeg(uri),
    );
  },
};

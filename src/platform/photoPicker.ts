import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Problem } from "@/core/problems";
import { discard } from "./disk";
import {
  downsized,
  JPEG_QUALITY,
  type CameraAccess,
  type PhotoPicker,
  type PhotoSource,
} from "./photoPicker.types";

function toAccess(answer: ImagePicker.PermissionResponse): CameraAccess {
  if (answer.granted) return "granted";
  return answer.canAskAgain ? "unasked" : "blocked";
}

type Asset = ImagePicker.ImagePickerAsset;

const MAY_BE_TRANSPARENT = /^image\/(png|webp|gif|avif)$/;

/** The picker hands over a full-size copy in the app's cache, with the place where it was taken. */
const discardCopy = ({ uri }: Asset) => discard(new File(uri));

async function convert(asset: Asset): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(asset.uri);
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
      // A phone cannot fill the background here, and JPEG would make it black. The server makes it white.
      format: MAY_BE_TRANSPARENT.test(asset.mimeType ?? "")
        ? SaveFormat.WEBP
        : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    const file = new File(saved.uri);
    return await file.bytes().finally(() => file.delete());
  } finally {
    for (const bitmap of decoded) bitmap.release();
    discardCopy(asset);
  }
}

/** Android may close the app to free memory for the camera. What was chosen then waits for it. */
async function recover(isWanted: () => Promise<boolean>) {
  const pending = await ImagePicker.getPendingResultAsync().catch(() => null);
  if (!pending || !("assets" in pending) || !pending.assets) return null;
  if (await isWanted()) return pending.assets;
  pending.assets.forEach(discardCopy);
  return null;
}

async function launch(source: PhotoSource, limit: number) {
  // The system's own library picker needs no permission.
  const { assets } = await (source === "camera"
    ? ImagePicker.launchCameraAsync({ mediaTypes: "images" })
    : ImagePicker.launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
      }));
  return assets ?? [];
}

export const photoPicker: PhotoPicker = {
  sources: ["camera", "library"],
  cameraAccess: async () =>
    toAccess(await ImagePicker.getCameraPermissionsAsync()),
  requestCamera: async () =>
    toAccess(await ImagePicker.requestCameraPermissionsAsync()),
  async choose(source, limit, wantsRecovered) {
    const assets =
      (await recover(wantsRecovered)) ?? (await launch(source, limit));
    assets.slice(limit).forEach(discardCopy);
    return assets.map((asset) => () => convert(asset));
  },
};

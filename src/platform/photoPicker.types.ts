import { PICTURE_SIDE } from "@/core/media/limits";

export type PhotoSource = "camera" | "library";

/** `unasked` includes a refusal after which the system will still ask again. */
export type CameraAccess = "granted" | "unasked" | "blocked";

/** Converts one chosen picture to an upright, downsized JPEG or WebP. Run one at a time: each is large while decoded. */
export type ChosenPhoto = () => Promise<Uint8Array<ArrayBuffer>>;

export interface PhotoPicker {
  sources: PhotoSource[];
  cameraAccess: () => Promise<CameraAccess>;
  requestCamera: () => Promise<CameraAccess>;
  /**
   * Empty if the person backed out. Some pickers ignore `limit`; photos past it are only to be counted.
   * `wantsRecovered` is asked first if photos were chosen before the system closed the app.
   */
  choose: (
    source: PhotoSource,
    limit: number,
    wantsRecovered: () => Promise<boolean>,
  ) => Promise<ChosenPhoto[]>;
}

export const JPEG_QUALITY = 0.85;

export function downsized({
  width,
  height,
}: {
  width: number;
  height: number;
}) {
  const scale = Math.min(1, PICTURE_SIDE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

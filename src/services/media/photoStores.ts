import { mediaIdOf } from "@/core/media/urls";
import { Problem } from "@/core/problems";
import { openPhotoStore } from "@/src/platform/photoStore";
import { useSession } from "@/store/session";

export type PhotoSize = "full" | "thumb";

export const photoStoresOf = (userId: string) => ({
  /** The person's own photos in full: the source of uploads, also after a server is restored. */
  own: openPhotoStore("kept", `media-${userId}-own`),
  /** Others' pictures that must show with no signal, such as those of a card. */
  pinned: openPhotoStore("kept", `media-${userId}-pinned`),
  seen: openPhotoStore("cache", `media-${userId}-seen`),
});

/** The shelves of whoever's records are on the device, also after their session has lapsed. */
export function currentPhotoStores() {
  const userId = useSession.getState().user?.id;
  /** Call after waiting for anything, so that nothing is written once the person has left. */
  function requireSamePerson(): void {
    if (useSession.getState().user?.id !== userId) {
      throw new Problem("unauthorized");
    }
  }
  if (!userId) throw new Problem("unauthorized");
  return { ...photoStoresOf(userId), requireSamePerson };
}

export const fileName = (url: string, size: PhotoSize = "full"): string =>
  `${mediaIdOf(url)}${size === "thumb" ? ".thumb" : ""}.jpg`;

import { mediaIdOf } from "@/core/media/urls";
import { perSession } from "../queue";
import type { Session } from "../session/session";

export type PhotoSize = "full" | "thumb";

export const photoStores = perSession(({ photoStore }) => ({
  /** The person's own photos in full: the source of uploads, also after a server is restored. */
  own: photoStore("kept", "own"),
  /** Others' pictures that must show with no signal, such as those of a card. */
  pinned: photoStore("kept", "pinned"),
  seen: photoStore("cache", "seen"),
}));

/** Pictures that are cleared along with a community's `adminOnly` data. */
export const adminPhotos = (session: Session, communityId: string) =>
  session.photoStore("kept", communityId);

export const fileName = (url: string, size: PhotoSize = "full"): string =>
  `${mediaIdOf(url)}${size === "thumb" ? ".thumb" : ""}.jpg`;

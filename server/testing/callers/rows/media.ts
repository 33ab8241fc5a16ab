import { randomUUID } from "node:crypto";
import {
  downloadMedia,
  listMissingMedia,
  removeMedia,
  uploadMedia,
} from "@/core/media/routes";
import { mediaIdOf, mediaUrlOf } from "@/core/media/urls";
import { claimMedia } from "../../../media/holders";
import {
  multipart,
  plainPicture,
  uploadPicture,
} from "../../../media/testing/pictures";
import { callerRow } from "../row";
import { SIGNED_IN, type World } from "../world";

const upload = async (fields = {}) => ({
  url: uploadMedia.path,
  payload: multipart(await plainPicture().jpeg().toBuffer(), fields),
});

const membersPicture = async ({ server, people }: World) => ({
  params: { id: mediaIdOf(await uploadPicture(server, people.member)) },
});

export const rows = [
  callerRow({
    route: uploadMedia,
    allowed: SIGNED_IN,
    request: () => upload(),
  }),
  callerRow({
    route: uploadMedia,
    when: "under an id that the member's record has reserved",
    allowed: ["member"],
    async request({ server, people }) {
      const id = randomUUID();
      await claimMedia(
        server.context.db,
        [mediaUrlOf(id)],
        people.member.user.id,
      );
      return upload({ id });
    },
  }),
  callerRow({
    route: downloadMedia,
    allowed: ["member"],
    request: membersPicture,
  }),
  callerRow({
    route: removeMedia,
    allowed: ["member"],
    request: membersPicture,
  }),
  callerRow({
    route: listMissingMedia,
    allowed: SIGNED_IN,
    request: () => ({}),
  }),
];

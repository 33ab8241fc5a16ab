import { updateCommunity } from "@/core/communities/routes";
import { getLinkLogo, previewLink } from "@/core/links/routes";
import { uploadPicture } from "../../../media/testing/pictures";
import { callerRow } from "../row";
import { CALLERS } from "../world";

export const rows = [previewLink, getLinkLogo].map((route) =>
  callerRow({
    route,
    allowed: [...CALLERS],
    async request({ server, people: { founder }, community }) {
      await founder.call(updateCommunity, {
        params: { id: community.id },
        body: { logoUrl: await uploadPicture(server, founder) },
      });
      return {
        params: { kind: "invite" as const, code: community.inviteCode },
      };
    },
  }),
);

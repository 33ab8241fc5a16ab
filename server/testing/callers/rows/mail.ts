import * as routes from "@/core/mail/routes";
import { unsubscribePath } from "../../../mail/unsubscribe";
import { callerRow } from "../row";
import { CALLERS, SIGNED_IN } from "../world";

const own = (route, body?: object) =>
  callerRow({ route, allowed: SIGNED_IN, request: () => ({ body }) });

const byLink = (route) =>
  callerRow({
    route,
    allowed: [...CALLERS],
    async request({ server, people }) {
      const path = await unsubscribePath(
        server.context.db,
        people.founder.user.id,
        "posts",
      );
      return { params: { token: path.split("/").at(-1) } };
    },
  });

export const rows = [
  own(routes.getMailSettings),
  own(routes.updateMailSettings, { posts: false }),
  own(routes.describeDevice, {
    language: "id",
    timeZone: "Asia/Makassar",
    reminds: true,
  }),
  byLink(routes.getUnsubscribePage),
  byLink(routes.unsubscribe),
  byLink(routes.resubscribe),
];

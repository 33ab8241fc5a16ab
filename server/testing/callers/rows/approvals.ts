import { randomUUID } from "node:crypto";
import {
  liftAddressBan,
  listMatches,
  membershipAction,
  mergeMember,
  undoRequest,
} from "@/core/communities/actionRoutes";
import { callerRow } from "../row";
import { ADMINS } from "../world";

export const rows = [
  callerRow({
    route: undoRequest,
    allowed: ADMINS,
    async request({ community, people, seed }) {
      const body = { requestId: randomUUID() };
      const { id } = await seed(null);
      await people.founder.call(membershipAction("remove"), {
        params: { id },
        body,
      });
      return { params: { id: community.id }, body };
    },
  }),
  callerRow({
    route: listMatches,
    allowed: ADMINS,
    request: ({ entries }) => ({ params: { id: entries.pending!.id } }),
  }),
  callerRow({
    route: mergeMember,
    allowed: ADMINS,
    request: async ({ entries, seed }) => ({
      params: { id: entries.member!.id },
      body: { asMembershipId: (await seed(null)).id },
    }),
  }),
  callerRow({
    route: liftAddressBan,
    allowed: ADMINS,
    async request({ server, community: { id } }) {
      await server.context.db
        .insertInto("addressBans")
        .values({
          communityId: id,
          emailHash: randomUUID(),
          banned: 1,
          historyId: 1,
        })
        .execute();
      return { params: { id, entryId: 1 } };
    },
  }),
];

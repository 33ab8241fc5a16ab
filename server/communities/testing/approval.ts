import type { ActionOptions } from "@/core/communities/actionOptions";
import { actOnMembers, undoRequest } from "@/core/communities/actionRoutes";
import type { AdminAction } from "@/core/communities/machine";
import { getMembership } from "@/core/communities/routes";
import type { TestServer } from "../../testing/server";
import type { clubServer } from "./club";

type Club = Awaited<ReturnType<ReturnType<typeof clubServer>["found"]>>;

export const actOnAll = (
  { admin, params }: Club,
  action: AdminAction,
  members: { id: string }[],
  options: ActionOptions & { brief?: boolean } = {},
) =>
  admin.call(actOnMembers, {
    params,
    body: { ...options, action, ids: members.map(({ id }) => id) },
  });

export const undoIn = (
  { admin, params }: Club,
  requestId: string,
  membershipId?: string,
) => admin.call(undoRequest, { params, body: { requestId, membershipId } });

export const reread = ({ admin }: Club, { id }: { id: string }) =>
  admin.call(getMembership, { params: { id } });

export const revocationsIn = (server: TestServer, { params }: Club) =>
  server.context.db
    .selectFrom("cardRevocations")
    .selectAll()
    .where("communityId", "=", params.id)
    .execute();

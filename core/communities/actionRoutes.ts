import { z } from "zod";
import { id } from "../fields";
import { cursorQuery, idParams, pageOf, route } from "../route";
import { actionOptionsSchema } from "./actionOptions";
import { historyEntrySchema } from "./history";
import { ADMIN_ACTIONS, type Action } from "./machine";
import { membershipSchema } from "./membership";

const SUMMARIES: Record<Action, string> = {
  approve: "Approve an application or a request to renew",
  reject: "Reject an application or a request to renew",
  renew: "Add a term to the end date, or to today once lapsed",
  suspend: "Suspend a member",
  restore: "End a suspension",
  remove: "Remove a member, who may apply again",
  ban: "Remove a person and refuse their applications",
  unban: "Let a banned person apply again",
  promote: "Make a member an admin",
  demote: "Make an admin an ordinary member",
  withdraw: "Withdraw my application or request to renew",
  leave: "Leave a community",
  "request-renewal": "Ask the admins to renew my membership",
};

export const membershipAction = (action: Action) =>
  route({
    method: "POST",
    path: `/memberships/:id/${action}`,
    summary: SUMMARIES[action],
    params: idParams,
    body: actionOptionsSchema,
    response: membershipSchema,
  });

export const MAX_BULK = 500;

export const actOnMembers = route({
  method: "POST",
  path: "/communities/:id/member-actions",
  summary: "One admin action on many members, in one transaction",
  params: idParams,
  body: actionOptionsSchema.omit({ memberNo: true }).extend({
    action: z.enum(ADMIN_ACTIONS),
    ids: z.array(id).min(1).max(MAX_BULK),
  }),
  response: z.object({
    items: z.array(membershipSchema),
    /** Those to whom the action did not apply, such as one whom another admin just rejected. */
    skipped: z.array(membershipSchema),
  }),
});

export const listHistory = route({
  method: "GET",
  path: "/communities/:id/history",
  summary: "What was done and by whom, newest first",
  params: idParams,
  query: cursorQuery.extend({ membershipId: id.optional() }),
  response: pageOf(historyEntrySchema),
});

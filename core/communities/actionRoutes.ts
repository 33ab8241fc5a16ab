import { z } from "zod";
import { id } from "../fields";
import { cursorQuery, idParams, pageOf, route } from "../route";
import { actionOptionsSchema } from "./actionOptions";
import { historyEntrySchema } from "./history";
import { ADMIN_ACTIONS, type Action } from "./machine";
import { matchSchema } from "./matches";
import { membershipSchema } from "./membership";

const SUMMARIES: Record<Action, string> = {
  approve: "Approve an application or a request to renew",
  reject: "Reject an application or a request to renew",
  renew:
    "Add a term to the end date, or to today once lapsed. It never shortens",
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

export const MAX_BULK = 2000;
/** How many members of each outcome an answer lists. Its `counts` cover them all. */
export const MAX_LISTED = 500;
export const BRIEFLY_LISTED = 50;

export const SKIP_REASONS = [
  /** The action does not apply, such as to one whom another admin has just rejected. */
  "changed",
  /** They are already valid for at least that long. */
  "keptLonger",
  /** They may be on the roster already, so an admin must decide on them alone. */
  "unclearMatch",
  /** An admin's action on many never takes away their own role. */
  "self",
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

const bulkResultSchema = z.object({
  items: z.array(membershipSchema),
  skipped: z.array(membershipSchema.extend({ why: z.enum(SKIP_REASONS) })),
  /** `repeated` counts those of `done` that an earlier try of this request had saved. */
  counts: z.record(z.enum(["done", "repeated", ...SKIP_REASONS]), z.number()),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;

export const emptyResult = (): BulkResult => ({
  items: [],
  skipped: [],
  counts: {
    done: 0,
    repeated: 0,
    changed: 0,
    keptLonger: 0,
    unclearMatch: 0,
    self: 0,
  },
});

export const actOnMembers = route({
  method: "POST",
  path: "/communities/:id/member-actions",
  summary: "One admin action on many members. For more, repeat the `requestId`",
  params: idParams,
  body: actionOptionsSchema
    .pick({ requestId: true, reason: true, validUntil: true, months: true })
    .extend({
      action: z.enum(ADMIN_ACTIONS),
      ids: z.array(id).min(1).max(MAX_BULK),
      /** List only the first few members in the answer. */
      brief: z.boolean().optional(),
    }),
  bodyLimit: 200_000,
  response: bulkResultSchema,
});

export const UNDO_DAYS = 7;

export const undoRequest = route({
  method: "POST",
  path: "/communities/:id/undo",
  summary:
    "Undo a request for each member who has not changed since, or for one of them",
  params: idParams,
  body: z.object({ requestId: id, membershipId: id.optional() }),
  response: bulkResultSchema,
});

export const listMatches = route({
  method: "GET",
  path: "/memberships/:id/matches",
  summary: "The entries that may be the same person as this member",
  params: idParams,
  response: z.object({
    matches: z.array(matchSchema),
    /** False once they have an entry, or where none is unclaimed. */
    canMerge: z.boolean(),
  }),
});

export const mergeMember = route({
  method: "POST",
  path: "/memberships/:id/merge",
  summary: "Give a member who is already admitted their unclaimed entry",
  params: idParams,
  body: z.object({ asMembershipId: id, requestId: id.optional() }),
  response: membershipSchema,
});

export const liftAddressBan = route({
  method: "DELETE",
  path: "/communities/:id/address-bans/:entryId",
  summary: "Lift the ban of a deleted account, named by its History entry",
  params: idParams.extend({
    entryId: z.coerce.number<number>().pipe(z.int32()),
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

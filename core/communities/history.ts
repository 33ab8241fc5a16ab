import { z } from "zod";
import { ACTIONS } from "./machine";

export const HISTORY_ACTIONS = [
  ...ACTIONS,
  "apply",
  "join",
  "edit",
  "create",
  "settings",
  "replace-invite",
  "import",
  "export",
  "claim-code",
  "claim",
  "undo-claim",
  "move-code",
  "move",
  "merge",
  "undo",
  "delete-account",
  "add",
  "delete-entries",
  "erase-field",
  "reissue-card",
  "print-cards",
  "void-printed-card",
  "post",
  "edit-post",
  "delete-post",
] as const;
export type HistoryAction = (typeof HISTORY_ACTIONS)[number];

/** A change of role is not among them: it has its own opposite, which guards the last admin. */
export const isUndoable = (action: HistoryAction): boolean =>
  [
    "approve",
    "reject",
    "renew",
    "suspend",
    "restore",
    "remove",
    "ban",
    "unban",
    "merge",
  ].includes(action);

const detailsSchema = z.object({
  reason: z.string().optional(),
  memberNo: z.string().optional(),
  /** Null for lifetime. */
  validUntil: z.string().nullable().optional(),
  /** The names of the settings or member fields that changed. */
  fields: z.array(z.string()).optional(),
  added: z.number().optional(),
  updated: z.number().optional(),
  count: z.number().optional(),
  /** Of a post, or the labels of the club's fields that were edited or erased. */
  title: z.string().optional(),
  /** The picture of the transfer that came with the request. */
  proofUrl: z.string().optional(),
  /** The applicant was given an entry that was already on the roster. */
  matched: z.boolean().optional(),
  /** What an `undo` took back. */
  undid: z.enum(HISTORY_ACTIONS).optional(),
  /** The member has since deleted their account. */
  accountDeleted: z.boolean().optional(),
});
export type HistoryDetails = z.infer<typeof detailsSchema>;

export const historyEntrySchema = z.object({
  id: z.number(),
  action: z.enum(HISTORY_ACTIONS),
  /** Null once that person has deleted their account. */
  actorName: z.string().nullable(),
  membershipId: z.string().nullable(),
  memberName: z.string().nullable(),
  details: detailsSchema,
  /** Set while it can be undone: its request, and how many members that request changed. */
  undo: z.object({ requestId: z.string(), count: z.number() }).nullable(),
  undoneAt: z.string().nullable(),
  /** On `delete-account`: the address is still banned. */
  banned: z.boolean(),
  createdAt: z.string(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

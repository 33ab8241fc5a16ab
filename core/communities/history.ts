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
  "reissue-card",
  "post",
  "edit-post",
  "delete-post",
] as const;
export type HistoryAction = (typeof HISTORY_ACTIONS)[number];

const detailsSchema = z.object({
  reason: z.string().optional(),
  memberNo: z.string().optional(),
  /** Null for lifetime. */
  validUntil: z.string().nullable().optional(),
  /** The names of the settings or member fields that changed. */
  fields: z.array(z.string()).optional(),
  added: z.number().optional(),
  updated: z.number().optional(),
  /** Of a post. */
  title: z.string().optional(),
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
  createdAt: z.string(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

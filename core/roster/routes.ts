import { z } from "zod";
import { membershipSchema } from "@/core/communities/membership";
import { id, text } from "@/core/fields";
import { cursorQuery, idParams, pageOf, route } from "@/core/route";
import { claimCode } from "./claimCode";
import { MAX_ROSTER_COLUMNS, ROSTER_FIELDS, type ColumnMap } from "./fields";

export const OUTCOMES = ["added", "updated", "ignored", "bad"] as const;
export type Outcome = (typeof OUTCOMES)[number];

const ignoreReason = z.enum([
  "unchanged",
  "notShortened",
  "formerMember",
  "repeated",
]);
export type IgnoreReason = z.infer<typeof ignoreReason>;

const field = z.enum(ROSTER_FIELDS);
const value = z.string().nullable();

const reportRow = z.object({
  /** As the spreadsheet counts. */
  row: z.number(),
  outcome: z.enum(OUTCOMES),
  memberNo: value.optional(),
  name: value.optional(),
  email: value.optional(),
  phone: value.optional(),
  plate: value.optional(),
  validUntil: value.optional(),
  changes: z.array(z.object({ field, from: value, to: value })).optional(),
  reason: ignoreReason.optional(),
  faults: z
    .array(
      z.object({
        code: z.string(),
        message: z.string(),
        params: z.record(z.string(), z.union([z.string(), z.number()])),
        field: field.optional(),
      }),
    )
    .optional(),
});
export type ReportRow = z.infer<typeof reportRow>;

/** Of the added, the updated and the unchanged. All other rows are always listed. */
export const MAX_LISTED_ROWS = 1000;

const reportSchema = z.object({
  /** False for a preview. */
  imported: z.boolean(),
  /** A workbook's sheets, and the one that was read. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  columns: z.array(
    z.object({
      title: z.string(),
      example: z.string(),
      field: field.nullable(),
    }),
  ),
  counts: z.record(z.enum(OUTCOMES), z.number()),
  rows: z.array(reportRow),
  nextMemberNo: z.string(),
});
export type Report = z.infer<typeof reportSchema>;

const flag = z.enum(["true", "false"]).optional();

const UNREAD = "-";

export const writeColumns = (columns: ColumnMap): string =>
  columns.map((each) => each ?? UNREAD).join(",");

const columnsQuery = z
  .string()
  .transform((list) =>
    list.split(",").map((each) => (each === UNREAD || !each ? null : each)),
  )
  .pipe(z.array(field.nullable()).max(MAX_ROSTER_COLUMNS))
  .refine(
    (columns) =>
      columns.every((each, at) => !each || columns.indexOf(each) === at),
    "invalid",
  );

export const importRoster = route({
  method: "POST",
  path: "/communities/:id/roster",
  summary:
    "Import members from a CSV or xlsx file (multipart `file`), all or nothing",
  params: idParams,
  query: z.object({
    dryRun: flag,
    /** Import the good rows although there are bad ones. */
    skipBad: flag,
    /** What each column holds, in place of the guess: `-,memberNo,name`. */
    columns: columnsQuery.optional(),
    sheet: z.string().max(200).optional(),
  }),
  response: reportSchema,
});

export const exportRoster = route({
  method: "GET",
  path: "/communities/:id/roster.csv",
  summary: "The current members, as CSV that imports back unchanged",
  params: idParams,
});

const unclaimedSchema = z.object({
  id: z.string(),
  name: z.string(),
  memberNo: value,
  email: value,
  phone: value,
  /** Null where no working code is out. */
  codeExpiresAt: value,
});
export type Unclaimed = z.infer<typeof unclaimedSchema>;

export const listUnclaimed = route({
  method: "GET",
  path: "/communities/:id/unclaimed",
  summary: "Imported entries that wait to be claimed",
  params: idParams,
  query: cursorQuery.extend({ q: text(100).optional() }),
  response: pageOf(unclaimedSchema),
});

export const getClaimProgress = route({
  method: "GET",
  path: "/communities/:id/claims",
  summary: "How many imported entries are claimed, and how many wait",
  params: idParams,
  response: z.object({
    claimed: z.number(),
    unclaimed: z.number(),
    withoutCode: z.number(),
  }),
});

const issuedSchema = unclaimedSchema.extend({
  code: z.string(),
  link: z.string(),
  codeExpiresAt: z.string(),
});
export type IssuedCode = z.infer<typeof issuedSchema>;

export const issueClaimCode = route({
  method: "POST",
  path: "/memberships/:id/claim-code",
  summary: "Make an entry's claim code, in place of any earlier one",
  params: idParams,
  response: issuedSchema,
});

export const issueClaimCodes = route({
  method: "POST",
  path: "/communities/:id/claim-codes",
  summary: "Make a claim code for every unclaimed entry that has none",
  params: idParams,
  body: z.object({
    /** Also replace the codes that are out. */
    replace: z.boolean().optional(),
    /** A retry with the same id covers the same entries. */
    requestId: id.optional(),
  }),
  response: z.object({ items: z.array(issuedSchema) }),
});

export const getClaimState = route({
  method: "GET",
  path: "/memberships/:id/claim",
  summary: "Whether an entry has a code out, or was claimed",
  params: idParams,
  response: z.object({
    codeExpiresAt: value,
    claim: z
      .object({ by: z.enum(["email", "code"]), at: z.string() })
      .nullable(),
  }),
});

export const undoClaim = route({
  method: "DELETE",
  path: "/memberships/:id/claim",
  summary: "Take a claimed entry back; answers with the entry, unclaimed again",
  params: idParams,
  response: membershipSchema,
});

const offerSchema = z.object({
  communityId: z.string(),
  communityName: z.string(),
  name: z.string(),
  memberNo: value,
  validUntil: value,
});
export type ClaimOffer = z.infer<typeof offerSchema>;

export const listClaimOffers = route({
  method: "GET",
  path: "/claims/offers",
  summary: "Imported entries that carry the caller's e-mail address",
  query: cursorQuery,
  response: pageOf(offerSchema),
});

export const acceptClaimOffer = route({
  method: "POST",
  path: "/communities/:id/claim-offer",
  summary:
    "Claim this community's entry that carries the caller's e-mail address",
  params: idParams,
  response: membershipSchema,
});

export const declineClaimOffer = route({
  method: "DELETE",
  path: "/communities/:id/claim-offer",
  summary: "Stop being offered an entry",
  params: idParams,
});

export const claimCodeBody = z.object({ code: claimCode });

export const previewClaimCode = route({
  method: "POST",
  path: "/claims/preview",
  summary: "The entry that a claim code is for",
  body: claimCodeBody,
  response: offerSchema,
});

export const redeemClaimCode = route({
  method: "POST",
  path: "/claims",
  summary: "Claim an entry with its code",
  body: claimCodeBody,
  response: membershipSchema,
});

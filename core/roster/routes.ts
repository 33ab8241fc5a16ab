import { z } from "zod";
import { applicationFormSchema } from "@/core/communities/community";
import { OWN_DETAIL_KEYS } from "@/core/communities/details";
import { membershipSchema } from "@/core/communities/membership";
import { ownDetailsSchema } from "@/core/communities/requests";
import { STATUSES } from "@/core/communities/status";
import { id, text } from "@/core/fields";
import { cursorQuery, idParams, pageOf, route } from "@/core/route";
import { claimCode } from "./claimCode";
import { importQuery, language } from "./options";
import { reportSchema } from "./reportSchema";

const value = z.string().nullable();

export const importRoster = route({
  method: "POST",
  path: "/communities/:id/roster",
  summary: "Import members from a CSV file or a workbook (multipart `file`)",
  params: idParams,
  query: importQuery,
  response: reportSchema,
});

export const exportRoster = route({
  method: "GET",
  path: "/communities/:id/roster.csv",
  summary: "Members and former members, as CSV that imports back unchanged",
  params: idParams,
  query: z.object({ language }),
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
  summary:
    "Make an entry's claim code, or one that moves a membership to a new account, in place of any earlier one",
  params: idParams,
  response: issuedSchema,
});

export const voidClaimCode = route({
  method: "DELETE",
  path: "/memberships/:id/claim-code",
  summary: "Void the code that is out",
  params: idParams,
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
      .object({ by: z.enum(["email", "code", "admin"]), at: z.string() })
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
  membershipId: z.string(),
  /** `move` takes it from another account; `claimed` is the caller's already. */
  kind: z.enum(["entry", "move", "claimed"]),
  name: z.string(),
  memberNo: value,
  validUntil: value,
  status: z.enum(STATUSES),
  communityId: z.string(),
  communityName: z.string(),
  city: z.string(),
  communityCreatedAt: z.string(),
  admins: z.array(z.string()),
  /** Members with an account. Imported entries do not count. */
  joinedCount: z.number(),
  /** The caller's present membership, which a claim replaces only with `confirm`. */
  own: z.object({ name: z.string(), memberNo: value }).nullable(),
  /** What the club requires and the entry lacks: these details, and all that `form` asks. */
  missing: z
    .object({
      details: z.array(z.enum(OWN_DETAIL_KEYS)),
      form: applicationFormSchema,
      rules: z.string(),
    })
    .nullable(),
});
export type ClaimOffer = z.infer<typeof offerSchema>;

export const claimDetails = ownDetailsSchema.extend({
  acceptsRules: z.boolean().optional(),
  /** Needed from someone who is a member already. */
  confirm: z.boolean().optional(),
});
export type ClaimDetails = z.infer<typeof claimDetails>;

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
  /** `membershipId` chooses among entries that share the address. */
  body: claimDetails.extend({ membershipId: id.optional() }).nullish(),
  response: membershipSchema,
});

export const declineClaimOffer = route({
  method: "DELETE",
  path: "/communities/:id/claim-offer",
  summary: "Stop being offered this community's entries",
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
  body: claimDetails.extend({ code: claimCode }),
  response: membershipSchema,
});

import { z } from "zod";
import { id } from "../fields";
import { idParams, route } from "../route";
import {
  publicKey,
  verificationDataSchema,
  verdictSchema,
  savedCardsSchema,
} from "./schemas";

export const CHECK_PAGE_PATH = "/c";

export const issueCards = route({
  method: "PUT",
  path: "/cards",
  summary: "This device's cards, issued anew where something has changed",
  body: z.object({ deviceKey: publicKey }),
  response: savedCardsSchema,
});

export const reissueCard = route({
  method: "POST",
  path: "/memberships/:id/reissue-card",
  summary: "Revoke a member's cards after a lost phone",
  params: idParams,
});

/** Twenty sheets. */
export const MAX_PRINTED_CARDS = 200;

export const printCards = route({
  method: "POST",
  path: "/communities/:id/printed-cards",
  summary: `A PDF with the cards of up to ${MAX_PRINTED_CARDS} members, ten to an A4 sheet`,
  params: idParams,
  body: z.object({
    membershipIds: z.array(id).min(1).max(MAX_PRINTED_CARDS),
    /** Of the captions. */
    language: z.enum(["en", "id"]).default("id"),
  }),
});

export const getPrintedCard = route({
  method: "GET",
  path: "/memberships/:id/printed-card",
  summary:
    "When a member's present card was first printed, and when one was last voided",
  params: idParams,
  response: z.object({
    printedAt: z.string().nullable(),
    voidedAt: z.string().nullable(),
  }),
});

export const voidPrintedCard = route({
  method: "POST",
  path: "/memberships/:id/void-printed-card",
  summary:
    "Void what has been printed for a member so far. Their phone's card stays valid",
  params: idParams,
});

export const getCardKeys = route({
  method: "GET",
  path: "/cards/keys",
  summary: "The public keys that sign cards, the next one included",
  public: true,
  response: z.object({ keys: z.array(publicKey) }),
});

export const getVerificationData = route({
  method: "GET",
  path: "/communities/:id/card-revocations",
  summary: "What a phone needs to check a community's cards offline",
  params: idParams,
  response: verificationDataSchema,
});

export const checkCard = route({
  method: "POST",
  path: "/cards/check",
  summary: "The live verdict on a scanned code",
  public: true,
  body: z.object({ code: z.string(), communityId: id.optional() }),
  bodyLimit: 16_384,
  response: verdictSchema,
});

export const checkCardForPage = route({
  method: "POST",
  path: CHECK_PAGE_PATH,
  summary: "The live verdict as markup for the check page",
  public: true,
  body: z.object({ code: z.string() }),
  bodyLimit: checkCard.bodyLimit,
});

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

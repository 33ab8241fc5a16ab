import { askedFields, type FieldValues } from "@/core/communities/clubFields";
import type { Settings } from "@/core/communities/community";
import {
  OWN_DETAIL_KEYS,
  type MemberDetails,
} from "@/core/communities/details";
import { numberKey } from "@/core/communities/numbers";
import {
  askFor,
  detailFaults,
  mustAcceptRules,
  withFaults,
  type Application,
} from "@/core/communities/requests";
import type { StoredStatus } from "@/core/communities/status";
import { Problem, type ProblemCode } from "@/core/problems";
import { claimDetails, type ClaimOffer } from "./routes";
import { compareNames } from "./text";

export const isClaimable = (entry: {
  userId: string | null;
  status: string;
}): boolean =>
  entry.userId === null && ["active", "expired"].includes(entry.status);

/** An unclaimed entry, or a membership that a code would move to a new account. */
export const canHaveCode = (membership: {
  userId: string | null;
  status: string;
}): boolean =>
  membership.userId
    ? ["active", "expired", "suspended"].includes(membership.status)
    : isClaimable(membership);

/**
 * Why a person with this membership of their own may not claim an entry. A code is an admin's
 * fresh consent, so it can bring back someone who was removed; an address in a list cannot.
 */
export function claimRefusal(
  own: { status: StoredStatus; hasClaim: boolean } | undefined,
  by: "email" | "code",
): ProblemCode | undefined {
  if (!own) return undefined;
  if (own.status === "banned" || own.status === "suspended")
    return "claimBarred";
  if (own.status === "removed" && by === "email") return "claimBarred";
  return own.hasClaim ? "claimedAnother" : undefined;
}

/** A claim would replace this member's own name and number, so they must confirm it. */
export const wouldReplace = (
  own: { status: StoredStatus } | undefined,
): boolean => own?.status === "active";

/** Of the entries that share an address, the one that an application names. */
export function chooseOffer<
  Offer extends { name: string; memberNo: string | null },
>(offers: Offer[], { name, statedMemberNo }: Application): Offer | undefined {
  const tests: ((offer: Offer) => unknown)[] = [
    () => true,
    ({ memberNo }) =>
      memberNo &&
      statedMemberNo &&
      numberKey(memberNo) === numberKey(statedMemberNo),
    (offer) => compareNames(name, offer.name) === "same",
    (offer) => compareNames(name, offer.name) === "alike",
  ];
  return tests
    .map((test) => offers.filter(test))
    .find(({ length }) => length === 1)?.[0];
}

type Known = MemberDetails & {
  answers: FieldValues;
  rulesAcceptedAt: string | null;
};

/** What a club requires of its members, and none of these memberships has. */
export function missingFrom(
  community: Pick<Settings, "form" | "rules">,
  known: Known[],
): ClaimOffer["missing"] {
  const { form, rules } = community;
  const details = OWN_DETAIL_KEYS.filter(
    (key) =>
      askFor(form, key) === "required" && known.every((each) => !each[key]),
  );
  const questions = askedFields(form.questions).filter(
    ({ id, required }) =>
      required && known.every(({ answers }) => !answers[id]),
  );
  const unaccepted =
    mustAcceptRules(community) && known.every((each) => !each.rulesAcceptedAt);
  if (details.length + questions.length === 0 && !unaccepted) return null;
  return {
    details,
    form: { ...form, questions, mustAcceptRules: unaccepted },
    rules: unaccepted ? rules : "",
  };
}

/** The schema of the form that asks for what is missing. */
export const claimFormFor = (missing: ClaimOffer["missing"]) =>
  withFaults(claimDetails, (details) => [
    ...(missing ? detailFaults(missing, details) : []),
    ...(missing?.rules && !details.acceptsRules
      ? [new Problem("rulesNotAccepted", { field: "acceptsRules" })]
      : []),
  ]);

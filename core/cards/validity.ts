import {
  effectiveStatus,
  isAdmitted,
  type MembershipState,
} from "../communities/status";
import { DAY_MS, HOUR_MS, MINUTE_MS, ZONES, type TimeZone } from "../dates";
import type { Card, NoCardReason, SavedCards } from "./schemas";

export const CODE_RENEWAL_MS = 30_000;
/** How far the time in a code may be from the checker's, either way. */
export const CODE_TOLERANCE_MS = 2 * MINUTE_MS;

export const utcOffsetHoursOf = (timeZone: TimeZone): number =>
  ZONES[timeZone].offsetMs / HOUR_MS;

/** Validity ends with the last day in the community's time zone, wherever the phone is. */
export const hasExpired = (
  card: { validUntil: string | null; utcOffsetHours: number },
  now: number,
): boolean =>
  card.validUntil !== null &&
  now >= Date.parse(card.validUntil) + DAY_MS - card.utcOffsetHours * HOUR_MS;

/** Null if this membership has a card. `today` is the date in the community's time zone. */
export function whyNoCard(
  membership: Pick<MembershipState, "status" | "validUntil">,
  cardEnabled: boolean,
  today: string,
): NoCardReason | null {
  if (!cardEnabled) return "cardsOff";
  const status = effectiveStatus(membership, today);
  switch (status) {
    case "active":
      return null;
    case "pending":
    case "suspended":
    case "expired":
      return status;
    default:
      return "notMember";
  }
}

/** Takes a community's settings, or its row with flags of 0 and 1. */
export const acceptsPrinted = (
  community: Record<"cardEnabled" | "printedCards", boolean | number>,
): boolean => !!community.cardEnabled && !!community.printedCards;

/** Also while expired or suspended: a printed card has no date, and is judged by the present standing. */
export const mayHavePrintedCard = (
  membership: Pick<MembershipState, "status">,
): boolean => isAdmitted(membership) || membership.status === "suspended";

/** The card to show for a community, or why there is none. Expiry needs no server. */
export function cardIn(
  saved: SavedCards,
  communityId: string,
  now: number,
): Card | NoCardReason {
  const card = saved.cards.find(
    ({ community }) => community.id === communityId,
  );
  if (!card) return saved.withheld[communityId] ?? "notMember";
  return hasExpired(card, now) ? "expired" : card;
}

import { useQuery } from "@tanstack/react-query";
import { useDeferredValue } from "react";
import type { Card, NoCardReason } from "@/core/cards/schemas";
import { cardIn } from "@/core/cards/validity";
import { dropIfRevoked } from "@/src/services/cards/savedCards";
import { useCurrentSession } from "@/store/currentSession";
import { statusOf, useSession } from "@/store/session";
import { useFromClock } from "../useFromClock";
import { useLiveCode } from "./useLiveCode";
import { useSavedCards, useSavedCardsRefresh } from "./useSavedCards";

/** A community's card, or the reason for none. Neither, while the device has yet to find out. */
export function useCard(communityId: string) {
  const saved = useSavedCards();
  const session = useCurrentSession();
  const lapsed = useSession(statusOf) === "lapsed";
  const found = useFromClock((now) => saved && cardIn(saved, communityId, now));
  const card: Card | null = typeof found === "string" ? null : found;
  // A saved card's QR is drawn first, since a launch's first request builds its route's schemas.
  const { isPending } = useLiveCode(card);
  const drawing = useDeferredValue(isPending) && card !== null;
  const refresh = useSavedCardsRefresh(undefined, drawing);

  useQuery({
    queryKey: ["cardRevoked", card?.credential],
    queryFn: () => card && dropIfRevoked(session, card),
    enabled: lapsed && card !== null,
  });

  let reason: NoCardReason | null = typeof found === "string" ? found : null;
  if (lapsed && !saved) reason = "revoked";
  // Someone who has just joined is not in the saved cards yet.
  const unknown = !(communityId in (saved?.withheld ?? {}));
  if (reason === "notMember" && unknown && refresh.isFetching) reason = null;
  const failure = refresh.error && {
    error: refresh.error,
    onRetry: refresh.refetch,
  };
  return { card, reason, saved, lapsed, failure };
}

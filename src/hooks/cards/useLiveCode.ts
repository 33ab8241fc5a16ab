import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import type { Card } from "@/core/cards/schemas";
import { CODE_RENEWAL_MS } from "@/core/cards/validity";
import { makeCode } from "@/src/services/cards/deviceKey";
import { localKey } from "@/src/services/queryClient";
import { useFromClock } from "../useFromClock";

/** The link for the QR, signed anew every half minute of the clock. */
export function useLiveCode(card: Card | null) {
  const period = useFromClock((now) => Math.floor(now / CODE_RENEWAL_MS));
  return useQuery({
    queryKey: localKey(["cardCode", card?.checkUrl, card?.credential, period]),
    queryFn: card ? () => makeCode(card) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

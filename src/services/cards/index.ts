import { QueryObserver } from "@tanstack/react-query";
import { MINUTE_MS } from "@/core/dates";
import { useSession } from "@/store/session";
import { isTransient } from "../api/client";
import { queryClient } from "../queryClient";
import { onRealtime } from "../realtime/listeners";
import { clearCards, refetchSavedCards, savedCardsQuery } from "./savedCards";

/** Members get no event about another's revocation, so their scanners rely on this. */
const REFRESH_MS = 15 * MINUTE_MS;
const RETRY_MS = MINUTE_MS / 2;
/** A bulk action sends a burst of events, for which one request is enough. */
const SETTLE_MS = 100;

const SIGNALS = ["connected", "membership.updated", "community.updated"];

/** Keeps cards, their pictures and the scanner's lists on the device without being opened. */
export function start(): () => void {
  let settling: ReturnType<typeof setTimeout> | undefined;
  const observer = new QueryObserver(queryClient, {
    ...savedCardsQuery,
    refetchInterval: ({ state }) =>
      state.error && isTransient(state.error) ? RETRY_MS : REFRESH_MS,
  });
  const stops = [
    observer.subscribe(() => {}),
    onRealtime(({ type }) => {
      if (!SIGNALS.includes(type)) return;
      settling ??= setTimeout(() => {
        settling = undefined;
        void refetchSavedCards();
      }, SETTLE_MS);
    }),
    useSession.subscribe(({ revoked }) => void (revoked && clearCards())),
    () => clearTimeout(settling),
  ];
  return () => stops.forEach((stop) => stop());
}

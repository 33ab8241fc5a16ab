import { onlineManager, useQuery } from "@tanstack/react-query";
import { useEffect, useId, useLayoutEffect, useRef, useState } from "react";
import { lookUp } from "@/core/attendance/roster";
import { prepareToVerify } from "@/core/cards/ed25519";
import { checkCard } from "@/core/cards/routes";
import { judge } from "@/core/cards/verdict";
import { MINUTE_MS } from "@/core/dates";
import { prepareQrReader } from "@/src/platform/qrReader";
import { loadedRoster } from "@/src/services/attendance/offlineRoster";
import {
  createScanner,
  LINGER_MS,
  type ScanResult,
  type ScanState,
} from "@/src/services/cards/scanner";
import {
  currentVerificationData,
  freshened,
  verificationQuery,
} from "@/src/services/cards/verificationData";
import { serverNow } from "@/src/services/clock";
import { localKey } from "@/src/services/queryClient";
import type { Session } from "@/src/services/session/session";
import { useCurrentSession } from "@/store/currentSession";
import { useOfflineRoster } from "../attendance/useOfflineRoster";
import { useSavedCards, useSavedCardsRefresh } from "./useSavedCards";

async function openScanner(
  session: Session,
  communityId: string,
  onState: (state: ScanState) => void,
) {
  await Promise.all([prepareQrReader(), prepareToVerify()]);
  return createScanner({
    judgeHere(code) {
      const roster = loadedRoster(session, communityId);
      return judge(code, {
        verificationData: currentVerificationData(communityId),
        lookup: roster && code ? lookUp(roster, code) : undefined,
        communityId,
        now: serverNow(),
      });
    },
    askServer: (code) =>
      session.api(
        checkCard,
        { body: { code, communityId } },
        { timeoutMs: LINGER_MS },
      ),
    isOnline: () => onlineManager.isOnline(),
    onState,
  });
}

/**
 * `tools.data` takes the camera's texts, once the decoder and the saved lists are loaded.
 * `onResult` gets each verdict once, and the verdict shows when that has finished.
 */
export function useScanner(
  communityId: string,
  onResult: (result: ScanResult) => void | Promise<void>,
) {
  const session = useCurrentSession();
  const [state, setState] = useState<ScanState>("waiting");
  const latest = useRef(state);
  const listener = useRef(onResult);
  useLayoutEffect(() => {
    listener.current = onResult;
  });

  // Refreshed often, so that the lists are recent whenever the signal goes.
  const reachedServer = useSavedCardsRefresh(MINUTE_MS).isSuccess;
  const { roster, isLoading } = useOfflineRoster(communityId, MINUTE_MS);
  const verification = useQuery(verificationQuery(session, communityId));
  const saved = useSavedCards();

  const tools = useQuery({
    queryKey: localKey(["scanner", communityId, useId()]),
    queryFn: () =>
      openScanner(session, communityId, async (next) => {
        latest.current = next;
        if (typeof next !== "string" && next.isNew)
          await listener.current(next);
        if (latest.current === next) setState(next);
      }),
    enabled: !verification.isPending && !isLoading,
    staleTime: Infinity,
    gcTime: 0,
  });
  const scanner = tools.data;
  useEffect(() => scanner?.reset, [scanner]);
  const syncedAt = freshened(communityId, verification.data, saved)?.asOf;
  return { state, tools, roster, syncedAt, reachedServer };
}

import { useQuery } from "@tanstack/react-query";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useEffect, useId, useState } from "react";
import { AccessibilityInfo } from "react-native";
import type { Verdict } from "@/core/cards/schemas";
import { VERDICTS } from "@/core/cards/words";
import { currentLanguage } from "@/src/i18n";
import { prepareQrReader } from "@/src/platform/qrReader";
import { createScanner, type ScanState } from "@/src/services/cards/scanner";
import {
  freshened,
  verificationQuery,
} from "@/src/services/cards/verificationData";
import { localKey } from "@/src/services/queryClient";
import { useCurrentSession } from "@/store/currentSession";
import { useSavedCards } from "./useSavedCards";

const FEEL = {
  good: NotificationFeedbackType.Success,
  doubt: NotificationFeedbackType.Warning,
  bad: NotificationFeedbackType.Error,
};

function announce(verdict: Verdict): void {
  const { tone, [currentLanguage()]: words } = VERDICTS[verdict.kind];
  notificationAsync(FEEL[tone]).catch(console.warn);
  const name = "member" in verdict ? verdict.member.name : "";
  AccessibilityInfo.announceForAccessibility(`${words.title}. ${name}`);
}

/** `tools.data` takes the camera's texts, once the decoder and the cached lists are loaded. */
export function useScanner(communityId: string) {
  const [state, setState] = useState<ScanState>({ kind: "waiting" });
  const trust = useQuery(verificationQuery(useCurrentSession(), communityId));
  const wallet = useSavedCards();
  const tools = useQuery({
    queryKey: localKey(["scanner", communityId, useId()]),
    async queryFn() {
      await prepareQrReader();
      return createScanner(communityId, {
        onState: setState,
        onNews: announce,
      });
    },
    enabled: !trust.isPending,
    staleTime: Infinity,
    gcTime: 0,
  });
  const scanner = tools.data;
  useEffect(() => scanner?.reset, [scanner]);
  return {
    state,
    tools,
    syncedAt: freshened(communityId, trust.data, wallet)?.asOf,
  };
}

import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useState, type ComponentProps, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { memberNamedBy } from "@/core/attendance/roster";
import type { Verdict } from "@/core/cards/schemas";
import type { useScanner } from "@/src/hooks/cards/useScanner";
import type { ScanResult } from "@/src/services/cards/scanner";
import { Row } from "../ui/Row";
import { Loaded } from "../ui/States";
import { CameraPermission } from "./CameraPermission";
import { headlineOf, VerdictPanel } from "./VerdictPanel";
import { Viewfinder } from "./Viewfinder";

const VIBRATIONS = {
  good: NotificationFeedbackType.Success,
  doubt: NotificationFeedbackType.Warning,
  bad: NotificationFeedbackType.Error,
};

/** Gives a verdict by touch and to a screen reader. */
export function announce(
  verdict: Verdict,
  { tone, title } = headlineOf(verdict),
): void {
  notificationAsync(VIBRATIONS[tone]).catch(console.warn);
  AccessibilityInfo.announceForAccessibility(
    `${title}. ${verdict.member?.name ?? ""}`,
  );
}

type Props = { scanner: ReturnType<typeof useScanner> } & Pick<
  ComponentProps<typeof VerdictPanel>,
  "headline" | "action"
>;

const HIDDEN = { display: "none" } as const;

/** The camera above the last verdict. Its children show between scans. */
export function Scanner({
  scanner: { state, tools, roster },
  children,
  ...panel
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const idle = typeof state === "string";
  // Both halves stay mounted, since building them is most of the work of a scan.
  const [last, setLast] = useState<ScanResult>();
  if (!idle && state !== last) setLast(state);
  return (
    <CameraPermission>
      <Loaded query={tools}>
        {({ see, reset }) => (
          <View className="flex-1 gap-3 px-4 pb-4 pt-2">
            <Viewfinder onText={see} />
            <View className="gap-3" style={!idle && HIDDEN}>
              <Row
                icon={ScanLine}
                title={t(`cards.scan.${idle ? state : "waiting"}`)}
                meta={t("cards.scan.waitingHint")}
              />
              {children}
            </View>
            {last && (
              <View className="shrink" style={idle && HIDDEN}>
                <VerdictPanel
                  verdict={last.verdict}
                  portraitUrl={
                    roster &&
                    last.code &&
                    memberNamedBy(roster, last.code)?.portraitUrl
                  }
                  onNext={reset}
                  {...panel}
                />
              </View>
            )}
          </View>
        )}
      </Loaded>
    </CameraPermission>
  );
}

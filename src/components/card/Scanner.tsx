import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ComponentProps, PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { memberNamedBy } from "@/core/attendance/roster";
import type { Verdict } from "@/core/cards/schemas";
import type { useScanner } from "@/src/hooks/cards/useScanner";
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

/** The camera above the last verdict. Its children show between scans. */
export function Scanner({
  scanner: { state, tools, roster },
  children,
  ...panel
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  return (
    <CameraPermission>
      <Loaded query={tools}>
        {({ see, reset }) => (
          <View className="flex-1 gap-3 px-4 pb-4 pt-2">
            <Viewfinder onText={see} />
            {typeof state === "string" ? (
              <>
                <Row
                  icon={ScanLine}
                  title={t(`cards.scan.${state}`)}
                  meta={t("cards.scan.waitingHint")}
                />
                {children}
              </>
            ) : (
              <VerdictPanel
                verdict={state.verdict}
                portraitUrl={
                  roster &&
                  state.code &&
                  memberNamedBy(roster, state.code)?.portraitUrl
                }
                onNext={reset}
                {...panel}
              />
            )}
          </View>
        )}
      </Loaded>
    </CameraPermission>
  );
}

import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Search from "lucide-react-native/icons/search";
import UserCheck from "lucide-react-native/icons/user-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { personNamedBy } from "@/core/attendance/roster";
import type { Verdict } from "@/core/cards/schemas";
import { isValid } from "@/core/cards/words";
import { useAttendance } from "@/src/hooks/attendance/useAttendance";
import { useOfflineRoster } from "@/src/hooks/attendance/useOfflineRoster";
import { useScanner } from "@/src/hooks/cards/useScanner";
import { useToday } from "@/src/hooks/useToday";
import { formatNumber } from "@/src/lib/format";
import type { ScanResult } from "@/src/services/cards/scanner";
import { announce, Scanner } from "../card/Scanner";
import { headlineOf, type Headline } from "../card/VerdictPanel";
import { Button, IconButton } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { ErrorState, isRefused } from "../ui/States";
import { shortTime } from "./shortTime";
import { OfflineRosterStatus } from "./OfflineRosterStatus";
import { attendancePath } from "./paths";
import { SendingNotice } from "./SendingNotice";
import type { ActivityScreenProps } from "./WithActivity";

export function CheckInScreen({ activity, title }: ActivityScreenProps) {
  const { t } = useTranslation();
  const today = useToday();
  const attendance = useAttendance(activity);
  const { roster } = useOfflineRoster(activity.communityId);
  /** What became of the last scan. Without one, the card's own verdict shows. */
  const [outcome, setOutcome] = useState<Headline>();

  const personIn = ({ code, verdict: { member } }: ScanResult) =>
    code && member && personNamedBy(roster, code, member);

  function outcomeOf(verdict: Verdict, cameAt?: string | null): Headline {
    if (cameAt) {
      const subtitle = t("attendance.cameAt", {
        time: shortTime(cameAt, today),
      });
      return {
        tone: "doubt",
        icon: History,
        title: t("attendance.already"),
        subtitle,
      };
    }
    const subtitle =
      verdict.kind === "validAsOf"
        ? t("attendance.validAsOf", { time: shortTime(verdict.asOf, today) })
        : headlineOf(verdict).title;
    return {
      tone: "good",
      icon: UserCheck,
      title: t("attendance.checkedIn"),
      subtitle,
    };
  }

  async function admit(result: ScanResult, accepted: boolean) {
    const person = accepted ? personIn(result) : undefined;
    const cameAt = person && attendance.find(person.holder)?.cameAt;
    // A second scan is stored too, since another gate may have undone the first.
    const stored = person && (await attendance.checkIn(person));
    const next = stored ? outcomeOf(result.verdict, cameAt) : undefined;
    setOutcome(next);
    announce(result.verdict, next);
  }

  const scanner = useScanner(activity.communityId, (result) =>
    admit(result, isValid(result.verdict)),
  );

  function actionFor(result: ScanResult) {
    const person = personIn(result);
    if (!person) return undefined;
    if (outcome || attendance.find(person.holder)?.cameAt) {
      return {
        label: t("attendance.undo"),
        async onPress() {
          if (await attendance.undo(person)) setOutcome(undefined);
        },
      };
    }
    if (result.verdict.kind === "revoked") return undefined;
    return {
      label: t("attendance.checkInAnyway"),
      onPress: () => admit(result, true),
    };
  }

  const { query, counts } = attendance;
  return (
    <Screen
      layout="fill"
      title={t("attendance.checkIn")}
      subtitle={title}
      actions={
        <>
          <Button
            variant="secondary"
            shape="pill"
            label={t("attendance.count", { total: formatNumber(counts.came) })}
            onPress={() => router.push(attendancePath(activity))}
          />
          <IconButton
            icon={Search}
            label={t("attendance.find")}
            onPress={() => router.push(`${attendancePath(activity)}?find=1`)}
          />
        </>
      }
    >
      {isRefused(query) ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <Scanner
          scanner={scanner}
          headline={outcome}
          action={
            typeof scanner.state === "string"
              ? undefined
              : actionFor(scanner.state)
          }
        >
          <SendingNotice attendance={attendance} />
          <OfflineRosterStatus communityId={activity.communityId} />
        </Scanner>
      )}
    </Screen>
  );
}

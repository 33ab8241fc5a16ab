import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TEXT_DETAIL_KEYS } from "@/core/communities/details";
import { STATUSES } from "@/core/communities/status";
import { describeProblem, isProblemCode } from "@/core/problems";
import { labelOf } from "@/core/roster/fields";
import {
  needsTick,
  type ReportChange,
  type ReportRow,
} from "@/core/roster/reportSchema";
import { currentLanguage } from "@/src/i18n";
import { dotted } from "@/src/lib/format";
import { Card } from "../ui/Card";
import { CheckMark } from "../ui/Choice";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { formatValidity } from "./values";

function ChangeLine({ change }: { change: ReportChange }) {
  const { t } = useTranslation();
  const { field, label, from, to } = change;
  function shown(value: string | null) {
    if (field === "validUntil") return formatValidity(value);
    const status = field === "status" && STATUSES.find((s) => s === value);
    return status ? t(`communities.status.${status}`) : (value ?? "–");
  }
  return (
    <Text variant="meta">
      {field === "answers" ? label : labelOf(field, currentLanguage())}
      {`: ${shown(from)} → `}
      <Text variant="meta" tone={change.needsTick ? "warning" : "ink"}>
        {shown(to)}
      </Text>
    </Text>
  );
}

interface PreviewRowProps {
  row: ReportRow;
  ticked: boolean;
  onTick: () => void;
}

export function PreviewRow({ row, ticked, onTick }: PreviewRowProps) {
  const { t } = useTranslation();
  const { status, reason, changes = [] } = row;
  const title = dotted(row.memberNo, row.name);
  const linesOf = (toTick: boolean) =>
    changes
      .filter((change) => change.needsTick === toTick)
      .map((change, at) => <ChangeLine key={at} change={change} />);
  const dated = status === "active" || status === "expired";
  return (
    <Card className="gap-1 p-3">
      <View className="flex-row items-baseline gap-3">
        <Text variant="label" className="flex-1">
          {title || row.text || "–"}
        </Text>
        <Text figure variant="meta">
          {dotted(row.sheet, t("roster.row", { row: row.row }))}
        </Text>
      </View>
      {row.outcome === "added" && (
        <Text variant="meta">
          {dotted(
            status ? t(`communities.status.${status}`) : t("roster.unanswered"),
            dated && formatValidity(row.validUntil),
            ...TEXT_DETAIL_KEYS.map((key) => row[key]),
          )}
        </Text>
      )}
      {needsTick(row) && (
        <Touchable
          repeatable
          role="checkbox"
          aria-checked={ticked}
          accessibilityHint={title}
          onPress={onTick}
          className="min-h-11 flex-row items-center gap-3 active:opacity-70"
        >
          <CheckMark checked={ticked} />
          <View className="flex-1 gap-1">{linesOf(true)}</View>
        </Touchable>
      )}
      {linesOf(false)}
      {reason && reason !== "notConfirmed" && (
        <Text variant="meta">{t(`roster.reasons.${reason}`)}</Text>
      )}
      {title && row.text ? (
        <Text variant="meta">{`${t("roster.unread")}: ${row.text}`}</Text>
      ) : null}
      {row.faults?.map(({ code, params, message, column }, at) => (
        <Text key={at} variant="meta" tone="danger">
          {column ? `${column}: ` : ""}
          {isProblemCode(code)
            ? describeProblem(code, params, currentLanguage())
            : message}
        </Text>
      ))}
    </Card>
  );
}

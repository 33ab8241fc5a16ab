import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeProblem, isProblemCode } from "@/core/problems";
import type { RosterField } from "@/core/roster/fields";
import type { ReportRow } from "@/core/roster/routes";
import { currentLanguage } from "@/src/i18n";
import { dotted } from "@/src/lib/format";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { formatValidity } from "./values";

const shown = (field: RosterField, value: string | null) =>
  field === "validUntil" ? formatValidity(value) : (value ?? "–");

export function PreviewRow({ row }: { row: ReportRow }) {
  const { t } = useTranslation();
  const about = (field: RosterField | undefined, words: string) =>
    field ? `${t(`roster.fields.${field}`)}: ${words}` : words;
  const details = [
    row.email,
    row.phone,
    row.plate,
    formatValidity(row.validUntil),
  ];
  return (
    <Card accessible className="gap-1 p-3">
      <View className="flex-row items-baseline gap-3">
        <Text variant="label" className="flex-1">
          {dotted(row.memberNo, row.name) || "–"}
        </Text>
        <Text figure variant="meta">
          {t("roster.row", { row: row.row })}
        </Text>
      </View>
      {row.outcome === "added" && (
        <Text variant="meta">{dotted(...details)}</Text>
      )}
      {row.changes?.map(({ field, from, to }) => (
        <Text key={field} variant="meta">
          {about(field, `${shown(field, from)} → ${shown(field, to)}`)}
        </Text>
      ))}
      {row.reason && (
        <Text variant="meta">{t(`roster.reasons.${row.reason}`)}</Text>
      )}
      {row.faults?.map(({ code, params, message, field }) => (
        <Text key={field ?? code} variant="meta" tone="danger">
          {about(
            field,
            isProblemCode(code)
              ? describeProblem(code, params, currentLanguage())
              : message,
          )}
        </Text>
      ))}
    </Card>
  );
}

import Columns3 from "lucide-react-native/icons/columns-3";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ClubField } from "@/core/communities/clubFields";
import {
  hasKeyColumn,
  isRosterField,
  JOINERS,
  labelOf,
  ROSTER_FIELDS,
  targetOf,
} from "@/core/roster/fields";
import { needsTick } from "@/core/roster/reportSchema";
import type { PreviewProps } from "@/src/hooks/roster/useImport";
import { currentLanguage } from "@/src/i18n";
import { Banner } from "../ui/Banner";
import type { Option } from "../ui/Choice";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { ChoiceLines, type ChoiceLine } from "./ChoiceLines";

type Target = string | null;

export function ColumnChoices({
  flow,
  report,
  fields,
}: PreviewProps & { fields: ClubField[] }) {
  const { t } = useTranslation();
  // Changes that await a tick must not be pushed out of sight.
  const [expanded, setExpanded] = useState(!report.rows.some(needsTick));
  const asRead = report.columns.map(({ field }) => field);
  const targets =
    (flow.preview.isPlaceholderData && flow.choices.columns) || asRead;
  const options: Option<Target>[] = [
    ...ROSTER_FIELDS.map((value) => ({
      value,
      label: labelOf(value, currentLanguage()),
    })),
    ...fields
      .filter(({ kind }) => kind !== "photo")
      .map((field) => ({ value: targetOf(field), label: field.label })),
    { value: "field", label: t("roster.newField") },
    { value: null, label: t("roster.unread") },
  ];

  function change(index: number, target: Target) {
    const shared =
      target === "field" || (isRosterField(target) && !!JOINERS[target]);
    // The column that held it until now keeps its values, as a field.
    const columns = targets.map((each, at) =>
      at === index
        ? target
        : each && each === target && !shared
          ? "field"
          : each,
    );
    flow.choose({ columns });
  }

  const lines = report.columns.flatMap(
    ({ title, example, kind, leftOut }, at): ChoiceLine<Target> | [] => {
      const value = targets[at] ?? null;
      if (leftOut === "empty") return [];
      return {
        title,
        meta: leftOut && !value ? t(`roster.leftOut.${leftOut}`) : example,
        badge:
          value === "field" && kind && kind !== "photo"
            ? t(`roster.newFields.${kind}`)
            : (options.find((each) => each.value === value)?.label ?? title),
        tone: !value ? "neutral" : "success",
        question: t("roster.columnHolds", { title }),
        hint: leftOut === "identity" ? t("roster.identityHint") : undefined,
        value,
        options,
        onChange: (target) => change(at, target),
      };
    },
  );
  const unread = lines.filter(({ value }) => !value).map(({ title }) => title);

  return (
    <Section title={t("roster.columns")}>
      {!hasKeyColumn(targets) ? (
        <Banner tone="warning" message={t("roster.needsKey")} />
      ) : (
        !targets.includes("memberNo") &&
        report.counts.added > 0 && (
          <Banner tone="warning" message={t("roster.noNumbers")} />
        )
      )}
      {expanded ? (
        <ChoiceLines lines={lines} />
      ) : (
        <Row
          icon={Columns3}
          title={t("roster.columnsRead", {
            read: lines.length - unread.length,
            count: lines.length,
          })}
          meta={unread[0] && `${t("roster.unread")}: ${unread.join(", ")}`}
          onPress={() => setExpanded(true)}
        />
      )}
      {targets.includes("field") && (
        <Text variant="meta">{t("roster.newFieldsHint")}</Text>
      )}
    </Section>
  );
}

import { useTranslation } from "react-i18next";
import { BETWEEN_SHEETS } from "@/core/roster/options";
import type { PreviewProps } from "@/src/hooks/roster/useImport";
import { cn } from "@/src/lib/cn";
import { Card } from "../ui/Card";
import { Toggle } from "../ui/Choice";
import { Section } from "../ui/Section";

/** A workbook's sheets, of which several can be imported together. */
export function SheetChoices({ flow, report }: PreviewProps) {
  const { t } = useTranslation();
  const { sheets, otherRosters } = report;
  if (sheets.length < 2) return null;
  const chosen = (flow.choices.sheet ?? report.sheet ?? "").split(
    BETWEEN_SHEETS,
  );
  function toggle(name: string, on: boolean) {
    const names = sheets.filter((each) =>
      each === name ? on : chosen.includes(each),
    );
    // Other sheets have other columns.
    if (names.length > 0)
      flow.choose({ sheet: names.join(BETWEEN_SHEETS), columns: undefined });
  }
  return (
    <Section title={t("roster.sheets")}>
      <Card
        className={cn("gap-0 py-1", otherRosters[0] && "border-warning/50")}
      >
        {sheets.map((name) => (
          <Toggle
            key={name}
            checkbox
            label={name}
            hint={
              otherRosters.includes(name) ? t("roster.otherRoster") : undefined
            }
            value={chosen.includes(name)}
            onChange={(on) => toggle(name, on)}
          />
        ))}
      </Card>
    </Section>
  );
}

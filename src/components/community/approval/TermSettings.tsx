import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { termEndAfter } from "@/core/communities/term";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { formatDate } from "@/src/lib/format";
import { Chips } from "../../ui/Choice";
import { DateField, Field } from "../../ui/Field";
import { FormChips, FormText, useField } from "../../ui/Form";
import type { SettingsControl } from "../settings/SettingsFields";

function ClubYearFields({ control }: { control: SettingsControl }) {
  const { t } = useTranslation();
  const todayIn = useTodayIn();
  const day = useField({ control, name: "termEnd" });
  const [termEnd, lateJoinMonths, timeZone] = useWatch({
    control,
    name: ["termEnd", "lateJoinMonths", "timeZone"],
  });
  const endFor = (late: number) =>
    termEndAfter(
      undefined,
      { termMonths: null, termEnd, lateJoinMonths: late },
      todayIn({ timeZone }),
    );
  // The picker needs a year, which the setting does not keep.
  const [date, setDate] = useState(() => endFor(0) ?? "");
  const joinersEnd = endFor(lateJoinMonths);
  return (
    <>
      <DateField
        label={t("approvals.term.endDay")}
        hint={t("approvals.term.endDayHint")}
        error={day.error}
        value={date}
        onChange={(picked) => {
          setDate(picked);
          day.onChange(picked.slice(-5));
        }}
      />
      <FormChips
        control={control}
        name="lateJoinMonths"
        label={t("approvals.term.late")}
        hint={
          joinersEnd
            ? t("approvals.term.preview", { date: formatDate(joinersEnd) })
            : undefined
        }
        options={[...new Set([0, 1, 2, 3, 6, lateJoinMonths])].map((count) => ({
          value: count,
          label: count
            ? t("approvals.term.lateMonths", { count })
            : t("approvals.term.lateOff"),
        }))}
      />
    </>
  );
}

export function TermSettings({ control }: { control: SettingsControl }) {
  const { t } = useTranslation();
  const fixedTerm = useField({ control, name: "fixedTerm" });
  const termEnd = useField({ control, name: "termEnd" });
  const termMonths = useField({ control, name: "termMonths" });
  const kind =
    termEnd.value !== null ? "year" : fixedTerm.value ? "months" : "lifetime";
  const label = t("approvals.term.label");
  return (
    <>
      <Field label={label} hint={t("approvals.term.hint")}>
        <Chips<typeof kind>
          label={label}
          value={kind}
          options={[
            { value: "lifetime", label: t("communities.lifetime") },
            { value: "months", label: t("approvals.term.months") },
            { value: "year", label: t("approvals.term.year") },
          ]}
          onChange={(chosen) => {
            if (chosen === kind) return;
            fixedTerm.onChange(chosen !== "lifetime");
            termEnd.onChange(chosen === "year" ? "12-31" : null);
            if (chosen === "year") termMonths.onChange("12");
          }}
        />
      </Field>
      {kind === "months" && (
        <FormText
          control={control}
          name="termMonths"
          label={t("approvals.term.monthCount")}
          inputMode="numeric"
        />
      )}
      {kind === "year" && <ClubYearFields control={control} />}
    </>
  );
}

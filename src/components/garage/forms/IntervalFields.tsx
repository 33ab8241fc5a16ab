import type { FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { IntervalsInput } from "@/core/garage/forms";
import type { Rule } from "@/core/garage/reminders";
import { FieldPair } from "@/src/components/ui/Field";
import { FormText, type Bound } from "@/src/components/ui/Form";
import type { Distance } from "@/src/hooks/garage/useSettings";
import { KmField } from "../NumberFields";

export const intervalsAsText = (
  from: Pick<Rule, "intervalKm" | "intervalMonths"> | undefined,
  { digits }: Distance,
): IntervalsInput => ({
  intervalKm: digits(from?.intervalKm),
  intervalMonths: String(from?.intervalMonths ?? ""),
});

/** `name` is that of an `IntervalsInput`. */
export function IntervalFields<Values extends FieldValues>({
  control,
  name,
}: Bound<Values>) {
  const { t } = useTranslation();
  const part = (key: keyof IntervalsInput) => ({
    control,
    name: `${name}.${key}` as FieldPath<Values>,
    label: t(`garage.field.${key}`),
    className: "flex-1",
  });
  return (
    <FieldPair>
      <KmField<Values> {...part("intervalKm")} />
      <FormText<Values>
        {...part("intervalMonths")}
        inputMode="numeric"
        maxLength={3}
      />
    </FieldPair>
  );
}

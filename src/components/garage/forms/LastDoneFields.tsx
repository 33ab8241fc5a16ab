import type { FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDate, type Bound } from "@/src/components/ui/Form";
import { useToday } from "@/src/hooks/useToday";
import { KmField } from "../NumberFields";

/** `name` is that of an object with `lastDoneKm` and `lastDoneDate`. Either may stay empty. */
export function LastDoneFields<Values extends FieldValues>({
  control,
  name,
}: Bound<Values>) {
  const { t } = useTranslation();
  const today = useToday();
  const part = (key: "lastDoneKm" | "lastDoneDate") => ({
    control,
    name: `${name}.${key}` as FieldPath<Values>,
    label: t(`garage.field.${key}`),
  });
  return (
    <>
      <KmField<Values>
        {...part("lastDoneKm")}
        placeholder={t("garage.lastDone.unknown")}
      />
      <FormDate<Values> {...part("lastDoneDate")} clearable max={today} />
    </>
  );
}

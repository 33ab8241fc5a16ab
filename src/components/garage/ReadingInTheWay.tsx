import { router } from "expo-router";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Reading } from "@/core/sync/derived";
import { useField, type Bound } from "@/src/components/ui/Form";
import { Row } from "@/src/components/ui/Row";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { formatDate, formatError } from "@/src/lib/format";
import { READING_ICONS, readingPath } from "./readings";

/** Under an odometer that was refused for going backwards: names the other reading, and opens it. */
export function ReadingInTheWay<Values extends FieldValues>({
  reading,
  ...bound
}: Bound<Values> & { reading: Reading }) {
  const { t } = useTranslation();
  const { format } = useDistance();
  const { error } = useField(bound);
  if (error !== formatError("odometerBackwards")) return null;
  return (
    <Row
      icon={READING_ICONS[reading.source]}
      tone="danger"
      title={t("garage.inTheWay.title", {
        distance: format(reading.km),
        date: formatDate(reading.date),
      })}
      meta={t("garage.inTheWay.hint")}
      onPress={() => router.push(readingPath(reading))}
    />
  );
}

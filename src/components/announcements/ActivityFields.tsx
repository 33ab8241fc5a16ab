import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isSamePlace } from "@/core/announcements/changes";
import type { Draft } from "@/core/announcements/draft";
import { ZONES, type TimeZone } from "@/core/dates";
import { Toggle } from "@/src/components/ui/Choice";
import { FieldPair } from "@/src/components/ui/Field";
import {
  FormDate,
  FormText,
  useField,
  type Bound,
} from "@/src/components/ui/Form";
import { Text } from "@/src/components/ui/Text";

export type DraftControl = Bound<Draft>["control"];

/** Shows whether an edited place will be taken for news or for a corrected typo, and lets the admin overrule that. */
function NewPlaceToggle(props: { control: DraftControl; savedPlace: string }) {
  const { t } = useTranslation();
  const { control } = props;
  const [opened] = useState(props.savedPlace);
  const place = useWatch({ control, name: "place" }).trim();
  const { value, onChange } = useField({ control, name: "newPlace" });
  if (place === opened) return null;
  return (
    <Toggle
      label={t("announcements.form.newPlace")}
      hint={t("announcements.form.newPlaceHint")}
      value={Boolean(value ?? !isSamePlace(props.savedPlace, place))}
      onChange={onChange}
    />
  );
}

interface ActivityFieldsProps {
  control: DraftControl;
  timeZone: TimeZone;
  /** That of the post being edited. */
  savedPlace?: string | null;
}

export function ActivityFields({
  control,
  timeZone,
  savedPlace,
}: ActivityFieldsProps) {
  const { t } = useTranslation();
  const half = { control, className: "flex-1" };
  const firstDay = useWatch({ control, name: "date" }) ?? undefined;
  return (
    <>
      <FieldPair>
        <FormDate {...half} name="date" label={t("announcements.form.date")} />
        <FormDate
          {...half}
          name="time"
          mode="time"
          label={t("announcements.form.time", { zone: ZONES[timeZone].label })}
        />
      </FieldPair>
      <View className="gap-1.5">
        <FieldPair>
          <FormDate
            {...half}
            clearable
            name="endDate"
            min={firstDay}
            label={t("announcements.form.endDate")}
          />
          <FormDate
            {...half}
            clearable
            name="endTime"
            mode="time"
            label={t("announcements.form.endTime")}
          />
        </FieldPair>
        <Text variant="meta" tone="muted">
          {t("announcements.form.endHint")}
        </Text>
      </View>
      <FormText
        control={control}
        name="place"
        label={t("announcements.form.place")}
      />
      {savedPlace ? (
        <NewPlaceToggle control={control} savedPlace={savedPlace} />
      ) : null}
    </>
  );
}

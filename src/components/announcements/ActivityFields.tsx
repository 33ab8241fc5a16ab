import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { isSamePlace } from "@/core/announcements/changes";
import type { Draft } from "@/core/announcements/draft";
import { ZONES, type TimeZone } from "@/core/dates";
import { Toggle } from "@/src/components/ui/Choice";
import { DateField, FieldPair } from "@/src/components/ui/Field";
import {
  FormDate,
  FormText,
  useField,
  type Bound,
} from "@/src/components/ui/Form";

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

function EndFields({ control }: { control: DraftControl }) {
  const { t } = useTranslation();
  const firstDay = useWatch({ control, name: "date" }) ?? undefined;
  const date = useField({ control, name: "endDate" });
  const time = useField({ control, name: "endTime" });
  const hasEnd = Boolean(date.value ?? time.value);
  const [wanted, setWanted] = useState(hasEnd);
  const shown = wanted || hasEnd;
  function toggle(on: boolean) {
    setWanted(on);
    if (!on) for (const field of [date, time]) field.onChange(null);
  }
  return (
    <>
      <Toggle
        label={t("announcements.form.hasEnd")}
        hint={t("announcements.form.hasEndHint")}
        value={shown}
        onChange={toggle}
      />
      {shown && (
        <FieldPair>
          <DateField
            className="flex-1"
            label={t("announcements.form.endDate")}
            min={firstDay}
            value={String(date.value ?? firstDay ?? "")}
            error={date.error}
            onChange={(day) =>
              date.onChange(day && day !== firstDay ? day : null)
            }
          />
          <FormDate
            control={control}
            className="flex-1"
            name="endTime"
            mode="time"
            label={t("announcements.form.endTime")}
          />
        </FieldPair>
      )}
    </>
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
      <EndFields control={control} />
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

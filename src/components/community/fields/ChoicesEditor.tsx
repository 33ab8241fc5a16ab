import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { optionKey } from "@/core/communities/clubFields";
import type {
  FieldFormInput,
  FieldFormOutput,
} from "@/core/communities/fieldForm";
import type { FieldUsage } from "@/core/communities/fieldRoutes";
import { dotted, formatNumber } from "@/src/lib/format";
import { confirm } from "@/store/feedback";
import { IconButton } from "../../ui/Button";
import { Chip } from "../../ui/Choice";
import { Field, Input } from "../../ui/Field";
import { FormText, useField } from "../../ui/Form";
import { Text } from "../../ui/Text";
import { counted } from "../words";

type FieldControl = Control<FieldFormInput, unknown, FieldFormOutput>;

function ChoiceRow({
  control,
  index,
  was,
  count,
  onRemove,
}: {
  control: FieldControl;
  index: number;
  was: string;
  /** How many people have it. */
  count: number;
  onRemove: () => void;
}) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({
    control,
    name: `choices.${index}.name`,
  });
  async function remove() {
    const sure =
      count === 0 ||
      (await confirm({
        title: t("communities.clubFields.removeTitle", { label: was }),
        message: t("communities.clubFields.choiceInUse", counted(count)),
        confirmLabel: t("communities.clubFields.removeConfirm"),
      }));
    if (sure) onRemove();
  }
  return (
    <>
      <Input
        label={t("communities.clubFields.choice", { label: was })}
        value={String(value)}
        onChangeText={onChange}
        invalid={!!error}
        suffix={count > 0 ? formatNumber(count) : undefined}
      >
        <IconButton
          icon={X}
          label={t("communities.clubFields.removeChoice", { label: was })}
          onPress={remove}
          className="-mr-3 border-transparent"
        />
      </Input>
      {error ? (
        <Text role="alert" variant="meta" tone="danger">
          {error}
        </Text>
      ) : null}
    </>
  );
}

export function ChoicesEditor({
  control,
  usage,
}: {
  control: FieldControl;
  usage: FieldUsage;
}) {
  const { t } = useTranslation();
  const {
    fields: rows,
    append,
    remove,
  } = useFieldArray({ control, name: "choices" });
  const counts = new Map<string, number>();
  for (const { value, count } of usage.values)
    counts.set(optionKey(value), count + (counts.get(optionKey(value)) ?? 0));
  const listed = new Set(rows.map(({ was }) => optionKey(was)));
  const unlisted = usage.values.filter(
    ({ value }) => !listed.has(optionKey(value)),
  );
  return (
    <>
      {rows.length > 0 && (
        <Field
          label={t("communities.clubFields.choices")}
          hint={t("communities.clubFields.choicesHint")}
        >
          {rows.map(({ id, was }, index) => (
            <ChoiceRow
              key={id}
              control={control}
              index={index}
              was={was}
              count={counts.get(optionKey(was)) ?? 0}
              onRemove={() => remove(index)}
            />
          ))}
        </Field>
      )}
      <FormText
        multiline
        control={control}
        name="newChoices"
        label={t(
          rows.length > 0
            ? "communities.clubFields.moreChoices"
            : "communities.clubFields.choices",
        )}
        hint={t("communities.clubFields.oneALine")}
      />
      {unlisted.length > 0 && (
        <Field
          label={t("communities.clubFields.unlisted")}
          hint={t("communities.clubFields.unlistedHint")}
        >
          <View className="flex-row flex-wrap gap-2">
            {unlisted.map(({ value, count }) => (
              <Chip
                key={value}
                icon={Plus}
                label={dotted(value, formatNumber(count))}
                onPress={() => append({ was: value, name: value })}
              />
            ))}
          </View>
        </Field>
      )}
    </>
  );
}

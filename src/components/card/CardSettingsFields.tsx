import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { cardColorsOf } from "@/core/cards/colors";
import { cardFieldsOf } from "@/core/cards/details";
import {
  cardDetailKeys,
  MAX_CARD_DETAILS,
  settingsSchema,
  type Community,
} from "@/core/communities/community";
import { currentLanguage } from "@/src/i18n";
import type { SettingsControl } from "../community/settings/SettingsFields";
import { Toggle } from "../ui/Choice";
import { Field } from "../ui/Field";
import { FormToggle } from "../ui/Form";
import { CardColorField } from "./CardColorField";
import { CardFace } from "./CardFace";

/** The card's colour and details, shown on the admin's own card, and the switch for printed cards. */
export function CardSettingsFields({
  control,
  community,
}: {
  control: SettingsControl;
  community: Community;
}) {
  const { t } = useTranslation();
  const color = useController({ control, name: "cardColor" });
  const details = useController({ control, name: "cardDetails" }).field;
  const { form, membership } = community;
  const offered = cardFieldsOf(cardDetailKeys(form), form.questions);
  const chosen = cardFieldsOf(details.value ?? [], form.questions);
  const keys = chosen.map(({ key }) => key);
  const background = settingsSchema.shape.cardColor.safeParse(
    color.field.value,
  ).data;

  return (
    <View className="gap-4">
      {membership && (
        <View className="w-full max-w-sm self-center overflow-hidden rounded-xl border border-line">
          <CardFace
            card={{
              ...membership,
              community,
              memberNo: membership.memberNo ?? "",
              colors: background ? cardColorsOf(background) : undefined,
              details:
                chosen.length > 0
                  ? chosen.map(({ label }) => ({ label, value: "…" }))
                  : undefined,
            }}
          />
        </View>
      )}
      <CardColorField
        value={color.field.value ?? null}
        onChange={color.field.onChange}
        invalid={color.fieldState.invalid}
      />
      <Field
        label={t("cards.design.details")}
        hint={t("cards.design.detailsHint")}
      >
        {offered.map(({ key, label }) => (
          <Toggle
            key={key}
            checkbox
            label={label[currentLanguage()]}
            value={keys.includes(key)}
            disabled={keys.length >= MAX_CARD_DETAILS && !keys.includes(key)}
            onChange={(on) =>
              details.onChange(
                on ? [...keys, key] : keys.filter((other) => other !== key),
              )
            }
          />
        ))}
      </Field>
      <FormToggle
        control={control}
        name="printedCards"
        label={t("cards.design.printed")}
        hint={t("cards.design.printedHint")}
      />
    </View>
  );
}

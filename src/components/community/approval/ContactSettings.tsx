import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { MAX_CONTACTS } from "@/core/communities/community";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { FormText } from "../../ui/Form";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import type { SettingsControl } from "../settings/SettingsFields";

export function ContactSettings({ control }: { control: SettingsControl }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: "contacts",
  });
  return (
    <Section title={t("approvals.contacts.title")}>
      <Text variant="meta">{t("approvals.contacts.settingsHint")}</Text>
      {fields.map(({ id }, index) => {
        const n = index + 1;
        return (
          <Card key={id}>
            <FormText
              control={control}
              name={`contacts.${index}.name`}
              label={t("approvals.contacts.name", { n })}
              placeholder={t("approvals.contacts.nameExample")}
              autoCapitalize="words"
            />
            <FormText
              control={control}
              name={`contacts.${index}.phone`}
              label={t("approvals.contacts.phone", { n })}
              inputMode="tel"
            />
            <FormText
              control={control}
              name={`contacts.${index}.email`}
              label={t("approvals.contacts.email", { n })}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <Button
              variant="danger"
              shape="pill"
              className="self-end"
              icon={Trash}
              label={t("approvals.contacts.remove", { n })}
              onPress={() => remove(index)}
            />
          </Card>
        );
      })}
      {fields.length < MAX_CONTACTS && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t("approvals.contacts.add")}
          onPress={() => append({ name: "", phone: "", email: "" })}
        />
      )}
    </Section>
  );
}

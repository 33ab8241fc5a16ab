import { useTranslation } from "react-i18next";
import { Card } from "@/src/components/ui/Card";
import { Chips } from "@/src/components/ui/Choice";
import { Field } from "@/src/components/ui/Field";
import { usePreferences } from "@/store/preferences";

const THEMES = ["system", "light", "dark"] as const;

export function DeviceSettings() {
  const { t } = useTranslation();
  const { language, theme } = usePreferences();
  return (
    <Card className="gap-4">
      <Field label={t("accounts.language")}>
        <Chips
          label={t("accounts.language")}
          // Each language is named in itself, for someone who cannot read the current one.
          options={[
            { value: "system", label: t("accounts.system") },
            { value: "en", label: "English" },
            { value: "id", label: "Indonesia" },
          ]}
          value={language}
          onChange={(value: typeof language) =>
            usePreferences.setState({ language: value })
          }
        />
      </Field>
      <Field label={t("accounts.theme")}>
        <Chips
          label={t("accounts.theme")}
          options={THEMES.map((value) => ({
            value,
            label: t(`accounts.${value}`),
          }))}
          value={theme}
          onChange={(value) => usePreferences.setState({ theme: value })}
        />
      </Field>
    </Card>
  );
}

import { useTranslation } from "react-i18next";
import { Card } from "@/src/components/ui/Card";
import { Chips } from "@/src/components/ui/Choice";
import { Field } from "@/src/components/ui/Field";
import { Loaded } from "@/src/components/ui/States";
import { saveSettings } from "@/src/database/queries/garage/writes";
import { useSettingsQuery } from "@/src/hooks/garage/useSettings";
import { useAction } from "@/src/hooks/useAction";

const LEAD_DAYS = [3, 7, 14, 30, 60];
const UNITS = ["km", "mi"] as const;

/** These sync, so they hold on each of a person's devices. */
export function GarageSettings() {
  const { t } = useTranslation();
  const query = useSettingsQuery();
  const save = useAction(saveSettings);
  return (
    <Loaded query={query}>
      {({ leadDays, units }) => (
        <Card className="gap-4">
          <Field
            label={t("accounts.leadDays")}
            hint={t("accounts.leadDaysHint", { days: leadDays })}
          >
            <Chips
              label={t("accounts.leadDays")}
              options={LEAD_DAYS.map((value) => ({
                value,
                label: String(value),
              }))}
              value={leadDays}
              onChange={(value) => save.run({ leadDays: value })}
            />
          </Field>
          <Field label={t("accounts.units")}>
            <Chips
              label={t("accounts.units")}
              options={UNITS.map((value) => ({
                value,
                label: t(`accounts.${value}`),
              }))}
              value={units}
              onChange={(value) => save.run({ units: value })}
            />
          </Field>
        </Card>
      )}
    </Loaded>
  );
}

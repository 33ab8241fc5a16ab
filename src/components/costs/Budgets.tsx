import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { budgetUse } from "@/core/costs/budget";
import type { ListedBudget } from "@/src/database/queries/costs";
import { formatIdr, formatNumber } from "@/src/lib/format";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { ProgressBar } from "../ui/ProgressBar";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { formatMonth } from "./months";

const TONES = { ok: "success", warning: "warning", over: "danger" } as const;

function BudgetCard({
  budget,
  vehicle,
}: {
  budget: ListedBudget;
  vehicle?: string;
}) {
  const { t } = useTranslation();
  const { id, category, spentIdr, limitIdr } = budget;
  const { state, percent } = budgetUse(spentIdr, limitIdr);
  const name = t(`costs.categories.${category}`);
  const amount = formatIdr(Math.abs(limitIdr - spentIdr));
  return (
    <Card className="gap-2 p-3" onPress={() => router.push(`/budget/${id}`)}>
      <View className="flex-row items-center gap-2">
        <Text variant="label" numberOfLines={2} className="flex-1">
          {name}
          {vehicle ? <Text variant="meta">{`  ${vehicle}`}</Text> : null}
        </Text>
        <Badge tone={TONES[state]} label={`${formatNumber(percent)}%`} />
      </View>
      <ProgressBar label={name} fraction={percent / 100} tone={TONES[state]} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text figure variant="meta">
          {t("costs.spentOf", {
            spent: formatIdr(spentIdr),
            limit: formatIdr(limitIdr),
          })}
        </Text>
        <Text
          figure
          variant="meta"
          tone={state === "ok" ? "secondary" : TONES[state]}
        >
          {t(state === "over" ? "costs.over" : "costs.left", { amount })}
        </Text>
      </View>
    </Card>
  );
}

interface BudgetsProps {
  month: string;
  vehicleId: string | null;
  budgets: ListedBudget[];
  /** Gives nothing where only one vehicle is shown. */
  plateOf: (vehicleId: string) => string | undefined;
}

export function Budgets({ month, vehicleId, budgets, plateOf }: BudgetsProps) {
  const { t } = useTranslation();
  const add = () =>
    router.push({
      pathname: "/budget/new",
      params: { month, ...(vehicleId && { vehicleId }) },
    });
  return (
    <Section
      title={t("costs.budgets", { month: formatMonth(month, "MMM YYYY") })}
      action={{ label: t("costs.addBudget"), onPress: add }}
    >
      {budgets.map((budget) => (
        <BudgetCard
          key={budget.id}
          budget={budget}
          vehicle={plateOf(budget.vehicleId)}
        />
      ))}
      {budgets.length === 0 && (
        <Text variant="meta">{t("costs.noBudgets")}</Text>
      )}
    </Section>
  );
}

import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { lastMonths } from "@/core/costs/months";
import { monthOf } from "@/core/dates";
import { useRecentExpenses } from "@/src/hooks/costs/useCosts";
import { useCostsView } from "@/store/costs";
import { Section } from "../ui/Section";
import { Loaded } from "../ui/States";
import { Text } from "../ui/Text";
import { ExpenseRow } from "./ExpenseRow";

export function RecentExpenses({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const query = useRecentExpenses(vehicleId);
  const newest = query.data?.[0];
  const seeAll = newest && {
    label: t("common.seeAll"),
    onPress() {
      useCostsView.setState({
        vehicleId,
        range: lastMonths(monthOf(newest.date), 12),
      });
      router.dismissTo("/costs");
    },
  };
  return (
    <Section title={t("costs.expenses")} action={seeAll}>
      <Loaded query={query}>
        {(expenses) =>
          expenses.length === 0 ? (
            <Text tone="secondary">{t("costs.empty")}</Text>
          ) : (
            expenses.map((expense) => (
              <ExpenseRow key={expense.id} expense={expense} />
            ))
          )
        }
      </Loaded>
    </Section>
  );
}

import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import {
  budgetMonth,
  lastMonths,
  stepRange,
  type MonthRange,
} from "@/core/costs/months";
import { monthOf } from "@/core/dates";
import { Budgets } from "@/src/components/costs/Budgets";
import { CategoryChart } from "@/src/components/costs/CategoryChart";
import { ExpenseRow } from "@/src/components/costs/ExpenseRow";
import { MonthChart } from "@/src/components/costs/MonthChart";
import { NeedsVehicle } from "@/src/components/costs/NeedsVehicle";
import { PeriodPicker } from "@/src/components/costs/PeriodPicker";
import { Total } from "@/src/components/costs/Total";
import { VehiclePicker } from "@/src/components/garage/VehiclePicker";
import { Button } from "@/src/components/ui/Button";
import { List } from "@/src/components/ui/List";
import { Screen } from "@/src/components/ui/Screen";
import { Section } from "@/src/components/ui/Section";
import { EmptyState, ErrorState } from "@/src/components/ui/States";
import { useCostsOverview, useExpenses } from "@/src/hooks/costs/useCosts";
import { useVehicles } from "@/src/hooks/garage/useVehicles";
import { useToday } from "@/src/hooks/useToday";
import { CATEGORY_ICONS } from "@/src/registry/expenseCategories";
import { useCostsView } from "@/store/costs";

const show = (range: MonthRange) => useCostsView.setState({ range });

export default function Costs() {
  const { t } = useTranslation();
  const vehicles = useVehicles().data;
  const view = useCostsView();
  const thisMonth = monthOf(useToday());
  const range = view.range ?? lastMonths(thisMonth, 1);
  const vehicleOf = (id: string | null) =>
    vehicles?.find((vehicle) => vehicle.id === id);
  const vehicleId = vehicleOf(view.vehicleId)?.id ?? null;
  const overview = useCostsOverview(
    vehicleId,
    range,
    budgetMonth(range, thisMonth),
  );
  const expenses = useExpenses(vehicleId, range);

  const several = !!vehicles && vehicles.length > 1;
  const plateOf = (id: string) =>
    several && !vehicleId ? vehicleOf(id)?.plate : undefined;
  const add = () =>
    router.push({
      pathname: "/expense/new",
      params: vehicleId ? { vehicleId } : {},
    });

  if (vehicles?.length === 0)
    return (
      <Screen tab title={t("common.tabs.costs")}>
        <NeedsVehicle title={t("costs.empty")} />
      </Screen>
    );

  const { data } = overview;
  const header = (
    <>
      {several && (
        <VehiclePicker
          value={vehicleId}
          noneLabel={t("costs.allVehicles")}
          onChange={(chosen) => useCostsView.setState({ vehicleId: chosen })}
        />
      )}
      <PeriodPicker
        vehicleId={vehicleId}
        thisMonth={thisMonth}
        range={range}
        onChange={show}
      />
      {data && (
        <>
          <Total
            summary={data}
            onStep={(direction) => show(stepRange(range, direction))}
          />
          <MonthChart months={data.byMonth} />
          <CategoryChart
            byCategory={data.byCategory}
            totalIdr={data.totalIdr}
          />
          <Budgets
            month={data.month}
            vehicleId={vehicleId}
            budgets={data.budgets}
            plateOf={plateOf}
          />
          {data.count > 0 && <Section title={t("costs.expenses")} />}
        </>
      )}
      {overview.error && (
        <ErrorState error={overview.error} onRetry={overview.refetch} />
      )}
    </>
  );

  return (
    <Screen
      tab
      layout="fill"
      title={t("common.tabs.costs")}
      actions={
        <Button
          shape="pill"
          icon={Plus}
          label={t("common.add")}
          aria-label={t("costs.addExpense")}
          onPress={add}
        />
      }
    >
      <List
        {...expenses}
        header={header}
        keyOf={(expense) => expense.id}
        renderItem={(expense) => (
          <ExpenseRow expense={expense} plate={plateOf(expense.vehicleId)} />
        )}
        empty={
          <EmptyState
            icon={CATEGORY_ICONS.other}
            title={t("costs.empty")}
            hint={t("costs.emptyHint")}
          />
        }
      />
    </Screen>
  );
}

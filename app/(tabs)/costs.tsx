import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { lastMonths, stepRange, type MonthRange } from "@/core/costs/months";
import { monthOf } from "@/core/dates";
import { ExpenseRow } from "@/src/components/costs/ExpenseRow";
import { Figures } from "@/src/components/costs/Figures";
import { NeedsVehicle } from "@/src/components/costs/NeedsVehicle";
import { PeriodPicker } from "@/src/components/costs/PeriodPicker";
import { VehicleFilter } from "@/src/components/costs/VehicleFilter";
import { IconButton } from "@/src/components/ui/Button";
import { List } from "@/src/components/ui/List";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState, ErrorState } from "@/src/components/ui/States";
import { useCostsOverview, useExpenses } from "@/src/hooks/costs/useCosts";
import { useVehicles } from "@/src/hooks/garage/useVehicles";
import { useToday } from "@/src/hooks/useToday";
import { CATEGORY_ICONS } from "@/src/registry/expenseCategories";
import { useCostsView } from "@/store/costs";

const show = (range: MonthRange) => useCostsView.setState({ range });

export default function Costs() {
  const { t } = useTranslation();
  const vehicles = useVehicles({ soldToo: true }).data;
  const view = useCostsView();
  const thisMonth = monthOf(useToday());
  const range = useMemo(
    () => view.range ?? lastMonths(thisMonth, 1),
    [view.range, thisMonth],
  );
  const vehicleId =
    vehicles?.find(({ id }) => id === view.vehicleId)?.id ?? null;
  const { data, error, refetch } = useCostsOverview(
    vehicleId,
    range,
    thisMonth,
  );
  // The list is below the figures, so it follows them and does not hold them up.
  const listed = data ?? { vehicleId, range };
  const expenses = useExpenses(listed.vehicleId, listed.range);

  const several = !!vehicles && vehicles.length > 1;
  const plateOf = useCallback(
    (id: string) =>
      several && !vehicleId
        ? vehicles.find((each) => each.id === id)?.plate
        : undefined,
    [several, vehicleId, vehicles],
  );
  const step = useCallback(
    (direction: -1 | 1) =>
      show(
        stepRange(
          useCostsView.getState().range ?? lastMonths(thisMonth, 1),
          direction,
        ),
      ),
    [thisMonth],
  );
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

  const header = (
    <>
      {several && <VehicleFilter value={vehicleId} />}
      <PeriodPicker
        vehicleId={vehicleId}
        thisMonth={thisMonth}
        range={range}
        onChange={show}
      />
      {data && <Figures overview={data} plateOf={plateOf} onStep={step} />}
      {error && !expenses.query.error && (
        <ErrorState error={error} onRetry={refetch} />
      )}
    </>
  );

  return (
    <Screen
      tab
      layout="fill"
      title={t("common.tabs.costs")}
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t("costs.addExpense")}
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

import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { componentLabel } from "@/core/garage/components";
import type { ListedExpense } from "@/src/database/queries/costs";
import { currentLanguage } from "@/src/i18n";
import { dotted, formatDate, formatIdr } from "@/src/lib/format";
import { CATEGORY_ICONS } from "@/src/registry/expenseCategories";
import { Row } from "../ui/Row";

export const ExpenseRow = memo(function ExpenseRow({
  expense: { id, serviceId, category, date, note, items, amountIdr },
  plate,
}: {
  expense: ListedExpense;
  plate?: string;
}) {
  const { t } = useTranslation();
  const about = items
    ? items
        .map((item) => componentLabel(item.component, currentLanguage()))
        .join(", ")
    : note;
  return (
    <Row
      icon={CATEGORY_ICONS[category]}
      title={t(`costs.categories.${category}`)}
      meta={dotted(formatDate(date), plate, about)}
      trailing={formatIdr(amountIdr)}
      onPress={() =>
        router.push(serviceId ? `/service/${serviceId}` : `/expense/${id}`)
      }
    />
  );
});

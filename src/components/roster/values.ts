import { t } from "@/src/i18n";
import { formatDate, formatNumber } from "@/src/lib/format";

export const formatValidity = (date: string | null | undefined): string =>
  date ? formatDate(date) : t("communities.lifetime");

/** For a plural text that shows its number grouped. */
export const counted = (count: number) => ({
  count,
  total: formatNumber(count),
});

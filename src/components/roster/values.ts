import { t } from "@/src/i18n";
import { formatDate } from "@/src/lib/format";

export const formatValidity = (date: string | null | undefined): string =>
  date ? formatDate(date) : t("communities.lifetime");

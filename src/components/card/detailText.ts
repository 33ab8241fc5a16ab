import type { CardDetail } from "@/core/cards/schemas";
import { currentLanguage } from "@/src/i18n";
import { formatDate } from "@/src/lib/format";

export const detailText = ({ label, value, isDate }: CardDetail) => ({
  label: label[currentLanguage()],
  value: isDate ? formatDate(value) : value,
});

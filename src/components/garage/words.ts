import { componentLabel } from "@/core/garage/components";
import type { DocumentLevel } from "@/core/garage/documents";
import type { Reminder, Rule, Status } from "@/core/garage/reminders";
import type { Tone } from "@/src/components/ui/Icon";
import type { Distance } from "@/src/hooks/garage/useSettings";
import { currentLanguage, t } from "@/src/i18n";
import { dotted, formatNumber } from "@/src/lib/format";

export const STATUS_TONES = {
  ok: "success",
  dueSoon: "warning",
  overdue: "danger",
} satisfies Record<Status, Tone>;

export const DOCUMENT_TONES: Record<DocumentLevel, Tone> = {
  valid: "neutral",
  month: "warning",
  week: "warning",
  today: "danger",
  expired: "danger",
};

type Part = string | false | null | undefined;

/** Two limits, of which the first to come counts. */
export const either = (...parts: Part[]): string =>
  parts.filter(Boolean).join(t("garage.or"));

export const nameOf = (component: string): string =>
  componentLabel(component, currentLanguage());

const days = (count: number) =>
  t("garage.days", { count, number: formatNumber(count) });

/** "6 days", "Today" or "Expired". */
export const documentWords = (daysLeft: number): string =>
  daysLeft < 0
    ? t("garage.expired")
    : daysLeft === 0
      ? t("garage.today")
      : days(daysLeft);

/** "400 km or 12 days left", or whatever has been passed. */
export function leftWords(
  { kmLeft, daysLeft }: Reminder,
  { format }: Distance,
): string {
  const over = dotted(
    kmLeft !== null && kmLeft < 0 && format(-kmLeft),
    daysLeft !== null && daysLeft < 0 && days(-daysLeft),
  );
  if (over) return t("garage.over", { amount: over });
  if (kmLeft === 0 || daysLeft === 0) return t("garage.dueNow");
  const amount = either(
    kmLeft !== null && format(kmLeft),
    daysLeft !== null && days(daysLeft),
  );
  return amount ? t("garage.left", { amount }) : t("garage.neverDone");
}

/** "Every 3,000 km or 3 months". */
export const intervalWords = (
  { intervalKm, intervalMonths }: Pick<Rule, "intervalKm" | "intervalMonths">,
  { format }: Distance,
): string =>
  t("garage.every", {
    amount: either(
      intervalKm != null && format(intervalKm),
      intervalMonths != null && t("garage.months", { count: intervalMonths }),
    ),
  });

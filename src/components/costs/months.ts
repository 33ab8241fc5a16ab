import type { MonthRange } from "@/core/costs/months";
import { formatAs } from "@/src/lib/format";

export const formatMonth = (month: string, pattern = "MMMM YYYY"): string =>
  formatAs(`${month}-01`, pattern);

export const formatRange = ({ from, to }: MonthRange): string =>
  from === to
    ? formatMonth(from)
    : `${formatMonth(from, "MMM YYYY")} – ${formatMonth(to, "MMM YYYY")}`;

import ChevronDown from "lucide-react-native/icons/chevron-down";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import {
  includes,
  lastMonths,
  monthsIn,
  rangeBetween,
  type MonthRange,
} from "@/core/costs/months";
import { readAhead, useExpenseExtent } from "@/src/hooks/costs/useCosts";
import { cn } from "@/src/lib/cn";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Choice";
import { tint } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { formatMonth, formatRange } from "./months";
import { Stepper } from "./Stepper";

interface PeriodProps {
  vehicleId: string | null;
  thisMonth: string;
  range: MonthRange;
  onChange: (range: MonthRange) => void;
}

const yearOf = (year: number | string) => ({
  from: `${year}-01`,
  to: `${year}-12`,
});

function Periods({ vehicleId, thisMonth, range, onChange }: PeriodProps) {
  const { t } = useTranslation();
  const extent = useExpenseExtent(vehicleId).data;
  const [year, setYear] = useState(Number(range.to.slice(0, 4)));
  const [first, setFirst] = useState<string | null>(null);
  const [chosen, setChosen] = useState(range);

  const presets = [
    { label: t("costs.thisMonth"), range: lastMonths(thisMonth, 1) },
    ...[3, 12].map((months) => ({
      label: t("costs.lastMonths", { months }),
      range: lastMonths(thisMonth, months),
    })),
    {
      label: t("costs.thisYear"),
      range: rangeBetween(`${thisMonth.slice(0, 4)}-01`, thisMonth),
    },
    ...(extent ? [{ label: t("costs.allTime"), range: extent }] : []),
  ];

  function choose(month: string) {
    setChosen(rangeBetween(first ?? month, month));
    setFirst(first ? null : month);
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            onPress={() => onChange(preset.range)}
          />
        ))}
      </View>
      <Stepper
        labels={[t("costs.previousYear"), t("costs.nextYear")]}
        onStep={(direction) => setYear(year + direction)}
      >
        <Text figure variant="strong">
          {year}
        </Text>
      </Stepper>
      <View className="-m-1 flex-row flex-wrap">
        {monthsIn(yearOf(year)).map((month) => {
          const inside = includes(chosen, month);
          return (
            <View key={month} className="w-1/4 p-1">
              <Pressable
                role="checkbox"
                aria-checked={inside}
                aria-label={formatMonth(month)}
                onPress={() => choose(month)}
                className={cn(
                  tint({ tone: inside ? "success" : "neutral" }),
                  "min-h-11 items-center justify-center rounded-sm active:opacity-70",
                )}
              >
                <Text
                  variant="smallLabel"
                  tone={inside ? "success" : "secondary"}
                >
                  {formatMonth(month, "MMM")}
                </Text>
              </Pressable>
            </View>
          );
        })}
      </View>
      <Text variant="meta" className="text-center">
        {t("costs.periodHint")}
      </Text>
      <Button
        label={t("costs.showPeriod", { period: formatRange(chosen) })}
        onPress={() => onChange(chosen)}
      />
    </>
  );
}

/** The pill that names the period, and the sheet that changes it. */
export const PeriodPicker = memo(function PeriodPicker(props: PeriodProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const period = formatRange(props.range);
  return (
    <>
      <Button
        variant="secondary"
        shape="pill"
        className="flex-row-reverse self-center"
        icon={ChevronDown}
        label={period}
        aria-label={t("costs.periodIs", { period })}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t("costs.period")}
        onClose={() => setOpen(false)}
      >
        <Periods
          {...props}
          onChange={async (range) => {
            // Read first, so that the sheet gives way to the new figures in one frame.
            await readAhead(props.vehicleId, range, props.thisMonth);
            setOpen(false);
            props.onChange(range);
          }}
        />
      </Sheet>
    </>
  );
});

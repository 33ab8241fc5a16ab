import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { ROSTER_FIELDS, type RosterField } from "@/core/roster/fields";
import type { Report } from "@/core/roster/routes";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Chips } from "../ui/Choice";
import { Icon } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

/** A form's export may have dozens of columns, which would push the rows out of sight. */
const MOST_AT_FIRST = 8;

interface ColumnChoicesProps {
  columns: Report["columns"];
  disabled: boolean;
  onChange: (index: number, field: RosterField | null) => void;
}

export function ColumnChoices({
  columns,
  disabled,
  onChange,
}: ColumnChoicesProps) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const [changing, setChanging] = useState<number>();
  const labelOf = (field: RosterField | null) =>
    field ? t(`roster.fields.${field}`) : t("roster.unread");

  const used = columns.flatMap((column, index) =>
    column.title || column.example
      ? [
          {
            ...column,
            index,
            title: column.title || t("roster.column", { number: index + 1 }),
          },
        ]
      : [],
  );
  const shown =
    expanded || used.length <= MOST_AT_FIRST
      ? used
      : used.filter(({ field }) => field);
  const open = used.find(({ index }) => index === changing);

  return (
    <Card className="gap-0 px-0 py-1">
      {shown.map(({ index, title, example, field }) => (
        <Pressable
          key={index}
          role="button"
          aria-label={`${title}: ${labelOf(field)}`}
          disabled={disabled}
          onPress={() => setChanging(index)}
          className="min-h-12 flex-row items-center gap-2 px-4 py-1 active:bg-pressed"
        >
          <View className="flex-1">
            <Text variant="smallLabel" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="meta" numberOfLines={1}>
              {example}
            </Text>
          </View>
          <Badge label={labelOf(field)} tone={field ? "success" : "neutral"} />
          <Icon icon={ChevronDown} size={16} color="muted" />
        </Pressable>
      ))}
      {shown.length < used.length && (
        <Button
          variant="ghost"
          shape="pill"
          label={t("roster.moreColumns", { count: used.length - shown.length })}
          onPress={() => setExpanded(true)}
        />
      )}
      {open && (
        <Sheet
          open
          title={t("roster.columnHolds", { title: open.title })}
          onClose={() => setChanging(undefined)}
        >
          <Chips
            label={open.title}
            options={[...ROSTER_FIELDS, null].map((value) => ({
              value,
              label: labelOf(value),
            }))}
            value={open.field}
            onChange={(field) => {
              setChanging(undefined);
              onChange(open.index, field);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}

import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { View } from "react-native";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Chips, type Option } from "../ui/Choice";
import { Icon, type Tone } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export interface ChoiceLine<Value> {
  title: string;
  meta: string;
  /** How it is read now. */
  badge: string;
  tone: Tone;
  question: string;
  hint?: string;
  value: Value;
  options: Option<Value>[];
  onChange: (value: Value) => void;
}

/** Things found in the file, each with how it is read. A tap offers the other readings. */
export function ChoiceLines<Value>({ lines }: { lines: ChoiceLine<Value>[] }) {
  const [openAt, setOpenAt] = useState(-1);
  const open = lines[openAt];
  return (
    <Card className="gap-0 px-0 py-1">
      {lines.map(({ title, meta, badge, tone }, at) => (
        <Touchable
          key={at}
          role="button"
          aria-label={`${title}: ${badge}`}
          accessibilityHint={meta}
          onPress={() => setOpenAt(at)}
          className="min-h-12 flex-row items-center gap-2 px-4 py-1 active:bg-pressed"
        >
          <View className="flex-1">
            <Text variant="smallLabel" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="meta" numberOfLines={1}>
              {meta}
            </Text>
          </View>
          <View className="max-w-[55%]">
            <Badge label={badge} tone={tone} />
          </View>
          <Icon icon={ChevronDown} size={16} color="muted" />
        </Touchable>
      ))}
      {open && (
        <Sheet open title={open.question} onClose={() => setOpenAt(-1)}>
          {open.hint ? <Text tone="secondary">{open.hint}</Text> : null}
          <Chips
            label={open.title}
            options={open.options}
            value={open.value}
            onChange={(value) => {
              setOpenAt(-1);
              open.onChange(value);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}

import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, Text, View } from "react-native";
import { cn } from "@/src/lib/cn";
import { formatDate } from "@/src/lib/format";
import { useScheme } from "@/src/theme/useColors";

export interface DateInputProps {
  label: string;
  mode: "date" | "time";
  /** `YYYY-MM-DD` or `HH:mm`; empty when not set. */
  value: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
}

const toDate = (date?: string) => (date ? dayjs(date).toDate() : undefined);

export function DateInput({
  label,
  mode,
  value,
  onChange,
  min,
  max,
}: DateInputProps) {
  const { t, i18n } = useTranslation();
  const scheme = useScheme();
  const [openedAt] = useState(() => new Date());
  const emit = (picked: Date) =>
    onChange(dayjs(picked).format(mode === "date" ? "YYYY-MM-DD" : "HH:mm"));
  const today = dayjs(openedAt).format("YYYY-MM-DD");
  const limit = min && today < min ? min : max && today > max ? max : undefined;
  const picker = {
    mode,
    value:
      toDate(value && mode === "time" ? `2000-01-01T${value}` : value) ??
      toDate(limit) ??
      openedAt,
    minimumDate: toDate(min),
    maximumDate: toDate(max),
    onValueChange: (_: unknown, picked: Date) => emit(picked),
  };

  // iOS's compact control opens its own calendar, but cannot show an empty value.
  if (Platform.OS === "ios" && value) {
    return (
      <View className="min-h-12 flex-1 items-start justify-center px-1">
        <DateTimePicker
          {...picker}
          accessibilityLabel={label}
          display="compact"
          locale={i18n.language}
          themeVariant={scheme}
        />
      </View>
    );
  }
  const shown = value
    ? mode === "date"
      ? formatDate(value)
      : value
    : t("common.choose");
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      className="min-h-12 flex-1 justify-center px-3.5 active:opacity-60"
      onPress={() =>
        Platform.OS === "ios"
          ? emit(picker.value)
          : DateTimePickerAndroid.open({ ...picker, is24Hour: true })
      }
    >
      <Text
        className={cn("font-normal text-lg", value ? "text-ink" : "text-muted")}
      >
        {shown}
      </Text>
    </Pressable>
  );
}

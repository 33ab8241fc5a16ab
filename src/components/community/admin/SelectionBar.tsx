import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import type { Selection } from "@/src/hooks/communities/useSelection";
import { formatNumber } from "@/src/lib/format";
import { Button } from "../../ui/Button";
import { Toggle } from "../../ui/Choice";
import { Text } from "../../ui/Text";

export function SelectAll({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 pl-3.5">
      <Toggle
        checkbox
        label={t("communities.list.selectAll")}
        value={selection.all}
        disabled={!selection.offersAll}
        onChange={(all) => (all ? selection.selectAll() : selection.clear())}
      />
    </View>
  );
}

/** Under a list, while something in it is ticked. Its children are the buttons. */
export function SelectionBar({
  count,
  onClear,
  scroll,
  children,
}: PropsWithChildren<{
  count: number;
  onClear?: () => void;
  /** One line that scrolls sideways, in place of wrapping. */
  scroll?: boolean;
}>) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-2 border-t border-divider px-4 py-3">
      <View className="grow-[20] basis-64 flex-row items-center">
        <Text role="status" variant="smallLabel">
          {t("communities.list.selected", { n: formatNumber(count) })}
        </Text>
        {onClear && (
          <Button
            variant="ghost"
            shape="pill"
            className="-my-2"
            label={t("communities.list.selectNone")}
            onPress={onClear}
          />
        )}
      </View>
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4 basis-full"
          contentContainerClassName="grow gap-2 px-4"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="max-w-full grow flex-row flex-wrap gap-2">
          {children}
        </View>
      )}
    </View>
  );
}

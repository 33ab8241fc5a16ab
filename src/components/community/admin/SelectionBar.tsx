import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_BULK } from "@/core/communities/actionRoutes";
import type { Selection } from "@/src/hooks/communities/useSelection";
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
        onChange={(all) =>
          all ? void selection.selectAll() : selection.clear()
        }
      />
    </View>
  );
}

/** Under a list, while something in it is ticked. Its children are the buttons. */
export function SelectionBar({
  count,
  children,
}: PropsWithChildren<{ count: number }>) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View className="gap-2 border-t border-hairline px-4 py-3">
      <Text role="status" variant="meta">
        {t("communities.list.selected", { count })}
        {count === MAX_BULK &&
          `. ${t("communities.list.limit", { max: MAX_BULK })}`}
      </Text>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}

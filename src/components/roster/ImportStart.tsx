import Check from "lucide-react-native/icons/check";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_ROSTER_ROWS } from "@/core/roster/fields";
import type { Import } from "@/src/hooks/roster/useImport";
import { formatError, formatNumber } from "@/src/lib/format";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Screen } from "../ui/Screen";
import { EmptyState } from "../ui/States";
import { Text } from "../ui/Text";

export function ImportStart({ flow }: { flow: Import }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("roster.import")}
      footer={
        <Button
          label={t(flow.previewing ? "roster.reading" : "roster.choose")}
          busy={flow.previewing}
          onPress={flow.choose}
        />
      }
    >
      {flow.refusal && (
        <Banner tone="danger" message={formatError(flow.refusal)} />
      )}
      <EmptyState
        icon={FileSpreadsheet}
        tone="success"
        title={t("roster.chooseTitle")}
        hint={t("roster.chooseHint", { rows: formatNumber(MAX_ROSTER_ROWS) })}
      />
      <Card>
        {(["preview", "kept", "consent"] as const).map((promise) => (
          <View key={promise} className="flex-row gap-3">
            <Icon icon={Check} size={18} color="success" />
            <Text className="flex-1">{t(`roster.promises.${promise}`)}</Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}

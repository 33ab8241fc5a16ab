import Check from "lucide-react-native/icons/check";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_ROSTER_ROWS } from "@/core/roster/fields";
import type { Import } from "@/src/hooks/roster/useImport";
import { formatError, formatNumber } from "@/src/lib/format";
import { isTransient } from "@/src/services/api/client";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Screen } from "../ui/Screen";
import { EmptyState } from "../ui/States";
import { Text } from "../ui/Text";

export function ImportStart({ flow }: { flow: Import }) {
  const { t } = useTranslation();
  const { isFetching, refetch } = flow.preview;
  const retry = { label: t("common.retry"), onPress: () => refetch() };
  return (
    <Screen
      title={t("roster.import")}
      footer={
        <Button
          label={t(isFetching ? "roster.reading" : "roster.choose")}
          busy={isFetching}
          onPress={flow.pickFile}
        />
      }
    >
      {flow.refusal && (
        <Banner
          tone="danger"
          message={formatError(flow.refusal)}
          action={isTransient(flow.refusal) ? retry : undefined}
        />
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

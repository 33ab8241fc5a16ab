import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Problem } from "@/core/problems";
import { useAction } from "@/src/hooks/useAction";
import { formatError } from "@/src/lib/format";
import { useUploads } from "@/store/uploads";
import { abandonUpload, retryRefused } from "@/src/services/media/uploads";
import { confirm } from "@/store/feedback";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { Photo } from "./Photo";

/** A card for each photo that the server refused, with the reason and what can be done. */
export function RefusedUploads() {
  const { t } = useTranslation();
  const refused = useUploads((uploads) => uploads.refused);
  const retry = useAction(retryRefused);
  const abandon = useAction(async (url: string) => {
    const sure = await confirm({
      title: t("media.abandonTitle"),
      message: t("media.abandonMessage"),
      confirmLabel: t("media.abandon"),
      destructive: true,
    });
    if (sure) await abandonUpload(url);
  });

  return refused.map(({ url, code, params }) => (
    <Card key={url} className="gap-3">
      <View className="flex-row gap-3">
        <Photo url={url} thumb className="h-11 w-11 rounded-md" />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{t("media.refused")}</Text>
          <Text variant="meta">{formatError(new Problem(code, params))}</Text>
        </View>
      </View>
      <View className="flex-row gap-2.5">
        <Button
          className="flex-1 px-2"
          variant="secondary"
          label={t("media.abandon")}
          onPress={() => abandon.run(url)}
        />
        <Button
          className="flex-1 px-2"
          label={t("common.retry")}
          busy={retry.busy}
          onPress={retry.run}
        />
      </View>
    </Card>
  ));
}

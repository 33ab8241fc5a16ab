import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import { Row } from "@/src/components/ui/Row";
import { useAction } from "@/src/hooks/useAction";
import { currentSession } from "@/store/currentSession";
import { showToast } from "@/store/feedback";

const download = async (session = currentSession()) =>
  (await import("@/src/services/export")).downloadMyData(session);

export function DownloadMyData() {
  const { t } = useTranslation();
  const { run, busy } = useAction(() => download(), {
    onSuccess: (count) =>
      showToast(
        count > 0
          ? { tone: "warning", message: t("sync.export.leftOut", { count }) }
          : { message: t("sync.export.done") },
      ),
  });
  return (
    <Row
      icon={Download}
      title={t("sync.export.title")}
      meta={t(busy ? "sync.export.busy" : "sync.export.hint")}
      onPress={run}
    />
  );
}

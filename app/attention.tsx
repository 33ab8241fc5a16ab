import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { RefusedUploads } from "@/src/components/media/RefusedUploads";
import { RejectionCard } from "@/src/components/sync/RejectionCard";
import { List } from "@/src/components/ui/List";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState } from "@/src/components/ui/States";
import { useRejections } from "@/src/hooks/sync/useAttention";
import { useUploads } from "@/store/uploads";

export default function AttentionScreen() {
  const { t } = useTranslation();
  const query = useRejections();
  const hasPhotos = useUploads(({ refused }) => refused.length > 0);
  return (
    <Screen title={t("sync.title")} subtitle={t("sync.subtitle")} layout="fill">
      <List
        query={query}
        items={query.data}
        keyOf={({ id }) => id}
        renderItem={(rejection) => (
          <RejectionCard key={rejection.id} rejection={rejection} />
        )}
        header={hasPhotos ? <RefusedUploads /> : undefined}
        empty={
          hasPhotos ? null : (
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t("sync.allClear")}
              hint={t("sync.allClearHint")}
            />
          )
        }
      />
    </Screen>
  );
}

import { useTranslation } from "react-i18next";
import {
  dismissRestoreNotice,
  getRestoreNotice,
} from "@/core/operations/routes";
import { Banner } from "@/src/components/ui/Banner";
import { useAction } from "@/src/hooks/useAction";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { formatDateTime } from "@/src/lib/format";
import { api } from "@/src/services/api/client";

/** Tells an admin which instant the server went back to, until they dismiss it. */
export function RestoreNotice({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const input = { params: { id: communityId } };
  const { data } = useServerQuery(getRestoreNotice, input);
  const dismiss = useAction(() => api(dismissRestoreNotice, input), {
    invalidates: [getRestoreNotice.path],
  });
  if (!data?.restoredTo) return null;
  return (
    <Banner
      tone="warning"
      message={t("common.restored", { when: formatDateTime(data.restoredTo) })}
      action={{ label: t("common.understood"), onPress: () => dismiss.run() }}
    />
  );
}

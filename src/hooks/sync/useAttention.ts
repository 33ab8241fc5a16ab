import { useTranslation } from "react-i18next";
import { Problem } from "@/core/problems";
import { ENTITIES } from "@/core/records";
import {
  discardRejected,
  listRejections,
  mergeIntoTwin,
  type Rejection,
} from "@/src/database/attention";
import { transaction } from "@/src/database/client";
import { retryRejected } from "@/src/database/outbox";
import { invalidateEntities } from "@/src/services/queryClient";
import { flush } from "@/src/services/sync";
import { useSyncStatus } from "@/src/services/sync/status";
import { confirm } from "@/store/feedback";
import { useAction } from "../useAction";
import { useLocalQuery } from "../useLocalQuery";

export const useRejections = () =>
  useLocalQuery(["rejections"], ENTITIES, () => listRejections());

export function useResolutions({ id, entity, isEdit }: Rejection) {
  const { t } = useTranslation();
  const loss = entity === "vehicle" ? "discardVehicle" : "discardNew";
  return {
    merge: useAction(async () => {
      const sure = await confirm({
        title: t("sync.mergeTitle"),
        message: t("sync.mergeMessage"),
        confirmLabel: t("sync.mergeConfirm"),
      });
      if (sure) await mergeIntoTwin(id);
    }),
    discard: useAction(async () => {
      const sure = await confirm({
        title: t("sync.discardTitle"),
        message: t(`sync.${isEdit ? "discardEdit" : loss}`),
        confirmLabel: t("common.discard"),
        destructive: true,
      });
      if (sure) await discardRejected(id);
    }),
    retry: useAction(async () => {
      await transaction(retryRejected);
      await flush();
      invalidateEntities([entity]);
      const { failure } = useSyncStatus.getState();
      if (failure) throw new Problem(failure);
    }),
  };
}

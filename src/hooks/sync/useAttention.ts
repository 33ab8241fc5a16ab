import { useTranslation } from "react-i18next";
import { ENTITIES } from "@/core/records";
import {
  discardRejected,
  listRejections,
  mergeIntoTwin,
  type Rejection,
} from "@/src/database/attention";
import { transaction } from "@/src/database/client";
import { retryRejected } from "@/src/database/outbox";
import { deleteRecord } from "@/src/database/records";
import { invalidateEntities } from "@/src/services/queryClient";
import { confirm } from "@/store/feedback";
import { useAction } from "../useAction";
import { useLocalQuery } from "../useLocalQuery";
import { syncNow } from "./useSyncNow";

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
    /** For a change whose loss needs no question. */
    withdraw: useAction(() => discardRejected(id)),
    deleteAnyway: useAction(async () => {
      const sure = await confirm({
        title: `${t("garage.delete.vehicle.label")}?`,
        message: t("garage.delete.vehicle.message"),
        confirmLabel: t("common.delete"),
        destructive: true,
      });
      if (sure) await deleteRecord("vehicle", id);
    }),
    retry: useAction(async () => {
      await transaction(retryRejected);
      await syncNow().finally(() => invalidateEntities([entity]));
    }),
  };
}

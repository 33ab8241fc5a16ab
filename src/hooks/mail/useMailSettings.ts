import { useQueryClient } from "@tanstack/react-query";
import {
  getMailSettings,
  updateMailSettings,
  type MailSettings,
} from "@/core/mail/routes";
import { api } from "@/src/services/api/client";
import { serverKey } from "@/src/services/queryClient";
import { useAction } from "../useAction";
import { useServerQuery } from "../useServerQuery";

export const useMailSettings = () =>
  useServerQuery(getMailSettings, undefined, { offline: true });

export function useChangeMailSettings() {
  const queries = useQueryClient();
  return useAction(
    (body: Partial<MailSettings["kinds"]>) => api(updateMailSettings, { body }),
    {
      onSuccess: (saved) =>
        queries.setQueryData(serverKey(getMailSettings), saved),
    },
  );
}

import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import {
  changeAnnouncement,
  getMailing,
  getMailReach,
} from "@/core/announcements/routes";
import { formatDate, formatNumber } from "@/src/lib/format";
import { api } from "@/src/services/api/client";
import { serverKey } from "@/src/services/queryClient";
import { useAction } from "../useAction";
import { useServerQuery } from "../useServerQuery";

/** How many members a mailed post would reach and when, in words. Undefined where posts are not mailed. */
export function useMailReach(communityId: string): string | undefined {
  const { t } = useTranslation();
  const { data } = useServerQuery(getMailReach, {
    params: { id: communityId },
  });
  if (!data?.available) return undefined;
  const { recipients: count, atOnce, finishesAt } = data;
  const number = formatNumber(count);
  if (count === 0) return t("mail.post.nobody");
  if (!finishesAt) return t("mail.post.reach", { count, number });
  return t("mail.post.reachLater", {
    number,
    atOnce: formatNumber(atOnce),
    day: formatDate(finishesAt),
  });
}

export const useMailPost = (id: string) =>
  useAction(
    () => api(changeAnnouncement, { params: { id }, body: { email: true } }),
    {
      invalidates: ["/announcements"],
    },
  );

/** Follows a post's mail for as long as some of it waits. */
export const useMailing = (id: string) =>
  useQuery({
    queryKey: serverKey(getMailing, { params: { id } }),
    queryFn: () => api(getMailing, { params: { id } }),
    refetchInterval: ({ state }) => (state.data?.waiting ? 3000 : false),
    subscribed: useIsFocused(),
  }).data;

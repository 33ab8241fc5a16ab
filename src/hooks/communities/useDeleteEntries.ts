import { useTranslation } from "react-i18next";
import { deleteEntries, MAX_DELETED_AT_ONCE } from "@/core/communities/routes";
import { dotted, formatNumber } from "@/src/lib/format";
import { api } from "@/src/services/api/client";
import { confirm, showToast } from "@/store/feedback";
import { useCommunityAction } from "./useCommunityAction";

/** Answers with how many were kept, because they have an account. */
async function deleteAll(id: string, all: string[]): Promise<number> {
  let kept = 0;
  for (let start = 0; start < all.length; start += MAX_DELETED_AT_ONCE) {
    const ids = all.slice(start, start + MAX_DELETED_AT_ONCE);
    kept += (await api(deleteEntries, { params: { id }, body: { ids } })).kept;
  }
  return kept;
}

/** Deletes entries that nobody has claimed, after a question. */
export function useDeleteEntries(communityId: string, onDone: () => void) {
  const { t } = useTranslation();
  const say = (key: "title" | "done" | "kept", count: number) =>
    t(`communities.deleteEntries.${key}`, { count, n: formatNumber(count) });
  const { run, busy } = useCommunityAction(
    (ids: string[]) => deleteAll(communityId, ids),
    {
      onSuccess(kept, ids) {
        onDone();
        showToast({
          message: dotted(
            say("done", ids.length - kept),
            kept > 0 && say("kept", kept),
          ),
        });
      },
    },
  );
  async function ask(ids: string[]) {
    const sure = await confirm({
      title: say("title", ids.length),
      message: t("communities.deleteEntries.message"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (sure) run(ids);
  }
  return { ask, busy };
}

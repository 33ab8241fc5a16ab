import { useTranslation } from "react-i18next";
import { undoRequest, type BulkResult } from "@/core/communities/actionRoutes";
import { isUndoable, type HistoryAction } from "@/core/communities/history";
import { api } from "@/src/services/api/client";
import { showMembers } from "@/src/services/communities/cache";
import { showToast } from "@/store/feedback";
import { actionToast } from "./actionToast";
import { useCommunityAction } from "./useCommunityAction";

interface Undoable {
  communityId: string;
  requestId: string;
  /** Only this one of the request's members. */
  membershipId?: string;
}

export function useUndo() {
  const { t } = useTranslation();
  const { run, busy } = useCommunityAction(
    ({ communityId: id, ...body }: Undoable) =>
      api(undoRequest, { params: { id }, body }),
    {
      onSuccess(result) {
        showMembers(result.items);
        showToast(actionToast(t, "undo", result));
      },
    },
  );
  return {
    run,
    busy,
    /** Shows a decision's result, with a button that takes it back. */
    offer(action: HistoryAction, result: BulkResult, request: Undoable) {
      const undoable = result.counts.done > 0 && isUndoable(action);
      showMembers([
        ...result.items,
        ...result.skipped.filter(({ why }) => why !== "unclearMatch"),
      ]);
      showToast({
        ...actionToast(t, action, result),
        action: undoable
          ? { label: t("approvals.undo.one"), run: () => run(request) }
          : undefined,
      });
    },
  };
}

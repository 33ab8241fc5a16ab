import { useTranslation } from "react-i18next";
import type { AdminAction } from "@/core/communities/machine";
import type { Membership } from "@/core/communities/membership";
import type { ActionOptions } from "@/core/communities/actionOptions";
import {
  actOnMembers,
  membershipAction,
} from "@/core/communities/actionRoutes";
import type { Problem } from "@/core/problems";
import { api } from "@/src/services/api/client";
import { showMembers } from "@/src/services/communities/cache";
import { showToast } from "@/store/feedback";
import { useCommunityAction } from "./useCommunityAction";

export interface MemberRequest extends ActionOptions {
  action: AdminAction;
  members: Membership[];
  requestId: string;
}

async function send({ action, members, ...options }: MemberRequest) {
  const [first] = members;
  if (!first) return { items: [], skipped: [] };
  if (members.length > 1)
    return api(actOnMembers, {
      params: { id: first.communityId },
      body: { ...options, action, ids: members.map(({ id }) => id) },
    });
  const after = await api(membershipAction(action), {
    params: { id: first.id },
    body: options,
  });
  return { items: [after], skipped: [] };
}

const NAMES_SHOWN = 3;

/** An admin's action on one member or many, with a toast that says how it went. */
export function useMemberAction({
  onDone,
  onProblem,
}: { onDone?: () => void; onProblem?: (problem: Problem) => boolean } = {}) {
  const { t } = useTranslation();
  return useCommunityAction(send, {
    onProblem,
    onSuccess({ items, skipped }, { action }) {
      showMembers([...items, ...skipped]);
      onDone?.();
      const done = t(`approvals.history.actions.${action}`);
      const count = items.length;
      if (skipped.length > 0) {
        const names = skipped.slice(0, NAMES_SHOWN).map(({ name }) => name);
        if (skipped.length > NAMES_SHOWN) names.push("…");
        const message = t("communities.act.skipped", {
          done,
          count,
          skipped: skipped.length,
          names: names.join(", "),
        });
        return showToast({ tone: "danger", message });
      }
      showToast({
        message:
          count === 1
            ? t("approvals.act.doneOne", { done, name: items[0]?.name })
            : t("communities.act.doneMany", { done, count }),
      });
    },
  });
}

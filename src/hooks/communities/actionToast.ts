import type { TFunction } from "i18next";
import { SKIP_REASONS, type BulkResult } from "@/core/communities/actionRoutes";
import type { HistoryAction } from "@/core/communities/history";
import { counted, numberAndValidity } from "@/src/lib/membershipText";
import type { Toast } from "@/store/feedback";

const NAMES_SHOWN = 3;

/** Says what the server saved, and who was left out and why. */
export function actionToast(
  t: TFunction,
  action: HistoryAction,
  { items, skipped, counts }: BulkResult,
): Toast {
  const done = t(`approvals.history.actions.${action}`);
  const only = counts.done === 1 ? items[0] : undefined;
  const exceptions = SKIP_REASONS.filter((why) => counts[why] > 0).map(
    (why) => {
      const names = skipped
        .filter((member) => member.why === why)
        .slice(0, NAMES_SHOWN)
        .map(({ name }) => name);
      if (counts[why] > names.length) names.push("…");
      return t(`approvals.act.skipped.${why}`, {
        n: counted(counts[why]).n,
        names: names.join(", "),
      });
    },
  );
  const saved = only
    ? numberAndValidity(t, only)
    : counts.repeated > 0 &&
      action !== "undo" &&
      t("approvals.act.repeated", { n: counted(counts.repeated).n });
  return {
    tone: exceptions.length > 0 ? "warning" : "success",
    message: only
      ? t("approvals.act.doneOne", { done, name: only.name })
      : counts.done > 0
        ? t("approvals.act.doneMany", { done, ...counted(counts.done) })
        : t("approvals.act.unchanged"),
    detail: [saved, ...exceptions].filter(Boolean).join("\n"),
  };
}

import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  issueClaimCode,
  type IssuedCode,
  type Unclaimed,
} from "@/core/roster/routes";
import { api } from "@/src/services/api/client";
import { confirm } from "@/store/feedback";
import { useCommunityAction } from "../communities/useCommunityAction";

/** Makes one entry's claim code, asking first if that voids one which is out. */
export function useClaimCode() {
  const { t } = useTranslation();
  const [issued, setIssued] = useState<IssuedCode | null>(null);
  const { run, busy } = useCommunityAction(
    (id: string) => api(issueClaimCode, { params: { id } }),
    {
      onSuccess: (code) => setIssued(code),
    },
  );
  async function issue({
    id,
    codeExpiresAt,
  }: Pick<Unclaimed, "id" | "codeExpiresAt">) {
    const question = {
      title: t("roster.replaceTitle"),
      message: t("roster.replaceMessage"),
      confirmLabel: t("roster.replace"),
    };
    // A second tap would void the code that the first is about to show.
    if (!busy && (!codeExpiresAt || (await confirm(question)))) run(id);
  }
  return { issue, busy, issued, dismiss: () => setIssued(null) };
}

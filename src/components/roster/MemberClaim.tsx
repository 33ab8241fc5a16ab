import KeyRound from "lucide-react-native/icons/key-round";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import type { Membership } from "@/core/communities/membership";
import { canHaveCode, isClaimable } from "@/core/roster/claim";
import { getClaimState, undoClaim, voidClaimCode } from "@/core/roster/routes";
import { useCommunityAction } from "@/src/hooks/communities/useCommunityAction";
import { useClaimCode } from "@/src/hooks/roster/useClaimCode";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { formatDate } from "@/src/lib/format";
import { goBack } from "@/src/lib/navigation";
import { api } from "@/src/services/api/client";
import { confirm, showToast } from "@/store/feedback";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { ClaimCodeSheet } from "./ClaimCodeSheet";

interface Props {
  membership: Membership;
}

/** Makes or voids a code: for an unclaimed entry, or to move a membership to a new account. */
function Code({
  membership,
  codeExpiresAt,
}: Props & { codeExpiresAt: string | null }) {
  const { t } = useTranslation();
  const { id, communityId, userId, email, role } = membership;
  const { issue, busy, issued, dismiss } = useClaimCode();
  const voiding = useCommunityAction<void>(
    () => api(voidClaimCode, { params: { id } }),
    { onSuccess: () => showToast({ message: t("roster.codeVoided") }) },
  );
  async function make() {
    const question = {
      title: t("roster.moveTitle"),
      message:
        `${t("roster.moveMessage", { email })} ${role === "admin" ? t("roster.moveRole") : ""}`.trim(),
      confirmLabel: t("roster.makeCode"),
    };
    if (!userId || codeExpiresAt || (await confirm(question)))
      await issue({ id, codeExpiresAt });
  }
  const firstLabel = userId ? "roster.move" : "roster.makeCode";
  return (
    <>
      {codeExpiresAt && (
        <Text tone="secondary">
          {t("roster.codeUntil", { date: formatDate(codeExpiresAt) })}
        </Text>
      )}
      <Button
        variant="secondary"
        icon={KeyRound}
        busy={busy}
        label={t(codeExpiresAt ? "roster.replaceCode" : firstLabel)}
        onPress={make}
      />
      {codeExpiresAt && (
        <Button
          variant="secondary"
          icon={X}
          busy={voiding.busy}
          label={t("roster.voidCode")}
          onPress={voiding.run}
        />
      )}
      {issued && (
        <ClaimCodeSheet
          communityId={communityId}
          issued={issued}
          moving={!!userId}
          onClose={dismiss}
        />
      )}
    </>
  );
}

function Separate({ membership: { id, email } }: Props) {
  const { t } = useTranslation();
  const undo = useCommunityAction<void>(
    () => api(undoClaim, { params: { id } }),
    {
      onSuccess() {
        showToast({ message: t("roster.undone") });
        // This screen is now the claimer's, who is no longer the member that the admin opened.
        goBack();
      },
    },
  );
  async function ask() {
    const agreed = await confirm({
      title: t("roster.undoTitle"),
      message: t("roster.undoMessage", { email }),
      confirmLabel: t("roster.undo"),
      destructive: true,
    });
    if (agreed) undo.run();
  }
  return (
    <Button
      variant="secondary"
      icon={Undo2}
      busy={undo.busy}
      label={t("roster.undo")}
      onPress={ask}
    />
  );
}

/** For an admin: whose account a membership is on, and the ways to change that. */
export function MemberClaim({ membership }: Props) {
  const { t } = useTranslation();
  const { id, email } = membership;
  const state = useServerQuery(getClaimState, { params: { id } }).data;
  if (!state || !(state.claim || canHaveCode(membership))) return null;
  const { claim, codeExpiresAt } = state;
  const facts = isClaimable(membership)
    ? [t("roster.unclaimed"), email && t("roster.unclaimedByEmail", { email })]
    : [
        claim &&
          t(`roster.claimedBy.${claim.by}`, { date: formatDate(claim.at) }),
        canHaveCode(membership) && t("roster.moveHint"),
      ];
  return (
    <Card>
      <Text tone="secondary">{facts.filter(Boolean).join(" ")}</Text>
      {canHaveCode(membership) && (
        <Code membership={membership} codeExpiresAt={codeExpiresAt} />
      )}
      {claim && <Separate membership={membership} />}
    </Card>
  );
}

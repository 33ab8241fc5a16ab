import KeyRound from "lucide-react-native/icons/key-round";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import type { Membership } from "@/core/communities/membership";
import { isClaimable } from "@/core/roster/claim";
import { getClaimState, undoClaim } from "@/core/roster/routes";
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

function Unclaimed({
  membership: { id, communityId, email },
  codeExpiresAt,
}: Props & { codeExpiresAt: string | null }) {
  const { t } = useTranslation();
  const { issue, busy, issued, dismiss } = useClaimCode();
  const facts = [
    t("roster.unclaimed"),
    email && t("roster.unclaimedByEmail", { email }),
    codeExpiresAt && t("roster.codeUntil", { date: formatDate(codeExpiresAt) }),
  ];
  return (
    <Card>
      <Text tone="secondary">{facts.filter(Boolean).join(" ")}</Text>
      <Button
        variant="secondary"
        icon={KeyRound}
        busy={busy}
        label={t(codeExpiresAt ? "roster.replaceCode" : "roster.makeCode")}
        onPress={() => issue({ id, codeExpiresAt })}
      />
      {issued && (
        <ClaimCodeSheet
          communityId={communityId}
          issued={issued}
          onClose={dismiss}
        />
      )}
    </Card>
  );
}

function Claimed({
  membership: { id, email },
  by,
  at,
}: Props & { by: "email" | "code"; at: string }) {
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
    <Card>
      <Text tone="secondary">
        {t(`roster.claimedBy.${by}`, { date: formatDate(at) })}
      </Text>
      <Button
        variant="secondary"
        icon={Undo2}
        busy={undo.busy}
        label={t("roster.undo")}
        onPress={ask}
      />
    </Card>
  );
}

/** For an admin: an imported entry's claim code, or the undoing of its claim. Nothing for other members. */
export function MemberClaim({ membership }: Props) {
  const state = useServerQuery(getClaimState, {
    params: { id: membership.id },
  }).data;
  if (state && isClaimable(membership))
    return (
      <Unclaimed membership={membership} codeExpiresAt={state.codeExpiresAt} />
    );
  return state?.claim ? (
    <Claimed membership={membership} {...state.claim} />
  ) : null;
}

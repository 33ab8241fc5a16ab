import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isUnclear } from "@/core/communities/matching";
import type { Membership } from "@/core/communities/membership";
import { useMemberAction } from "@/src/hooks/communities/useMemberAction";
import { newId } from "@/src/platform/random";
import { confirm } from "@/store/feedback";
import { Button, type ButtonProps } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { nameAndNumber } from "../words";
import { MatchPanel } from "./MatchPanel";

interface DecisionProps {
  member: Membership;
  onDone?: () => void;
}

/** `run` takes the entry that the applicant is, or null for a new member. */
export function useApprove({ member, onDone }: DecisionProps) {
  const { run, busy } = useMemberAction({ onDone });
  return {
    busy,
    run: (asMembershipId?: string | null) =>
      run({
        action: "approve",
        members: [member],
        asMembershipId,
        requestId: newId(),
      }),
  };
}

/** The entries that an applicant matches, each with the button that gives it to them. */
export function ApplicantMatches({
  readOnly,
  ...props
}: DecisionProps & { readOnly?: boolean }) {
  const { t } = useTranslation();
  const approve = useApprove(props);
  const { communityId, name, matches = [], duplicateOf } = props.member;
  return (
    <>
      {matches.map((match) => (
        <MatchPanel
          key={match.membershipId}
          communityId={communityId}
          match={match}
        >
          {match.available && !readOnly && (
            <Button
              shape="pill"
              icon={Check}
              variant={match.kind === "clear" ? "primary" : "secondary"}
              label={t("approvals.match.approveAs")}
              accessibilityHint={`${name}: ${nameAndNumber(match)}`}
              busy={approve.busy}
              onPress={() => approve.run(match.membershipId)}
            />
          )}
        </MatchPanel>
      ))}
      {duplicateOf && (
        <MatchPanel
          communityId={communityId}
          match={duplicateOf}
          title={t("approvals.match.duplicate")}
        >
          <Text variant="meta">{t("approvals.match.duplicateHint")}</Text>
        </MatchPanel>
      )}
    </>
  );
}

/** Reject and Approve. Beside a match or a stated number, approving means as a new member, and says so. */
export function DecisionButtons({
  onReject,
  shape,
  ...props
}: DecisionProps & Pick<ButtonProps, "shape"> & { onReject: () => void }) {
  const { t } = useTranslation();
  const approve = useApprove(props);
  const { name, matches = [], duplicateOf } = props.member;
  const asNew =
    matches.length > 0 || isUnclear(props.member, { matches, duplicateOf });
  const likely = matches.find(
    ({ kind }) => kind === "clear" || kind === "warning",
  );
  // In a list, each button also names its applicant.
  const labelled = (label: string) => ({
    label,
    "aria-label":
      shape === "pill" ? t("approvals.act.on", { action: label, name }) : label,
  });
  async function approveAsNew() {
    const sure =
      !likely ||
      (await confirm({
        title: t("approvals.match.asNewTitle", { name }),
        message: t("approvals.match.asNewMessage", {
          entry: nameAndNumber(likely),
        }),
        confirmLabel: t("approvals.actions.approve"),
      }));
    if (sure) approve.run(null);
  }
  return (
    <View className="flex-row gap-2">
      <Button
        {...labelled(t("approvals.actions.reject"))}
        variant="secondary"
        shape={shape}
        className="flex-1"
        onPress={onReject}
      />
      <Button
        {...labelled(
          t(asNew ? "approvals.match.asNew" : "approvals.actions.approve"),
        )}
        icon={asNew ? undefined : Check}
        variant={asNew ? "secondary" : "primary"}
        shape={shape}
        className="flex-1"
        busy={approve.busy}
        onPress={asNew ? approveAsNew : () => approve.run()}
      />
    </View>
  );
}

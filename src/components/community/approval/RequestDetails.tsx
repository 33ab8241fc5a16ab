import Merge from "lucide-react-native/icons/merge";
import UserSearch from "lucide-react-native/icons/user-search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listMatches } from "@/core/communities/actionRoutes";
import type { Community } from "@/core/communities/community";
import { isWaiting } from "@/core/communities/machine";
import type { Membership } from "@/core/communities/membership";
import { isAdmitted } from "@/core/communities/status";
import { useMerge } from "@/src/hooks/communities/useMemberAction";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { newId } from "@/src/platform/random";
import { confirm } from "@/store/feedback";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { nameAndNumber } from "../words";
import { ApplicantMatches, useApprove } from "./Decision";
import { EntryPicker } from "./EntryPicker";
import { IfApproved } from "./IfApproved";
import { MatchPanel } from "./MatchPanel";
import { RequestProof } from "./Proof";

/** On a member's page: what came with their request, and the entries on the member list that may be theirs. */
export function RequestDetails({
  community,
  member,
  onApproved,
}: {
  community: Community;
  member: Membership;
  onApproved?: () => void;
}) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const applying = member.status === "pending";
  const enabled = member.userId !== null && (applying || isAdmitted(member));
  const { data } = useServerQuery(
    listMatches,
    { params: { id: member.id } },
    { enabled },
  );
  const found = enabled ? data : undefined;
  const approve = useApprove({ member, onDone: onApproved });
  const merge = useMerge(member);

  async function give(asMembershipId: string, entry: string) {
    const same = await confirm({
      title: t("approvals.match.confirmTitle", { name: member.name, entry }),
      message: t("approvals.match.confirmMessage"),
      confirmLabel: t("approvals.match.confirm"),
    });
    if (!same) return;
    setPicking(false);
    if (applying) approve.run(asMembershipId);
    else merge.run({ asMembershipId, requestId: newId() });
  }

  return (
    <>
      {isWaiting(member) && (!member.matches?.length || !!member.proofUrl) && (
        <Card className="gap-2 p-3">
          <RequestProof community={community} member={member} />
          {!member.matches?.length && (
            <IfApproved community={community} membership={member} />
          )}
        </Card>
      )}
      <ApplicantMatches member={member} onDone={onApproved} />
      {!applying &&
        found?.matches
          .filter(({ available }) => available)
          .map((match) => (
            <MatchPanel
              key={match.membershipId}
              communityId={community.id}
              match={match}
              title={t("approvals.match.twice")}
            >
              <Button
                shape="pill"
                variant="secondary"
                icon={Merge}
                label={t("approvals.match.merge")}
                busy={merge.busy}
                onPress={() => give(match.membershipId, nameAndNumber(match))}
              />
            </MatchPanel>
          ))}
      {found?.canMerge && (
        <Button
          variant="secondary"
          icon={UserSearch}
          label={t("approvals.match.find")}
          busy={approve.busy || merge.busy}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <EntryPicker
          communityId={community.id}
          onPick={(entry) => give(entry.id, nameAndNumber(entry))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

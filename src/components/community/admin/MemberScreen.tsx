import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Community } from "@/core/communities/community";
import {
  can,
  isWaiting,
  takesReason,
  type AdminAction,
} from "@/core/communities/machine";
import type { Membership } from "@/core/communities/membership";
import { listHistory } from "@/core/communities/actionRoutes";
import { isAdmitted } from "@/core/communities/status";
import { useDeleteEntries } from "@/src/hooks/communities/useDeleteEntries";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { useServerPages } from "@/src/hooks/useServerQuery";
import { goBack } from "@/src/lib/navigation";
import { MemberAttendance } from "../../attendance/MemberAttendance";
import { MemberPrintedCard } from "../../card/MemberPrintedCard";
import { ReissueCard } from "../../card/ReissueCard";
import { MemberClaim } from "../../roster/MemberClaim";
import { Button, IconButton } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { StaleNotice, type QueryLike } from "../../ui/States";
import { DecisionButtons } from "../approval/Decision";
import { RequestDetails } from "../approval/RequestDetails";
import { ActionSheet } from "./ActionSheet";
import { HistoryCard } from "./History";
import { Answers, Contact, MemberSummary } from "./MemberFacts";

const RARER = [
  "promote",
  "demote",
  "suspend",
  "remove",
  "ban",
  "unban",
] as const;

function MemberHistory({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const { query, items } = useServerPages(listHistory, {
    params: { id: member.communityId },
    query: { membershipId: member.id },
  });
  if (!items?.length) return null;
  return (
    <Section
      title={t("communities.manage.tabs.history")}
      action={
        query.hasNextPage
          ? { label: t("common.seeAll"), onPress: query.fetchNextPage }
          : undefined
      }
    >
      {items.map((entry) => (
        <HistoryCard key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}

export function MemberScreen({
  community,
  member,
  query,
}: {
  community: Community;
  member: Membership;
  query: QueryLike<Membership>;
}) {
  const { t } = useTranslation();
  const todayIn = useTodayIn();
  const [chosen, choose] = useState<AdminAction>();
  const deletion = useDeleteEntries(community.id, goBack);
  const waiting = isWaiting(member);
  const usual = (["renew", "restore"] as const).find((action) =>
    can(action, member),
  );
  const offer = (action: AdminAction) => ({
    label: t(`approvals.actions.${action}`),
    onPress: () => choose(action),
  });

  return (
    <Screen
      title={t(
        member.status === "pending"
          ? "communities.member.application"
          : "communities.member.title",
      )}
      subtitle={community.name}
      actions={
        <IconButton
          icon={Pencil}
          label={t("communities.member.edit")}
          onPress={() =>
            router.push(`/community/${community.id}/member/${member.id}/edit`)
          }
        />
      }
      footer={
        waiting ? (
          // A decision leads back to the queue, where the next request waits.
          <DecisionButtons
            member={member}
            onReject={() => choose("reject")}
            onDone={goBack}
          />
        ) : (
          usual && <Button {...offer(usual)} />
        )
      }
    >
      <StaleNotice query={query} />
      <MemberSummary member={member} today={todayIn(community)} />
      <RequestDetails
        community={community}
        member={member}
        onApproved={goBack}
      />
      <Contact member={member} />
      <Answers community={community} member={member} />
      <MemberClaim membership={member} />
      <MemberPrintedCard community={community} member={member} />
      <Section title={t("communities.member.actions")}>
        {community.cardEnabled &&
          member.userId !== null &&
          isAdmitted(member) && (
            <ReissueCard
              membershipId={member.id}
              name={
                member.id === community.membership?.id ? undefined : member.name
              }
            />
          )}
        <View className="flex-row flex-wrap gap-2.5">
          {waiting && (
            <Button
              className="grow"
              variant="secondary"
              label={t(
                member.status === "pending"
                  ? "communities.member.approveWith"
                  : "communities.member.approveUntil",
              )}
              onPress={() => choose("approve")}
            />
          )}
          {RARER.filter((action) => can(action, member)).map((action) => (
            <Button
              key={action}
              className="grow basis-2/5"
              variant={takesReason(action) ? "danger" : "secondary"}
              {...offer(action)}
            />
          ))}
          {member.userId === null && (
            <Button
              className="grow basis-2/5"
              variant="danger"
              label={t("communities.deleteEntries.button")}
              busy={deletion.busy}
              onPress={() => deletion.ask([member.id])}
            />
          )}
        </View>
      </Section>
      <MemberAttendance member={member} />
      <MemberHistory member={member} />
      {chosen && (
        <ActionSheet
          community={community}
          intent={{ action: chosen, members: [member] }}
          onClose={() => choose(undefined)}
          onDone={
            chosen === "approve" || chosen === "reject" ? goBack : undefined
          }
        />
      )}
    </Screen>
  );
}

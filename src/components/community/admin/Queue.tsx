import { router } from "expo-router";
import Inbox from "lucide-react-native/icons/inbox";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Community } from "@/core/communities/community";
import { listMembers } from "@/core/communities/routes";
import { useMemberAction } from "@/src/hooks/communities/useMemberAction";
import { useSelection } from "@/src/hooks/communities/useSelection";
import { useServerPages } from "@/src/hooks/useServerQuery";
import { newId } from "@/src/platform/random";
import { Button } from "../../ui/Button";
import { List } from "../../ui/List";
import { EmptyState } from "../../ui/States";
import { ActionSheet, type Intent } from "./ActionSheet";
import { RequestCard } from "./RequestCard";
import { SelectAll, SelectionBar } from "./SelectionBar";

const WAITING = { status: "waiting" } as const;

export function Queue({ community }: { community: Community }) {
  const { t } = useTranslation();
  const { id } = community;
  const pages = useServerPages(listMembers, {
    params: { id },
    query: WAITING,
  });
  const selection = useSelection(pages, { communityId: id, filter: WAITING });
  const [intent, setIntent] = useState<Intent>();
  const approve = useMemberAction({ onDone: selection.clear });
  const { members, count, ticked } = selection;
  // Oldest first, so that numbers follow the order of asking and not of ticking.
  const listed = pages.items?.map((member) => member.id) ?? [];
  const ids = [
    ...new Set([
      ...listed.filter((each) => ticked.has(each)),
      ...selection.ids,
    ]),
  ];
  const many = (action: "approve" | "reject") =>
    t("approvals.act.onMany", {
      action: t(`approvals.actions.${action}`),
      count,
    });

  return (
    <>
      <List
        {...pages}
        live
        keyOf={(entry) => entry.id}
        header={
          (pages.items?.length ?? 0) > 1 && (
            <View className="-mb-2 flex-row">
              <SelectAll selection={selection} />
            </View>
          )
        }
        renderItem={(entry) => (
          <RequestCard
            community={community}
            member={entry}
            ticked={selection.ticked.has(entry.id)}
            selecting={count > 0}
            onTick={() => selection.toggle(entry)}
            onReject={() => setIntent({ action: "reject", members: [entry] })}
          />
        )}
        empty={
          <EmptyState
            icon={Inbox}
            title={t("approvals.queue.emptyTitle")}
            hint={t("approvals.queue.emptyHint")}
            action={{
              label: t("approvals.queue.invite"),
              icon: UserPlus,
              onPress: () => router.push(`/community/${id}/invite`),
            }}
          />
        }
      />
      <SelectionBar count={count}>
        <Button
          className="flex-1"
          variant="secondary"
          label={many("reject")}
          onPress={() => setIntent({ action: "reject", members, ids })}
        />
        <Button
          className="flex-1"
          label={many("approve")}
          busy={approve.busy}
          onPress={() =>
            approve.run({ action: "approve", members, ids, requestId: newId() })
          }
        />
      </SelectionBar>
      {intent && (
        <ActionSheet
          community={community}
          intent={intent}
          onClose={() => setIntent(undefined)}
          onDone={selection.clear}
        />
      )}
    </>
  );
}

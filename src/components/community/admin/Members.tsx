import ListChecks from "lucide-react-native/icons/list-checks";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import type { Community } from "@/core/communities/community";
import { can } from "@/core/communities/machine";
import { MAX_SEARCH } from "@/core/communities/memberList";
import type { Membership } from "@/core/communities/membership";
import { countMembers, listMembers } from "@/core/communities/routes";
import { useSelection } from "@/src/hooks/communities/useSelection";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { useDebounced } from "@/src/hooks/useDebounced";
import { useServerPages, useServerQuery } from "@/src/hooks/useServerQuery";
import { dotted, formatNumber } from "@/src/lib/format";
import { Avatar } from "../../media/Avatar";
import { Button, IconButton } from "../../ui/Button";
import { CheckMark, Chips } from "../../ui/Choice";
import { SearchField } from "../../ui/Field";
import { List } from "../../ui/List";
import { Row } from "../../ui/Row";
import { EmptyState } from "../../ui/States";
import { StatusBadge } from "../StatusBadge";
import { numberAndValidity } from "../words";
import { ActionSheet, type Intent } from "./ActionSheet";
import { openMember } from "./RequestCard";
import { SelectAll, SelectionBar } from "./SelectionBar";

const FILTERS = [
  "current",
  "active",
  "expiring",
  "expired",
  "suspended",
  "admins",
  "unclaimed",
  "former",
  "banned",
] as const;
type Filter = (typeof FILTERS)[number];

const BULK_ACTIONS = ["renew", "suspend", "restore", "remove"] as const;

function FilterChips({
  id,
  value,
  onChange,
}: {
  id: string;
  value: Filter;
  onChange: (filter: Filter) => void;
}) {
  const { t } = useTranslation();
  // A mouse cannot swipe, so on a laptop the chips wrap.
  const narrow = useWindowDimensions().width < 640;
  const { data } = useServerQuery(countMembers, { params: { id } });
  const counts: Partial<Record<Filter, number>> | undefined = data && {
    ...data,
    current: data.active + data.expired + data.suspended,
  };
  const options = FILTERS.map((filter) => {
    const count = counts?.[filter];
    const name = t(`communities.list.filters.${filter}`);
    return {
      value: filter,
      label: dotted(name, !!count && formatNumber(count)),
    };
  });
  return (
    <Chips
      scroll={narrow}
      label={t("communities.list.filter")}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

const MemberRow = memo(function MemberRow({
  entry,
  today,
  ticked,
  onTick,
}: {
  entry: Membership;
  today: string;
  /** Left out unless members are being selected. */
  ticked?: boolean;
  onTick: (entry: Membership) => void;
}) {
  const { t } = useTranslation();
  const row = {
    title: entry.name,
    badge: <StatusBadge quiet membership={entry} today={today} />,
    meta: dotted(numberAndValidity(t, entry), entry.plate),
  };
  if (ticked === undefined)
    return (
      <Row
        {...row}
        leading={<Avatar url={entry.photoUrl} name={entry.name} />}
        trailing={false}
        onPress={() => openMember(entry)}
      />
    );
  return (
    <Pressable
      role="checkbox"
      aria-checked={ticked}
      onPress={() => onTick(entry)}
      className="active:opacity-70"
    >
      <Row {...row} leading={<CheckMark checked={ticked} />} />
    </Pressable>
  );
});

export function Members({ community }: { community: Community }) {
  const { t } = useTranslation();
  const todayIn = useTodayIn();
  const { id } = community;
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState<Filter>("current");
  const [selecting, setSelecting] = useState(false);
  const [intent, setIntent] = useState<Intent>();
  const q = useDebounced(search.trim(), 120);
  const pages = useServerPages(
    listMembers,
    { params: { id }, query: { status, q } },
    { keepPrevious: true },
  );
  const selection = useSelection(pages);
  const today = todayIn(community);
  function select(on: boolean) {
    setSelecting(on);
    selection.clear();
  }

  return (
    <>
      <View className="gap-2.5 px-4 pb-1 pt-2">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField
              label={t("communities.list.search")}
              placeholder={t("communities.list.searchShort")}
              maxLength={MAX_SEARCH}
              value={search}
              onChangeText={setSearch}
            />
          </View>
          <IconButton
            icon={selecting ? X : ListChecks}
            label={t(selecting ? "common.cancel" : "communities.list.select")}
            onPress={() => select(!selecting)}
          />
        </View>
        <FilterChips id={id} value={status} onChange={setStatus} />
      </View>
      <List
        {...pages}
        // Another search or filter starts at the top.
        key={`${status} ${q}`}
        keyOf={(entry) => entry.id}
        header={
          selecting && (
            <View className="-my-2 flex-row">
              <SelectAll selection={selection} />
            </View>
          )
        }
        renderItem={(entry) => (
          <MemberRow
            entry={entry}
            today={today}
            ticked={selecting ? selection.ticked.has(entry.id) : undefined}
            onTick={selection.toggle}
          />
        )}
        empty={
          <EmptyState
            icon={SearchX}
            title={t("communities.list.emptyTitle")}
            hint={t("communities.list.emptyHint")}
          />
        }
      />
      <SelectionBar count={selection.members.length}>
        {BULK_ACTIONS.map((action) => {
          const members = selection.members.filter((entry) =>
            can(action, entry),
          );
          if (members.length === 0) return null;
          return (
            <Button
              key={action}
              shape="pill"
              className="grow"
              variant={action === "renew" ? "primary" : "secondary"}
              label={t("communities.act.onMany", {
                action: t(`communities.actions.${action}`),
                count: members.length,
              })}
              onPress={() => setIntent({ action, members })}
            />
          );
        })}
      </SelectionBar>
      {intent && (
        <ActionSheet
          community={community}
          intent={intent}
          onClose={() => setIntent(undefined)}
          onDone={() => select(false)}
        />
      )}
    </>
  );
}

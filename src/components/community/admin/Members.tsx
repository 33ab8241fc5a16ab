import ListChecks from "lucide-react-native/icons/list-checks";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Community } from "@/core/communities/community";
import {
  MAX_SEARCH,
  type MemberFilter,
  type MemberOrder,
} from "@/core/communities/memberList";
import { listMembers } from "@/core/communities/routes";
import { isProblem } from "@/core/problems";
import { useOfflineRoster } from "@/src/hooks/attendance/useOfflineRoster";
import { useSelection } from "@/src/hooks/communities/useSelection";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { useDebounced } from "@/src/hooks/useDebounced";
import { useServerPages } from "@/src/hooks/useServerQuery";
import { OfflineMembers } from "../../attendance/OfflineMembers";
import { IconButton } from "../../ui/Button";
import { SearchField } from "../../ui/Field";
import { List } from "../../ui/List";
import { EmptyState } from "../../ui/States";
import { BulkActions } from "../members/BulkActions";
import {
  ActiveFieldFilter,
  FieldFilterButton,
  StatusChips,
  type FieldFilter,
  type StatusChip,
} from "../members/MemberFilters";
import { MemberRow } from "../members/MemberRow";
import { columnsOf, MemberTable, TableRow } from "../members/MemberTable";
import { PasteNumbers } from "../members/PasteNumbers";
import { SelectAll } from "./SelectionBar";

export function Members({
  community,
  asTable,
}: {
  community: Community;
  asTable: boolean;
}) {
  const { t } = useTranslation();
  const { id, form } = community;
  const today = useTodayIn()(community);
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState<StatusChip>("current");
  const [byField, setByField] = useState<FieldFilter>();
  const [order, setOrder] = useState<MemberOrder>({ sort: "name" });
  const [ticking, setTicking] = useState(false);
  const q = useDebounced(search.trim(), 120);
  const filter: MemberFilter = {
    // A search under All also finds those who have left or were banned.
    status: q && status === "current" ? undefined : status,
    q,
    field: byField?.field.id,
    value: byField?.value,
  };
  const query = { ...filter, ...order };
  const pages = useServerPages(
    listMembers,
    { params: { id }, query },
    { keepPrevious: true },
  );
  const selection = useSelection(pages, { communityId: id, filter });
  const { ticked, toggle } = selection;
  const selecting = !asTable && (ticking || selection.count > 0);
  function select(on: boolean) {
    setTicking(on);
    selection.clear();
  }
  const columns = useMemo(
    () => columnsOf(t, form.questions, today),
    [t, form.questions, today],
  );
  const { roster } = useOfflineRoster(id);
  // A moment without signal must not take away a selection and its open sheet.
  if (
    roster &&
    selection.count === 0 &&
    isProblem(pages.query.error, "unreachable")
  )
    return (
      <OfflineMembers
        roster={roster}
        query={pages.query}
        initialSearch={search}
      />
    );

  const list = (
    <List
      {...pages}
      // Another search, filter or order starts at the top.
      key={JSON.stringify(query)}
      flush={asTable}
      keyOf={(member) => member.id}
      renderItem={(member) =>
        asTable ? (
          <TableRow
            member={member}
            columns={columns}
            ticked={ticked.has(member.id)}
            onTick={toggle}
          />
        ) : (
          <MemberRow
            member={member}
            today={today}
            ticked={selecting ? ticked.has(member.id) : undefined}
            onTick={toggle}
          />
        )
      }
      empty={
        <EmptyState
          icon={SearchX}
          title={t("communities.list.emptyTitle")}
          hint={t("communities.list.emptyHint")}
        />
      }
    />
  );
  const activeFilter = byField && (
    <ActiveFieldFilter filter={byField} onClear={() => setByField(undefined)} />
  );
  const paste = <PasteNumbers communityId={id} selection={selection} />;

  return (
    <>
      <View className="gap-2.5 px-4 pb-1 pt-2">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField
              label={t("communities.list.search")}
              placeholder={t(
                asTable
                  ? "communities.list.searchLong"
                  : "communities.list.searchShort",
              )}
              maxLength={MAX_SEARCH}
              value={search}
              onChangeText={setSearch}
            />
          </View>
          {asTable && activeFilter}
          <FieldFilterButton
            shape={asTable ? "pill" : "round"}
            community={community}
            filter={byField}
            onChange={setByField}
          />
          {asTable ? (
            paste
          ) : (
            <IconButton
              icon={selecting ? X : ListChecks}
              label={t(selecting ? "common.cancel" : "communities.list.select")}
              onPress={() => select(!selecting)}
            />
          )}
        </View>
        <StatusChips
          communityId={id}
          counted={!byField}
          value={status}
          onChange={setStatus}
        />
        {!asTable && activeFilter}
        {selecting && (
          <View className="flex-row items-center gap-2">
            <SelectAll selection={selection} />
            {paste}
          </View>
        )}
      </View>
      {asTable ? (
        <MemberTable
          columns={columns}
          selection={selection}
          order={order}
          onOrder={setOrder}
        >
          {list}
        </MemberTable>
      ) : (
        list
      )}
      <BulkActions
        community={community}
        selection={selection}
        onDone={() => select(false)}
      />
    </>
  );
}

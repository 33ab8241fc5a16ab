import { router, useLocalSearchParams } from "expo-router";
import Download from "lucide-react-native/icons/download";
import ScanLine from "lucide-react-native/icons/scan-line";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  GROUPS,
  type Group,
  type ListedPerson,
  type Person,
} from "@/core/attendance/list";
import { toPerson } from "@/core/attendance/roster";
import { exportAttendance } from "@/core/attendance/routes";
import { searchRoster } from "@/core/attendance/search";
import { routeUrl } from "@/core/route";
import { useAttendance } from "@/src/hooks/attendance/useAttendance";
import { useOfflineRoster } from "@/src/hooks/attendance/useOfflineRoster";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { useAction } from "@/src/hooks/useAction";
import { formatNumber } from "@/src/lib/format";
import { shareFile } from "@/src/platform/share";
import { download } from "@/src/services/api/download";
import {
  sendCheckIns,
  type Activity,
} from "@/src/services/attendance/checkIns";
import { currentSession } from "@/store/currentSession";
import { showToast } from "@/store/feedback";
import { Button, IconButton } from "../ui/Button";
import { Chips } from "../ui/Choice";
import { SearchField } from "../ui/Field";
import { List } from "../ui/List";
import { Screen } from "../ui/Screen";
import { EmptyState, isRefused } from "../ui/States";
import { OfflineRosterStatus } from "./OfflineRosterStatus";
import { checkInPath } from "./paths";
import { PersonRow } from "./PersonRow";
import { SendingNotice } from "./SendingNotice";
import type { ActivityScreenProps } from "./WithActivity";

const EMPTY = {
  came: "nobody",
  absent: "nobodyAbsent",
  search: "noMatch",
} as const;

/** As many as fit above the keyboard. Drawing more at every letter makes typing lag. */
const FIRST_MATCHES = 4;

type Order = (a: ListedPerson, b: ListedPerson) => number;
const ORDERS: Record<Group, Order> = {
  came: (a, b) => ((a.cameAt ?? "") < (b.cameAt ?? "") ? 1 : -1),
  absent: (a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1),
};

async function shareList({ id, communityId }: Activity, name: string) {
  await sendCheckIns(currentSession(), communityId);
  const path = routeUrl(exportAttendance, { params: { id } });
  await shareFile({
    name: `${name}.csv`,
    type: "text/csv",
    content: await download(currentSession(), path, "text/csv"),
  });
}

export function AttendanceScreen({
  community,
  activity,
  title,
}: ActivityScreenProps) {
  const { t } = useTranslation();
  const { find } = useLocalSearchParams<{ find?: string }>();
  const today = useTodayIn()(community);
  const attendance = useAttendance(activity);
  const { roster } = useOfflineRoster(community.id);
  const [group, setGroup] = useState<Group>("came");
  const [search, setSearch] = useState("");
  const [expandedFor, setExpandedFor] = useState("");
  const share = useAction(() =>
    shareList(activity, `${t("attendance.title")} ${title ?? ""}`),
  );

  const searching = search.trim() !== "";
  const matches = searching && roster ? searchRoster(roster, search) : [];
  const hasMore = matches.length > FIRST_MATCHES && expandedFor !== search;
  const people: Person[] = searching
    ? (hasMore ? matches.slice(0, FIRST_MATCHES) : matches).map(toPerson)
    : attendance.peopleIn(group).sort(ORDERS[group]);
  const empty = EMPTY[searching ? "search" : group];

  async function toggle(person: Person) {
    const cameAt = attendance.find(person.holder)?.cameAt;
    if (!cameAt) return attendance.checkIn(person);
    if (!(await attendance.undo(person))) return;
    showToast({
      message: t("attendance.undone", { name: person.name }),
      action: {
        label: t("attendance.putBack"),
        // A check-in is known by its time, and that one stays undone.
        run: () => attendance.checkIn(person, Date.parse(cameAt) + 1),
      },
    });
  }

  // A list that could not be fetched still takes check-ins, so only a refusal replaces it.
  const { query } = attendance;
  const listQuery =
    query.error && !isRefused(query)
      ? { ...query, data: people, error: null }
      : query;

  return (
    <Screen
      layout="fill"
      title={t("attendance.title")}
      subtitle={title}
      actions={
        <IconButton
          icon={Download}
          label={t("attendance.export")}
          busy={share.busy}
          onPress={share.run}
        />
      }
      footer={
        community.cardEnabled &&
        !searching && (
          <Button
            icon={ScanLine}
            label={t("attendance.scan")}
            onPress={() => router.dismissTo(checkInPath(activity))}
          />
        )
      }
    >
      <View className="px-4 pb-1 pt-2">
        <SearchField
          label={t("attendance.find")}
          autoFocus={!!find}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <List
        refreshable
        query={listQuery}
        items={people}
        keyOf={({ holder }) => holder}
        header={
          !searching && (
            <>
              <Chips
                label={t("attendance.title")}
                value={group}
                onChange={setGroup}
                options={GROUPS.map((value) => ({
                  value,
                  label: `${t(`attendance.${value}`)} (${formatNumber(attendance.counts[value])})`,
                }))}
              />
              <SendingNotice attendance={attendance} />
            </>
          )
        }
        renderItem={(person) => (
          <PersonRow
            person={person}
            listed={attendance.find(person.holder)}
            roster={roster}
            today={today}
            onToggle={() => toggle(person)}
          />
        )}
        footer={
          hasMore ? (
            <Button
              variant="secondary"
              className="mt-2.5"
              label={t("attendance.moreMatches")}
              onPress={() => setExpandedFor(search)}
            />
          ) : undefined
        }
        empty={
          searching && !roster ? (
            <OfflineRosterStatus communityId={community.id} />
          ) : (
            <EmptyState
              icon={Users}
              title={t(`attendance.${empty}`)}
              hint={t(`attendance.${empty}Hint`)}
            />
          )
        }
      />
    </Screen>
  );
}

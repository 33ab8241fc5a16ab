import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Roster } from "@/core/attendance/roster";
import { byName, searchRoster } from "@/core/attendance/search";
import { effectiveStatus } from "@/core/communities/status";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { dotted } from "@/src/lib/format";
import { StatusBadge } from "../community/StatusBadge";
import { Avatar } from "../media/Avatar";
import { SearchField } from "../ui/Field";
import { List } from "../ui/List";
import { Row } from "../ui/Row";
import { EmptyState, type QueryLike } from "../ui/States";

interface Props {
  roster: Roster;
  initialSearch: string;
  /** The server's list, which could not be fetched. */
  query: Pick<QueryLike<unknown>, "error" | "refetch">;
}

/** Stands in for the list of members while there is no signal. */
export function OfflineMembers({
  roster,
  initialSearch,
  query: { error, refetch },
}: Props) {
  const { t } = useTranslation();
  const today = useTodayIn()(roster);
  const [search, setSearch] = useState(initialSearch);
  const members = search.trim()
    ? searchRoster(roster, search)
    : [...roster.members].sort(byName);
  return (
    <>
      <View className="px-4 pb-1 pt-2">
        <SearchField
          label={t("attendance.find")}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <List
        refreshable
        query={{
          data: roster,
          dataUpdatedAt: Date.parse(roster.asOf),
          error,
          refetch,
        }}
        items={members}
        keyOf={({ id }) => id}
        renderItem={(member) => (
          <Row
            title={member.name}
            meta={dotted(member.memberNo, member.plate)}
            leading={<Avatar url={member.portraitUrl} name={member.name} />}
            badge={
              <StatusBadge
                quiet
                today={today}
                membership={{
                  ...member,
                  status: effectiveStatus(member, today),
                }}
              />
            }
            onPress={() =>
              router.push(
                `/community/${member.communityId}/member/${member.id}`,
              )
            }
          />
        )}
        empty={
          <EmptyState
            icon={Users}
            title={t("attendance.noMatch")}
            hint={t("attendance.noMatchHint")}
          />
        }
      />
    </>
  );
}

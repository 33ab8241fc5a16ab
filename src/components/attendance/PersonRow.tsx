import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ListedPerson, Person } from "@/core/attendance/list";
import type { Roster } from "@/core/attendance/roster";
import { effectiveStatus } from "@/core/communities/status";
import { dotted } from "@/src/lib/format";
import { Avatar } from "../media/Avatar";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { CheckMark } from "../ui/Choice";
import { Text } from "../ui/Text";
import { shortTime } from "./shortTime";

interface Props {
  person: Person;
  listed: ListedPerson | undefined;
  roster: Roster | undefined;
  today: string;
  onToggle: () => void;
}

export function PersonRow({
  person: { holder, name, memberNo },
  listed,
  roster,
  today,
  onToggle,
}: Props) {
  const { t } = useTranslation();
  const member = roster?.byKey.get(holder);
  const status = member && effectiveStatus(member, today);
  const cameAt = listed?.cameAt;
  return (
    <Card
      role="checkbox"
      aria-checked={!!cameAt}
      onPress={onToggle}
      className="flex-row items-center p-3"
    >
      <Avatar url={member?.portraitUrl} name={name} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="meta">
          {dotted(
            memberNo,
            cameAt
              ? shortTime(cameAt, today)
              : listed?.going && t("attendance.saidGoing"),
          )}
        </Text>
        {status && status !== "active" && (
          <Badge tone="danger" label={t(`communities.status.${status}`)} />
        )}
      </View>
      <CheckMark checked={!!cameAt} />
    </Card>
  );
}

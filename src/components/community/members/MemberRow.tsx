import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import type { Membership } from "@/core/communities/membership";
import { dotted } from "@/src/lib/format";
import { Avatar } from "../../media/Avatar";
import { CheckMark } from "../../ui/Choice";
import { Row } from "../../ui/Row";
import { openMember } from "../admin/RequestCard";
import { StatusBadge } from "../StatusBadge";
import { numberAndValidity } from "../words";

export const MemberRow = memo(function MemberRow({
  member,
  today,
  ticked,
  onTick,
}: {
  member: Membership;
  today: string;
  /** Left out unless members are being selected. */
  ticked?: boolean;
  onTick: (member: Membership) => void;
}) {
  const { t } = useTranslation();
  const row = {
    title: member.name,
    badge: <StatusBadge quiet membership={member} today={today} />,
    meta: [
      numberAndValidity(t, member),
      dotted(
        member.plate,
        member.userId === null && t("communities.list.filters.unclaimed"),
      ),
    ]
      .filter(Boolean)
      .join("\n"),
  };
  if (ticked === undefined)
    return (
      <Row
        {...row}
        leading={<Avatar url={member.photoUrl} name={member.name} />}
        trailing={false}
        onPress={() => openMember(member)}
      />
    );
  return (
    <Pressable
      role="checkbox"
      aria-checked={ticked}
      onPress={() => onTick(member)}
      className="active:opacity-70"
    >
      <Row {...row} leading={<CheckMark checked={ticked} />} />
    </Pressable>
  );
});

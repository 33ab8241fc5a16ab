import { router } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";
import { listMemberAttendance } from "@/core/attendance/routes";
import type { Membership } from "@/core/communities/membership";
import type { RouteAnswer } from "@/core/route";
import { useServerPages } from "@/src/hooks/useServerQuery";
import { formatDateTime, formatNumber } from "@/src/lib/format";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";

/** For a member's page. Draws nothing for an applicant, or with no signal. */
export function MemberAttendance({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const { query, items } = useServerPages(
    listMemberAttendance,
    { params: { id: member.id } },
    { enabled: member.memberNo !== null },
  );
  const firstPage = query.data?.pages[0] as
    RouteAnswer<typeof listMemberAttendance> | undefined;
  if (!firstPage) return null;
  return (
    <Section
      title={t("attendance.ofMember", { total: formatNumber(firstPage.total) })}
      action={
        query.hasNextPage
          ? { label: t("attendance.more"), onPress: query.fetchNextPage }
          : undefined
      }
    >
      {items?.map(({ announcementId, title, cameAt }) => (
        <Row
          key={announcementId}
          icon={CalendarCheck}
          title={title}
          meta={formatDateTime(cameAt)}
          onPress={() =>
            router.push(
              `/community/${member.communityId}/post/${announcementId}`,
            )
          }
        />
      ))}
    </Section>
  );
}

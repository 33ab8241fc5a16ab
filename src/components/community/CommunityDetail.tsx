import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
import { canApply } from "@/core/communities/machine";
import { hasAccess, isAdmin } from "@/core/communities/status";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { CommunityFeed } from "../announcements/CommunityFeed";
import { RestoreNotice } from "../operations/RestoreNotice";
import { ClaimCodeEntry } from "../roster/ClaimCodeEntry";
import { ClaimOffers } from "../roster/ClaimOffers";
import { Banner } from "../ui/Banner";
import { Button, IconButton } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { StaleNotice, type QueryLike } from "../ui/States";
import { OwnMembership, Profile } from "./About";
import { GettingStarted } from "./GettingStarted";
import { MembershipNotice } from "./MembershipNotice";
import { placeAndSize } from "./words";

export function CommunityDetail({
  community,
  query,
}: {
  community: Community;
  query: QueryLike<Community>;
}) {
  const { t } = useTranslation();
  const todayIn = useTodayIn();
  const { id, name, membership } = community;
  const header = { title: name, subtitle: placeAndSize(t, community) };
  const notice = membership &&
    membership.status !== "withdrawn" &&
    membership.status !== "left" && (
      <MembershipNotice community={community} membership={membership} />
    );

  if (hasAccess(membership, todayIn(community)))
    return (
      <Screen
        {...header}
        layout="fill"
        actions={
          <IconButton
            icon={Info}
            label={t("communities.detail.more")}
            onPress={() => router.push(`/community/${id}/about`)}
          />
        }
      >
        <CommunityFeed
          communityId={id}
          isAdmin={isAdmin(membership)}
          header={
            <>
              {isAdmin(membership) && <RestoreNotice communityId={id} />}
              {notice}
              {isAdmin(membership) && <GettingStarted community={community} />}
            </>
          }
        />
      </Screen>
    );

  const mayJoin = canApply(membership);
  return (
    <Screen
      {...header}
      footer={
        mayJoin && (
          <Button
            label={t(
              notice
                ? "communities.detail.applyAgain"
                : "communities.detail.join",
            )}
            onPress={() => router.push(`/community/${id}/join`)}
          />
        )
      }
    >
      <StaleNotice query={query} />
      {notice}
      <ClaimOffers communityId={id} />
      <Profile community={community} />
      <Banner icon={Lock} message={t("communities.detail.membersOnly")} />
      {(mayJoin || membership?.status === "pending") && <ClaimCodeEntry />}
      <OwnMembership community={community} />
    </Screen>
  );
}

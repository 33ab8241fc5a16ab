import { router, useLocalSearchParams } from "expo-router";
import type { TFunction } from "i18next";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
import type { Membership } from "@/core/communities/membership";
import { isAdmin } from "@/core/communities/status";
import { isProblem } from "@/core/problems";
import { useCommunity } from "@/src/hooks/communities/useCommunity";
import { formatError } from "@/src/lib/format";
import { Screen } from "../ui/Screen";
import { EmptyState, Loaded, type QueryLike } from "../ui/States";

export function Unavailable({ title, hint }: { title: string; hint?: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Lock}
      title={title}
      hint={hint}
      action={{
        label: t("communities.detail.toList"),
        onPress: () => router.dismissTo("/community"),
      }}
    />
  );
}

const endedNotice = (t: TFunction, { status, reason }: Membership) => ({
  title: t(
    status === "banned"
      ? "approvals.notice.banned"
      : "approvals.notice.removed",
  ),
  hint: [
    reason && t("approvals.notice.reason", { reason }),
    status === "removed" && t("approvals.notice.needsInvite"),
  ]
    .filter(Boolean)
    .join("\n\n"),
});

/** Loads the community that the screen's address names, with the loading, error and no-access states. */
export function WithCommunity({
  title,
  adminsOnly,
  children,
}: {
  title: string;
  adminsOnly?: boolean;
  children: (community: Community, query: QueryLike<Community>) => ReactNode;
}) {
  const { t } = useTranslation();
  const query = useCommunity(useLocalSearchParams<{ id: string }>().id);
  const missing = isProblem(query.error, "notFound", "invalid");
  const community = missing ? undefined : query.data;
  if (community?.statusOnly && community.membership)
    return (
      <Screen title={community.name}>
        <Unavailable {...endedNotice(t, community.membership)} />
      </Screen>
    );
  if (community && (!adminsOnly || isAdmin(community.membership)))
    return children(community, query);
  return (
    <Screen title={title}>
      {missing ? (
        <Unavailable
          title={t("communities.detail.missingTitle")}
          hint={t("communities.detail.missingHint")}
        />
      ) : (
        <Loaded query={query}>
          {() => <Unavailable title={formatError("adminsOnly")} />}
        </Loaded>
      )}
    </Screen>
  );
}

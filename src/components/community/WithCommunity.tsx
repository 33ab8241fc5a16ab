import { router, useLocalSearchParams } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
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

/** Hands a screen the community that its address names, and stands in for it until then. */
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

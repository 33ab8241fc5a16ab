import { router, useLocalSearchParams } from "expo-router";
import FileX from "lucide-react-native/icons/file-x";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Announcement } from "@/core/announcements/schemas";
import { isProblem } from "@/core/problems";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState, Loaded, StaleNotice } from "@/src/components/ui/States";
import { usePost } from "@/src/hooks/announcements/useCommunityFeed";

/** Loads the post that the address names, or says why it cannot be shown. */
export function PostLoader({
  children,
}: {
  children: (post: Announcement, notice: ReactNode) => ReactNode;
}) {
  const { t } = useTranslation();
  const { id, postId } = useLocalSearchParams<{ id: string; postId: string }>();
  const query = usePost(id, postId);
  const outsider = isProblem(query.error, "membersOnly");
  // A link cut short in a chat is not a valid id.
  const missing = isProblem(query.error, "notFound", "invalid");
  if (query.data && !outsider && !missing)
    return children(query.data, <StaleNotice query={query} />);

  return (
    <Screen title={t("announcements.announcement")}>
      {outsider ? (
        <EmptyState
          icon={Lock}
          title={t("announcements.membersOnly")}
          hint={t("announcements.membersOnlyHint")}
          action={{
            label: t("announcements.viewCommunity"),
            onPress: () => router.dismissTo(`/community/${id}`),
          }}
        />
      ) : missing ? (
        <EmptyState
          icon={FileX}
          title={t("announcements.missing")}
          hint={t("announcements.missingHint")}
          action={{
            label: t("announcements.toCommunities"),
            onPress: () => router.dismissTo("/community"),
          }}
        />
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Screen>
  );
}

import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Match } from "@/core/communities/matches";
import { cn } from "@/src/lib/cn";
import { dotted } from "@/src/lib/format";
import { Badge } from "../../ui/Badge";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { STATUS_TONES } from "../StatusBadge";
import { numberAndValidity } from "../words";

const TONES = {
  clear: "success",
  doubtful: "warning",
  contested: "warning",
  warning: "danger",
} as const;

/** An entry that may be the same person, and why. Its children are what an admin can do about it. */
export function MatchPanel({
  communityId,
  match,
  title,
  children,
}: PropsWithChildren<{ communityId: string; match: Match; title?: string }>) {
  const { t } = useTranslation();
  const { kind, status, reasons } = match;
  const differing = dotted(
    !reasons.includes("phone") && match.phone,
    !reasons.includes("plate") && match.plate,
  );
  return (
    <View
      className={cn(
        "gap-2.5 rounded-md border bg-input p-3",
        kind === "warning" ? "border-danger/40" : "border-line",
      )}
    >
      <Touchable
        role="button"
        onPress={() =>
          router.push(`/community/${communityId}/member/${match.membershipId}`)
        }
        className="flex-row items-center gap-2 active:opacity-70"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="caption" tone={TONES[kind]}>
            {title ?? t(`approvals.match.kinds.${kind}`)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="label" className="shrink">
              {match.name}
            </Text>
            {status !== "active" && (
              <Badge
                tone={STATUS_TONES[status]}
                label={t(`communities.status.${status}`)}
              />
            )}
          </View>
          {[numberAndValidity(t, match), differing]
            .filter(Boolean)
            .map((line) => (
              <Text key={line} variant="meta">
                {line}
              </Text>
            ))}
          <Text variant="meta" tone="ink">
            {t("approvals.match.same", {
              reasons: reasons
                .map((reason) => t(`approvals.match.reasons.${reason}`))
                .join(", "),
            })}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </Touchable>
      {children}
    </View>
  );
}

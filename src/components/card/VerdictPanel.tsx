import { Image } from "expo-image";
import type { LucideIcon } from "lucide-react-native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldX from "lucide-react-native/icons/shield-x";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Verdict } from "@/core/cards/schemas";
import { VERDICTS } from "@/core/cards/words";
import { currentLanguage } from "@/src/i18n";
import { cn } from "@/src/lib/cn";
import { formatDate, formatDateTime } from "@/src/lib/format";
import { Avatar } from "../media/Avatar";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

const ICONS: Record<Verdict["kind"], LucideIcon> = {
  valid: ShieldCheck,
  validAsOf: CircleCheck,
  expired: CalendarX,
  revoked: ShieldX,
  stale: ClockAlert,
  otherCommunity: Users,
  notACard: CircleX,
  mustSync: CloudOff,
};

// Solid, to be read at arm's length in the sun. The canvas colour contrasts with both in either theme.
const LOOKS = {
  good: { fill: "bg-accent", ink: "onAccent", text: "text-onAccent" },
  doubt: { fill: "bg-warning", ink: "canvas", text: "text-canvas" },
  bad: { fill: "bg-danger", ink: "canvas", text: "text-canvas" },
} as const;

const PHOTO = { width: 88, height: 88, borderRadius: 16 };

function Member({
  verdict,
}: {
  verdict: Extract<Verdict, { member: object }>;
}) {
  const { t } = useTranslation();
  const { name, memberNo, validUntil, photo } = verdict.member;
  return (
    <View className="flex-row items-center gap-3.5">
      {photo ? (
        <Image
          source={{ uri: photo }}
          alt={name}
          accessibilityLabel={name}
          cachePolicy="none"
          style={PHOTO}
        />
      ) : (
        <Avatar square size={56} name={name} />
      )}
      <View className="flex-1">
        <Text variant="subheading">{name}</Text>
        <Text figure variant="strong">
          {memberNo}
        </Text>
        {verdict.kind !== "revoked" && (
          <Text variant="meta">
            {validUntil
              ? `${t("cards.validUntil")} ${formatDate(validUntil)}`
              : t("cards.lifetime")}
          </Text>
        )}
      </View>
    </View>
  );
}

export function VerdictPanel({
  verdict,
  onNext,
}: {
  verdict: Verdict;
  onNext: () => void;
}) {
  const { t } = useTranslation();
  const { tone } = VERDICTS[verdict.kind];
  const words = VERDICTS[verdict.kind][currentLanguage()];
  const { fill, ink, text } = LOOKS[tone];
  return (
    <View className="overflow-hidden rounded-xl border border-line bg-card">
      <View role="alert" className={cn("gap-2 p-4", fill)}>
        <View className="flex-row items-center gap-3">
          <Icon icon={ICONS[verdict.kind]} size={52} color={ink} />
          <View className="flex-1">
            <Text
              variant={words.title.length > 14 ? "heading" : "title"}
              className={text}
            >
              {words.title}
            </Text>
            {verdict.kind === "validAsOf" && (
              <Text figure variant="strong" className={text}>
                {formatDateTime(verdict.asOf)}
              </Text>
            )}
          </View>
        </View>
        <Text variant="smallLabel" className={text}>
          {words.hint}
        </Text>
      </View>
      <View className="gap-3 p-4">
        {"member" in verdict && <Member verdict={verdict} />}
        <Button
          variant="secondary"
          label={t("cards.scan.next")}
          onPress={onNext}
        />
      </View>
    </View>
  );
}

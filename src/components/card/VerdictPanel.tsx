import { Image } from "expo-image";
import type { LucideIcon } from "lucide-react-native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import IdCard from "lucide-react-native/icons/id-card";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldX from "lucide-react-native/icons/shield-x";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import type { Verdict, VerdictMember } from "@/core/cards/schemas";
import { PRINTED_NOTE, wordingOf, type VerdictTone } from "@/core/cards/words";
import { currentLanguage } from "@/src/i18n";
import { cn } from "@/src/lib/cn";
import { formatDate, formatDateTime } from "@/src/lib/format";
import { Avatar } from "../media/Avatar";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { ClockChoice } from "./ClockChoice";
import { detailText } from "./detailText";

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

const PHOTO_SIDE = 96;
const PHOTO = { width: PHOTO_SIDE, height: PHOTO_SIDE, borderRadius: 26 };

function Member({
  member,
  revoked,
  portraitUrl,
}: {
  member: VerdictMember;
  revoked: boolean;
  portraitUrl?: string | null;
}) {
  const { t } = useTranslation();
  const { name, memberNo, validUntil, photo, color, details } = member;
  return (
    <View className="flex-row items-center gap-3.5">
      {/* Keyed, so that the last person's photo never shows while this one loads. */}
      {photo ? (
        <Image
          key={memberNo}
          source={{ uri: photo }}
          alt={name}
          accessibilityLabel={name}
          cachePolicy="none"
          style={PHOTO}
        />
      ) : (
        <Avatar
          key={portraitUrl}
          square
          size={portraitUrl ? PHOTO_SIDE : 56}
          url={portraitUrl}
          name={name}
        />
      )}
      <View className="flex-1">
        <Text variant="subheading">{name}</Text>
        <View className="flex-row items-center gap-2">
          {color && (
            <View
              className="h-3 w-5 rounded-[3px] border border-line"
              style={{ backgroundColor: color }}
            />
          )}
          <Text figure variant="strong" className="shrink">
            {memberNo}
          </Text>
        </View>
        {details?.map(detailText).map(({ label, value }, index) => (
          <Text
            key={index}
            variant="smallLabel"
            numberOfLines={1}
            accessibilityHint={label}
          >
            {value}
          </Text>
        ))}
        {!revoked && (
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

export interface Headline {
  tone: VerdictTone;
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  hint?: string;
}

export function headlineOf(verdict: Verdict): Headline {
  const { tone, [currentLanguage()]: words } = wordingOf(verdict);
  const subtitle =
    verdict.kind === "validAsOf" ? formatDateTime(verdict.asOf) : undefined;
  return { ...words, tone, subtitle, icon: ICONS[verdict.kind] };
}

interface Props {
  verdict: Verdict;
  /** In place of the verdict's own. */
  headline?: Headline;
  /** From an admin's offline roster. */
  portraitUrl?: string | null;
  /** Beside Next. */
  action?: { label: string; onPress: () => void };
  onNext: () => void;
}

export function VerdictPanel({
  verdict,
  headline,
  portraitUrl,
  action,
  onNext,
}: Props) {
  const { t } = useTranslation();
  const { tone, icon, title, subtitle, hint } = headline ?? headlineOf(verdict);
  const { fill, ink, text } = LOOKS[tone];
  const { member, printed, kind } = verdict;
  const revoked = kind === "revoked";
  return (
    <View className="shrink overflow-hidden rounded-xl border border-line bg-card">
      <View role="alert" className={cn("gap-2 px-4 py-3", fill)}>
        <View className="flex-row items-center gap-3">
          <Icon icon={icon} size={48} color={ink} />
          <View className="flex-1">
            <Text
              variant={title.length > 14 ? "heading" : "title"}
              className={text}
            >
              {title}
            </Text>
            {subtitle && (
              <Text figure variant="label" className={text}>
                {subtitle}
              </Text>
            )}
          </View>
        </View>
        {hint && (
          <Text variant="smallLabel" className={text}>
            {hint}
          </Text>
        )}
      </View>
      <ScrollView>
        <View className="gap-3 p-4">
          {member && printed && !revoked && (
            <Banner
              tone="warning"
              icon={IdCard}
              message={PRINTED_NOTE[currentLanguage()]}
            />
          )}
          {member && (
            <Member
              member={member}
              revoked={revoked}
              portraitUrl={revoked ? null : portraitUrl}
            />
          )}
          {kind === "stale" && <ClockChoice />}
          <View className="flex-row flex-wrap gap-2.5">
            {action && (
              <Button className="grow" variant="secondary" {...action} />
            )}
            <Button
              className="grow"
              variant="secondary"
              label={t("cards.scan.next")}
              onPress={onNext}
            />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

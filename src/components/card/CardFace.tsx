import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Card } from "@/core/cards/schemas";
import { STANDARD_COLORS } from "@/core/cards/standardColors";
import { cn } from "@/src/lib/cn";
import { formatDate } from "@/src/lib/format";
import { Avatar } from "../media/Avatar";
import { Text } from "../ui/Text";
import { detailText } from "./detailText";
import { Dial } from "./Dial";

/** Past this many letters, a name or number steps down a size to stay whole. */
const LONG_NAME = 26;
const LONG_NUMBER = 10;

/** Who the card belongs to. It looks the same in both themes, as a printed card would. */
export function CardFace({
  card,
}: {
  card: Omit<
    Card,
    "membershipId" | "utcOffsetHours" | "credential" | "checkUrl"
  >;
}) {
  const { t } = useTranslation();
  const { community, name, memberNo, validUntil, details } = card;
  const colors = card.colors ?? STANDARD_COLORS;
  const text = { color: colors.text };
  const quietText = { color: colors.quietText };
  return (
    <View
      className="gap-3.5 overflow-hidden px-5 pb-5 pt-4"
      style={{ backgroundColor: colors.background }}
    >
      {/* A glow would lower the contrast on a colour that has none to spare. */}
      <Dial accent={colors.accent} glowOpacity={card.colors ? 0 : 0.5} />
      <View className="flex-row items-center gap-2.5">
        <Avatar
          square
          size={36}
          url={community.logoUrl}
          name={community.name}
          className="border-paper/20"
        />
        <Text variant="strong" className="flex-1" style={text}>
          {community.name}
        </Text>
      </View>
      <View className="flex-row items-center gap-3.5">
        <View
          className="rounded-full border-2"
          style={{ borderColor: colors.accent }}
        >
          <Avatar
            size={68}
            url={card.photoUrl}
            name={name}
            className="border-0"
          />
        </View>
        <View className="flex-1">
          <Text variant="caption" style={{ color: colors.accent }}>
            {t(`cards.${card.role}`)}
          </Text>
          <Text
            variant={name.length > LONG_NAME ? "strong" : "heading"}
            style={text}
          >
            {name}
          </Text>
        </View>
      </View>
      {details && (
        <View className="flex-row justify-between gap-4">
          {details.map(detailText).map(({ label, value }, index) => (
            <View
              key={index}
              className={cn("shrink", index > 0 && "items-end")}
            >
              <Text variant="caption" numberOfLines={1} style={quietText}>
                {label}
              </Text>
              <Text variant="label" numberOfLines={1} style={text}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <View className="max-w-full items-start gap-1">
          <Text variant="caption" style={quietText}>
            {t("cards.memberNo")}
          </Text>
          {/* Drawn as a number plate. */}
          <View className="max-w-full rounded-sm bg-paper p-0.5">
            <View className="rounded-[6px] border border-print px-2.5 py-0.5">
              <Text
                figure
                variant={memberNo.length > LONG_NUMBER ? "label" : "subheading"}
                className={cn(
                  "font-bold text-print",
                  memberNo.length <= LONG_NUMBER && "tracking-widest",
                )}
              >
                {memberNo}
              </Text>
            </View>
          </View>
        </View>
        <View className="items-end gap-1">
          <Text variant="caption" style={quietText}>
            {t("cards.validUntil")}
          </Text>
          <Text figure variant="strong" className="py-1.5" style={text}>
            {validUntil ? formatDate(validUntil) : t("cards.lifetime")}
          </Text>
        </View>
      </View>
    </View>
  );
}

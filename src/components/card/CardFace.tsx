import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Card } from "@/core/cards/schemas";
import { cn } from "@/src/lib/cn";
import { formatDate } from "@/src/lib/format";
import { Avatar } from "../media/Avatar";
import { Text } from "../ui/Text";
import { Dial } from "./Dial";

/** Past this many letters, a name or number steps down a size to stay whole. */
const LONG_NAME = 26;
const LONG_NUMBER = 10;

/** Who the card belongs to. It looks the same in both themes, as a printed card would. */
export function CardFace({ card }: { card: Card }) {
  const { t } = useTranslation();
  const { community, name, memberNo, validUntil } = card;
  return (
    <View className="gap-3.5 overflow-hidden bg-onAccent px-5 pb-5 pt-4">
      <Dial />
      <View className="flex-row items-center gap-2.5">
        <Avatar
          square
          size={36}
          url={community.logoUrl}
          name={community.name}
          className="border-paper/20"
        />
        <Text variant="strong" className="flex-1 text-paper">
          {community.name}
        </Text>
      </View>
      <View className="flex-row items-center gap-3.5">
        <Avatar
          size={72}
          url={card.photoUrl}
          name={name}
          className="border-2 border-accent"
        />
        <View className="flex-1">
          <Text variant="caption" className="text-accent">
            {t(`cards.${card.role}`)}
          </Text>
          <Text
            variant={name.length > LONG_NAME ? "strong" : "heading"}
            className="text-paper"
          >
            {name}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <View className="max-w-full items-start gap-1">
          <Text variant="caption" className="text-paper/70">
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
        <View className="gap-1">
          <Text variant="caption" className="text-paper/70">
            {t("cards.validUntil")}
          </Text>
          <Text figure variant="strong" className="py-1.5 text-paper">
            {validUntil ? formatDate(validUntil) : t("cards.lifetime")}
          </Text>
        </View>
      </View>
    </View>
  );
}

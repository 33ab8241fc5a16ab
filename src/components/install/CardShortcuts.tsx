import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { hasExpired } from "@/core/cards/validity";
import { useSavedCards } from "@/src/hooks/cards/useSavedCards";
import { useMinute } from "@/src/hooks/useFromClock";
import { Row } from "../ui/Row";

/** One tap to each valid card on this device. Draws nothing if there is none. */
export function CardShortcuts({ className = "" }: { className?: string }) {
  const { t } = useTranslation();
  const minute = useMinute();
  const saved = useSavedCards();
  const cards = saved?.cards.filter((card) => !hasExpired(card, minute));
  if (!cards?.length) return null;
  return (
    <View className={`gap-2.5 ${className}`}>
      {cards.map(({ community, memberNo }) => (
        <Row
          key={community.id}
          icon={QrCode}
          tone="success"
          title={community.name}
          meta={t("install.cardShortcut", { memberNo })}
          onPress={() => router.push(`/card/${community.id}`)}
        />
      ))}
    </View>
  );
}

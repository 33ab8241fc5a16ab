import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { hasExpired } from "@/core/cards/validity";
import { useSavedCards } from "@/src/hooks/cards/useSavedCards";
import { useMinute } from "@/src/hooks/useFromClock";
import { Avatar } from "../media/Avatar";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";

/** The way to the cards on this device while the session has lapsed. */
export function CachedCards() {
  const { t } = useTranslation();
  const minute = useMinute();
  const cards = useSavedCards()?.cards.filter(
    (card) => !hasExpired(card, minute),
  );
  if (!cards?.length) return null;
  return (
    <Section title={t("cards.kept")}>
      {cards.map(({ community, memberNo }) => (
        <Row
          key={community.id}
          title={community.name}
          meta={`${t("cards.memberNo")} ${memberNo}`}
          leading={
            <Avatar square url={community.logoUrl} name={community.name} />
          }
          onPress={() => router.push(`/card/${community.id}`)}
        />
      ))}
    </Section>
  );
}

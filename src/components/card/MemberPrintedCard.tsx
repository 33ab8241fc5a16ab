import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getPrintedCard, voidPrintedCard } from "@/core/cards/routes";
import { acceptsPrinted, mayHavePrintedCard } from "@/core/cards/validity";
import type { Community } from "@/core/communities/community";
import type { Membership } from "@/core/communities/membership";
import { useAction } from "@/src/hooks/useAction";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { formatDate } from "@/src/lib/format";
import { api } from "@/src/services/api/client";
import { confirm, showToast } from "@/store/feedback";
import { Button } from "../ui/Button";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { PrintCardsButton, PRINTING_PATHS } from "./PrintCardsButton";

/** For a member's page. Draws nothing where there is no card to print. */
export function MemberPrintedCard({
  community,
  member,
}: {
  community: Community;
  member: Membership;
}) {
  const { t } = useTranslation();
  const params = { id: member.id };
  const enabled = acceptsPrinted(community) && mayHavePrintedCard(member);
  const { data } = useServerQuery(getPrintedCard, { params }, { enabled });
  const voiding = useAction(() => api(voidPrintedCard, { params }), {
    invalidates: PRINTING_PATHS,
    onSuccess: () =>
      showToast({ tone: "success", message: t("cards.print.voided") }),
  });
  async function askToVoid() {
    const agreed = await confirm({
      title: t("cards.print.voidQuestion"),
      message: t("cards.print.voidMessage", { name: member.name }),
      confirmLabel: t("cards.print.voidConfirm"),
      destructive: true,
    });
    if (agreed) voiding.run();
  }
  if (!enabled) return null;
  return (
    <Section title={t("cards.print.title")}>
      {data && (
        <Text variant="meta">
          {data.printedAt
            ? t("cards.print.printedAt", { date: formatDate(data.printedAt) })
            : data.voidedAt
              ? t("cards.print.voidedAt", { date: formatDate(data.voidedAt) })
              : t("cards.print.none")}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <PrintCardsButton
          className="grow"
          community={community}
          ids={[member.id]}
          members={[member]}
        />
        {/* Also with no card on record, which a restored backup may have lost. */}
        <Button
          className="grow"
          variant="secondary"
          label={t("cards.print.void")}
          busy={voiding.busy}
          onPress={askToVoid}
        />
      </View>
    </Section>
  );
}

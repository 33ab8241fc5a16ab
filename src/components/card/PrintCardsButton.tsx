import Printer from "lucide-react-native/icons/printer";
import { useTranslation } from "react-i18next";
import { MAX_PRINTED_CARDS, printCards } from "@/core/cards/routes";
import { acceptsPrinted, mayHavePrintedCard } from "@/core/cards/validity";
import type { Community } from "@/core/communities/community";
import type { Membership } from "@/core/communities/membership";
import { MINUTE_MS } from "@/core/dates";
import { routeUrl } from "@/core/route";
import { useAction } from "@/src/hooks/useAction";
import { currentLanguage } from "@/src/i18n";
import { shareFile } from "@/src/platform/share";
import { download } from "@/src/services/api/download";
import { currentSession } from "@/store/currentSession";
import { showToast } from "@/store/feedback";
import { Button, type ButtonProps } from "../ui/Button";

export const PRINTING_PATHS = [
  "/memberships/:id/printed-card",
  "/communities/:id/history",
];

/** A selection that is too large for one request makes several files. */
async function sharePdfs(id: string, ids: string[], title: string) {
  const path = routeUrl(printCards, { params: { id } });
  const type = "application/pdf";
  for (let start = 0; start < ids.length; start += MAX_PRINTED_CARDS) {
    const membershipIds = ids.slice(start, start + MAX_PRINTED_CARDS);
    const content = await download(currentSession(), path, type, {
      method: printCards.method,
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ membershipIds, language: currentLanguage() }),
      timeoutMs: 2 * MINUTE_MS,
    });
    const range =
      ids.length > MAX_PRINTED_CARDS
        ? ` ${start + 1}-${start + membershipIds.length}`
        : "";
    await shareFile({ name: `${title}${range}.pdf`, type, content });
  }
}

interface Props extends Pick<ButtonProps, "className" | "shape"> {
  community: Community;
  ids: string[];
  /** Those of them who are loaded. Former members among these are passed over. */
  members: Pick<Membership, "id" | "name" | "status">[];
}

/** Draws nothing where the club has not turned printed cards on. */
export function PrintCardsButton({ community, ids, members, ...look }: Props) {
  const { t } = useTranslation();
  const [only] = ids.length === 1 ? members : [];
  const print = useAction(
    (ids: string[]) =>
      sharePdfs(
        community.id,
        ids,
        `${t("cards.print.file")} ${(only ?? community).name}`,
      ),
    {
      invalidates: PRINTING_PATHS,
      onSuccess: () =>
        showToast({ tone: "success", message: t("cards.print.ready") }),
    },
  );
  function printCurrentMembers() {
    const current = new Set(ids);
    for (const member of members)
      if (!mayHavePrintedCard(member)) current.delete(member.id);
    if (current.size > 0) print.run([...current]);
    else showToast({ message: t("cards.print.nobody") });
  }
  if (!acceptsPrinted(community)) return null;
  return (
    <Button
      variant="secondary"
      icon={Printer}
      label={t(only ? "cards.print.one" : "cards.print.many")}
      busy={print.busy}
      onPress={printCurrentMembers}
      {...look}
    />
  );
}

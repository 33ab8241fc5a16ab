import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { reissueCard } from "@/core/cards/routes";
import { useAction } from "@/src/hooks/useAction";
import { api } from "@/src/services/api/client";
import { confirm, showToast } from "@/store/feedback";
import { Button } from "../ui/Button";

interface Props {
  membershipId: string;
  /** The member's name, when an admin reissues someone else's card. */
  name?: string;
}

export function ReissueCard({ membershipId, name }: Props) {
  const { t } = useTranslation();
  const reissue = useAction(
    () => api(reissueCard, { params: { id: membershipId } }),
    {
      invalidates: ["/cards", "/communities/:id/history"],
      onSuccess: () =>
        showToast({ tone: "success", message: t("cards.reissue.done") }),
    },
  );
  async function ask() {
    const agreed = await confirm({
      title: t("cards.reissue.question"),
      message: name
        ? t("cards.reissue.message", { name })
        : t("cards.reissue.ownMessage"),
      confirmLabel: t("cards.reissue.confirm"),
      destructive: true,
    });
    if (agreed) reissue.run();
  }
  const label = t(name ? "cards.reissue.action" : "cards.reissue.ownAction");
  return (
    <Button
      variant="secondary"
      icon={RefreshCw}
      label={label}
      busy={reissue.busy}
      onPress={ask}
    />
  );
}

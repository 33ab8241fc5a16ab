import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getClaimProgress } from "@/core/roster/routes";
import { useCommunityAction } from "@/src/hooks/communities/useCommunityAction";
import { useCommunity } from "@/src/hooks/communities/useCommunity";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { newId } from "@/src/platform/random";
import { shareCodeSheet } from "@/src/services/roster/codeSheet";
import { confirm } from "@/store/feedback";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { counted } from "../community/words";

export function BulkCodes({ communityId: id }: { communityId: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const name = useCommunity(id).data?.name ?? "";
  const progress = useServerQuery(getClaimProgress, { params: { id } }).data;
  const { run, busy } = useCommunityAction(
    (body: { replace: boolean; requestId: string }) =>
      shareCodeSheet({ params: { id }, body }, name),
    { onSuccess: () => setOpen(false) },
  );
  if (!progress?.unclaimed) return null;
  const { unclaimed, withoutCode } = progress;

  async function replaceAll() {
    const agreed = await confirm({
      title: t("roster.replaceAllTitle"),
      message: t("roster.replaceAllMessage"),
      confirmLabel: t("roster.replace"),
      destructive: true,
    });
    if (agreed) run({ replace: true, requestId: newId() });
  }

  return (
    <>
      <Button
        shape="pill"
        variant="secondary"
        icon={Download}
        label={t("roster.inBulk")}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t("roster.inBulk")}
        onClose={() => setOpen(false)}
      >
        <Text tone="secondary">{t("roster.bulkHint")}</Text>
        {withoutCode > 0 && (
          <Button
            busy={busy}
            label={t("roster.bulkNew", counted(withoutCode))}
            onPress={() => run({ replace: false, requestId: newId() })}
          />
        )}
        {withoutCode < unclaimed && (
          <Button
            variant="secondary"
            disabled={busy}
            label={t("roster.bulkReplace", counted(unclaimed))}
            onPress={replaceAll}
          />
        )}
      </Sheet>
    </>
  );
}

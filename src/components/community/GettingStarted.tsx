import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Link from "lucide-react-native/icons/link";
import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
import { countMembers } from "@/core/communities/routes";
import { daysBetween } from "@/core/dates";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { formatNumber } from "@/src/lib/format";
import { Card } from "../ui/Card";
import { ProgressBar } from "../ui/ProgressBar";
import { Row } from "../ui/Row";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

/** Some members never join, so the progress does not stay for ever. */
const MOVING_IN_DAYS = 60;

/** Leads the admin of a new club through the import and the invite link, then shows how many have joined. */
export function GettingStarted({ community }: { community: Community }) {
  const { t } = useTranslation();
  const { id, createdAt, memberCount, waitingCount } = community;
  const age = daysBetween(createdAt.slice(0, 10), useTodayIn()(community));
  const isNew = age <= MOVING_IN_DAYS || memberCount <= 1;
  const { data: counts } = useServerQuery(
    countMembers,
    { params: { id } },
    { enabled: isNew },
  );
  if (!isNew || (!counts && memberCount > 1)) return null;
  const total = counts ? counts.active + counts.expired + counts.suspended : 1;
  const joined = total - (counts?.unclaimed ?? 0);
  const open = (page: string) => () => router.push(`/community/${id}/${page}`);

  const label = t("communities.gettingStarted.joined", {
    joined: formatNumber(joined),
    total: formatNumber(total),
  });
  const imported = joined < total;
  const progress = imported && (
    <Card className="gap-2 p-3" onPress={open("admin?tab=members")}>
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} fraction={joined / total} />
    </Card>
  );
  if (joined > 1 || (imported && waitingCount > 0)) return progress;
  return (
    <Section title={t("communities.gettingStarted.title")}>
      <Row
        icon={imported ? Check : FileSpreadsheet}
        tone={imported ? "success" : "neutral"}
        title={t("communities.gettingStarted.import")}
        meta={imported ? null : t("communities.gettingStarted.importHint")}
        onPress={open("import")}
      />
      <Row
        icon={Link}
        title={t("communities.gettingStarted.share")}
        meta={t("communities.gettingStarted.shareHint")}
        onPress={open("invite")}
      />
      {progress}
    </Section>
  );
}

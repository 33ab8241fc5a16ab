import { useLocalSearchParams } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { listUnclaimed } from "@/core/roster/routes";
import { BulkCodes } from "@/src/components/roster/BulkCodes";
import { ClaimCodeSheet } from "@/src/components/roster/ClaimCodeSheet";
import { Badge } from "@/src/components/ui/Badge";
import { SearchField } from "@/src/components/ui/Field";
import { Icon } from "@/src/components/ui/Icon";
import { List } from "@/src/components/ui/List";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState } from "@/src/components/ui/States";
import { useClaimCode } from "@/src/hooks/roster/useClaimCode";
import { useDebounced } from "@/src/hooks/useDebounced";
import { useServerPages } from "@/src/hooks/useServerQuery";
import { dotted } from "@/src/lib/format";

export default function ClaimCodes() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim());
  const pages = useServerPages(
    listUnclaimed,
    { params: { id }, query: { q } },
    { keepPrevious: true },
  );
  const { issue, issued, dismiss } = useClaimCode();
  return (
    <Screen
      layout="fill"
      title={t("roster.codes")}
      actions={<BulkCodes communityId={id} />}
    >
      <List
        {...pages}
        keyOf={(entry) => entry.id}
        header={
          <SearchField
            label={t("roster.search")}
            maxLength={100}
            value={search}
            onChangeText={setSearch}
          />
        }
        renderItem={(entry) => (
          <Row
            title={entry.name}
            meta={dotted(entry.memberNo, entry.phone, entry.email)}
            badge={
              entry.codeExpiresAt ? (
                <Badge tone="success" label={t("roster.codeOut")} />
              ) : null
            }
            trailing={<Icon icon={Send} size={18} color="secondary" />}
            onPress={() => issue(entry)}
          />
        )}
        empty={
          <EmptyState
            icon={KeyRound}
            title={t(q ? "roster.noMatch" : "roster.allClaimed")}
            hint={t("roster.allClaimedHint")}
          />
        }
      />
      {issued && (
        <ClaimCodeSheet communityId={id} issued={issued} onClose={dismiss} />
      )}
    </Screen>
  );
}

import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Membership } from "@/core/communities/membership";
import { MAX_SEARCH } from "@/core/communities/memberList";
import { listMembers } from "@/core/communities/routes";
import { useDebounced } from "@/src/hooks/useDebounced";
import { useServerPages } from "@/src/hooks/useServerQuery";
import { dotted } from "@/src/lib/format";
import { SearchField } from "../../ui/Field";
import { List } from "../../ui/List";
import { Row } from "../../ui/Row";
import { Sheet } from "../../ui/Sheet";
import { EmptyState } from "../../ui/States";
import { numberAndValidity } from "../words";

/** Searches the entries that have no account. */
export function EntryPicker({
  communityId: id,
  onPick,
  onClose,
}: {
  communityId: string;
  onPick: (entry: Membership) => unknown;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim(), 120);
  const pages = useServerPages(
    listMembers,
    { params: { id }, query: { status: "unclaimed", q } },
    { keepPrevious: true },
  );
  return (
    <Sheet open tall title={t("approvals.match.search")} onClose={onClose}>
      <View className="px-4 pb-1">
        <SearchField
          label={t("communities.list.search")}
          maxLength={MAX_SEARCH}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <List
        {...pages}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => (
          <Row
            className="bg-input"
            title={entry.name}
            meta={dotted(numberAndValidity(t, entry), entry.phone, entry.plate)}
            onPress={() => onPick(entry)}
          />
        )}
        empty={
          <EmptyState icon={SearchX} title={t("approvals.match.noneTitle")} />
        }
      />
    </Sheet>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
import { can } from "@/core/communities/machine";
import type { Membership } from "@/core/communities/membership";
import { useDeleteEntries } from "@/src/hooks/communities/useDeleteEntries";
import type { Selection } from "@/src/hooks/communities/useSelection";
import { PrintCardsButton } from "../../card/PrintCardsButton";
import { Button } from "../../ui/Button";
import { ActionSheet, type Intent } from "../admin/ActionSheet";
import { SelectionBar } from "../admin/SelectionBar";
import { useNarrow } from "./useNarrow";

const ACTIONS = ["renew", "suspend", "restore", "remove"] as const;

/** The bar of what can be done to the selected members. */
export function BulkActions({
  community,
  selection,
  onDone,
}: {
  community: Community;
  selection: Selection;
  onDone: () => void;
}) {
  const { t } = useTranslation();
  const [intent, setIntent] = useState<Intent>();
  const narrow = useNarrow();
  const deletion = useDeleteEntries(community.id, onDone);

  /** The selection less those who are known to fail the test. The server judges the rest. */
  function narrowed(name: string, test: (member: Membership) => boolean) {
    const members = selection.members.filter(test);
    const failing = new Set(
      selection.members.filter((each) => !test(each)).map(({ id }) => id),
    );
    const ids = selection.ids.filter((id) => !failing.has(id));
    const label =
      ids.length === members.length
        ? t("approvals.act.onMany", { action: name, count: ids.length })
        : name;
    return { members, ids, label };
  }
  const unclaimed = narrowed(t("common.delete"), ({ userId }) => !userId);

  return (
    <>
      <SelectionBar
        count={selection.count}
        onClear={selection.clear}
        scroll={narrow}
      >
        {ACTIONS.map((action) => {
          const { label, ...chosen } = narrowed(
            t(`approvals.actions.${action}`),
            (member) => can(action, member),
          );
          if (chosen.members.length === 0) return null;
          return (
            <Button
              key={action}
              shape="pill"
              className="grow"
              variant={action === "renew" ? "primary" : "secondary"}
              label={label}
              onPress={() => setIntent({ action, ...chosen })}
            />
          );
        })}
        <PrintCardsButton
          shape="pill"
          className="grow"
          community={community}
          ids={selection.ids}
          members={selection.members}
        />
        {unclaimed.members.length > 0 && (
          <Button
            shape="pill"
            className="grow"
            variant="danger"
            label={unclaimed.label}
            busy={deletion.busy}
            onPress={() => deletion.ask(unclaimed.ids)}
          />
        )}
      </SelectionBar>
      {intent && (
        <ActionSheet
          community={community}
          intent={intent}
          onClose={() => setIntent(undefined)}
          onDone={onDone}
        />
      )}
    </>
  );
}

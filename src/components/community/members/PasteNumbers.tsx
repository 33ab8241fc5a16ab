import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { MAX_PASTED } from "@/core/communities/memberList";
import { selectMembers } from "@/core/communities/routes";
import { requiredText } from "@/core/fields";
import type { Found, Selection } from "@/src/hooks/communities/useSelection";
import { useSendForm } from "@/src/hooks/useSendForm";
import { api } from "@/src/services/api/client";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { FormText } from "../../ui/Form";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { counted } from "../words";

const schema = z.object({ numbers: requiredText(MAX_PASTED) });
const NAMES_SHOWN = 12;

function PasteForm({
  communityId: id,
  onSelect,
}: {
  communityId: string;
  onSelect: (found: Found) => void;
}) {
  const { t } = useTranslation();
  const [found, setFound] = useState<Found>();
  const { form, button } = useSendForm(
    schema,
    { numbers: "" },
    {
      askBeforeLeaving: false,
      onward() {},
      send: async (body) =>
        setFound(await api(selectMembers, { params: { id }, body })),
    },
  );
  if (!found)
    return (
      <>
        <FormText
          multiline
          autoFocus
          control={form.control}
          name="numbers"
          label={t("communities.paste.label")}
          hint={t("communities.paste.hint")}
          autoCorrect={false}
        />
        <Button label={t("communities.paste.find")} {...button} />
      </>
    );

  const { ids, items, notFound } = found;
  const names = items
    .slice(0, NAMES_SHOWN)
    .map(({ memberNo, name }) => `${memberNo} ${name}`);
  if (ids.length > NAMES_SHOWN) names.push("…");
  return (
    <>
      <Text variant="label">
        {t("communities.paste.found", counted(ids.length))}
      </Text>
      {ids.length > 0 && <Text tone="secondary">{names.join(", ")}</Text>}
      {notFound.length > 0 && (
        <Banner
          tone="warning"
          message={t("communities.paste.notFound", {
            ...counted(notFound.length),
            list: notFound.join(", "),
          })}
        />
      )}
      <Button
        variant="secondary"
        label={t("communities.paste.change")}
        onPress={() => setFound(undefined)}
      />
      {ids.length > 0 && (
        <Button
          label={t("communities.paste.select", counted(ids.length))}
          onPress={() => onSelect(found)}
        />
      )}
    </>
  );
}

/** Selects the members whose numbers are in a pasted list, such as a treasurer's list of who has paid. */
export function PasteNumbers({
  communityId,
  selection,
}: {
  communityId: string;
  selection: Selection;
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t("communities.paste.title");
  return (
    <>
      <Button
        variant="secondary"
        shape="pill"
        icon={ClipboardList}
        label={label}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <PasteForm
          communityId={communityId}
          onSelect={(found) => {
            selection.add(found);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

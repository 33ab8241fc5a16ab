import { router } from "expo-router";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Link from "lucide-react-native/icons/link";
import Settings from "lucide-react-native/icons/settings";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { namesCommunity, type Community } from "@/core/communities/community";
import { deleteCommunity, updateCommunity } from "@/core/communities/routes";
import { isProblem } from "@/core/problems";
import { useCommunityAction } from "@/src/hooks/communities/useCommunityAction";
import { api } from "@/src/services/api/client";
import { showCommunity } from "@/src/services/communities/cache";
import { confirm, showToast } from "@/store/feedback";
import { OfflineRosterStatus } from "../../attendance/OfflineRosterStatus";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Toggle } from "../../ui/Choice";
import { TextField } from "../../ui/Field";
import { Row } from "../../ui/Row";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { FieldsLink } from "../fields/FieldsLink";

function CardToggle({
  community: { id, cardEnabled },
}: {
  community: Community;
}) {
  const { t } = useTranslation();
  const save = useCommunityAction(
    (on: boolean) =>
      api(updateCommunity, { params: { id }, body: { cardEnabled: on } }),
    { onSuccess: showCommunity },
  );
  async function turn(on: boolean) {
    const sure =
      on ||
      (await confirm({
        title: t("communities.form.cardsOffTitle"),
        message: t("communities.form.cardsOffMessage"),
        confirmLabel: t("communities.form.cardsOffConfirm"),
        destructive: true,
      }));
    if (sure) save.run(on);
  }
  return (
    <Card className="py-3">
      <Toggle
        label={t("communities.fields.cardEnabled")}
        hint={t("communities.form.cardHint")}
        value={cardEnabled}
        disabled={save.busy}
        onChange={(on) => void turn(on)}
      />
    </Card>
  );
}

function Deletion({ community: { id, name } }: { community: Community }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState("");
  const remove = useCommunityAction(
    () =>
      api(deleteCommunity, { params: { id }, query: { confirm: typed } }).catch(
        (error: unknown) => {
          // The retry of a deletion whose answer was lost finds it gone.
          if (!isProblem(error, "notFound")) throw error;
        },
      ),
    {
      onSuccess() {
        setOpen(false);
        showToast({ message: t("communities.manage.deleted") });
        router.dismissTo("/community");
      },
    },
  );
  return (
    <>
      <Button
        className="mt-4"
        variant="danger"
        icon={Trash}
        label={t("communities.manage.delete")}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t("communities.manage.delete")}
        onClose={() => setOpen(false)}
      >
        <Text tone="secondary">
          {t("communities.manage.deleteMessage", { name })}
        </Text>
        <TextField
          label={t("communities.manage.deleteField")}
          hint={name}
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
        <Button
          variant="danger"
          label={t("communities.manage.deleteConfirm")}
          disabled={!namesCommunity(typed, name)}
          busy={remove.busy}
          onPress={remove.run}
        />
      </Sheet>
    </>
  );
}

export function Manage({ community }: { community: Community }) {
  const { t } = useTranslation();
  const open = (page: string) => () =>
    router.push(`/community/${community.id}/${page}`);
  return (
    <ScrollView
      contentContainerClassName="gap-2.5 px-4 pb-6 pt-2"
      keyboardShouldPersistTaps="handled"
    >
      <CardToggle community={community} />
      <Row
        icon={Link}
        title={t("communities.manage.invite")}
        meta={t("communities.manage.inviteHint")}
        onPress={open("invite")}
      />
      <Row
        icon={FileSpreadsheet}
        title={t("roster.title")}
        meta={t("communities.manage.rosterHint")}
        onPress={open("roster")}
      />
      <FieldsLink community={community} />
      <Row
        icon={Settings}
        title={t("communities.form.editTitle")}
        meta={t("communities.manage.settingsHint")}
        onPress={open("settings")}
      />
      <OfflineRosterStatus communityId={community.id} />
      <Deletion community={community} />
    </ScrollView>
  );
}

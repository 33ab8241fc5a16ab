import { router } from "expo-router";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Calendar from "lucide-react-native/icons/calendar";
import Image from "lucide-react-native/icons/image";
import List from "lucide-react-native/icons/list";
import ListPlus from "lucide-react-native/icons/list-plus";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import Type from "lucide-react-native/icons/type";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_FIELDS, type ClubField } from "@/core/communities/clubFields";
import type { Community } from "@/core/communities/community";
import { audienceOf } from "@/core/communities/fieldForm";
import { eraseFieldValues, saveField } from "@/core/communities/fieldRoutes";
import { Problem } from "@/core/problems";
import { useCommunityAction } from "@/src/hooks/communities/useCommunityAction";
import { dotted, formatError } from "@/src/lib/format";
import { api } from "@/src/services/api/client";
import { showCommunity } from "@/src/services/communities/cache";
import { confirm } from "@/store/feedback";
import { Banner } from "../../ui/Banner";
import { Button, IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { IconTile } from "../../ui/Icon";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { EmptyState, StaleNotice, type QueryLike } from "../../ui/States";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";

const KIND_ICONS = { text: Type, choice: List, date: Calendar, photo: Image };

interface FieldRowProps {
  communityId: string;
  field: ClubField;
}

const useSaveField = ({ communityId: id, field }: FieldRowProps) =>
  useCommunityAction(
    (position?: number) =>
      api(saveField, { params: { id }, body: { field, position } }),
    { onSuccess: showCommunity },
  );

const openEditor = (communityId: string, fieldId?: string) =>
  router.push({
    pathname: "/community/[id]/field",
    params: { id: communityId, fieldId },
  });

function FieldRow({ position, ...row }: FieldRowProps & { position: number }) {
  const { t } = useTranslation();
  const { id, label, kind } = row.field;
  const move = useSaveField(row);
  return (
    <Card className="flex-row items-center gap-0 p-0">
      <Touchable
        role="button"
        onPress={() => openEditor(row.communityId, id)}
        className="flex-1 flex-row items-center gap-3 p-3 active:bg-pressed"
      >
        <IconTile icon={KIND_ICONS[kind]} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" numberOfLines={2}>
            {label}
          </Text>
          <Text variant="meta">
            {dotted(
              t(`communities.clubFields.kinds.${kind}`),
              t(`communities.clubFields.audiences.${audienceOf(row.field)}`),
            )}
          </Text>
        </View>
      </Touchable>
      {position > 0 && (
        <IconButton
          icon={ArrowUp}
          label={t("communities.clubFields.moveUp", { label })}
          busy={move.busy}
          onPress={() => move.run(position - 1)}
          className="mr-3"
        />
      )}
    </Card>
  );
}

function RemovedRow(row: FieldRowProps) {
  const { t } = useTranslation();
  const { id: fieldId, label, kind } = row.field;
  const restore = useSaveField(row);
  const erase = useCommunityAction<void, Community>(
    () => api(eraseFieldValues, { params: { id: row.communityId, fieldId } }),
    { onSuccess: showCommunity },
  );
  const askToErase = async () =>
    (await confirm({
      title: t("communities.clubFields.eraseTitle", { label }),
      message: t("communities.clubFields.eraseMessage"),
      confirmLabel: t("communities.clubFields.eraseConfirm"),
      destructive: true,
    })) && erase.run();
  return (
    <Row
      title={label}
      meta={t(`communities.clubFields.kinds.${kind}`)}
      trailing={
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            shape="pill"
            label={t("communities.clubFields.restore")}
            aria-label={`${t("communities.clubFields.restore")} ${label}`}
            busy={restore.busy}
            onPress={() => restore.run(undefined)}
          />
          <IconButton
            variant="danger"
            icon={Trash}
            label={t("communities.clubFields.erase", { label })}
            busy={erase.busy}
            onPress={askToErase}
          />
        </View>
      }
    />
  );
}

export function FieldsScreen({
  community: { id, name, form, removedFields = [] },
  query,
}: {
  community: Community;
  query: QueryLike<Community>;
}) {
  const { t } = useTranslation();
  const fields = form.questions;
  const full = fields.length >= MAX_FIELDS;
  return (
    <Screen
      title={t("communities.clubFields.title")}
      subtitle={name}
      footer={
        <Button
          icon={Plus}
          label={t("communities.clubFields.add")}
          disabled={full}
          onPress={() => openEditor(id)}
        />
      }
    >
      <StaleNotice query={query} />
      {full && (
        <Banner
          message={formatError(
            new Problem("tooManyFields", { max: MAX_FIELDS }),
          )}
        />
      )}
      {fields.length === 0 ? (
        <EmptyState
          icon={ListPlus}
          title={t("communities.clubFields.emptyTitle")}
          hint={t("communities.clubFields.emptyHint")}
        />
      ) : (
        <View className="gap-2.5">
          {fields.map((field, position) => (
            <FieldRow
              key={field.id}
              communityId={id}
              field={field}
              position={position}
            />
          ))}
        </View>
      )}
      {removedFields.length > 0 && (
        <Section title={t("communities.clubFields.removedTitle")}>
          <Text variant="meta">{t("communities.clubFields.removedHint")}</Text>
          {removedFields.map((field) => (
            <RemovedRow key={field.id} communityId={id} field={field} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Rejection } from "@/src/database/attention";
import { useResolutions } from "@/src/hooks/sync/useAttention";
import { formatAs, formatDate, formatError, formatIdr } from "@/src/lib/format";
import { Button, IconButton } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/Icon";
import { Text } from "../ui/Text";
import { PlateSheet } from "./PlateSheet";

/** Enough of a record for its owner to recognise it. */
function describe({ entity, record }: Rejection): string | undefined {
  if (!record) return undefined;
  switch (entity) {
    case "vehicle":
      return `${record.make} ${record.model} · ${record.plate}`;
    case "odometerReading":
    case "service":
      return formatDate(record.date);
    case "expense":
      return `${formatIdr(record.amountIdr)} · ${formatDate(record.date)}`;
    case "budget":
      return `${formatIdr(record.limitIdr)} · ${formatAs(record.month, "MMMM YYYY")}`;
    case "reminderRule":
      return record.component;
    case "trip":
      return `${record.title} · ${formatDate(record.startedAt)}`;
  }
}

/** Where what the server objected to can be corrected. */
function screenOf({ id, entity, record }: Rejection): string | undefined {
  if (!record) return undefined;
  switch (entity) {
    case "vehicle":
      return `/vehicle/${id}/edit`;
    case "odometerReading":
      return `/vehicle/${record.vehicleId}/reading/${id}`;
    case "reminderRule":
      return `/vehicle/${record.vehicleId}/maintenance`;
    case "settings":
      return "/settings";
    default:
      return `/${entity}/${id}`;
  }
}

export function RejectionCard({ rejection }: { rejection: Rejection }) {
  const { t } = useTranslation();
  const { merge, discard, retry } = useResolutions(rejection);
  const [changingPlate, setChangingPlate] = useState(false);
  const { id, entity, record, problem, waiting } = rejection;
  const isTwin = problem.code === "plateConflict";
  const detail = record ? describe(rejection) : t("sync.deleted");
  const screen = !isTwin && screenOf(rejection);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={TriangleAlert} tone="warning" />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{t(`sync.entities.${entity}`)}</Text>
          {detail ? <Text variant="meta">{detail}</Text> : null}
        </View>
        {screen && (
          <IconButton
            icon={Pencil}
            label={t("common.edit")}
            onPress={() => router.push(screen)}
          />
        )}
      </View>
      <Text>{formatError(problem)}</Text>
      {waiting > 0 && (
        <Text variant="meta">{t("sync.recordsWait", { count: waiting })}</Text>
      )}
      {isTwin && <Button label={t("sync.merge")} onPress={merge.run} />}
      <View className="flex-row gap-2.5">
        <Button
          className="flex-1 px-2"
          variant="danger"
          label={t("common.discard")}
          onPress={discard.run}
        />
        <Button
          className="flex-1 px-2"
          variant={isTwin ? "secondary" : "primary"}
          label={t(isTwin ? "sync.changePlate" : "common.retry")}
          busy={retry.busy}
          onPress={isTwin ? () => setChangingPlate(true) : retry.run}
        />
      </View>
      {changingPlate && (
        <PlateSheet
          vehicleId={id}
          plate={String(problem.params.plate)}
          onClose={() => setChangingPlate(false)}
        />
      )}
    </Card>
  );
}

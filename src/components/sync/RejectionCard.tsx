import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { vehicleLabel } from "@/core/garage/vehicle";
import type { Rejection } from "@/src/database/attention";
import { useDistance, type Distance } from "@/src/hooks/garage/useSettings";
import {
  dotted,
  formatAs,
  formatDate,
  formatError,
  formatIdr,
} from "@/src/lib/format";
import { nameOf } from "../garage/words";
import { IconButton } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Resolutions } from "./Resolutions";

const NOT_EDITABLE = ["plateConflict", "vehicleDeleted"];

/** Enough of a record for its owner to recognise it. */
function describe(
  { entity, record, problem }: Rejection,
  { format }: Distance,
): string | undefined {
  if (!record) return problem.params.vehicle?.toString();
  switch (entity) {
    case "vehicle":
      return vehicleLabel(record);
    case "odometerReading":
      return dotted(format(record.km), formatDate(record.date));
    case "service":
      return dotted(
        record.items.map(({ component }) => nameOf(component)).join(", "),
        formatDate(record.date),
      );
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
  const { entity, problem, isDeletion, waiting } = rejection;
  const detail = describe(rejection, useDistance());
  const screen =
    !isDeletion && !NOT_EDITABLE.includes(problem.code) && screenOf(rejection);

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
      <Text>
        {problem.code === "tooMany" && problem.params.field === "photoUrls"
          ? t("sync.tooManyPhotos", { max: problem.params.max })
          : formatError(problem)}
      </Text>
      {waiting > 0 && !isDeletion && (
        <Text variant="meta">{t("sync.recordsWait", { count: waiting })}</Text>
      )}
      <Resolutions rejection={rejection} />
    </Card>
  );
}

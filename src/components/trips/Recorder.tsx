import { router, useLocalSearchParams } from "expo-router";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isTooShort, type Tracker } from "@/core/trips/tracker";
import { useVehicles } from "@/src/hooks/garage/useVehicles";
import { useLocationAccess } from "@/src/hooks/trips/useLocationAccess";
import { useAction } from "@/src/hooks/useAction";
import { formatError } from "@/src/lib/format";
import {
  discardTrip,
  pauseTrip,
  restoreTrip,
  resumeTrip,
  startTrip,
} from "@/src/services/tracking";
import { confirm } from "@/store/feedback";
import { useRecorder } from "@/store/recorder";
import { VehiclePicker } from "../garage/VehiclePicker";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ErrorState, LoadingState } from "../ui/States";
import { AccessNotice } from "./AccessNotice";
import { LiveFigures } from "./LiveFigures";
import { RouteSketch } from "./RouteSketch";

const NO_VEHICLE = "none";

function Ready({ allowed }: { allowed: boolean }) {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const vehicles = useVehicles().data ?? [];
  const vehicle = vehicleId
    ? vehicles.find(({ id }) => id === vehicleId)
    : vehicles[0];
  const start = useAction(() => startTrip(vehicle));
  return (
    <Card>
      {vehicles.length > 0 && (
        <VehiclePicker
          value={vehicle?.id ?? null}
          noneLabel={t("trips.noVehicle")}
          onChange={(id) => router.setParams({ vehicleId: id ?? NO_VEHICLE })}
        />
      )}
      <Button
        icon={Play}
        label={t("trips.start")}
        disabled={!allowed}
        busy={start.busy}
        onPress={start.run}
        className="min-h-14"
      />
    </Card>
  );
}

function Underway({
  tracker,
  allowed,
}: {
  tracker: Tracker;
  allowed: boolean;
}) {
  const { t } = useTranslation();
  const line = useRecorder((recorder) => recorder.line);
  const running = tracker.resumedAt !== null;
  const toggle = useAction(running ? pauseTrip : resumeTrip);
  const stop = useAction(async () => {
    await pauseTrip();
    const question = {
      title: t("trips.discardTitle"),
      message: t("trips.tooShort"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("trips.keep"),
      destructive: true,
    };
    if (isTooShort(tracker, Date.now()) && (await confirm(question)))
      await discardTrip();
    else router.navigate("/trip/save");
  });
  return (
    <Card className="gap-0 p-0">
      <RouteSketch
        onMap
        segments={line}
        emptyText={running ? t("trips.waiting") : undefined}
      />
      <View className="gap-4 p-4">
        <LiveFigures tracker={tracker} />
        <View className="flex-row gap-2.5">
          <Button
            className="min-h-14 flex-1"
            variant={running ? "secondary" : "primary"}
            icon={running ? Pause : Play}
            label={t(running ? "trips.pause" : "trips.resume")}
            disabled={toggle.busy || (!running && !allowed)}
            onPress={toggle.run}
          />
          <Button
            className="min-h-14 flex-1"
            variant="danger"
            icon={Square}
            label={t("trips.stop")}
            disabled={stop.busy}
            onPress={stop.run}
          />
        </View>
      </View>
    </Card>
  );
}

export function Recorder() {
  const recording = useRecorder((recorder) => recorder.recording);
  const error = useRecorder((recorder) => recorder.error);
  const access = useLocationAccess().data;
  const allowed = access === "whileOpen" || access === "always";
  if (recording === undefined)
    return error ? (
      <ErrorState error={error} onRetry={restoreTrip} />
    ) : (
      <LoadingState />
    );
  return (
    <>
      {error ? <Banner tone="danger" message={formatError(error)} /> : null}
      {recording ? (
        <Underway tracker={recording.tracker} allowed={allowed} />
      ) : (
        <Ready allowed={allowed} />
      )}
      <AccessNotice tracker={recording?.tracker} />
    </>
  );
}

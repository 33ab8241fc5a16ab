import { useId } from "react";
import { readRecording } from "@/src/database/queries/recording";
import { readRecord } from "@/src/database/records";
import { useSettingsQuery } from "../garage/useSettings";
import { useLocalQuery } from "../useLocalQuery";

/** The recording as it was when the form opened, without a vehicle that has since been deleted. */
export function useFinishedRecording() {
  const settings = useSettingsQuery();
  const query = useLocalQuery(["recording", useId()], [], async () => {
    const recording = await readRecording();
    const orphaned =
      recording?.vehicleId &&
      !(await readRecord("vehicle", recording.vehicleId));
    return orphaned
      ? { ...recording, vehicleId: null, startOdometer: null }
      : recording;
  });
  return { ...query, data: settings.data && query.data };
}

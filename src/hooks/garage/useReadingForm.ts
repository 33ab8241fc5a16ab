import { useState } from "react";
import type { z } from "zod";
import { readingForm } from "@/core/garage/forms";
import { saveReading } from "@/src/database/queries/garage/writes";
import { newId } from "@/src/platform/random";
import { showBeside } from "../account/showBeside";
import { useAction } from "../useAction";
import { useLeaveGuard } from "../useLeaveGuard";
import { useToday } from "../useToday";
import { useZodForm } from "../useZodForm";
import { useConfirmOdometer } from "./useConfirmOdometer";
import type { ReadingRow } from "./useHistory";
import { useDistance } from "./useSettings";
import type { Vehicle } from "./useVehicles";

/** Edits `reading` and leaves, or without one takes new readings one after another. */
export function useReadingForm(vehicle: Vehicle, reading?: ReadingRow) {
  const today = useToday();
  const { units, digits } = useDistance();
  const [id, setId] = useState(() => reading?.id ?? newId());
  const schema = readingForm({
    today,
    units,
    knownKm: [reading?.km, vehicle.currentOdometer],
  });
  const { form, submit } = useZodForm(schema, {
    date: reading?.date ?? today,
    km: digits(reading?.km),
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const confirmOdometer = useConfirmOdometer();

  const save = useAction(
    async (values: z.output<typeof schema>) => {
      const row = { ...values, id, vehicleId: vehicle.id };
      if (!(await confirmOdometer({ ...row, source: "manual" }))) return;
      await saveReading(row);
      if (reading) return leave();
      setId(newId());
      form.reset({ date: today, km: "" });
    },
    { onProblem: showBeside(form, "km") },
  );
  return {
    control: form.control,
    today,
    leave,
    busy: save.busy,
    save: submit(save.run),
  };
}

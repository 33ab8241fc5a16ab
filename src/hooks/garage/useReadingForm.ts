import { useEffect, useRef, useState } from "react";
import type { z } from "zod";
import { readingForm } from "@/core/garage/forms";
import { saveRecord } from "@/src/database/records";
import { newId } from "@/src/platform/random";
import { useAction } from "../useAction";
import { useLeaveGuard } from "../useLeaveGuard";
import { useToday } from "../useToday";
import { useZodForm } from "../useZodForm";
import type { ReadingRow } from "./useHistory";
import { useOdometerCheck } from "./useOdometerCheck";
import { useDistance } from "./useSettings";
import type { Vehicle } from "./useVehicles";

/** Edits `reading` and leaves, or without one takes new readings one after another. */
export function useReadingForm(vehicle: Vehicle, reading?: ReadingRow) {
  const today = useToday();
  const { units, digits } = useDistance();
  const [shown] = useState(reading);
  const id = useRef(reading?.id);
  const schema = readingForm({
    today,
    units,
    knownKm: [shown?.km, vehicle.currentOdometer],
  });
  const { form, submit } = useZodForm(schema, {
    date: shown?.date ?? today,
    km: digits(shown?.km),
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const odometer = useOdometerCheck(form, "km");

  // The Odometer Log may be left open past midnight.
  const { getValues, getFieldState, resetField } = form;
  useEffect(() => {
    if (!shown && getValues("date") !== today && !getFieldState("date").isDirty)
      resetField("date", { defaultValue: today });
  }, [getValues, getFieldState, resetField, shown, today]);

  const save = useAction(
    async (values: z.output<typeof schema>) => {
      id.current = id.current ?? newId();
      const row = { ...values, id: id.current, vehicleId: vehicle.id };
      if (!(await odometer.passes({ ...row, source: "manual" }))) return;
      await saveRecord("odometerReading", row, shown);
      if (shown) return leave();
      id.current = undefined;
      form.reset({ date: today, km: "" });
    },
    { onProblem: odometer.onProblem },
  );
  return {
    control: form.control,
    inTheWay: odometer.inTheWay,
    today,
    leave,
    busy: save.busy,
    save: submit(save.run),
  };
}

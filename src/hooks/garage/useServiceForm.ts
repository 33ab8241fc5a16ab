import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { componentLabel, findByComponent } from "@/core/garage/components";
import { serviceForm } from "@/core/garage/forms";
import type { Rule } from "@/core/garage/reminders";
import type { ServiceItem } from "@/core/records";
import { expenseOfService, readingOfService } from "@/core/sync/derived";
import { withItemIds } from "@/core/sync/ids";
import { saveService } from "@/src/database/queries/garage/writes";
import { currentLanguage } from "@/src/i18n";
import { formatNumber } from "@/src/lib/format";
import { newId } from "@/src/platform/random";
import { suggestionOf } from "@/src/registry/intervals";
import { showToast } from "@/store/feedback";
import { announceSpending } from "../costs/announceSpending";
import { useRecordPhotos } from "../media/useRecordPhotos";
import { useAction } from "../useAction";
import { useLeaveGuard } from "../useLeaveGuard";
import { useToday } from "../useToday";
import { useZodForm } from "../useZodForm";
import { useSuggestions } from "./useCatalogue";
import type { GarageVehicle } from "./useGarage";
import type { ServiceRow } from "./useHistory";
import { useOdometerCheck } from "./useOdometerCheck";
import { useDistance } from "./useSettings";

export const itemAsText = ({
  id = newId(),
  component = "",
  action = "replace",
  costIdr,
}: Partial<ServiceItem> = {}) => ({
  id,
  component: componentLabel(component, currentLanguage()),
  action,
  costIdr: costIdr ? formatNumber(costIdr) : "",
  reminder: null,
});

/** With its components in the reader's language, so that showing them so is no change. */
const asShown = (service: ServiceRow) => ({
  ...service,
  items: withItemIds(service.id, service.items).map((item) => ({
    ...item,
    component: componentLabel(item.component, currentLanguage()),
  })),
});

/** What the next service starts with, when several are written up in a row. */
export type NextService = Pick<ServiceRow, "date" | "workshop">;
type Onward = (next: NextService) => void;

export interface ServiceStart {
  vehicle: GarageVehicle;
  service?: ServiceRow;
  /** The reminder that a new service answers. */
  due?: Rule;
  after?: NextService;
}

export function useServiceForm({ vehicle, service, due, after }: ServiceStart) {
  const { t } = useTranslation();
  const today = useToday();
  const distance = useDistance();
  const { suggestions } = useSuggestions(vehicle);
  const rules = vehicle.reminders.map(({ rule }) => rule);
  const [{ id, shown, startKm }] = useState(() => ({
    id: service?.id ?? newId(),
    shown: service && asShown(service),
    startKm: service?.odometer ?? vehicle.currentOdometer,
  }));
  const knownKm = [
    startKm,
    ...[...rules, ...suggestions].map(({ intervalKm }) => intervalKm),
  ];
  /** Today's odometer says nothing about an earlier day. */
  const kmOn = (date: string | null) =>
    shown || date === today ? distance.digits(startKm) : "";

  const schema = serviceForm({ today, units: distance.units, knownKm });
  const { date = today, workshop } = shown ?? after ?? {};
  const { form, submit } = useZodForm(schema, {
    date,
    odometer: kmOn(date),
    workshop: workshop ?? "",
    notes: shown?.notes ?? "",
    receiptUrl: shown?.receiptUrl ?? null,
    items: shown?.items.map(itemAsText) ?? [
      itemAsText({
        component: due?.component,
        action: due?.inspection ? "inspect" : undefined,
      }),
    ],
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const odometer = useOdometerCheck(form, "odometer");
  const photoIsReadable = useRecordPhotos(form, "receiptUrl");

  const save = useAction(
    async ([values, onward]: [z.output<typeof schema>, Onward?]) => {
      const row = { ...values, id, vehicleId: vehicle.id };
      if (
        !(await photoIsReadable()) ||
        !(await odometer.passes(readingOfService(row)))
      )
        return;
      const reminders = row.items.flatMap(({ component, action, reminder }) =>
        reminder
          ? {
              component,
              inspection: action === "inspect",
              intervals: reminder,
              offered:
                findByComponent(rules, component) ??
                suggestionOf(suggestions, component),
            }
          : [],
      );
      await saveService(row, { today, reminders, shown });
      const expense = expenseOfService(row);
      const message = t("garage.serviceSaved");
      if (expense) await announceSpending(message, expense);
      else showToast({ message });
      if (onward) onward({ date: row.date, workshop: row.workshop ?? null });
      else leave();
    },
    { onProblem: odometer.onProblem },
  );

  return {
    ...{ form, rules, suggestions, today, leave },
    inTheWay: odometer.inTheWay,
    busy: save.busy,
    /** Makes a button's handler. Without `onward` it leaves the form. */
    save: (onward?: Onward) => submit((values) => save.run([values, onward])),
    /** The filled-in odometer follows the date. One that was typed stays. */
    onDate(chosen: string | null) {
      const filledIn = form.formState.defaultValues?.odometer;
      if (form.getValues("odometer") === filledIn)
        form.resetField("odometer", { defaultValue: kmOn(chosen) });
    },
  };
}

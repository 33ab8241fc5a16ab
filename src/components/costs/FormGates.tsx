import type { UseQueryResult } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSettingsQuery } from "@/src/hooks/garage/useSettings";
import { useVehicles } from "@/src/hooks/garage/useVehicles";
import { Screen } from "../ui/Screen";
import { EmptyState, Loaded } from "../ui/States";
import { NeedsVehicle } from "./NeedsVehicle";

interface WithVehicleProps {
  title: string;
  wanted: string | undefined;
  children: (vehicleId: string) => ReactNode;
}

/** Gives a new record's form the vehicle that was asked for, or else the first. */
export function WithVehicle({ title, wanted, children }: WithVehicleProps) {
  const query = useVehicles();
  // A list from before the wanted vehicle was added must not put the record on another.
  const vehicle =
    query.data?.find(({ id }) => id === wanted) ??
    (wanted && query.isStale ? undefined : query.data?.[0]);
  if (vehicle) return children(vehicle.id);
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => !query.isStale && <NeedsVehicle />}</Loaded>
    </Screen>
  );
}

interface WithSavedProps<Saved> {
  title: string;
  query: UseQueryResult<Saved | null>;
  children: (saved: Saved) => ReactNode;
}

/** Gives a form its record once: fresh, with the units known, and unmoved by later syncs. */
export function WithSaved<Saved>({
  title,
  query,
  children,
}: WithSavedProps<Saved>) {
  const { t } = useTranslation();
  const settings = useSettingsQuery();
  const [saved, setSaved] = useState<Saved | null>();
  if (
    saved === undefined &&
    !query.isStale &&
    !settings.isStale &&
    query.data !== undefined
  )
    setSaved(query.data);
  if (saved) return children(saved);
  return (
    <Screen title={title}>
      <Loaded query={{ ...query, data: saved }}>
        {() => <EmptyState icon={Trash} title={t("costs.gone")} />}
      </Loaded>
    </Screen>
  );
}

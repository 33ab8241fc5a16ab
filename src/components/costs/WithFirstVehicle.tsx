import type { ReactNode } from "react";
import { useVehicles } from "@/src/hooks/garage/useVehicles";
import { Screen } from "../ui/Screen";
import { Loaded } from "../ui/States";
import { NeedsVehicle } from "./NeedsVehicle";

interface WithFirstVehicleProps {
  title: string;
  wanted: string | undefined;
  children: (vehicleId: string) => ReactNode;
}

/** Gives a new record's form the vehicle that was asked for, or else the first. */
export function WithFirstVehicle({
  title,
  wanted,
  children,
}: WithFirstVehicleProps) {
  const query = useVehicles({ soldToo: true });
  // A list from before the wanted vehicle was added must not put the record on another.
  const vehicle =
    query.data?.find(({ id }) => id === wanted) ??
    (wanted && query.isStale
      ? undefined
      : query.data?.find(({ soldOn }) => !soldOn));
  if (vehicle) return children(vehicle.id);
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => !query.isStale && <NeedsVehicle />}</Loaded>
    </Screen>
  );
}

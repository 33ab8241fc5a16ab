import { normalisePlate, type RecordOf } from "../records";

type Vehicle = RecordOf<"vehicle">;

export const vehicleName = ({
  make,
  model,
}: Pick<Vehicle, "make" | "model">): string => `${make} ${model}`;

/** Tells two of one model apart. The plate is first, so that a narrow screen never cuts it off. */
export const vehicleLabel = (
  vehicle: Pick<Vehicle, "make" | "model" | "plate">,
): string => `${vehicle.plate} · ${vehicleName(vehicle)}`;

/** A plate without the marks that people type between its parts. */
export const barePlate = (plate: string): string =>
  normalisePlate(plate).replace(/[.,_/·\u2010-\u2015-]/g, "");

/** The plate that no other vehicle of the owner may have. A sold vehicle has given it up. */
export const reservedPlate = ({
  plate,
  soldOn,
}: Pick<Vehicle, "plate" | "soldOn">): string | null =>
  soldOn ? null : barePlate(plate);

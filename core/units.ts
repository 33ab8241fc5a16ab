import type { Units } from "./records";

export const KM_PER_UNIT: Record<Units, number> = { km: 1, mi: 1.609344 };

/** A stored distance as the whole number that is shown. */
export const toUnits = (km: number, units: Units): number =>
  Math.round(km / KM_PER_UNIT[units]);

/**
 * A shown number as whole km. Several km values show as the same mile, so one of
 * `knownKm` is preferred: retyping what the screen shows never moves a stored value.
 */
export const fromUnits = (
  value: number,
  units: Units,
  knownKm: readonly (number | null | undefined)[] = [],
): number =>
  knownKm.find((km) => km != null && toUnits(km, units) === value) ??
  Math.round(value * KM_PER_UNIT[units]);

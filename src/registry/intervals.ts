import { presetOf, type PresetId } from "@/core/garage/components";
import type { RecordOf, ServiceItem } from "@/core/records";

export interface Suggestion {
  preset: PresetId;
  action: ServiceItem["action"];
  intervalKm: number | null;
  intervalMonths: number | null;
}

const every =
  (action: Suggestion["action"]) =>
  (
    preset: PresetId,
    intervalKm: number | null,
    intervalMonths: number | null = null,
  ): Suggestion => ({
    preset,
    action,
    intervalKm,
    intervalMonths,
  });
const replace = every("replace");
const service = every("service");
const inspect = every("inspect");

const CAR = [
  replace("engineOil", 10_000, 6),
  replace("oilFilter", 10_000, 6),
  replace("airFilter", 30_000, 18),
  replace("brakeFluid", 60_000, 36),
  inspect("brakePads", 10_000, 6),
  service("tyreRotation", 10_000),
  replace("cabinFilter", 20_000, 12),
];

/** Typical intervals. Makers and workshops differ, so each can be edited. */
const SUGGESTIONS = {
  scooter: [
    replace("engineOil", 3000, 3),
    replace("gearOil", 8000, 8),
    inspect("cvt", 8000),
    replace("vBelt", 24_000),
    replace("sparkPlug", 8000),
    replace("airFilter", 16_000),
    replace("brakePads", 12_000),
  ],
  geared: [
    replace("engineOil", 4000, 4),
    replace("sparkPlug", 8000),
    replace("airFilter", 9000),
    replace("brakePads", 12_000),
    replace("chainSet", 15_000),
  ],
  electricMotorcycle: [
    service("periodicService", 6000, 6),
    replace("brakePads", 12_000),
    replace("brakeFluid", null, 24),
  ],
  car: CAR,
  dieselCar: [...CAR, replace("fuelFilter", 20_000, 12)],
  electricCar: [
    service("periodicService", 15_000, 12),
    replace("batteryCoolant", 60_000),
    replace("brakeFluid", 60_000, 36),
    service("tyreRotation", 10_000),
    replace("cabinFilter", 20_000, 12),
  ],
} satisfies Record<string, Suggestion[]>;

/** `geared` matters only for a motorcycle that burns fuel. */
export function suggestionsFor(
  { type, fuel }: Pick<RecordOf<"vehicle">, "type" | "fuel">,
  geared: boolean,
): Suggestion[] {
  if (type === "car")
    return SUGGESTIONS[
      fuel === "electric"
        ? "electricCar"
        : fuel === "diesel"
          ? "dieselCar"
          : "car"
    ];
  return SUGGESTIONS[
    fuel === "electric" ? "electricMotorcycle" : geared ? "geared" : "scooter"
  ];
}

export const suggestionOf = (
  suggestions: readonly Suggestion[],
  component: string,
): Suggestion | undefined =>
  suggestions.find(({ preset }) => preset === presetOf(component));

import { useState } from "react";
import { presetOf, type PresetId } from "@/core/garage/components";
import { useSuggestions } from "./useCatalogue";
import type { GarageVehicle } from "./useGarage";

export type SuggestionChoice = ReturnType<typeof useSuggestionChoice>;

/** The suggestions that a vehicle has no reminder for yet, and those of them that are ticked. */
export function useSuggestionChoice(vehicle: GarageVehicle) {
  const [chosenGeared, setGeared] = useState<boolean>();
  const [ticks, setTicks] = useState<Partial<Record<PresetId, boolean>>>({});
  const { geared, suggestions } = useSuggestions(vehicle, chosenGeared);
  const taken = vehicle.reminders.map(({ rule }) => presetOf(rule.component));
  const offered = suggestions.filter(({ preset }) => !taken.includes(preset));
  return {
    offered,
    ticked: offered.map(({ preset }) => preset).filter((id) => ticks[id]),
    tick: (preset: PresetId, on: boolean) =>
      setTicks({ ...ticks, [preset]: on }),
    geared,
    gearedWasChosen: chosenGeared !== undefined,
    setGeared,
  };
}

import { useQuery } from "@tanstack/react-query";
import { findModel, loadCatalogue } from "@/src/registry/catalogue";
import { suggestionsFor } from "@/src/registry/intervals";
import type { Vehicle } from "./useVehicles";

export const useCatalogue = () =>
  useQuery({
    queryKey: ["catalogue"],
    queryFn: loadCatalogue,
    staleTime: Infinity,
  });

/** Typical intervals. A motorcycle that the catalogue lacks is taken for a scooter, as most are. */
export function useSuggestions(vehicle: Vehicle, chosenGeared?: boolean) {
  const { data, isPending } = useCatalogue();
  const geared =
    chosenGeared ?? findModel(data ?? [], vehicle)?.geared ?? false;
  return {
    geared,
    suggestions: isPending ? [] : suggestionsFor(vehicle, geared),
  };
}

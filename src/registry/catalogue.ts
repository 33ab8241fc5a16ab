import type { RecordOf } from "@/core/records";

type Vehicle = RecordOf<"vehicle">;

export interface CatalogueModel extends Pick<
  Vehicle,
  "make" | "model" | "type"
> {
  /** Left out for petrol. */
  fuel?: Vehicle["fuel"];
  /** A motorcycle with a gearbox, as opposed to an automatic scooter. */
  geared?: boolean;
}

/** Loaded on demand, since the first screen has no use for it. */
export const loadCatalogue = async (): Promise<CatalogueModel[]> =>
  (await import("./vehicles.json")).default as CatalogueModel[];

/** "N-Max", "nmax" and "N MAX" are one name. */
const squash = (text: string) => text.toLowerCase().replace(/[\s.:-]/g, "");

/** Models that contain every typed word; names that begin with the text come first. */
export function searchCatalogue(
  catalogue: readonly CatalogueModel[],
  typed: string,
): CatalogueModel[] {
  const words = typed.split(/\s+/).map(squash);
  const begins = ({ make, model }: CatalogueModel) =>
    Number(
      [model, make + model].some((name) =>
        squash(name).startsWith(squash(typed)),
      ),
    );
  return catalogue
    .filter(({ make, model }) =>
      words.every((word) => squash(make + model).includes(word)),
    )
    .sort((a, b) => begins(b) - begins(a));
}

/** The entry that a vehicle's model begins with, so that "Vixion R 155 ABS" is still known. */
export const findModel = (
  catalogue: readonly CatalogueModel[],
  vehicle: Pick<Vehicle, "make" | "model" | "type">,
): CatalogueModel | undefined =>
  catalogue
    .filter(
      ({ make, model, type }) =>
        type === vehicle.type &&
        squash(make) === squash(vehicle.make) &&
        (squash(vehicle.model).startsWith(squash(model)) ||
          squash(model).startsWith(squash(vehicle.model))),
    )
    .sort((a, b) => b.model.length - a.model.length)[0];

import { text } from "../fields";
import { normalisePlate } from "../records";

export const MAX_PLATES = 10;
const MAX_PLATE = 20;
const BETWEEN_PLATES = /[,;/&|+\n]|\s(?:dan|and)\s(?=\p{L}{1,2}[\s-]*\d)/iu;

/** Each plate in a text such as `F 1101 AS / F 2101 AS`, or in a member's stored `plate`. */
export const platesIn = (typed: string | null): string[] => [
  ...new Set(
    (typed ?? "")
      .split(BETWEEN_PLATES)
      .filter((part) => /[\p{L}\p{N}]/u.test(part))
      .map(normalisePlate),
  ),
];

/** A member's plates as they are stored and shown: `F1101AS, F2101AS`. */
export const joinPlates = (plates: string[]): string =>
  [...new Set(plates)].join(", ");

const arePlates = (plates: string[]) =>
  plates.length > 0 &&
  plates.length <= MAX_PLATES &&
  plates.every((plate) => plate.length <= MAX_PLATE);

export const typedPlates = text(MAX_PLATES * (MAX_PLATE + 2))
  .refine((typed) => !typed || arePlates(platesIn(typed)), "badMemberPlate")
  .overwrite((typed) => joinPlates(platesIn(typed)));

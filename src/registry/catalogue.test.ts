import { expect, test } from "vitest";
import { recordSchemas } from "@/core/records";
import { findModel, loadCatalogue, searchCatalogue } from "./catalogue";
import { suggestionsFor } from "./intervals";

const catalogue = await loadCatalogue();
const name = ({ make, model }) => `${make} ${model}`;

test("holds at least 250 distinct models that a vehicle can be saved with", () => {
  expect(new Set(catalogue.map(name)).size).toBe(catalogue.length);
  expect(catalogue.length).toBeGreaterThanOrEqual(250);
  const fields = recordSchemas.vehicle.pick({
    make: true,
    model: true,
    type: true,
    fuel: true,
  });
  for (const entry of catalogue)
    expect(
      fields.safeParse({ fuel: "petrol", ...entry }).error,
    ).toBeUndefined();
});

test.each([
  ["vario 125", "Honda Vario 125"],
  ["125 vario", "Honda Vario 125"],
  ["n-max", "Yamaha NMAX"],
  [" HONDA  beat ", "Honda BeAT"],
  ["crv", "Honda CR-V"],
  ["innova", "Toyota Kijang Innova"],
])("%s finds %s first", (typed, expected) => {
  expect(name(searchCatalogue(catalogue, typed)[0])).toBe(expected);
});

test("suggestions follow the kind of vehicle", () => {
  const presets = (vehicle) =>
    suggestionsFor(vehicle, findModel(catalogue, vehicle)?.geared ?? false).map(
      ({ preset }) => preset,
    );
  const motorcycle = { type: "motorcycle", fuel: "petrol", make: "yamaha" };
  expect(presets({ ...motorcycle, model: "Vixion R 155 ABS" })).toContain(
    "chainSet",
  );
  expect(presets({ ...motorcycle, model: "NMAX" })).toContain("vBelt");
  expect(presets({ ...motorcycle, model: "Unheard of" })).toContain("vBelt");
  const electric = presets({
    type: "car",
    fuel: "electric",
    make: "BYD",
    model: "Seal",
  });
  expect(electric).toContain("batteryCoolant");
  expect(electric).not.toContain("engineOil");
});

import type { Language } from "../problems";

/**
 * Components that have a name in each language, then other names that people type.
 * Rule ids are made from the keys, so a key or a name is never taken away.
 */
const PRESETS = {
  engineOil: [
    "Engine oil",
    "Oli mesin",
    "oil",
    "oli",
    "oil change",
    "ganti oli",
  ],
  oilFilter: ["Oil filter", "Filter oli", "saringan oli"],
  gearOil: ["Gear oil", "Oli gardan", "final drive oil"],
  transmissionOil: ["Transmission oil", "Oli transmisi"],
  airFilter: ["Air filter", "Filter udara", "saringan udara"],
  cabinFilter: ["Cabin filter", "Filter kabin", "filter ac"],
  fuelFilter: [
    "Fuel filter",
    "Filter bahan bakar",
    "filter bensin",
    "filter solar",
  ],
  sparkPlug: ["Spark plug", "Busi", "spark plugs"],
  cvt: ["CVT", "CVT", "servis cvt", "cvt check"],
  vBelt: ["V-belt", "V-belt", "vbelt", "vanbelt"],
  rollers: ["CVT rollers", "Roller CVT", "roller"],
  chainSet: ["Chain set", "Rantai dan gir", "gir set", "gear set"],
  clutch: ["Clutch plates", "Kampas kopling"],
  brakePads: ["Brake pads", "Kampas rem"],
  brakeFluid: ["Brake fluid", "Minyak rem"],
  coolant: ["Coolant", "Air radiator"],
  batteryCoolant: ["Battery coolant", "Pendingin baterai"],
  battery: ["12 V battery", "Aki", "accu"],
  tyres: ["Tyres", "Ban", "tires"],
  tyreRotation: ["Tyre rotation", "Rotasi ban", "tire rotation"],
  alignment: ["Alignment and balancing", "Spooring dan balancing"],
  airConditioning: ["Air conditioning", "AC"],
  wipers: ["Wiper blades", "Karet wiper"],
  periodicService: ["Periodic service", "Servis berkala", "servis rutin"],
} as const;

export type PresetId = keyof typeof PRESETS;
export const PRESET_IDS = Object.keys(PRESETS) as PresetId[];

export const presetName = (id: PresetId, language: Language): string =>
  PRESETS[id][language === "en" ? 0 : 1];

const fold = (name: string) =>
  name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s-]+/g, " ")
    .trim();

const PRESET_BY_NAME = new Map(
  PRESET_IDS.flatMap((id) => PRESETS[id].map((name) => [fold(name), id])),
);

export const presetOf = (component: string): PresetId | undefined =>
  PRESET_BY_NAME.get(fold(component));

/** Equal for two spellings of one component: any letter case, and a preset in any language. */
export function componentKey(component: string): string {
  const preset = presetOf(component);
  return preset ? `preset:${preset}` : `text:${fold(component)}`;
}

export const findByComponent = <Row extends { component: string }>(
  rows: readonly Row[],
  component: string,
): Row | undefined =>
  rows.find((row) => componentKey(row.component) === componentKey(component));

/** A preset in the reader's language; anything else as it was typed. */
export function componentLabel(component: string, language: Language): string {
  const preset = presetOf(component);
  return preset ? presetName(preset, language) : component;
}

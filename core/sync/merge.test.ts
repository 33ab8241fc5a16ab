import fc from "fast-check";
import { expect, test } from "vitest";
import { editVersion } from "./edit";
import { withItemIds } from "./ids";
import { mergeVersions } from "./merge";
import { MAX_FIELD_STAMPS, stampsOf } from "./stamps";
import { aService, aVehicle } from "./testing/samples";
import { versionOf } from "./versions";

const read = ({ content }) => JSON.parse(content);
const edit = (version, fields, stamp) =>
  editVersion(version, { fields }, stamp);
const bothWays = (a, b) => [mergeVersions(a, b), mergeVersions(b, a)].map(read);

const vehicle = versionOf(
  "vehicle",
  aVehicle({ photoUrls: ["a", "b", "c"] }),
  1,
);
const record = aService(vehicle.id);
const service = versionOf("service", record, 1);
const [oil, pads] = withItemIds(record.id, record.items);

test("edits give each field its latest value, in any order and however often they arrive", () => {
  const fields = fc.array(fc.constantFrom("color", "vin", "engineNo"), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fields, fc.array(fc.nat()), (names, order) => {
      const edits = names.map((name, at) =>
        edit(vehicle, { [name]: at }, at + 2),
      );
      const arrivals = [
        ...order.map((at) => edits[at % edits.length]),
        ...edits.toReversed(),
      ];
      expect(read(arrivals.reduce(mergeVersions, vehicle))).toEqual({
        ...read(vehicle),
        ...Object.fromEntries(names.map((name, at) => [name, at])),
      });
    }),
    { seed: 1 },
  );
});

test("saving a form unchanged is no edit, whichever way a field is empty", () => {
  expect(edit(vehicle, { ...read(vehicle), color: "", vin: null }, 2)).toBe(
    vehicle,
  );
});

test("a new first photo holds beside one added and one removed elsewhere", () => {
  const reordered = edit(vehicle, { photoUrls: ["c", "a", "b"] }, 2);
  const swapped = edit(vehicle, { photoUrls: ["a", "c", "d"] }, 3);
  for (const { photoUrls } of bothWays(reordered, swapped))
    expect(photoUrls).toEqual(["c", "a", "d"]);
});

test("two fields of one item both hold, also where it had no id", () => {
  const priced = edit(service, { items: [{ ...oil, costIdr: 5 }, pads] }, 2);
  const named = edit(
    service,
    { items: [{ ...oil, component: "Gear oil" }, pads] },
    3,
  );
  for (const { items } of bothWays(priced, named))
    expect(items).toEqual([
      { ...oil, costIdr: 5, component: "Gear oil" },
      pads,
    ]);
});

test("between removing an item and editing it, the later wins", () => {
  const items = [{ ...oil, costIdr: 5 }, pads];
  const removed = edit(service, { items: [pads] }, 3);
  for (const merged of bothWays(removed, edit(service, { items }, 2)))
    expect(merged.items).toEqual([pads]);
  const fromOpenForm = editVersion(
    removed,
    { fields: { items }, shown: record },
    4,
  );
  for (const merged of [
    ...bothWays(removed, edit(service, { items }, 4)),
    read(fromOpenForm),
  ])
    expect(merged.items).toEqual(expect.arrayContaining(items));
});

test("stamps of photos that were removed long ago are forgotten first", () => {
  let version = edit(vehicle, { color: "Biru" }, 2);
  for (let stamp = 3; stamp < 400; stamp++)
    version = edit(version, { photoUrls: [`photo${stamp}`] }, stamp);
  expect(Object.keys(stampsOf(version))).toHaveLength(MAX_FIELD_STAMPS);
  expect(stampsOf(version).color).toBe(2);
});

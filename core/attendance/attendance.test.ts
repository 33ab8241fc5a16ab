import { expect, test } from "vitest";
import { attendanceOf, undoOf } from "./list";
import { searchRoster, searchTextOf } from "./search";

const roster = [
  ["Siti Agustina", "VR-0170", "B7AB"],
  ["Agus Salim", "VR-0017", "F1101AS, F2101AS"],
  ["Déwi Ma'ruf", "VR-0007", null],
].map(([name, memberNo, plate]) => ({
  name,
  search: searchTextOf({ name, memberNo, plate }),
}));

test.each([
  ["agus", ["Agus Salim", "Siti Agustina"]],
  [" SALIM  agus ", ["Agus Salim"]],
  ["dewi maruf", ["Déwi Ma'ruf"]],
  ["7", ["Déwi Ma'ruf", "Agus Salim", "Siti Agustina"]],
  ["vr 17", ["Agus Salim", "Siti Agustina"]],
  ["VR-0170", ["Siti Agustina"]],
  ["f 2101 as", ["Agus Salim"]],
  ["|", []],
])("a gate's search for %j finds %j", (query, names) => {
  expect(searchRoster(roster, query).map(({ name }) => name)).toEqual(names);
});

test("unsent check-ins and undos show in the list at once, each person once", () => {
  const sari = { holder: "s", name: "Sari", memberNo: "1" };
  const newcomer = { holder: "n", name: "Nia", memberNo: "2" };
  const listed = new Map([
    [
      "s",
      { ...sari, going: true, cameAt: "07:00", checkIns: ["07:00", "07:05"] },
    ],
  ]);
  const unsent = [
    { ...newcomer, at: "07:10" },
    { ...sari, at: "07:05" },
  ];
  const both = attendanceOf(listed, unsent);
  expect(both.came.map(({ name, cameAt }) => `${name} ${cameAt}`)).toEqual([
    "Nia 07:10",
    "Sari 07:00",
  ]);

  unsent.push(...undoOf(both.find("s")), ...undoOf(both.find("n")));
  expect(attendanceOf(listed, unsent)).toMatchObject({
    came: [],
    absent: [{ name: "Sari" }],
  });
  unsent.push({ ...sari, at: "07:20" });
  expect(attendanceOf(listed, unsent)).toMatchObject({
    came: [{ cameAt: "07:20" }],
    absent: [],
  });
});

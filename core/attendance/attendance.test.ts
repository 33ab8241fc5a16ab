import { expect, test } from "vitest";
import { attendanceOf, indexAttendees, undoOf } from "./list";
import { indexForSearch, searchRoster, searchTextOf } from "./search";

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
  expect(
    searchRoster(indexForSearch(roster), query).map(({ name }) => name),
  ).toEqual(names);
});

test("unsent check-ins and undos show in the list at once, each person once", () => {
  const sari = { holder: "s", name: "Sari", memberNo: "1" };
  const newcomer = { holder: "n", name: "Nia", memberNo: "2" };
  const listed = indexAttendees([
    { ...sari, going: true, cameAt: "07:00", checkIns: ["07:00", "07:05"] },
  ]);
  const unsent = [
    { ...newcomer, at: "07:10" },
    { ...sari, at: "07:05" },
  ];
  function expectList(came, absent) {
    const list = attendanceOf(listed, unsent);
    expect(
      list.peopleIn("came").map(({ name, cameAt }) => `${name} ${cameAt}`),
    ).toEqual(came);
    expect(list.peopleIn("absent").map(({ name }) => name)).toEqual(absent);
    expect(list.counts).toEqual({ came: came.length, absent: absent.length });
    return list;
  }
  const { find } = expectList(["Nia 07:10", "Sari 07:00"], []);
  unsent.push(...undoOf(find("s")), ...undoOf(find("n")));
  expectList([], ["Sari"]);
  unsent.push({ ...sari, at: "07:20" });
  expectList(["Sari 07:20"], []);
});

test("a search with many matches gives the first thirty by name", () => {
  const names = Array.from(
    { length: 90 },
    (_, at) => `Agus ${10 + ((at * 37) % 90)}`,
  );
  const many = names.map((name) => ({ name, search: searchTextOf({ name }) }));
  expect(
    searchRoster(indexForSearch(many), "agus").map(({ name }) => name),
  ).toEqual(names.sort().slice(0, 30));
});

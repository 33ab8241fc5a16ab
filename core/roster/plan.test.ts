import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { bestTable } from "./columns";
import { parseCsv } from "./csv";
import type { Entry } from "./match";
import { planImport } from "./plan";
import { readRows } from "./rows";

const TERMS = {
  numberPrefix: "",
  numberDigits: 3,
  nextNumber: 1,
  defaultValidity: "2028-01-06",
};

const sukarni: Entry = {
  id: "sukarni",
  userId: null,
  status: "active",
  memberNo: "007",
  name: "Sukarni",
  email: "sukarni@example.com",
  importedEmail: null,
  phone: "+6281200000001",
  plate: "B1234XYZ",
  validUntil: "2030-03-31",
};
const dewa: Entry = {
  ...sukarni,
  id: "dewa",
  memberNo: "012",
  name: "Dewa",
  email: "dewa@example.com",
  phone: "+6281200000002",
  plate: null,
};

function plan(csv: string, entries: Entry[] = [], terms = {}) {
  const numbers = new Map<string, string | null>([["666", null]]);
  for (const { memberNo, id } of entries)
    if (memberNo) numbers.set(memberNo, id);
  const rows = [...readRows(bestTable([parseCsv(csv)]))];
  return planImport(rows, { entries, numbers }, { ...TERMS, ...terms });
}

/** Each row's outcome, with its causes, its reason or what it changes. */
const outcomes = (...input: Parameters<typeof plan>) =>
  plan(...input).steps.map((step) =>
    step.outcome === "bad"
      ? step.faults.map(({ code }) => code).join()
      : step.outcome === "ignored"
        ? step.reason
        : step.outcome === "updated"
          ? `${step.entry.id}: ${step.changed}`
          : "added",
  );

const ALL = "memberNo,name,email,phone\n";

describe("matching", () => {
  test.each([
    ["007,Sukarni,new@example.com,", "sukarni: email"],
    ["007,Ibu Karni,sukarni@example.com,", "sukarni: name"],
    ["007,Ibu Karni,,081200000001", "sukarni: name"],
    ["7,Sukarni,,", "unchanged"],
    ["008,Sukarni,sukarni@example.com,", "sukarni: memberNo"],
    [",Sukarni,sukarni@example.com,081200000009", "sukarni: phone"],
    [",Ibu Karni,,081200000001", "sukarni: name"],
    ["008,Her Husband,,081200000001", "added"],
    ["007,Someone Else,else@example.com,", "rowNumberTaken"],
    ["007,Someone Else,,", "rowNumberTaken"],
    ["007,Dewa,dewa@example.com,", "rowNumberTaken"],
    ["007,Sukarni,dewa@example.com,", "rowEmailTaken"],
    ["666,Someone Else,,", "rowNumberRetired"],
    [",Nobody,,", "rowNoKey"],
    ["008,,,", "rowNoName"],
  ])("%s gives %s", (line, outcome) => {
    expect(outcomes(ALL + line, [sukarni, dewa])).toEqual([outcome]);
  });

  test("relatives who share a phone stay apart, in any order", () => {
    const csv = "name,phone\nHer Husband,081200000001\nSukarni,081200000001";
    expect(outcomes(csv, [sukarni])).toEqual(["added", "unchanged"]);
  });

  test("a repeated row is ignored, and a contradicting one is bad", () => {
    const lines =
      "1,Ana,ana@example.com,\n1,Ana,ana@example.com,\n1,Budi,,\n2,Citra,ana@example.com,";
    expect(outcomes(ALL + lines)).toEqual([
      "added",
      "repeated",
      "rowRepeats",
      "rowRepeats",
    ]);
  });

  test("an applicant who typed a member's phone number is not taken for them", () => {
    const applicant: Entry = { ...sukarni, status: "pending", memberNo: null };
    expect(outcomes(`${ALL}007,Sukarni,,081200000001`, [applicant])).toEqual([
      "added",
    ]);
  });
});

describe("what an import never does", () => {
  test.each(["removed", "banned", "left"] as const)(
    "restore one who is %s",
    (status) => {
      const lines = `${ALL}008,Sukarni,sukarni@example.com,`;
      expect(outcomes(lines, [{ ...sukarni, status }])).toEqual([
        "formerMember",
      ]);
    },
  );

  test.each([
    ["2030-03-31", "2029-01-01", "notShortened"],
    [null, "2099-01-01", "notShortened"],
    ["2030-03-31", "2031-01-01", "sukarni: validUntil"],
    ["2030-03-31", "", "sukarni: validUntil"],
  ])("shorten %s, given %j", (validUntil, cell, outcome) => {
    const csv = `memberNo,validUntil\n007,${cell}`;
    expect(outcomes(csv, [{ ...sukarni, validUntil }])).toEqual([outcome]);
  });

  test("change a claimed entry's address", () => {
    const lines = `${ALL}007,Sukarni,new@example.com,`;
    expect(outcomes(lines, [{ ...sukarni, userId: "u" }])).toEqual([
      "unchanged",
    ]);
  });

  test("clear a value for an absent column or an empty cell", () => {
    expect(outcomes("memberNo,plate,phone\n007,,-", [sukarni])).toEqual([
      "unchanged",
    ]);
  });
});

test.each([
  ["phone", "6.2812E+12", "rowDigitsLost"],
  ["phone", "0812", "rowBadPhone"],
  ["email", "ana at example.com", "rowBadEmail"],
  ["validUntil", "#N/A", "rowSheetError"],
  ["validUntil", "3/31/2030", "rowMonthFirst"],
  ["plate", "B 1\0", "controlCharacters"],
  ["plate", "B 1,extra", "rowExtraCells"],
])("a %s of %j is a bad row", (column, cell, cause) => {
  expect(outcomes(`memberNo,name,${column}\n1,Ana,${cell}`)).toEqual([cause]);
});

test("new members without a number follow the highest imported", () => {
  const { steps, nextNumber } = plan(
    `${ALL},Ana,ana@example.com,\nVR2-250,Budi,,`,
    [],
    {
      numberPrefix: "VR2-",
    },
  );
  expect(steps).toMatchObject([
    { details: { memberNo: "VR2-251", validUntil: TERMS.defaultValidity } },
    { details: { memberNo: "VR2-250" } },
  ]);
  expect(nextNumber).toBe(252);
});

test("importing any file again changes nothing", () => {
  const line = fc.tuple(
    fc.constantFrom("", "", "007", "7", "012", "020", "021"),
    fc.constantFrom("Sukarni", "Sukarni W", "Dewa", "Ana", "Budi"),
    fc.constantFrom("", "", sukarni.email, dewa.email, "ana@example.com"),
    fc.constantFrom("", sukarni.phone, dewa.phone, "+6281200000003"),
  );
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 4 }), (lines) => {
      const csv = ALL + lines.join("\n");
      const { steps, nextNumber } = plan(csv, [sukarni, dewa]);
      fc.pre(steps.every(({ outcome }) => outcome !== "bad"));
      const after = new Map([sukarni, dewa].map((entry) => [entry.id, entry]));
      for (const step of steps) {
        if (!("details" in step)) continue;
        const id = "entry" in step ? step.entry.id : `row ${step.row.number}`;
        after.set(id, { ...sukarni, ...step.details, id });
      }
      const again = plan(csv, [...after.values()], { nextNumber });
      expect(again.steps.filter((step) => "details" in step)).toEqual([]);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

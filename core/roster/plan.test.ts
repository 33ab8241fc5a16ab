import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { parseCsv } from "./csv";
import type { Entry } from "./match";
import { importQuery } from "./options";
import { reviewImport } from "./review";

const sukarni: Entry = {
  id: "sukarni",
  userId: null,
  role: "member",
  updatedAt: "",
  status: "active",
  memberNo: "007",
  name: "Sukarni",
  email: "sukarni@example.com",
  importedEmail: null,
  phone: "+6281200000001",
  plate: "B1234XYZ",
  vehicle: null,
  validUntil: "2030-03-31",
  answers: {},
  automaticNumber: false,
  automaticDate: false,
  endedInApp: false,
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

function review(csv: string, entries: Entry[] = [], query = {}, terms = {}) {
  let fields = 0;
  const club = {
    numberPrefix: "",
    numberDigits: 3,
    nextNumber: 1,
    today: "2027-01-06",
    termUntil: "2028-01-06",
    fields: [],
    entries,
    newFieldId: () => `f${fields++}`,
    ...terms,
  };
  return reviewImport([parseCsv(csv)], club, importQuery.parse(query));
}

/** Each row's outcome, with its causes, its reason or what it changes. */
const outcomes = (...input: Parameters<typeof review>) =>
  review(...input).plan.steps.map((step) =>
    step.outcome === "bad"
      ? step.faults.map(({ code }) => code).join()
      : step.outcome === "ignored"
        ? step.reason
        : step.outcome === "updated"
          ? `${step.entry.id}: ${Object.keys(step.values)}`
          : "added",
  );

const added = (...input: Parameters<typeof review>) =>
  review(...input).plan.steps.flatMap((step) =>
    step.outcome === "added" ? step.details : [],
  );

const ALL = "memberNo,name,email,phone\n";
const TICKED = { confirm: "all" };

describe("matching", () => {
  test.each([
    ["007,Sukarni,new@example.com,", "sukarni: email"],
    ["007,Ibu Karni,sukarni@example.com,", "sukarni: name"],
    ["007,Ibu Karni,,081200000001", "sukarni: name"],
    ["7,Sukarni,,", "unchanged"],
    ["008,Sukarni,sukarni@example.com,", "sukarni: memberNo"],
    [",Sukarni,sukarni@example.com,081200000009", "sukarni: phone"],
    [",Her Husband,,081200000001", "added"],
    [",Suami Sukarni,,081200000001", "added"],
    [",Her Husband,sukarni@example.com,", "added"],
    ["008,Sukarni Putri,,081200000001", "added"],
    ["007,Sukarni Putri,putri@example.com,081200000009", "rowNumberTaken"],
    ["007,Someone Else,,", "rowNumberTaken"],
    ["7,Someone Else,,", "rowNumberTaken"],
    ["007,Dewa,dewa@example.com,", "rowNumberTaken"],
    [",Nobody,,", "rowNoKey"],
    ["008,,,", "rowNoName"],
  ])("%s gives %s", (line, outcome) => {
    expect(outcomes(ALL + line, [sukarni, dewa], TICKED)).toEqual([outcome]);
  });

  test("a row that may be someone else's changes nothing until it is ticked", () => {
    const csv = `${ALL}007,Her Husband,his@example.com,081200000001`;
    expect(outcomes(csv, [sukarni])).toEqual(["notConfirmed"]);
  });

  test.each([
    ["007", "7"],
    ["VR 010", "VR-010"],
  ])("%s and %s under two names make a bad row", (first, second) => {
    expect(outcomes(`${ALL}${first},Ana,,\n${second},Budi,,`)).toEqual([
      "added",
      "rowNumberTwice",
    ]);
  });

  test("7 and 007 stay apart in a club that has both", () => {
    const twin = { ...dewa, memberNo: "7" };
    expect(outcomes(`${ALL}7,Dewa,,\n007,Sukarni,,`, [sukarni, twin])).toEqual([
      "unchanged",
      "unchanged",
    ]);
  });

  test("two members can swap numbers", () => {
    const csv = `${ALL}012,Sukarni,,081200000001\n007,Dewa,,081200000002`;
    expect(outcomes(csv, [sukarni, dewa])).toEqual([
      "sukarni: memberNo",
      "dewa: memberNo",
    ]);
  });

  test("a repeated row is ignored, and a second vehicle joins its owner", () => {
    const csv =
      "NRA,Nama,Nopol,Motor\n1,Ana,B 1 A,NMAX\n1,Ana,B 1 A,NMAX\n,,B 2 A,XMAX";
    expect(outcomes(csv)).toEqual(["added", "repeated", "merged"]);
    expect(added(csv)).toMatchObject([
      { plate: "B1A, B2A", vehicle: "NMAX, XMAX" },
    ]);
  });
});

describe("an existing member", () => {
  test.each([
    ["validUntil", "2029-01-01", "validUntil"],
    ["name", "Sukarni W", "name"],
    ["status", "Keluar", "status"],
    ["status", "Non-aktif", "validUntil"],
  ])("gets a %s of %s only when ticked", (column, cell, changed) => {
    const csv = `memberNo,${column}\n007,${cell}`;
    for (const confirm of [undefined, "3", "all,-2"])
      expect(outcomes(csv, [sukarni], { confirm })).toEqual(["notConfirmed"]);
    for (const confirm of ["2", "all"])
      expect(outcomes(csv, [sukarni], { confirm })).toEqual([
        `sukarni: ${changed}`,
      ]);
  });

  test("gets a later date and new details with no tick", () => {
    expect(
      outcomes("memberNo,validUntil,Chapter\n007,2031,Bogor", [sukarni]),
    ).toEqual(["sukarni: validUntil,answers"]);
  });

  test.each(["", "-"])("keeps every value whose cell is %j", (cell) => {
    const csv = `memberNo,plate,phone,validUntil,status\n007${`,${cell}`.repeat(4)}`;
    expect(outcomes(csv, [sukarni], TICKED)).toEqual(["unchanged"]);
  });

  test("keeps the address of their account", () => {
    const csv = `${ALL}007,Sukarni,new@example.com,`;
    expect(outcomes(csv, [{ ...sukarni, userId: "u" }])).toEqual(["unchanged"]);
  });

  test("is brought back only if an import ended them, and an admin is never ended", () => {
    const run = (word: string, entry: Partial<Entry>) =>
      outcomes(`NRA,Status\n007,${word}`, [{ ...sukarni, ...entry }], TICKED);
    expect(run("Aktif", { status: "left" })).toEqual(["sukarni: status"]);
    expect(run("", { status: "left" })).toEqual(["formerMember"]);
    expect(run("Aktif", { status: "banned", endedInApp: true })).toEqual([
      "formerMember",
    ]);
    expect(run("Keluar", { role: "admin" })).toEqual(["admin"]);
  });
});

describe("statuses", () => {
  const meanings = (csv: string) =>
    review(csv).plan.steps.map(({ row }) => row.meaning);

  test.each([
    ["AKTIF", "", "active"],
    ["Tidak Aktif", "", "expired"],
    ["Mengundurkan diri (2023)", "", "left"],
    ["Non aktif", "Meninggal dunia", "left"],
    ["", "sudah keluar", "left"],
    ["", "keluar krn pindah tugas", "left"],
    ["", "mundur dari pengurus", null],
    ["Aktif 2024", "", null],
    ["", "DIPECAT", "removed"],
    ["", "mantan ketua", undefined],
    ["", "sering keluar kota", null],
    ["Aktif", "meninggal", null],
    ["Calon", "", null],
  ])(
    "a status of %j with the remark %j means %s",
    (status, remark, meaning) => {
      expect(
        meanings(`NRA,Nama,Status,Ket\n1,Ana,${status},${remark}`),
      ).toEqual([meaning]);
    },
  );

  test("a heading, a name or a date of leaving can say that someone is gone", () => {
    const csv =
      "NRA,Nama,Tgl Keluar\n1,Ana,\n2,Budi (Alm.),\n3,Cici,01/02/2024\nMANTAN ANGGOTA,,\n4,Dodi,";
    expect(meanings(csv)).toEqual([undefined, "left", null, "left"]);
  });

  test("a former member with no date would not come back for life", () => {
    expect(added("NRA,Nama,Status\n1,Ana,Keluar")).toMatchObject([
      { validUntil: "2027-01-05" },
    ]);
  });
});

describe("columns", () => {
  const readAs = (csv: string) =>
    review(csv).report.columns.map(
      ({ field, kind, leftOut }) => leftOut ?? kind ?? field,
    );

  test("identity numbers are left out, by their title or their form", () => {
    const csv =
      "NRA,Nama,No. KTP,Nomor Warga,Alamat sesuai KTP\n1,Ana,x,3201010101900001,Bogor";
    expect(readAs(csv)).toEqual([
      "memberNo",
      "name",
      "identity",
      "identity",
      "text",
    ]);
    expect(
      added(csv, [], { columns: "memberNo,name,-,field" })[0]?.answers,
    ).toEqual({ f0: "3201010101900001" });
  });

  test("a name's parts are joined in their order, not the columns'", () => {
    expect(added("NRA,Last name,First name\n1,Salim,Agus")).toMatchObject([
      { name: "Agus Salim" },
    ]);
  });

  test("a date right after a licence's number is asked about", () => {
    expect(
      review("NRA,Nama,No SIM,Masa Berlaku\n1,Ana,x,1/2/2031").questions,
    ).toMatchObject([{ code: "rosterEndDate" }]);
  });

  test("a bare No holds member numbers unless it counts the rows", () => {
    expect(readAs("No,Nama,HP\n007,Ana,\n012,Budi,")[0]).toBe("memberNo");
    expect(readAs("No,Nama,HP\n1,Ana,\n2,Budi,")[0]).toBe("rowCount");
  });

  test("a second list below, with its columns in another order, is read by its own titles", () => {
    expect(added("NRA,Nama\n1,Ana\n\nNama,NRA\nBudi,2")).toMatchObject([
      { memberNo: "1", name: "Ana" },
      { memberNo: "2", name: "Budi" },
    ]);
  });
});

test.each([
  ["phone", "081220000012 (WA)", "+6281220000012"],
  ["phone", "WA: 0812-2000-0012", "+6281220000012"],
  ["phone", "0812 2000 0012 0857 2000 0012", "+6281220000012"],
  ["email", "ana@example.com / ani@example.com", "ana@example.com"],
  ["plate", "F 1101 AS (NMAX) F 2101 AS F 3 A", "F1101AS, F2101AS, F3A"],
])("a %s of %j is %s", (column, cell, value) => {
  expect(added(`memberNo,name,${column}\n1,Ana,${cell}`)).toMatchObject([
    { [column]: value },
  ]);
});

test.each([
  ["phone", "6.2812E+12", "rowDigitsLost"],
  ["phone", "0812", "rowBadPhone"],
  ["email", "ana at example.com", "rowBadEmail"],
  ["email", "ana putri@example.com", "rowBadEmail"],
  ["validUntil", "#N/A", "rowSheetError"],
  ["validUntil", "3/31/2030", "rowMonthFirst"],
  ["plate", "B 1\0", "controlCharacters"],
  ["plate", "B 1,extra", "rowExtraCells"],
])("a %s of %j is a bad row", (column, cell, cause) => {
  expect(outcomes(`memberNo,name,${column}\n1,Ana,${cell}`)).toEqual([cause]);
});

test("new members without a number follow the highest imported", () => {
  const csv = `${ALL},Ana,ana@example.com,\nVR2-250,Budi,,`;
  const { plan } = review(csv, [], {}, { numberPrefix: "VR2-" });
  expect(plan.steps).toMatchObject([
    { details: { memberNo: "VR2-251", validUntil: "2028-01-06" } },
    { details: { memberNo: "VR2-250" } },
  ]);
  expect(plan.nextNumber).toBe(252);
});

test("any import counts every row, shares no number, and changes nothing when run again", () => {
  const line = fc.tuple(
    fc.constantFrom("", "", "007", "7", "012", "020", "021"),
    fc.constantFrom("Sukarni", "Sukarni W", "Dewa", "Ana", "Budi"),
    fc.constantFrom("", "", sukarni.email, dewa.email, "ana@example.com"),
    fc.constantFrom("", sukarni.phone, dewa.phone, "+6281200000003"),
    fc.constantFrom("", "", "Aktif", "Keluar", "Non-aktif"),
  );
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 4 }), (lines) => {
      const csv = `memberNo,name,email,phone,status\n${lines.join("\n")}`;
      const { plan, report } = review(csv, [sukarni, dewa], TICKED);
      expect(Object.values(report.counts).reduce((a, b) => a + b)).toBe(
        lines.length,
      );
      const after = new Map([sukarni, dewa].map((entry) => [entry.id, entry]));
      for (const step of plan.steps)
        if (step.outcome === "added")
          after.set(step.row.id, {
            ...sukarni,
            ...step.details,
            id: step.row.id,
          });
        else if (step.outcome === "updated")
          after.set(step.entry.id, { ...step.entry, ...step.values });
      const entries = [...after.values()];
      const numbers = entries.flatMap(({ memberNo }) =>
        memberNo ? Number(memberNo) : [],
      );
      expect(new Set(numbers).size).toBe(numbers.length);

      fc.pre(report.counts.bad === 0);
      const again = review(csv, entries, TICKED, {
        nextNumber: plan.nextNumber,
      });
      expect(again.report.counts).toMatchObject({ added: 0, updated: 0 });
    }),
    { seed: 3, numRuns: 200 },
  );
});

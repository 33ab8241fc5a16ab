import { read, write } from "@e965/xlsx";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import { sql } from "kysely";
import Papa from "papaparse";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { listHistory, membershipAction } from "@/core/communities/actionRoutes";
import { getCommunity, listMembers } from "@/core/communities/routes";
import { MAX_ROSTER_ROWS } from "@/core/roster/fields";
import { seedMember } from "../communities/testing/fixtures";
import { createTestServer, type TestServer } from "../testing/server";
import { createClub, sampleRoster } from "./testing/roster";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

const clean = sampleRoster("clean.csv").toString();
const indonesian = sampleRoster("spreadsheet-id.csv").toString().slice(1);
const MEMBERS = Papa.parse(clean, {
  header: true,
  skipEmptyLines: true,
  transform: (value) => value || null,
}).data;

const SHEET = "xl/worksheets/sheet1.xml";

function workbookWith(edits: Record<string, (xml: string) => string>) {
  const files = unzipSync(sampleRoster("workbook.xlsx"));
  for (const [name, edit] of Object.entries(edits))
    files[name] = strToU8(edit(strFromU8(files[name]!)));
  return Buffer.from(zipSync(files, { level: 1 }));
}

const lastRow = (xml: string) => (sheet: string) =>
  sheet.replace("</sheetData>", `${xml}</sheetData>`);

const savedAs = (bookType: "xls" | "ods"): Buffer =>
  write(read(sampleRoster("workbook.xlsx"), { cellNF: true }), {
    type: "buffer",
    bookType,
  });

test.each(
  Object.entries({
    "clean.csv": clean,
    "spreadsheet-id.csv": sampleRoster("spreadsheet-id.csv"),
    "workbook.xlsx": sampleRoster("workbook.xlsx"),
    "tabs, as UTF-16": iconv.encode(indonesian.replaceAll(";", "\t"), "utf16"),
    "Windows-1252": iconv.encode(indonesian.replace("'", "’"), "win1252"),
    "separate accents": clean.normalize("NFD"),
    "old Mac line ends": clean.replaceAll("\n", "\r"),
    "titles in capitals": clean.replace(/.*/, (line) => line.toUpperCase()),
    "a separator line and a title": `sep=;\nAnggota, per 1 Januari\n${indonesian}`,
    "spaces after separators": clean.replace(/,(?! )/g, ", "),
    "titles repeated": clean.replace("\n101", `\n${clean.split("\n")[0]}\n101`),
    "a total below": `${indonesian};Jumlah anggota;6`,
    "dates with dots": clean.replace(/(\d{4})-(\d\d)-(\d\d)/g, "$3.$2.$1"),
    "phones with a country code and no plus": clean.replaceAll("+62", "62"),
    "the old Excel format": savedAs("xls"),
    "an OpenDocument sheet": savedAs("ods"),
    "one far-off cell": workbookWith({
      [SHEET]: lastRow('<row r="100000"><c r="AX100000"><v>1</v></c></row>'),
    }),
    "a number that only its format pads": workbookWith({
      "xl/styles.xml": (xml) =>
        xml
          .replace(
            "</numFmts>",
            '<numFmt numFmtId="170" formatCode="000"/></numFmts>',
          )
          .replace("</cellXfs>", '<xf numFmtId="170"/></cellXfs>'),
      [SHEET]: (xml) => xml.replace('"A4" t="s"', '"A4" s="2"'),
    }),
  }),
)("%s gives the six members, once", async (_, file) => {
  const club = await createClub(server);
  expect((await club.import(file)).counts).toMatchObject({ added: 6, bad: 0 });
  const imported = await club.entries();
  expect(imported).toMatchObject(MEMBERS);
  expect(imported.map(({ userId }) => userId)).toEqual(Array(6).fill(null));

  for (const again of [file, clean])
    expect((await club.import(again)).counts).toMatchObject({
      added: 0,
      updated: 0,
      bad: 0,
    });
  expect(await club.entries()).toEqual(imported);
});

test.each(["Windows-1252", "UTF-8"])(
  "a long %s file keeps the one accent in its last row",
  async (encoding) => {
    const club = await createClub(server);
    const notes = Array.from(
      { length: 400 },
      (_, at) => `${at + 100},Budi,${"x".repeat(1000)}`,
    );
    const file = ["memberNo,name,notes", ...notes, "99,Déwi,"].join("\n");
    await club.import(iconv.encode(file, encoding));
    expect((await club.entry("99")).name).toBe("Déwi");
  },
);

test("a preview says how each column was read, and saves nothing", async () => {
  const club = await createClub(server);
  const report = await club.import(indonesian, { dryRun: "true" });
  expect(report.columns.slice(0, 2)).toEqual([
    { title: "No", example: "1", field: null, leftOut: "rowCount" },
    { title: "No. Anggota", example: "007", field: "memberNo" },
  ]);
  expect(report.rows.map(({ row }) => row)).toEqual([4, 5, 6, 8, 9, 10]);
  expect(report).toMatchObject({ imported: false, nextMemberNo: "0251" });
  expect(await club.entries()).toEqual([]);
});

test("the admin can say what the columns hold", async () => {
  const club = await createClub(server);
  const file = "Siapa;Apa;Lain\nSukarni;007;x";
  await expect(club.import(file)).rejects.toMatchObject({
    code: "rosterNoKeyColumn",
  });
  await club.import(file, { columns: "name,memberNo,-" });
  expect(await club.entries()).toMatchObject([
    { name: "Sukarni", memberNo: "007" },
  ]);
  await expect(
    club.import(file, { columns: "name,surname" }),
  ).rejects.toMatchObject({ code: "invalid" });
});

test("one bad row stops the import, unless the admin leaves it out", async () => {
  const club = await createClub(server);
  const file = `${clean}7,Someone Else,,,,\n`;
  await expect(club.import(file)).rejects.toMatchObject({
    code: "rosterHasBadRows",
    params: { count: 1, row: 8 },
  });
  expect(await club.entries()).toEqual([]);

  const { rows } = await club.import(file, { skipBad: "true" });
  expect(rows.at(-1)?.faults?.[0]?.message).toBe(
    "Row 2 has number 7 too, with other details.",
  );
  expect(await club.entries()).toHaveLength(6);
});

test("a failure at the very end leaves nothing behind", async () => {
  const club = await createClub(server);
  const rename = (from: string, to: string) =>
    sql`alter table ${sql.id(from)} rename to ${sql.id(to)}`.execute(
      server.context.db,
    );
  server.app.log.level = "silent";
  await rename("communityHistory", "away");
  await expect(club.import(clean)).rejects.toMatchObject({
    code: "unexpected",
  });
  await rename("away", "communityHistory");
  expect(await club.entries()).toEqual([]);
});

test("two imports at once add each member once, and write one line of history", async () => {
  const club = await createClub(server);
  await Promise.all([club.import(clean), club.import(indonesian)]);
  expect(await club.entries()).toHaveLength(6);
  const { items } = await club.admin.call(listHistory, club);
  expect(items).toMatchObject([
    { action: "import", details: { added: 6, updated: 0 } },
    { action: "create" },
  ]);
});

test("imported members can be found, and the count goes on after them", async () => {
  const club = await createClub(server);
  await club.import(clean);
  const found = await club.admin.call(listMembers, {
    params: club.params,
    query: { q: "dk 5678" },
  });
  expect(found.items).toMatchObject([{ memberNo: "012" }]);
  expect((await club.admin.call(getCommunity, club)).nextNumber).toBe(251);
});

test("a removed member stays removed", async () => {
  const club = await createClub(server);
  await club.import(clean);
  const { id } = await club.entry("007");
  await club.admin.call(membershipAction("remove"), {
    params: { id },
    body: {},
  });
  expect((await club.import(clean)).rows[0]?.reason).toBe("formerMember");
  expect((await club.entry("007")).status).toBe("removed");
});

test("a new name voids the member's cards, and a longer validity does not", async () => {
  const club = await createClub(server);
  const person = await server.signIn();
  await seedMember(server, club.id, person, {
    memberNo: "007",
    validUntil: "2030-01-01",
  });
  const revocations = () =>
    server.context.db
      .selectFrom("cardRevocations")
      .selectAll()
      .where("communityId", "=", club.id)
      .execute();

  await club.import("memberNo,validUntil\n007,31/12/2031");
  expect(await revocations()).toEqual([]);
  await club.import(`name,email\nSukarni,${person.user.email}`, {
    confirm: "2",
  });
  expect(await revocations()).toHaveLength(1);
  expect(await club.entries()).toMatchObject([
    { name: "Sukarni", validUntil: "2031-12-31", userId: person.user.id },
  ]);
});

test("an export stays text in a spreadsheet, and imports back unchanged", async () => {
  const club = await createClub(server);
  const names = [
    "=1+1",
    "'=1+1",
    "@SUM(A1)",
    "-",
    "Nur’aini  “Nuri”",
    'A "B"; C',
    "'t Hart",
  ];
  for (const [at, name] of names.entries())
    await seedMember(server, club.id, null, {
      name,
      memberNo: `00${7 + at}`,
      phone: "+6281200000001",
    });
  const before = await club.entries();

  const csv = await club.export();
  expect(csv).toMatch(/^\uFEFFmemberNo,name,email,phone,plate,validUntil,/);
  expect(csv).toContain(`007,"'=1+1",,"'+6281200000001",`);
  const cells = Papa.parse<string[]>(csv).data.flat();
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);

  expect((await club.import(csv)).counts).toEqual({
    added: 0,
    updated: 0,
    ignored: 8,
    bad: 0,
  });
  expect(await club.entries()).toEqual(before);
});

test("a spreadsheet's error is a bad row, not a lifetime membership", async () => {
  const file = workbookWith({
    [SHEET]: (xml) => xml.replace('s="1"><v>47573', 't="e"><v>#N/A'),
  });
  const { rows } = await (
    await createClub(server)
  ).import(file, { dryRun: "true" });
  expect(rows[0]).toMatchObject({
    row: 4,
    faults: [{ code: "rowSheetError", field: "validUntil" }],
  });
});

describe("a file is refused with its cause", () => {
  test.each([
    ["empty", () => "", "rosterEmpty"],
    ["of titles alone", () => "memberNo,name\n", "rosterEmpty"],
    ["a PDF", () => "%PDF-1.7\n1 0 obj", "rosterUnreadable"],
    [
      "a damaged xls",
      () => Buffer.from("d0cf11e0a1b11ae1".padEnd(1024, "0"), "hex"),
      "rosterUnreadable",
    ],
    [
      "a cut-off workbook",
      () => sampleRoster("workbook.xlsx").subarray(0, 2000),
      "rosterUnreadable",
    ],
    ["over 5 MB", () => "x".repeat(6_000_000), "fileTooLarge"],
    [
      "of too many rows",
      () => `NRA\n${"1\n".repeat(MAX_ROSTER_ROWS + 1)}`,
      "rosterTooManyRows",
    ],
    [
      "huge when unpacked",
      () => workbookWith({ [SHEET]: lastRow(" ".repeat(22_000_000)) }),
      "rosterWorkbookTooLarge",
    ],
    [
      "with one far-off cell",
      () =>
        workbookWith({
          [SHEET]: lastRow('<row r="99999"><c r="XFD99999"><v>1</v></c></row>'),
        }),
      "rosterTooManyColumns",
    ],
  ])("%s", async (_, file, code) => {
    const club = await createClub(server);
    await expect(club.import(file())).rejects.toMatchObject({ code });
  });
});

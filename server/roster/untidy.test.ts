import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { afterAll, beforeAll, expect, test } from "vitest";
import {
  getCommunity,
  joinCommunity,
  listMembers,
} from "@/core/communities/routes";
import type { Report } from "@/core/roster/reportSchema";
import * as routes from "@/core/roster/routes";
import { createTestServer, type TestServer } from "../testing/server";
import { createClub, sampleRoster } from "./testing/roster";
import { clubSheet, workbookOf } from "./testing/sheets";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
  server.setTime("2027-01-09T05:00:00Z");
});
afterAll(() => server.close());

const termClub = () => createClub(server, { termMonths: 12 });
const PREVIEW = { dryRun: "true" } as const;

const rowsWith = ({ rows }: Report, outcome: string) =>
  rows
    .filter((row) => row.outcome === outcome)
    .map(({ row, reason, faults }) => `${row} ${reason ?? faults?.[0]?.code}`);

test("statuses are read, an unknown word is asked about, and other columns become fields", async () => {
  const club = await termClub();
  const file = sampleRoster("status-and-extras.csv");
  expect((await club.import(file, PREVIEW)).statuses).toMatchObject([
    { word: "Aktif", count: 1, meaning: "active" },
    { word: "Keluar", meaning: "left" },
    { word: "Dikeluarkan", meaning: "removed" },
    { word: "Non-aktif", meaning: "expired" },
    { word: "Kehormatan", meaning: null },
  ]);
  await expect(club.import(file)).rejects.toThrow(
    /“Kehormatan” mean\? Answer with statuses=kehormatan:MEANING/,
  );
  expect(await club.fields()).toEqual([]);

  await club.import(file, { statuses: "Kehormatan:lifetime" });
  const members = await club.members();
  expect(members).toMatchObject([
    {
      status: "active",
      validUntil: "2028-01-09",
      vehicle: "NMAX",
      fields: { "Tgl Gabung": "2019-02-03" },
    },
    { status: "left" },
    { status: "removed" },
    { status: "expired", fields: { Chapter: "Bogor" } },
    { status: "active", validUntil: null },
  ]);
  expect(await club.fields()).toMatchObject([
    { label: "Panggilan", kind: "text", adminOnly: true },
    { label: "Chapter", kind: "choice", options: ["Bogor", "Depok"] },
    { label: "Gol. Darah", kind: "choice" },
    { label: "Kontak Darurat", kind: "text" },
    { label: "Tgl Gabung", kind: "date" },
  ]);
  for (const { id } of members.slice(1, 3))
    await expect(
      club.admin.call(routes.issueClaimCode, { params: { id } }),
    ).rejects.toMatchObject({ code: "notClaimable" });
});

test("in a sheet as it is kept, only true mistakes are bad", async () => {
  const club = await termClub();
  const report = await club.import(sampleRoster("as-kept.xlsx"), {
    skipBad: "true",
  });
  expect(rowsWith(report, "bad")).toEqual([
    "11 rowBadEmail",
    "12 rowBadDate",
    "13 rowNumberTwice",
  ]);
  expect(rowsWith(report, "ignored")).toEqual([
    "18 total",
    "20 note",
    "21 note",
    "22 note",
  ]);
  expect(await club.members()).toMatchObject([
    { memberNo: "0001", validUntil: null },
    { memberNo: "0002", validUntil: "2027-12-31", phone: "+6281220000002" },
    { memberNo: "0003", validUntil: "2027-12-31", email: null },
    { memberNo: "0007", validUntil: "2027-06-30" },
    { memberNo: "0008", validUntil: "2027-03-31" },
    { memberNo: "0011", validUntil: "2027-03-05" },
    { memberNo: "0021", validUntil: "2027-12-31" },
    { memberNo: "0022", status: "left" },
    { memberNo: "0023", validUntil: "2027-12-31", name: "Calon Baru" },
  ]);
  const joko = await server.signIn("joko@example.com");
  expect((await joko.call(routes.listClaimOffers)).items).toEqual([]);
});

test.each([
  ["two-row-header.xlsx", 12, ["2027-06-30", "2027-08-31"]],
  ["dates-from-1904.xlsx", 12, ["2030-12-31"]],
  ["end-date-title.csv", null, ["2025-12-31", "2040-12-31"]],
])("%s gives its end dates", async (name, termMonths, dates) => {
  const club = await createClub(server, { termMonths });
  await club.import(sampleRoster(name));
  expect((await club.entries()).map(({ validUntil }) => validUntil)).toEqual(
    dates,
  );
});

test("a wrong import is corrected by a right one", async () => {
  const club = await createClub(server);
  const file = sampleRoster("end-date-title.csv");
  await club.import(file, { columns: "-,memberNo,name,phone" });
  const { rows, digest } = await club.import(file, PREVIEW);
  expect(rows[0]?.changes).toContainEqual({
    field: "validUntil",
    from: null,
    to: "2025-12-31",
    needsTick: true,
  });

  await club.import(file, { confirm: "all", digest });
  expect(await club.members()).toMatchObject([
    { status: "expired" },
    { validUntil: "2040-12-31" },
  ]);
});

test("a family shares an address, a member has two plates, and headings become a field", async () => {
  const club = await termClub();
  await club.import(sampleRoster("families-and-sections.csv"));
  expect(await club.members()).toMatchObject([
    { name: "Agus Salim", fields: { Chapter: "BOGOR" } },
    { name: "Rina Salim" },
    { name: "Dodi", fields: { Chapter: "DEPOK" } },
  ]);
  for (const [q, name] of [
    ["F 1101 AS", "Agus Salim"],
    ["F 2101 AS", "Agus Salim"],
    ["B 1103 DF", "Dodi"],
    ["B 2103 DF", "Dodi"],
  ]) {
    const { items } = await club.admin.call(listMembers, {
      ...club,
      query: { q },
    });
    expect(items).toMatchObject([{ name }]);
  }

  const family = await server.signIn("keluarga@example.com");
  const { items } = await family.call(routes.listClaimOffers);
  const accept = (membershipId?: string) =>
    family.call(routes.acceptClaimOffer, { ...club, body: { membershipId } });
  expect(items).toHaveLength(2);
  await expect(accept()).rejects.toMatchObject({ code: "claimChooseEntry" });
  const rina = items.find(({ name }) => name === "Rina Salim");
  expect(await accept(rina?.membershipId)).toMatchObject({ memberNo: "0102" });
});

test("joining with a shared address claims the entry of the name that is given", async () => {
  const club = await termClub();
  await club.import(sampleRoster("families-and-sections.csv"));
  const family = await server.signIn("keluarga@example.com");
  const join = (name: string) =>
    family.call(joinCommunity, { ...club, body: { name } });
  await expect(join("Salim")).rejects.toMatchObject({
    code: "claimChooseEntry",
  });
  expect(await join("Rina")).toMatchObject({ memberNo: "0102" });
});

test("a chart on a sheet of its own does not hide the other sheets", async () => {
  const files = unzipSync(
    workbookOf({
      Grafik: [],
      Anggota: [
        ["NRA", "Nama"],
        ["007", "Ana"],
      ],
    }),
  );
  const relations = "xl/_rels/workbook.xml.rels";
  files[relations] = strToU8(
    strFromU8(files[relations]!).replace(
      'worksheet" Target="worksheets/sheet1',
      'chartsheet" Target="chartsheets/sheet1',
    ),
  );
  files["xl/chartsheets/sheet1.xml"] = strToU8(
    "<chartsheet><sheetViews/></chartsheet>",
  );
  delete files["xl/worksheets/sheet1.xml"];
  expect(
    await (await termClub()).import(Buffer.from(zipSync(files))),
  ).toMatchObject({ sheet: "Anggota", counts: { added: 1 } });
});

test("a last member with Total in some column is a member", async () => {
  const { counts } = await (
    await termClub()
  ).import("Oli,NRA,Nama\nMotul,101,Ana\nTotal,102,Budi\nTotal,2,");
  expect(counts).toEqual({ added: 2, updated: 0, ignored: 1, bad: 0 });
});

test.each([
  ["term", "2028-01-09"],
  ["expired", "2027-01-08"],
  ["lifetime", null],
  ["2027-12-31", "2027-12-31"],
])(
  "empty end dates are asked about once, and %s gives %s",
  async (emptyDates, validUntil) => {
    const club = await termClub();
    const file = "NRA,Nama,Berlaku\n101,Ana,\n102,Budi,-";
    await expect(club.import(file)).rejects.toMatchObject({
      code: "rosterEmptyDates",
      params: { count: 2 },
    });
    await club.import(file, { emptyDates });
    expect(await club.entries()).toMatchObject([
      { validUntil },
      { validUntil },
    ]);
    expect((await club.import(file)).counts.ignored).toBe(2);
  },
);

test("an unknown column of future dates is asked about, and a licence's is just a field", async () => {
  const file =
    "NRA,Nama,SIM berlaku s/d,Exp SIM,Lunas\n101,Ana,1/2/2031,1/2/2031,31/12/2027";
  for (const [endDate, validUntil] of [
    ["Lunas", "2027-12-31"],
    ["none", null],
  ] as const) {
    const club = await createClub(server);
    await expect(club.import(file)).rejects.toThrow(
      "endDate=Lunas or endDate=none",
    );
    await club.import(file, { endDate });
    expect(await club.members()).toMatchObject([
      {
        validUntil,
        fields: { "SIM berlaku s/d": "2031-02-01", "Exp SIM": "2031-02-01" },
      },
    ]);
  }
});

test("columns beyond the club's 30 fields are asked about", async () => {
  const club = await termClub();
  const titles = Array.from({ length: 31 }, (_, at) => `Iuran ke-${at + 1}`);
  await expect(club.import(`NRA,Nama,${titles}\n101,Ana`)).rejects.toThrow(
    "no room for “Iuran ke-31”",
  );
});

test.each(["address", "name"])(
  "the founder, known by her %s, gets the sheet's number and date",
  async (by) => {
    const club = await termClub();
    const { email, displayName } = club.admin.user;
    const founder =
      by === "name" ? `${displayName},` : `Sari Wulandari,${email}`;
    await club.import(
      `NRA,Nama,Email,Berlaku\n0001,Pak Ketua,,31/12/2030\n0005,${founder},30/06/2027`,
    );
    expect(await club.entries()).toMatchObject([
      { memberNo: "0001", validUntil: "2030-12-31" },
    ]);
    expect(
      (await club.admin.call(getCommunity, club)).membership,
    ).toMatchObject({
      memberNo: "0005",
      validUntil: "2027-06-30",
      role: "admin",
    });
  },
);

test("a founder who is not in the sheet gives up her automatic number", async () => {
  const club = await termClub();
  const { displaced } = await club.import(
    "NRA,Nama\n0001,Pak Ketua\n0002,Budi",
  );
  expect(displaced).toMatchObject([{ from: "0001", to: "0003" }]);
  expect((await club.import("NRA,Nama\n0003,Cici")).displaced).toMatchObject([
    { to: "0004" },
  ]);
  expect((await club.admin.call(getCommunity, club)).membership?.memberNo).toBe(
    "0004",
  );
});

test("several sheets are imported together, whatever the order of their columns", async () => {
  const club = await termClub();
  const file = workbookOf({
    Bogor: [
      ["NRA", "Nama", "HP", "Berlaku"],
      [101, "Ana", 6281300000101, { t: "n", v: 46722, z: "mmm-yy" }],
    ],
    Kas: [["Tanggal", "Masuk"]],
    Keluar: [
      ["Nama Lengkap", "No Anggota"],
      ["Budi", 102],
    ],
  });
  expect(await club.import(file, PREVIEW)).toMatchObject({
    sheet: "Bogor",
    otherRosters: ["Keluar"],
  });
  const { rows } = await club.import(file, { sheet: "Bogor/Keluar" });
  expect(rows).toMatchObject([
    { id: "1:2", sheet: "Bogor" },
    { id: "2:2", sheet: "Keluar" },
  ]);
  expect(await club.members()).toMatchObject([
    {
      name: "Ana",
      phone: "+6281300000101",
      validUntil: "2027-12-31",
      fields: { Sheet: "Bogor" },
    },
    { name: "Budi", memberNo: "102", status: "left" },
  ]);
});

test.each([undefined, "en", "id"] as const)(
  "600 rows of 14 columns come in whole, and their export in %s makes the same roster",
  async (language) => {
    const [club, empty] = [await termClub(), await termClub()];
    const file = workbookOf({ Anggota: clubSheet(600) });
    const { counts } = await club.import(file, {
      statuses: "kehormatan:lifetime",
    });
    expect(counts).toEqual({ added: 600, updated: 0, ignored: 1, bad: 0 });
    const members = await club.members();
    const count = (status: string) =>
      members.filter((each) => each.status === status).length;
    expect(["active", "expired", "left", "removed"].map(count)).toEqual([
      510, 30, 45, 15,
    ]);
    expect(members.filter(({ validUntil }) => !validUntil)).toHaveLength(15);
    expect(members[4]).toMatchObject({
      memberNo: "NR-0005",
      plate: "F1004AS, B1004XY",
      vehicle: "XMAX",
      validUntil: "2090-12-31",
    });
    expect(members[4]?.fields).toEqual({
      Panggilan: "Eko",
      Chapter: "Bogor",
      Alamat: "Jl. Pajajaran No. 5, RT 05",
      "Tgl Gabung": "2019-05-05",
    });

    const exported = await club.export(language);
    expect((await club.import(exported)).counts.ignored).toBe(601);
    await empty.import(exported);
    const imported = (csv: string) =>
      csv
        .split("\r\n")
        .filter((line, at) => at === 0 || line.startsWith("NR-"));
    expect(imported(await empty.export(language))).toEqual(imported(exported));
    const withoutIds = async ({ fields }: typeof club) =>
      (await fields()).map((field) => ({ ...field, id: "" }));
    expect(await withoutIds(empty)).toEqual(await withoutIds(club));
  },
);

import { afterAll, beforeAll, expect, test } from "vitest";
import type { Report } from "@/core/roster/reportSchema";
import { createTestServer, type TestServer } from "../testing/server";
import { createClub } from "./testing/roster";
import { workbookOf } from "./testing/sheets";

let server: TestServer;
let club: Awaited<ReturnType<typeof createClub>>;
beforeAll(async () => {
  server = await createTestServer();
  server.setTime("2027-01-09T05:00:00Z");
  club = await createClub(server, { termMonths: 12 });
});
afterAll(() => server.close());

const preview = (file: string[] | Buffer, sheet?: string) =>
  club.import(Array.isArray(file) ? file.join("\n") : file, {
    dryRun: "true",
    sheet,
  });

/** For each person in the file: their status, `asked` or `bad`. */
const outcomes = ({ rows }: Report) =>
  rows
    .filter(({ outcome }) => outcome !== "ignored")
    .map(({ outcome, status = "asked" }) =>
      outcome === "bad" ? "bad" : status,
    )
    .join(" ");
const targets = ({ columns }: Report) =>
  columns.map(({ field, leftOut }) => field ?? leftOut).join(" ");

test("a Google Forms export is read past the hints and consents in its questions", async () => {
  const report = await preview([
    "Timestamp,Email (contoh: nama@gmail.com),Nama Lengkap (sesuai SIM),No. WA (untuk dimasukkan ke grup),Nomor Polisi sesuai STNK,Saya bersedia mematuhi AD/ART yang berlaku,Upload foto KTP",
    "1/15/2026 20:11:03,wahyu@example.com,Wahyu Hidayat,081300000001,F 11 AA,Ya,https://drive.example.com/1",
  ]);
  expect(targets(report)).toBe("field email name phone plate field identity");
  expect(outcomes(report)).toBe("active");
});

test("identity numbers under a title like a member number's never reach a card", async () => {
  const report = await preview([
    "No. ID,Nama,HP",
    "3201010101800001,Wahyu Hidayat,081300000001",
    "3201014101850002,Yanti Lubis,081300000002",
  ]);
  expect(targets(report)).toBe("identity name phone");
  expect(JSON.stringify(report.rows)).not.toContain("320101");
});

test.each([
  ["Alm. Bambang", "left"],
  ["H. Bambang, Alm", "left"],
  ["Bpk. Alm. Bambang", "left"],
  ["Bambang (Bule) (alm)", "left"],
  ["† Bambang", "left"],
  ["Bambang - KELUAR", "left"],
  ["Bambang [dipecat]", "removed"],
  ["Bambang (non aktif)", "expired"],
  ["Bambang (RIP)", "left"],
  ["Bambang (Bule)", "active"],
  ["Bambang (Do)", "active"],
  ["Alma Salmah", "active"],
])("the name %s makes a member %s", async (name, status) => {
  expect(outcomes(await preview(["NRA;Nama", `101;${name}`]))).toBe(status);
});

test.each([
  ["dinonaktifkan", "expired"],
  ["pasif sejak 2020", "asked"],
  ["suspend 3 bulan", "asked"],
  ["dibekukan sementara", "asked"],
  ["di pecat krn tawuran", "removed"],
  ["sudah di kick dari grup", "asked"],
  ["KTA dicabut", "asked"],
  ["sudah undur diri baik-baik", "asked"],
  ["bukan anggota lagi", "asked"],
  ["tutup usia 2021", "left"],
  ["lunas, mantan ketua", "active"],
])("the remark %s makes a member %s", async (remark, status) => {
  const report = await preview(["NRA;Nama;Ket.", `101;Bambang;${remark}`]);
  expect(outcomes(report)).toBe(status);
});

test.each([
  ["Aktif / Non Aktif", "Aktif", "Non Aktif", "active expired"],
  ["Aktif/Keluar", "Aktif", "Keluar", "active left"],
  ["Status 2026", "Aktif", "Tidak aktif", "active asked"],
  ["Info", "lunas", "keluar Maret 2023", "active asked"],
  ["Sudah keluar?", "Tidak", "Ya", "active asked"],
  ["Status BPJS", "Aktif", "Tidak aktif", "active active"],
])("a column %s with %s and %s gives %s", async (title, a, b, statuses) => {
  const report = await preview([
    `NRA;Nama;${title}`,
    `101;Wahyu;${a}`,
    `102;Yanti;${b}`,
  ]);
  expect(outcomes(report)).toBe(statuses);
});

test.each([
  "KELUAR 2023;;",
  ";MENINGGAL DUNIA;",
  "B.;SUDAH KELUAR;",
  "II;MANTAN ANGGOTA;",
  "ANGGOTA KELUAR;;\nChapter Depok;;",
])("those under the heading %j have left", async (heading) => {
  const report = await preview([
    "NRA;Nama;HP",
    "101;Wahyu;",
    heading,
    "102;Yanti;",
  ]);
  expect(outcomes(report)).toBe("active left");
});

test("a heading over chapters holds for each, and one within a chapter ends with it", async () => {
  const sheet = (...lines: string[]) => preview(["NRA;Nama", ...lines]);
  const over = await sheet(
    ...["ANGGOTA KELUAR", "Chapter Bogor", "101;Wahyu"],
    ...["Chapter Depok", "102;Yanti"],
    ...["ANGGOTA AKTIF", "103;Zul"],
  );
  expect(outcomes(over)).toBe("left left active");
  const within = await sheet(
    ...["Chapter Bogor", "Aktif", "101;Wahyu", "Keluar", "102;Yanti"],
    ...["Chapter Depok", "103;Zul"],
  );
  expect(outcomes(within)).toBe("active left active");
  expect(within.columns[2]).toMatchObject({
    title: "Chapter",
    example: "Bogor",
  });
});

test("a count of those who left is no heading", async () => {
  const report = await preview([
    "NRA;Nama",
    "101;Wahyu",
    "Keluar: 3 orang",
    "Chapter Depok",
    "102;Yanti",
  ]);
  expect(outcomes(report)).toBe("active active");
});

test("a list of those who left says so only in its second title line", async () => {
  const report = await preview([
    "NMAX RIDERS INDONESIA",
    "DAFTAR ANGGOTA YANG SUDAH KELUAR",
    "Chapter Bogor",
    "NRA;Nama",
    "101;Wahyu",
  ]);
  expect(outcomes(report)).toBe("left");
});

test.each([
  ["In Memoriam", "left"],
  ["Ex Member", "left"],
  ["Alumni", "asked"],
  ["Calon Anggota", "asked"],
  ["Depok", "active"],
])("those on a sheet named %s are %s", async (name, status) => {
  const book = workbookOf({
    Bogor: [
      ["NRA", "Nama"],
      ["101", "Wahyu"],
    ],
    [name]: [
      ["Nama Lengkap", "No. Anggota"],
      ["Yanti", "102"],
    ],
  });
  expect(outcomes(await preview(book, `Bogor/${name}`))).toBe(
    `active ${status}`,
  );
});

test("someone on the sheet of those who left is not made active by the main list", async () => {
  const book = workbookOf({
    Anggota: [
      ["NRA", "Nama", "Status"],
      ["101", "Wahyu", ""],
      ["102", "Yanti", "Aktif"],
      ["103", "Zul", "Aktif"],
    ],
    Keluar: [
      ["NRA", "Nama"],
      ["101", "Wahyu"],
      ["102", "Yanti"],
    ],
  });
  expect(outcomes(await preview(book, "Anggota/Keluar"))).toBe(
    "left bad active bad",
  );
});

test("the sheet of those who left is not taken for the main list", async () => {
  const book = workbookOf({
    Anggota: [
      ["NRA", "Nama"],
      ["101", "Wahyu"],
    ],
    Keluar: [
      ["NRA", "Nama", "Status"],
      ["102", "Yanti", "Keluar"],
    ],
  });
  expect(await preview(book)).toMatchObject({
    sheet: "Anggota",
    otherRosters: ["Keluar"],
  });
});

test("two lists printed side by side are refused, since the right one would become fields", async () => {
  await expect(
    preview(["NRA;Nama;HP;;NRA;Nama;HP", "101;Wahyu;;;151;Yanti;"]),
  ).rejects.toMatchObject({ code: "rosterSideBySide" });
});

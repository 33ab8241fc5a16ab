import { expect, test } from "vitest";
import { bestTable, guessColumns } from "./columns";
import { parseCsv } from "./csv";

test.each(
  Object.entries({
    memberNo:
      "memberNo;Member No.;No. Anggota;NRA;No KTA;Nomor Induk Anggota;ID",
    name: "Nama;NAMA LENGKAP;Full name;Nama Anggota;Nama (sesuai KTP)",
    email: "E-mail;Alamat Email;Email Address;surel",
    phone: "No. HP/WA;WhatsApp;Nomor Telepon;nohp;phoneNumber;Telp.",
    plate: "Nopol;No. Polisi;Plat Nomor;plate;Pelat",
    validUntil:
      "validUntil;Berlaku s/d;Masa Berlaku;Expiry;Kadaluarsa;Kedaluwarsa",
  }).flatMap(([field, titles]) =>
    titles.split(";").map((each) => [each, field]),
  ),
)("%s holds the %s", (title, field) => {
  expect(guessColumns([title])).toEqual([field]);
});

test.each([
  "No",
  "NIK",
  "Nama Panggilan",
  "No. HP Darurat",
  "Masa Berlaku STNK",
  "Berlaku mulai",
  "Tanggal Lahir",
])("%s is not read", (title) => {
  expect(guessColumns([title])).toEqual([null]);
});

test("the more telling of two titles wins", () => {
  expect(guessColumns(["ID", "No Anggota", "Telp Rumah", "WA"])).toEqual([
    null,
    "memberNo",
    null,
    "phone",
  ]);
});

const tableOf = (csv: string) => bestTable([parseCsv(csv)]);

test("titles merged over two rows are read together", () => {
  expect(
    tableOf("NRA,Nama,Kontak,\n,,E-mail,HP\n007,Sukarni,a@example.com,0812"),
  ).toMatchObject({
    headerIndex: 1,
    columns: ["memberNo", "name", "email", "phone"],
  });
});

test("unknown titles are still titles", () => {
  expect(tableOf("Daftar\nSiapa;Apa;Kapan\nSukarni;007;2030")).toMatchObject({
    headerIndex: 1,
    columns: [],
  });
});

test("a file without titles loses no row", () => {
  expect(tableOf("007,Sukarni,Anggota\n012,Dewa,Anggota").headerIndex).toBe(-1);
});

test("an unclosed quotation mark is refused with its row", () => {
  expect(() => parseCsv('memberNo,name\n1,Ana\n2,"Budi\n3,Citra')).toThrow(
    "Row 3",
  );
});

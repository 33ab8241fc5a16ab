import { expect, test } from "vitest";
import { parseCsv } from "./csv";
import { findHeader } from "./header";
import { guessColumns } from "./titles";

test.each(
  Object.entries({
    memberNo:
      "memberNo;Member No.;No. Anggota;NRA;No KTA;Nomor Induk Anggota;ID",
    name: "Nama;NAMA LENGKAP;Full name;Nama Anggota;Nama (sesuai KTP)",
    email: "E-mail;Alamat Email;Email Address;surel",
    phone: "No. HP/WA;WhatsApp;Nomor Telepon;nohp;phoneNumber;Telp.",
    plate: "Nopol;No. Polisi;Plat Nomor;plate;Pelat",
    validUntil:
      "validUntil;Berlaku s/d;Masa Berlaku;Expiry;Kadaluarsa;Kedaluwarsa;KTA Berlaku s/d;Tgl Habis;Jatuh Tempo",
    vehicle: "Tipe Motor;Merk/Type;Jenis Kendaraan;vehicle",
    status: "Status;Status Keanggotaan",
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
  "SIM berlaku s/d",
  "Exp SIM",
  "KTA dicetak",
  "Grup WA",
  "No Anggota Lama",
  "Status Pernikahan",
])("%s is no member detail", (title) => {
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

const headerOf = (csv: string) => findHeader(parseCsv(csv).lines);

test("titles merged over two rows are read together", () => {
  expect(
    headerOf("NRA,Nama,Kontak,\n,,E-mail,HP\n007,Sukarni,a@example.com,0812"),
  ).toMatchObject({
    lines: [{ number: 1 }, { number: 2 }],
    guesses: ["memberNo", "name", "email", "phone"],
  });
});

test("a word over two titles says whose they are", () => {
  expect(
    headerOf(
      ",,Kontak Darurat,,\nNRA,Nama,Nama,HP,HP\n007,Sukarni,Ana,0813,0812",
    ).guesses,
  ).toEqual(["memberNo", "name", null, null, "phone"]);
});

test("unknown titles are still titles", () => {
  expect(headerOf("Daftar\nSiapa;Apa;Kapan\nSukarni;007;2030")).toMatchObject({
    lines: [{ number: 2 }],
    guesses: [null, null, null],
  });
});

test("a file without titles loses no row", () => {
  expect(headerOf("007,Sukarni,Anggota\n012,Dewa,Anggota").lines).toEqual([]);
});

test("an unclosed quotation mark is refused with its row", () => {
  expect(() => parseCsv('memberNo,name\n1,Ana\n2,"Budi\n3,Citra')).toThrow(
    "Row 3",
  );
});

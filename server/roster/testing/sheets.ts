import { utils, write, type CellObject } from "@e965/xlsx";

type Cell = string | number | CellObject;

export function workbookOf(sheets: Record<string, Cell[][]>): Buffer {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(
      book,
      utils.aoa_to_sheet(rows, { dense: true }),
      name,
    );
  return write(book, {
    type: "buffer",
    bookSST: true,
    compression: true,
  }) as Buffer;
}

const GIVEN =
  "Agus Budi Citra Dewi Eko Fajar Gita Hadi Indra Joko Rina Siti Wayan".split(
    " ",
  );
const FAMILY =
  "Salim Wijaya Lestari Pratama Siregar Nugroho Hidayat Putri Saputra Wenda Halim".split(
    " ",
  );
const CHAPTERS = [
  "Bogor",
  "Depok",
  "Bogor",
  "Bekasi",
  "bogor ",
  "DEPOK",
  "Depok",
];
const GONE = [
  "Keluar",
  "Dikeluarkan",
  "Non-aktif",
  "Meninggal",
  "tidak aktif",
  "KELUAR",
];

const pick = (list: string[], at: number) => list[at % list.length] ?? "";

/**
 * A made-up club's sheet of 14 columns, typed by many hands, with a title above and a total below.
 * Of every 40 members, 6 are gone or inactive and one is honorary.
 */
export const clubSheet = (size: number): string[][] => [
  ["DAFTAR ANGGOTA NMAX RIDERS"],
  [],
  "No;NRA;Nama Lengkap;Panggilan;Chapter;NIK;Alamat;No HP/WA;Gol. Darah;Nopol;Tipe Motor;Tgl Gabung;KTA Berlaku s/d;Status".split(
    ";",
  ),
  ...Array.from({ length: size }, (_, at) => {
    const serial = String(at + 1).padStart(4, "0");
    const digits = String(at + 1).padStart(8, "0");
    const status = GONE[(at % 40) - 30] ?? (at % 40 === 39 ? "Kehormatan" : "");
    return [
      String(at + 1),
      `NR-${serial}`,
      `${pick(GIVEN, at)} ${pick(FAMILY, at)}`,
      pick(GIVEN, at),
      pick(CHAPTERS, at),
      `32010101${digits}`,
      `Jl. Pajajaran No. ${at + 1}, RT 0${(at % 9) + 1}`,
      pick([`0813${digits}`, `+62 813-${digits}`, `0813 ${digits} (WA)`], at),
      pick(["O", "A", "B", "AB", "-"], at),
      `F ${(at % 9000) + 1000} AS${at % 10 === 4 ? ` / B ${(at % 9000) + 1000} XY` : ""}`,
      pick(["NMAX", "XMAX", "Aerox"], at),
      `${(at % 28) + 1}/${(at % 12) + 1}/${2015 + (at % 10)}`,
      status ? "" : pick(["31/12/2090", "31 Des 2090", "Des-90"], at),
      status || pick(["Aktif", "AKTIF", "aktif "], at),
    ];
  }),
  ["", "Jumlah", `${size} orang`],
];

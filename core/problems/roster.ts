export const rosterProblems = {
  rosterWorkbookTooLarge: {
    status: 413,
    en: "This workbook unpacks to more than {{max}} MB. Save the members' sheet alone as CSV.",
    id: "Isi buku kerja ini lebih dari {{max}} MB. Simpan lembar anggotanya saja sebagai CSV.",
  },
  rosterTooManyRows: {
    status: 413,
    en: "One file may have at most {{max}} rows. Split it, or delete the unused rows and columns.",
    id: "Satu berkas paling banyak berisi {{max}} baris. Bagi berkasnya, atau hapus baris dan kolom yang tidak dipakai.",
  },
  rosterUnreadable: {
    status: 400,
    en: "This is not a readable CSV or xlsx file. Save it again as one of those, without a password.",
    id: "Ini bukan berkas CSV atau xlsx yang dapat dibaca. Simpan ulang dalam salah satu format itu, tanpa kata sandi.",
  },
  rosterEmpty: {
    status: 400,
    en: "This file has no members in it.",
    id: "Berkas ini tidak berisi anggota.",
  },
  rosterBadQuote: {
    status: 400,
    en: "Row {{row}} has a quotation mark that is not closed properly.",
    id: "Baris {{row}} berisi tanda kutip yang tidak ditutup dengan benar.",
  },
  rosterNoKeyColumn: {
    status: 400,
    en: "No column was recognised as the member number, e-mail or phone. Choose what each column holds.",
    id: "Tidak ada kolom yang dikenali sebagai nomor anggota, e-mail, atau telepon. Pilih isi tiap kolom.",
  },
  rosterHasBadRows: {
    status: 400,
    en: "Nothing was imported, because of bad rows ({{count}}). The first is row {{row}}.",
    id: "Tidak ada yang diimpor karena ada baris bermasalah ({{count}}). Yang pertama baris {{row}}.",
  },
  rowNoName: {
    status: 400,
    en: "A new member needs a name.",
    id: "Anggota baru harus punya nama.",
  },
  rowNoKey: {
    status: 400,
    en: "A row needs a member number, an e-mail address or a phone number.",
    id: "Setiap baris perlu nomor anggota, alamat e-mail, atau nomor telepon.",
  },
  rowSheetError: {
    status: 400,
    en: "The cell holds the spreadsheet error {{value}}.",
    id: "Sel ini berisi galat lembar kerja {{value}}.",
  },
  rowDigitsLost: {
    status: 400,
    en: "The spreadsheet shortened this to {{value}}. Format the column as text and type it again.",
    id: "Lembar kerja memendekkannya menjadi {{value}}. Ubah format kolom menjadi teks lalu ketik ulang.",
  },
  rowLettersLost: {
    status: 400,
    en: "Letters in “{{value}}” were lost when the file was saved. Type it again and save as xlsx.",
    id: "Ada huruf pada “{{value}}” yang hilang saat berkas disimpan. Ketik ulang lalu simpan sebagai xlsx.",
  },
  rowBadPhone: {
    status: 400,
    en: "“{{value}}” is not a phone number.",
    id: "“{{value}}” bukan nomor telepon.",
  },
  rowBadEmail: {
    status: 400,
    en: "“{{value}}” is not an e-mail address.",
    id: "“{{value}}” bukan alamat e-mail.",
  },
  rowBadDate: {
    status: 400,
    en: "“{{value}}” is not a date. Write it like 31/03/2030, or leave it empty for lifetime.",
    id: "“{{value}}” bukan tanggal. Tulis seperti 31/03/2030, atau kosongkan untuk seumur hidup.",
  },
  rowMonthFirst: {
    status: 400,
    en: "“{{value}}” seems to put the month first. Write the day first, like 31/03/2030.",
    id: "“{{value}}” tampaknya mendahulukan bulan. Tulis tanggal lebih dulu, seperti 31/03/2030.",
  },
  rowExtraCells: {
    status: 400,
    en: "This row has more cells than there are columns. A name with a comma needs quotation marks.",
    id: "Sel di baris ini lebih banyak daripada kolomnya. Nama yang berisi koma perlu tanda kutip.",
  },
  rowNumberTaken: {
    status: 409,
    en: "Number {{memberNo}} belongs to {{name}}.",
    id: "Nomor {{memberNo}} milik {{name}}.",
  },
  rowNumberRetired: {
    status: 409,
    en: "Number {{memberNo}} was a former member's and cannot be given again.",
    id: "Nomor {{memberNo}} milik mantan anggota dan tidak dapat diberikan lagi.",
  },
  rowEmailTaken: {
    status: 409,
    en: "{{email}} is already the address of {{name}}.",
    id: "{{email}} sudah menjadi alamat {{name}}.",
  },
  rowRepeats: {
    status: 409,
    en: "Row {{row}} has the same number or contact, with other details.",
    id: "Baris {{row}} punya nomor atau kontak yang sama, dengan data berbeda.",
  },
  claimCodeMalformed: {
    status: 400,
    en: "A claim code has 12 letters and digits, like ABCD-2345-EFGH.",
    id: "Kode klaim terdiri dari 12 huruf dan angka, seperti ABCD-2345-EFGH.",
  },
  claimCodeWrong: {
    status: 400,
    en: "This code is wrong, used or expired. Check it, or ask your admin for a new one.",
    id: "Kode ini salah, sudah dipakai, atau kedaluwarsa. Periksa lagi, atau minta kode baru kepada admin.",
  },
  claimTooManyTries: {
    status: 429,
    en: "Too many wrong codes. Try again in an hour.",
    id: "Terlalu banyak kode yang salah. Coba lagi satu jam lagi.",
  },
  claimBarred: {
    status: 403,
    en: "You cannot claim a membership in this community. Contact its admins.",
    id: "Anda tidak dapat mengklaim keanggotaan di komunitas ini. Hubungi adminnya.",
  },
  claimedAnother: {
    status: 409,
    en: "You have already claimed a membership in this community. Each member needs their own account.",
    id: "Anda sudah mengklaim keanggotaan di komunitas ini. Setiap anggota perlu akun sendiri.",
  },
  notClaimable: {
    status: 409,
    en: "This entry is not waiting to be claimed.",
    id: "Data anggota ini tidak sedang menunggu diklaim.",
  },
  notClaimed: {
    status: 409,
    en: "This membership has no claim to undo.",
    id: "Keanggotaan ini tidak punya klaim untuk dibatalkan.",
  },
} as const;

export const rosterProblems = {
  rosterWorkbookTooLarge: {
    status: 413,
    en: "This workbook unpacks to more than {{max}} MB. Save the members' sheet alone as CSV.",
    id: "Isi file Excel ini lebih dari {{max}} MB. Simpan sheet anggotanya saja sebagai CSV.",
  },
  rosterTooManyRows: {
    status: 413,
    en: "One file may have at most {{max}} rows. Split it into several.",
    id: "Satu file maksimal {{max}} baris. Bagi menjadi beberapa file.",
  },
  rosterTooManyColumns: {
    status: 413,
    en: "A sheet may have at most {{max}} columns. Delete the columns to the right of the list.",
    id: "Satu sheet maksimal {{max}} kolom. Hapus kolom di sebelah kanan daftar.",
  },
  rosterSideBySide: {
    status: 400,
    en: "This sheet has two lists side by side. Move the right one under the left one. If those columns are about someone else, give them other titles.",
    id: "Sheet ini berisi dua daftar bersebelahan. Pindahkan daftar kanan ke bawah daftar kiri. Kalau kolom itu berisi data orang lain, ganti judulnya.",
  },
  rosterTooManyStatuses: {
    status: 413,
    en: "The statuses use more than {{max}} different words. Keep to a few, such as Active and Left, or rename that column.",
    id: "Ada lebih dari {{max}} macam status. Pakai beberapa saja, misalnya Aktif dan Keluar, atau ganti judul kolomnya.",
  },
  rosterTooManyMoves: {
    status: 413,
    en: "One import can pass at most {{max}} numbers from one member to another. Delete the unclaimed entries first, or split the file.",
    id: "Sekali impor maksimal {{max}} nomor bisa pindah antaranggota. Hapus dulu data yang belum aktivasi, atau bagi filenya.",
  },
  rosterQuota: {
    status: 413,
    en: "One account's imports may store {{max}} MB in all, and this file would go over that.",
    id: "Total impor satu akun maksimal {{max}} MB, dan file ini melebihi batas itu.",
  },
  rosterUnreadable: {
    status: 400,
    en: "This is not a readable CSV or xlsx file. Save it again as one of those, without a password.",
    id: "File ini bukan CSV atau xlsx yang bisa dibaca. Simpan ulang dalam salah satu format itu, tanpa password.",
  },
  rosterEmpty: {
    status: 400,
    en: "This file has no members in it.",
    id: "File ini tidak berisi anggota.",
  },
  rosterNoSuchSheet: {
    status: 400,
    en: "The file has no sheet called “{{sheet}}”.",
    id: "Tidak ada sheet bernama “{{sheet}}” di file ini.",
  },
  rosterBadQuote: {
    status: 400,
    en: "Row {{row}} has a quotation mark that is not closed properly.",
    id: "Baris {{row}} berisi tanda kutip yang tidak ditutup dengan benar.",
  },
  rosterNoKeyColumn: {
    status: 400,
    en: "No column was recognised as the member number, e-mail or phone. Choose what each column holds.",
    id: "Tidak ada kolom yang dikenali sebagai nomor anggota, email, atau nomor HP. Pilih isi tiap kolom.",
  },
  rosterUnknownStatus: {
    status: 400,
    en: "Nothing was imported. What does the status {{words}} mean? Answer with statuses={{example}}, where MEANING is active, lifetime, expired, suspended, left, removed, banned or skip.",
    id: "Belum ada yang diimpor. Apa arti status {{words}}? Jawab dengan statuses={{example}}; MEANING diisi active, lifetime, expired, suspended, left, removed, banned, atau skip.",
  },
  rosterEndDate: {
    status: 400,
    en: "Nothing was imported. No end date was found, but “{{title}}” has dates in the future. Is it the end date? Answer with endDate={{title}} or endDate=none.",
    id: "Belum ada yang diimpor. Kolom masa berlaku tidak ditemukan, tetapi “{{title}}” berisi tanggal yang akan datang. Apakah itu masa berlakunya? Jawab dengan endDate={{title}} atau endDate=none.",
  },
  rosterEmptyDates: {
    status: 400,
    en: "Nothing was imported. Until when are the new members with no end date valid ({{count}})? Answer with emptyDates=term (until {{termUntil}}), expired, lifetime or a date.",
    id: "Belum ada yang diimpor. Anggota baru yang masa berlakunya kosong ({{count}}) berlaku sampai kapan? Jawab dengan emptyDates=term (sampai {{termUntil}}), expired, lifetime, atau tanggal.",
  },
  rosterTooManyFields: {
    status: 400,
    en: "Nothing was imported. A club may have {{max}} fields, which leaves no room for {{titles}}. Say with columns= which to leave out.",
    id: "Belum ada yang diimpor. Kolom tambahan maksimal {{max}}, jadi {{titles}} tidak muat. Tentukan dengan columns= kolom mana yang tidak diimpor.",
  },
  rosterHasBadRows: {
    status: 400,
    en: "Nothing was imported, because of bad rows ({{count}}). The first is row {{row}}.",
    id: "Tidak ada yang diimpor karena ada baris bermasalah ({{count}}). Yang pertama baris {{row}}.",
  },
  rosterChanged: {
    status: 409,
    en: "Members were changed in the meantime. Check the new preview, then import again.",
    id: "Data anggota baru saja berubah. Cek pratinjau yang baru, lalu impor lagi.",
  },
  rowNoName: {
    status: 400,
    en: "A new member needs a name.",
    id: "Anggota baru harus punya nama.",
  },
  rowNoKey: {
    status: 400,
    en: "A row needs a member number, an e-mail address or a phone number.",
    id: "Setiap baris perlu nomor anggota, alamat email, atau nomor HP.",
  },
  rowSheetError: {
    status: 400,
    en: "The cell holds the spreadsheet error {{value}}.",
    id: "Sel ini berisi error spreadsheet {{value}}.",
  },
  rowDigitsLost: {
    status: 400,
    en: "The spreadsheet shortened this to {{value}}. Format the column as text and type it again.",
    id: "Spreadsheet memendekkannya menjadi {{value}}. Ubah format kolom menjadi teks lalu ketik ulang.",
  },
  rowLettersLost: {
    status: 400,
    en: "Letters in “{{value}}” were lost when the file was saved. Type it again and save as xlsx.",
    id: "Ada huruf pada “{{value}}” yang hilang saat file disimpan. Ketik ulang lalu simpan sebagai xlsx.",
  },
  rowBadPhone: {
    status: 400,
    en: "“{{value}}” is not a phone number.",
    id: "“{{value}}” bukan nomor HP.",
  },
  rowBadEmail: {
    status: 400,
    en: "“{{value}}” is not an e-mail address.",
    id: "“{{value}}” bukan alamat email.",
  },
  rowBadDate: {
    status: 400,
    en: "“{{value}}” is not a date. Write it like 31/03/2030.",
    id: "“{{value}}” bukan tanggal yang benar. Tulis seperti 31/03/2030.",
  },
  rowMonthFirst: {
    status: 400,
    en: "“{{value}}” seems to put the month first. Write the day first, like 31/03/2030.",
    id: "“{{value}}” sepertinya ditulis bulan dulu. Tulis tanggalnya dulu, seperti 31/03/2030.",
  },
  rowExtraCells: {
    status: 400,
    en: "This row has more cells than there are columns. A name with a comma needs quotation marks.",
    id: "Sel di baris ini lebih banyak daripada kolomnya. Nama yang berisi koma perlu tanda kutip.",
  },
  rowTooManyChoices: {
    status: 400,
    en: "This field's list has no room for “{{value}}”.",
    id: "Daftar pilihan kolom ini sudah penuh, jadi “{{value}}” tidak muat.",
  },
  rowNumberTaken: {
    status: 409,
    en: "Number {{memberNo}} belongs to {{name}}.",
    id: "Nomor {{memberNo}} milik {{name}}.",
  },
  rowNumberTwice: {
    status: 409,
    en: "Row {{row}} has number {{memberNo}} too, with other details.",
    id: "Nomor {{memberNo}} juga dipakai di baris {{row}}, dengan data berbeda.",
  },
  rowRepeats: {
    status: 409,
    en: "Row {{row}} has the same person, with other details.",
    id: "Orang yang sama ada di baris {{row}}, dengan data berbeda.",
  },
  claimCodeMalformed: {
    status: 400,
    en: "A claim code has 12 letters and digits, like ABCD-2345-EFGH.",
    id: "Kode aktivasi terdiri dari 12 huruf dan angka, seperti ABCD-2345-EFGH.",
  },
  claimCodeWrong: {
    status: 400,
    en: "This code is wrong, used or expired. Check it, or ask your admin for a new one.",
    id: "Kode ini salah, sudah dipakai, atau tidak berlaku lagi. Cek lagi, atau minta kode baru kepada admin.",
  },
  claimTooManyTries: {
    status: 429,
    en: "Too many wrong codes. Try again in an hour.",
    id: "Terlalu sering salah kode. Coba lagi dalam satu jam.",
  },
  claimBarred: {
    status: 403,
    en: "You cannot claim a membership in this community. Contact its admins.",
    id: "Anda tidak bisa mengaktifkan keanggotaan di komunitas ini. Hubungi adminnya.",
  },
  claimedAnother: {
    status: 409,
    en: "This account is already {{name}}, number {{memberNo}}, in this community. Each member needs their own account.",
    id: "Akun ini sudah dipakai {{name}}, nomor {{memberNo}}, di komunitas ini. Setiap anggota perlu akun sendiri.",
  },
  claimNeedsConfirming: {
    status: 409,
    en: "You are already {{name}}, number {{memberNo}}, in this community. Confirm that this membership is yours too.",
    id: "Anda sudah terdaftar di komunitas ini sebagai {{name}}, nomor {{memberNo}}. Konfirmasi dulu bahwa keanggotaan ini juga milik Anda.",
  },
  claimChooseEntry: {
    status: 409,
    en: "Several members have your e-mail address. Choose your own name under Communities.",
    id: "Email Anda dipakai beberapa anggota. Pilih nama Anda di menu Komunitas.",
  },
  notClaimable: {
    status: 409,
    en: "This entry is not waiting to be claimed.",
    id: "Data anggota ini tidak sedang menunggu aktivasi.",
  },
  notClaimed: {
    status: 409,
    en: "This membership has no claim to undo.",
    id: "Keanggotaan ini tidak punya aktivasi yang bisa dibatalkan.",
  },
} as const;

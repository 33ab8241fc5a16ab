const en = {
  title: "Attendance",
  checkIn: "Check in",
  checkInAnyway: "Check in anyway",
  checkedIn: "Checked in",
  validAsOf: "Valid as of {{time}}",
  count: "{{total}} came",
  already: "Already checked in",
  cameAt: "Came at {{time}}",
  undo: "Undo check-in",
  undone: "{{name}} is no longer checked in",
  putBack: "Put back",
  scan: "Scan cards",
  find: "Find by name or number",
  list: "See the list",
  export: "Export as CSV",
  came: "Came",
  absent: "Said going, not here",
  saidGoing: "Said going",
  nobody: "Nobody is checked in yet",
  nobodyHint: "Scan their cards, or find people above and tick them.",
  nobodyAbsent: "Nobody is missing",
  nobodyAbsentHint:
    "People who said that they are going show here until they are checked in.",
  moreMatches: "Show more matches",
  noMatch: "No member matches",
  noMatchHint: "Try a part of the name, the member number or the plate.",
  unsent: "Saved on this phone, to send when the signal is back: {{total}}",
  offline: "Offline. Check-ins from other phones show when the signal is back.",
  ofMember: "Activities attended: {{total}}",
  more: "Show more",
  roster: {
    ready: "Ready without signal. Members saved: {{total}}, as of {{time}}.",
    appNotSaved:
      "Members saved, but the browser has not saved the app itself. It needs a signal until then.",
    loading: "Saving the members on this phone…",
    portraits: "Members saved. Saving photos: {{saved}} of {{total}}.",
    noPortraits:
      "Members saved, with {{saved}} of {{total}} photos. The rest need a signal.",
    missing:
      "The members are not on this phone yet. Connect to the internet once.",
  },
};

const id: typeof en = {
  title: "Daftar hadir",
  checkIn: "Absensi",
  checkInAnyway: "Tetap catat hadir",
  checkedIn: "Tercatat hadir",
  validAsOf: "Kartu berlaku · data {{time}}",
  count: "{{total}} hadir",
  already: "Sudah absen",
  cameAt: "Datang {{time}}",
  undo: "Batalkan hadir",
  undone: "{{name}} dihapus dari daftar hadir",
  putBack: "Kembalikan",
  scan: "Scan kartu",
  find: "Cari nama atau nomor",
  list: "Lihat daftar",
  export: "Ekspor ke CSV",
  came: "Hadir",
  absent: "Ikut, belum hadir",
  saidGoing: "Konfirmasi ikut",
  nobody: "Belum ada yang hadir",
  nobodyHint: "Scan kartunya, atau cari namanya di atas lalu centang.",
  nobodyAbsent: "Tidak ada yang ditunggu",
  nobodyAbsentHint:
    "Yang sudah konfirmasi ikut muncul di sini sampai tercatat hadir.",
  moreMatches: "Tampilkan hasil lainnya",
  noMatch: "Anggota tidak ditemukan",
  noMatchHint: "Coba sebagian nama, nomor anggota, atau nopol.",
  unsent:
    "{{total}} catatan tersimpan di HP ini dan dikirim begitu ada sinyal.",
  offline: "Sedang offline. Absensi dari HP lain muncul begitu ada sinyal.",
  ofMember: "Hadir di {{total}} kegiatan",
  more: "Lihat lagi",
  roster: {
    ready:
      "Siap dipakai tanpa sinyal. {{total}} anggota tersimpan, data per {{time}}.",
    appNotSaved:
      "Data anggota tersimpan, tapi aplikasinya belum tersimpan di browser, jadi masih perlu sinyal.",
    loading: "Menyimpan data anggota di HP ini…",
    portraits:
      "Data anggota tersimpan. Menyimpan foto: {{saved}} dari {{total}}.",
    noPortraits:
      "Data anggota dan {{saved}} dari {{total}} foto tersimpan. Sisanya menunggu sinyal.",
    missing:
      "Data anggota belum ada di HP ini. Sambungkan ke internet sebentar.",
  },
};

export const attendance = { en, id };

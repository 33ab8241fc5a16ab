export const syncProblems = {
  openElsewhere: {
    status: 409,
    en: "Garasi is open in another tab.",
    id: "Garasi sedang terbuka di tab lain.",
  },
  idInUse: {
    status: 409,
    en: "This belongs to another record. Change it there.",
    id: "Ini bagian dari catatan lain. Ubah di sana.",
  },
  plateConflict: {
    status: 409,
    en: "Another of your vehicles already has the plate {{plate}}.",
    id: "Kendaraan Anda yang lain sudah memakai pelat {{plate}}.",
  },
  vehicleMissing: {
    status: 409,
    en: "Its vehicle has not reached the server.",
    id: "Kendaraannya belum sampai di server.",
  },
  recordsFull: {
    status: 413,
    en: "Your account has no room for more records. Delete some long trips and try again.",
    id: "Akun Anda tidak muat catatan lagi. Hapus beberapa perjalanan panjang lalu coba lagi.",
  },
} as const;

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
    id: "Kendaraan Anda yang lain sudah memakai nopol {{plate}}.",
  },
  vehicleMissing: {
    status: 409,
    en: "Its vehicle has not reached the server.",
    id: "Kendaraannya belum sampai di server.",
  },
  vehicleDeleted: {
    status: 409,
    en: "Its vehicle was deleted on another device.",
    id: "Kendaraannya sudah dihapus di perangkat lain.",
  },
  editedAfterDeletion: {
    status: 409,
    en: "This vehicle was deleted on another device, so your changes to it were not kept.",
    id: "Kendaraan ini sudah dihapus di perangkat lain, jadi perubahan Anda tidak disimpan.",
  },
  vehicleInUse: {
    status: 409,
    en: "You deleted this vehicle, but it has been used on another device since.",
    id: "Anda menghapus kendaraan ini, tetapi setelah itu ada catatan baru dari perangkat lain.",
  },
  recordsFull: {
    status: 413,
    en: "Your account has no room for more records. Delete some long trips and try again.",
    id: "Penyimpanan akun Anda penuh. Hapus beberapa perjalanan panjang lalu coba lagi.",
  },
} as const;

const en = {
  fetching: "Fetching your records…",
  fetchPaused:
    "The rest of your records will arrive once the server is reached.",
  serverFull:
    "The server has run out of storage. Your changes are safe on this device.",
  waiting_one: "{{count}} change waiting to sync",
  waiting_other: "{{count}} changes waiting to sync",
  rejected_one: "{{count}} change needs attention",
  rejected_other: "{{count}} changes need attention",
  review: "Review",
  title: "Needs attention",
  subtitle: "Kept on this device until you decide",
  allClear: "Nothing needs attention",
  allClearHint: "Changes that the server cannot accept would wait here.",
  recordsWait_one: "{{count}} record of this vehicle waits with it.",
  recordsWait_other: "{{count}} records of this vehicle wait with it.",
  merge: "Merge the two",
  mergeTitle: "Merge the two vehicles?",
  mergeMessage:
    "All readings, services, expenses and trips go to one vehicle. Where details differ, those of the one that synced first are kept.",
  mergeConfirm: "Merge",
  changePlate: "Change plate",
  plate: "Plate",
  discardTitle: "Discard this change?",
  discardEdit: "It goes back to how it is on your other devices.",
  discardNew: "It is deleted from this device. This cannot be undone.",
  discardVehicle:
    "This vehicle and all its records are deleted. This cannot be undone.",
  move: "Move",
  moveTitle: "Move to which vehicle?",
  noVehicle: "Add a vehicle in the Garage first. This waits here until then.",
  keepVehicle: "Keep it",
  dismiss: "OK",
  tooManyPhotos:
    "With those added on another device, it has more than {{max}} photos. Edit it and remove some.",
  export: {
    title: "Download my data",
    hint: "Spreadsheets, routes and photos in one zip",
    busy: "Downloading… Keep Garasi open.",
    done: "Your data was downloaded",
    leftOut_one: "Downloaded, without {{count}} change that has not synced.",
    leftOut_other:
      "Downloaded, without {{count}} changes that have not synced.",
  },
  entities: {
    vehicle: "Vehicle",
    odometerReading: "Odometer reading",
    service: "Service",
    reminderRule: "Reminder",
    expense: "Expense",
    budget: "Budget",
    trip: "Trip",
    settings: "Settings",
  },
};

const id: typeof en = {
  fetching: "Mengambil catatan Anda…",
  fetchPaused: "Catatan lainnya dimuat begitu tersambung ke server.",
  serverFull: "Penyimpanan server penuh. Perubahan Anda aman di perangkat ini.",
  waiting_one: "{{count}} perubahan menunggu sinkronisasi",
  waiting_other: "{{count}} perubahan menunggu sinkronisasi",
  rejected_one: "{{count}} perubahan perlu dicek",
  rejected_other: "{{count}} perubahan perlu dicek",
  review: "Cek",
  title: "Perlu dicek",
  subtitle: "Tersimpan sampai Anda memutuskan",
  allClear: "Tidak ada yang perlu dicek",
  allClearHint: "Perubahan yang ditolak server akan menunggu di sini.",
  recordsWait_one: "{{count}} catatan kendaraan ini ikut menunggu.",
  recordsWait_other: "{{count}} catatan kendaraan ini ikut menunggu.",
  merge: "Gabungkan keduanya",
  mergeTitle: "Gabungkan kedua kendaraan?",
  mergeMessage:
    "Semua catatan odometer, servis, pengeluaran, dan perjalanan disatukan. Kalau detailnya berbeda, yang dipakai adalah yang lebih dulu tersinkron.",
  mergeConfirm: "Gabungkan",
  changePlate: "Ganti nopol",
  plate: "Nopol",
  discardTitle: "Buang perubahan ini?",
  discardEdit: "Isinya kembali seperti di perangkat Anda yang lain.",
  discardNew:
    "Catatan ini dihapus dari perangkat ini dan tidak bisa dikembalikan.",
  discardVehicle:
    "Kendaraan ini dan semua catatannya dihapus dan tidak bisa dikembalikan.",
  move: "Pindahkan",
  moveTitle: "Pindahkan ke kendaraan mana?",
  noVehicle:
    "Tambah kendaraan dulu di Garasi. Catatan ini tetap menunggu di sini.",
  keepVehicle: "Jangan hapus",
  dismiss: "Mengerti",
  tooManyPhotos:
    "Ditambah foto dari perangkat lain, fotonya lebih dari {{max}}. Buka lalu hapus beberapa.",
  export: {
    title: "Unduh data saya",
    hint: "Spreadsheet, rute, dan foto dalam satu file zip",
    busy: "Mengunduh… Jangan tutup Garasi.",
    done: "Data Anda sudah diunduh",
    leftOut_one:
      "Sudah diunduh, tanpa {{count}} perubahan yang belum tersinkron.",
    leftOut_other:
      "Sudah diunduh, tanpa {{count}} perubahan yang belum tersinkron.",
  },
  entities: {
    vehicle: "Kendaraan",
    odometerReading: "Catatan odometer",
    service: "Servis",
    reminderRule: "Pengingat",
    expense: "Pengeluaran",
    budget: "Anggaran",
    trip: "Perjalanan",
    settings: "Pengaturan",
  },
};

export const sync = { en, id };

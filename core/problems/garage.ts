export const garageProblems = {
  badYear: {
    status: 400,
    en: "The year must be between 1900 and next year.",
    id: "Tahun harus antara 1900 dan tahun depan.",
  },
  amountTooHigh: {
    status: 400,
    en: "The amount may be at most Rp1,000,000,000.",
    id: "Jumlah maksimal Rp1.000.000.000.",
  },
  plateTaken: {
    status: 409,
    en: "You already have a vehicle with plate {{plate}}.",
    id: "Anda sudah punya kendaraan dengan nopol {{plate}}.",
  },
  amountTooLow: {
    status: 400,
    en: "The amount must be more than Rp0.",
    id: "Jumlah harus lebih dari Rp0.",
  },
  amountNotWhole: {
    status: 400,
    en: "Enter whole rupiah, without cents.",
    id: "Masukkan jumlah tanpa angka di belakang koma.",
  },
  amountUnreadable: {
    status: 400,
    en: "Enter an amount like 150,000 or 150rb.",
    id: "Masukkan jumlah seperti 150.000 atau 150rb.",
  },
  numberAmbiguous: {
    status: 400,
    en: "This can be read in two ways. Write it out in digits only.",
    id: "Angka ini bisa salah dibaca. Tulis lengkap, tanpa titik atau koma.",
  },
  kmNotWhole: {
    status: 400,
    en: "Enter a whole number, without the tenths.",
    id: "Masukkan angka bulat, tanpa angka di belakang koma.",
  },
  kmUnreadable: {
    status: 400,
    en: "Enter a number like 12,600.",
    id: "Masukkan angka seperti 12.600.",
  },
  kmOutOfRange: {
    status: 400,
    en: "This must be from 0 to 2,000,000 km.",
    id: "Harus antara 0 dan 2.000.000 km.",
  },
  odometerBackwards: {
    status: 400,
    en: "Odometer cannot go backwards.",
    id: "Odometer tidak boleh mundur.",
  },
  dateInFuture: {
    status: 400,
    en: "This date has not come yet.",
    id: "Tanggal ini belum tiba.",
  },
  readingInFuture: {
    status: 400,
    en: "A reading cannot be dated in the future.",
    id: "Odometer tidak bisa dicatat untuk tanggal yang belum tiba.",
  },
  unlikelyYear: {
    status: 400,
    en: "Check the year of this date.",
    id: "Cek lagi tahunnya.",
  },
  intervalMissing: {
    status: 400,
    en: "Give a distance, a number of months, or both.",
    id: "Isi jarak, jumlah bulan, atau keduanya.",
  },
  intervalZero: {
    status: 400,
    en: "An interval must be more than 0.",
    id: "Interval harus lebih dari 0.",
  },
  badMonths: {
    status: 400,
    en: "Enter whole months, from 1 to 240.",
    id: "Masukkan jumlah bulan dari 1 sampai 240.",
  },
  lastDoneAhead: {
    status: 400,
    en: "This is more than the odometer shows. Log a reading first.",
    id: "Ini melebihi angka odometer. Catat odometer dulu.",
  },
  ruleExists: {
    status: 400,
    en: "This vehicle already has a reminder for this.",
    id: "Kendaraan ini sudah punya pengingat untuk komponen ini.",
  },
} as const;

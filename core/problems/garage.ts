export const garageProblems = {
  badYear: {
    status: 400,
    en: "The year must be between 1900 and next year.",
    id: "Tahun harus antara 1900 dan tahun depan.",
  },
  amountTooHigh: {
    status: 400,
    en: "The amount may be at most Rp1,000,000,000.",
    id: "Jumlah paling banyak Rp1.000.000.000.",
  },
  plateTaken: {
    status: 409,
    en: "You already have a vehicle with plate {{plate}}.",
    id: "Anda sudah punya kendaraan berpelat {{plate}}.",
  },
} as const;

export const costsProblems = {
  budgetExists: {
    status: 409,
    en: "This vehicle already has a budget for that month and category.",
    id: "Kendaraan ini sudah punya anggaran untuk bulan dan kategori itu.",
  },
} as const;

export const approvalsProblems = {
  unclearMatch: {
    status: 409,
    en: "{{name}} may already be on the member list. Choose that entry, or approve them as a new member.",
    id: "{{name}} mungkin sudah ada di daftar anggota. Pilih datanya, atau setujui sebagai anggota baru.",
  },
  entryUnavailable: {
    status: 409,
    en: "That entry cannot be given to anyone now. It has an account, is suspended or banned, or was deleted.",
    id: "Data anggota itu tidak bisa dipakai: sudah punya akun, sedang ditangguhkan atau diblokir, atau sudah dihapus.",
  },
  alreadyMatched: {
    status: 409,
    en: "{{name}} already has an entry from the member list. Separate them from it first.",
    id: "{{name}} sudah terhubung dengan data anggota lain. Pisahkan dulu dari data itu.",
  },
  tooLateToUndo: {
    status: 409,
    en: "This can no longer be undone: the member has changed since, or over {{days}} days have passed.",
    id: "Sudah tidak bisa diurungkan: data anggotanya sudah berubah, atau sudah lewat {{days}} hari.",
  },
  proofRequired: {
    status: 400,
    en: "Add a picture of the transfer.",
    id: "Lampirkan bukti transfer.",
  },
} as const;

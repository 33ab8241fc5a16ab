export const mailProblems = {
  badUnsubscribeLink: {
    status: 404,
    en: "This link is cut short or its account is gone. Mail can also be turned off in Garasi's Settings.",
    id: "Link ini terpotong atau akunnya sudah dihapus. Email juga bisa dimatikan di Pengaturan Garasi.",
  },
} as const;

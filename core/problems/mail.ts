export const mailProblems = {
  mailUnavailable: {
    status: 409,
    en: "This server does not send posts by e-mail.",
    id: "Server ini tidak mengirim pengumuman lewat email.",
  },
} as const;

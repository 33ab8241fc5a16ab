export const announcementsProblems = {
  alreadyPosted: {
    status: 409,
    en: "An earlier version of this draft was already posted. Edit that post, or send again to make a new one.",
    id: "Draf ini sudah pernah terkirim sebelum diubah. Ubah pengumuman itu, atau kirim lagi sebagai pengumuman baru.",
  },
  tooManyPinned: {
    status: 409,
    en: "At most {{max}} posts can be pinned. Unpin one first.",
    id: "Maksimal {{max}} pengumuman yang bisa disematkan. Lepas salah satu dulu.",
  },
  tooManyUpcoming: {
    status: 409,
    en: "A community can have at most {{max}} upcoming activities.",
    id: "Maksimal {{max}} kegiatan mendatang per komunitas.",
  },
  notAnActivity: {
    status: 400,
    en: "Only an activity has a date, a place and people going.",
    id: "Tanggal, tempat, dan peserta hanya untuk kegiatan.",
  },
  activityUndated: {
    status: 409,
    en: "This activity has no date yet.",
    id: "Tanggal kegiatan ini belum ditentukan.",
  },
  activityInPast: {
    status: 400,
    en: "This date and time have passed.",
    id: "Tanggal dan jam ini sudah lewat.",
  },
  endsBeforeStart: {
    status: 400,
    en: "An activity must end after it starts.",
    id: "Waktu selesai harus setelah waktu mulai.",
  },
  activityTooLong: {
    status: 400,
    en: "An activity can last 90 days at most.",
    id: "Kegiatan paling lama 90 hari.",
  },
  activityOver: {
    status: 409,
    en: "This activity is over.",
    id: "Kegiatan ini sudah selesai.",
  },
  activityCancelled: {
    status: 409,
    en: "This activity was cancelled.",
    id: "Kegiatan ini dibatalkan.",
  },
} as const;

export const announcementsProblems = {
  alreadyPosted: {
    status: 409,
    en: "An earlier version of this draft was already posted. Edit that post, or send again to make a new one.",
    id: "Versi sebelumnya dari draf ini sudah terkirim. Ubah kiriman itu, atau kirim lagi untuk membuat yang baru.",
  },
  tooManyPinned: {
    status: 409,
    en: "At most {{max}} posts can be pinned. Unpin one first.",
    id: "Paling banyak {{max}} kiriman dapat disematkan. Lepas salah satu dulu.",
  },
  tooManyUpcoming: {
    status: 409,
    en: "A community can have at most {{max}} upcoming activities.",
    id: "Komunitas dapat memiliki paling banyak {{max}} kegiatan mendatang.",
  },
  notAnActivity: {
    status: 400,
    en: "Only an activity has a date, a place and people going.",
    id: "Hanya kegiatan yang memiliki tanggal, tempat, dan peserta.",
  },
  activityUndated: {
    status: 409,
    en: "This activity has no date yet.",
    id: "Kegiatan ini belum memiliki tanggal.",
  },
  activityInPast: {
    status: 400,
    en: "This date and time have passed.",
    id: "Tanggal dan jam ini sudah lewat.",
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

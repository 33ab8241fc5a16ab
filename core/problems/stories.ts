export const storiesProblems = {
  storyAudience: {
    status: 400,
    en: "A Story is either public or for one community.",
    id: "Cerita hanya bisa untuk umum atau untuk satu komunitas.",
  },
  tripNotSynced: {
    status: 409,
    en: "This trip has not reached the server yet. Try again in a moment.",
    id: "Perjalanan ini belum sampai ke server. Coba sebentar lagi.",
  },
  alreadyPublished: {
    status: 409,
    en: "This Story was already published as it was before your changes. Publish again to add this version, and delete the earlier one under Stories.",
    id: "Cerita ini sudah terbit sebelum Anda mengubahnya. Terbitkan lagi untuk menambah versi ini, lalu hapus yang lama di Cerita.",
  },
  tooManyStories: {
    status: 409,
    en: "You can share {{max}} Stories a day.",
    id: "Anda bisa membagikan {{max}} Cerita per hari.",
  },
} as const;

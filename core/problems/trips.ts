export const tripsProblems = {
  locationOff: {
    status: 409,
    en: "Location could not be started. Check that it is turned on.",
    id: "Lokasi tidak dapat dimulai. Pastikan lokasi sudah aktif.",
  },
} as const;

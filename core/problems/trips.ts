export const tripsProblems = {
  locationOff: {
    status: 409,
    en: "Location could not be started. Check that it is turned on.",
    id: "Lokasi tidak terbaca. Pastikan GPS sudah aktif.",
  },
} as const;

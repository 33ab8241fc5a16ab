const en = {
  noGarage: "The Garage cannot open here",
  slowUpdated: "Slow connection. Last updated {{time}}.",
};

const id: typeof en = {
  noGarage: "Data kendaraan tidak bisa dibuka di sini",
  slowUpdated: "Koneksi lambat. Terakhir diperbarui {{time}}.",
};

export const device = { en, id };

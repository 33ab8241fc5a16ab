const en = {
  noGarage: "The Garage cannot open here",
  slowUpdated: "Slow connection. Last updated {{time}}.",
  otherServerTitle: "This link is for another server",
  otherServer:
    "The app is not using {{host}} now. You can open the link in the browser instead.",
  openInBrowser: "Open in browser",
};

const id: typeof en = {
  noGarage: "Data kendaraan tidak bisa dibuka di sini",
  slowUpdated: "Koneksi lambat. Terakhir diperbarui {{time}}.",
  otherServerTitle: "Link ini untuk server lain",
  otherServer:
    "Aplikasi sedang tidak memakai server {{host}}. Link ini tetap bisa dibuka di browser.",
  openInBrowser: "Buka di browser",
};

export const device = { en, id };

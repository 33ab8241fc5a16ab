export const deviceProblems = {
  noFileStorage: {
    status: 409,
    en: "This browser window cannot store your garage. Open Garasi in a normal window, not a private one, of an up-to-date Chrome, Safari or Firefox. Communities and your card work here.",
    id: "Tab ini tidak bisa menyimpan data kendaraan. Buka Garasi di tab biasa (bukan tab samaran) di Chrome, Safari, atau Firefox terbaru. Komunitas dan kartu anggota tetap bisa dipakai di sini.",
  },
  needsHttps: {
    status: 409,
    en: "A browser stores your garage only at an address that begins with https. Ask whoever runs this server for one. Communities and your card work here.",
    id: "Browser hanya bisa menyimpan data kendaraan di alamat yang diawali https. Minta alamatnya ke pengelola server. Komunitas dan kartu anggota tetap bisa dipakai di sini.",
  },
  otherTabAsleep: {
    status: 409,
    en: "Your garage is open in another tab, which is not answering. Close that tab, then try again.",
    id: "Garasi Anda sedang terbuka di tab lain yang tidak merespons. Tutup tab itu, lalu coba lagi.",
  },
} as const;

export const generalProblems = {
  required: { status: 400, en: "This is required.", id: "Wajib diisi." },
  invalid: {
    status: 400,
    en: "This value is not valid.",
    id: "Isian ini tidak valid.",
  },
  tooLong: {
    status: 400,
    en: "Use at most {{max}} characters.",
    id: "Maksimal {{max}} karakter.",
  },
  tooMany: {
    status: 400,
    en: "At most {{max}} are allowed.",
    id: "Maksimal {{max}}.",
  },
  tooHigh: {
    status: 400,
    en: "This may be at most {{max}}.",
    id: "Maksimal {{max}}.",
  },
  tooLow: {
    status: 400,
    en: "This must be at least {{min}}.",
    id: "Minimal {{min}}.",
  },
  controlCharacters: {
    status: 400,
    en: "This contains characters that cannot be saved.",
    id: "Ada karakter yang tidak bisa disimpan.",
  },
  badDate: {
    status: 400,
    en: "This is not a valid date.",
    id: "Tanggal ini tidak valid.",
  },
  badEmail: {
    status: 400,
    en: "Enter an e-mail address like name@example.com.",
    id: "Masukkan alamat email seperti nama@contoh.com.",
  },
  badRequest: {
    status: 400,
    en: "The request could not be read.",
    id: "Permintaan tidak bisa dibaca.",
  },
  unauthorized: {
    status: 401,
    en: "Sign in to continue.",
    id: "Masuk untuk melanjutkan.",
  },
  forbidden: {
    status: 403,
    en: "You are not allowed to do this.",
    id: "Anda tidak diizinkan melakukan ini.",
  },
  inviteNeeded: {
    status: 403,
    en: "New accounts need an invitation here. Open your community's invite link and sign in from there.",
    id: "Akun baru hanya bisa dibuat lewat undangan. Buka link undangan komunitas Anda, lalu masuk dari sana.",
  },
  foundingNotAllowed: {
    status: 403,
    en: "On this server, only people chosen by its operator can start a community.",
    id: "Di server ini, komunitas hanya bisa dibuat oleh orang yang ditunjuk pengelola.",
  },
  notFound: {
    status: 404,
    en: "This was not found. It may have been deleted.",
    id: "Tidak ditemukan. Mungkin sudah dihapus.",
  },
  tooLarge: {
    status: 413,
    en: "This is too large to send.",
    id: "Ukurannya terlalu besar untuk dikirim.",
  },
  rateLimited: {
    status: 429,
    en: "Too many requests. Wait a minute and try again.",
    id: "Terlalu sering mencoba. Tunggu semenit lalu coba lagi.",
  },
  serverBusy: {
    status: 429,
    en: "The server is busy with other files. Try again in a minute.",
    id: "Server sedang sibuk memproses file lain. Coba sebentar lagi.",
  },
  tooMuchWork: {
    status: 413,
    en: "This needs more time or memory than the server allows. Try a smaller one.",
    id: "Ini terlalu berat untuk diproses server. Coba yang lebih kecil.",
  },
  tooManyValues: {
    status: 413,
    en: "A request may hold at most {{max}} values.",
    id: "Satu permintaan paling banyak berisi {{max}} nilai.",
  },
  unexpected: {
    status: 500,
    en: "Something went wrong. Try again.",
    id: "Terjadi kesalahan. Coba lagi.",
  },
  unreachable: {
    status: 503,
    en: "No connection to the server.",
    id: "Tidak ada koneksi ke server.",
  },
  serverDiskFull: {
    status: 507,
    en: "The server has run out of storage. Nothing was saved.",
    id: "Penyimpanan server penuh. Tidak ada yang disimpan.",
  },
  deviceDiskFull: {
    status: 507,
    en: "This device has run out of storage. Free some space and try again.",
    id: "Penyimpanan perangkat ini penuh. Kosongkan ruang lalu coba lagi.",
  },
} as const;

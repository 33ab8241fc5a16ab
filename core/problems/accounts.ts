export const accountsProblems = {
  badCode: {
    status: 400,
    en: "Enter the six digits of the code.",
    id: "Masukkan enam angka kodenya.",
  },
  wrongCode: {
    status: 400,
    en: "This code is wrong or has expired.",
    id: "Kode ini salah atau sudah kedaluwarsa.",
  },
  tooManyTries: {
    status: 429,
    en: "Too many wrong codes. Try again in {{minutes}} min.",
    id: "Terlalu banyak kode yang salah. Coba lagi dalam {{minutes}} menit.",
  },
  tooManyCodes: {
    status: 429,
    en: "Too many codes were asked for. Use the last one, or try again in {{minutes}} min.",
    id: "Terlalu banyak kode diminta. Pakai yang terakhir, atau coba lagi dalam {{minutes}} menit.",
  },
  mailFailed: {
    status: 502,
    en: "The code could not be sent. Try again in a moment.",
    id: "Kode tidak dapat dikirim. Coba sebentar lagi.",
  },
  addressRefused: {
    status: 400,
    en: "Mail cannot be delivered to this address. Check its spelling.",
    id: "E-mail tidak dapat dikirim ke alamat ini. Periksa ejaannya.",
  },
  deviceSignedOut: {
    status: 401,
    en: "This device was signed out. Sign in to continue.",
    id: "Perangkat ini telah dikeluarkan. Masuk untuk melanjutkan.",
  },
  passkeysUnavailable: {
    status: 409,
    en: "Passkeys do not work at this server's address. Sign in with a code.",
    id: "Kunci sandi tidak berfungsi di alamat server ini. Masuklah dengan kode.",
  },
  passkeyRefused: {
    status: 400,
    en: "The passkey could not be confirmed. Try again.",
    id: "Kunci sandi tidak dapat dipastikan. Coba lagi.",
  },
  passkeyUnknown: {
    status: 400,
    en: "This passkey was removed from its account. Sign in with a code.",
    id: "Kunci sandi ini sudah dihapus dari akunnya. Masuklah dengan kode.",
  },
  passkeyExists: {
    status: 409,
    en: "This device already has a passkey for your account.",
    id: "Perangkat ini sudah punya kunci sandi untuk akun Anda.",
  },
  badServer: {
    status: 400,
    en: "Enter an address like garasi.example.org.",
    id: "Masukkan alamat seperti garasi.contoh.id.",
  },
  noServerThere: {
    status: 400,
    en: "No Garasi server answers at this address.",
    id: "Tidak ada server Garasi yang menjawab di alamat ini.",
  },
  tooDeep: {
    status: 400,
    en: "The request is nested more than {{max}} levels deep.",
    id: "Permintaan bersarang lebih dari {{max}} tingkat.",
  },
} as const;

export const accountsProblems = {
  badCode: {
    status: 400,
    en: "Enter the six digits of the code.",
    id: "Masukkan kode 6 angka.",
  },
  wrongCode: {
    status: 400,
    en: "This code is wrong or has expired.",
    id: "Kode ini salah atau sudah tidak berlaku.",
  },
  tooManyTries: {
    status: 429,
    en: "Too many wrong codes. Try again in {{minutes}} min.",
    id: "Terlalu sering salah kode. Coba lagi dalam {{minutes}} menit.",
  },
  tooManyCodes: {
    status: 429,
    en: "Too many codes were asked for. Use the last one, or try again in {{minutes}} min.",
    id: "Terlalu sering minta kode. Pakai kode terakhir, atau coba lagi dalam {{minutes}} menit.",
  },
  mailFailed: {
    status: 502,
    en: "The code could not be sent. Try again in a moment.",
    id: "Kode gagal dikirim. Coba sebentar lagi.",
  },
  addressRefused: {
    status: 400,
    en: "Mail cannot be delivered to this address. Check its spelling.",
    id: "Email tidak bisa dikirim ke alamat ini. Cek lagi penulisannya.",
  },
  deviceSignedOut: {
    status: 401,
    en: "This device was signed out from another device. Sign in to continue.",
    id: "Perangkat ini dikeluarkan lewat perangkat lain. Masuk lagi untuk melanjutkan.",
  },
  accountDeleted: {
    status: 401,
    en: "This account was deleted.",
    id: "Akun ini sudah dihapus.",
  },
  emailUnchanged: {
    status: 400,
    en: "This is already your address.",
    id: "Email ini sudah Anda pakai sekarang.",
  },
  emailTaken: {
    status: 409,
    en: "This address already has an account. Use another address, or sign in with this one and delete that account first.",
    id: "Email ini sudah dipakai akun lain. Pakai email lain, atau masuk dengan email ini lalu hapus dulu akunnya.",
  },
  passkeysUnavailable: {
    status: 409,
    en: "Passkeys do not work at this server's address. Sign in with a code.",
    id: "Passkey tidak bisa dipakai di alamat server ini. Masuk dengan kode saja.",
  },
  passkeyRefused: {
    status: 400,
    en: "The passkey could not be confirmed. Try again.",
    id: "Passkey gagal diverifikasi. Coba lagi.",
  },
  passkeyUnknown: {
    status: 400,
    en: "This passkey was removed from its account. Sign in with a code.",
    id: "Passkey ini sudah dihapus dari akunnya. Masuk dengan kode saja.",
  },
  passkeyExists: {
    status: 409,
    en: "This device already has a passkey for your account.",
    id: "Perangkat ini sudah punya passkey untuk akun Anda.",
  },
  badServer: {
    status: 400,
    en: "Enter an address like garasi.example.org.",
    id: "Masukkan alamat seperti garasi.contoh.id.",
  },
  noServerThere: {
    status: 400,
    en: "No Garasi server answers at this address.",
    id: "Server Garasi tidak ditemukan di alamat ini.",
  },
  tooDeep: {
    status: 400,
    en: "The request is nested more than {{max}} levels deep.",
    id: "Permintaan bersarang lebih dari {{max}} tingkat.",
  },
} as const;

import { LINK_HINTS } from "@/core/links/words";

const en = {
  tagline: "Your vehicles, their upkeep and your clubs, in one place.",
  email: "E-mail",
  emailHint: "New here? Signing in creates your account.",
  sendCode: "Send code",
  code: "Code",
  codeTitle: "Enter your code",
  codeSent:
    "Six digits were sent to {{email}}. They work for {{minutes}} minutes. Check your spam folder too.",
  codePrinted: "The six digits for {{email}} work for {{minutes}} minutes.",
  terminal: "This server sends no mail. The code appears in its terminal.",
  signIn: "Sign in",
  resend: "Send a new code",
  resent: "A new code is on its way",
  otherEmail: "Use another address",
  withPasskey: "Use a passkey",
  lapsed: "Sign in again to go on. Your records are still on this device.",
  revoked:
    "This device was signed out from another one. Sign in again to go on. Your records are still here.",
  wasDeleted:
    "Your account was deleted, and its records and cards were removed from this device.",
  link: LINK_HINTS.en,
  brokenLink:
    "This link does not work any more. Ask for a new one, or sign in if you are already a member.",
  privacy: "Privacy",
  forget: "Remove my records from this device",
  serverIs: "Server: {{host}}",
  serverAddress: "Server address",
  serverHint: "Your club, or whoever runs Garasi for you, has this address.",
  nameTitle: "What should we call you?",
  nameHint:
    "This name shows on your Stories and is offered when you join a club.",
  name: "Your name",
  continue: "Continue",

  profile: "Profile",
  addName: "Add your name",
  changeEmail: "Change e-mail address",
  newEmail: "New address",
  changeEmailHint:
    "A code goes to the new address, and the old one is told of the change. Your records, clubs and cards stay as they are.",
  confirmEmail: "Change address",
  emailChanged: "You now sign in with {{email}}",
  photo: "Photo",
  garage: "Garage",
  leadDays: "Reminder lead days",
  leadDaysHint: "A service counts as due soon {{days}} days ahead.",
  units: "Units",
  km: "Kilometres",
  mi: "Miles",
  thisDevice: "This device",
  language: "Language",
  theme: "Theme",
  system: "Automatic",
  light: "Light",
  dark: "Dark",
  account: "Account",
  version: "Garasi {{version}}",

  passkeys: "Passkeys",
  passkeysHint: "Sign in with your fingerprint, face or screen lock",
  noPasskeys: "No passkeys yet",
  noPasskeysHint:
    "Skip the code: sign in with your fingerprint, face or screen lock.",
  addPasskey: "Add a passkey",
  passkey: "Passkey",
  passkeyAdded: "Passkey added",
  added: "Added {{date}}",
  lastUsed: "Last used {{date}}",
  remove: "Remove",
  removeNamed: "Remove {{name}}",
  removePasskeyTitle: "Remove this passkey?",
  removePasskeyMessage:
    "It will no longer sign you in. A code by e-mail always works.",

  devices: "Devices",
  devicesHint: "Where you are signed in",
  unknownDevice: "Unnamed device",
  signedInOn: "Signed in {{date}}",
  signOutNamed: "Sign out {{name}}",
  signOutDeviceTitle: "Sign out {{name}}?",
  signOutDeviceMessage:
    "It stops syncing at once, and the membership cards on it become invalid.",

  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutMessage:
    "Your records and cards leave this device. They come back when you sign in again.",
  unsyncedTitle_one: "{{count}} change has not synced",
  unsyncedTitle_other: "{{count}} changes have not synced",
  unsyncedMessage:
    "What has not synced is only on this device, and is lost if you sign out now.",
  signOutAnyway: "Sign out anyway",

  deleteAccount: "Delete account",
  deleteWarning: "This cannot be undone.",
  deleteNow: "At once",
  deleteNowHint:
    "You are signed out everywhere, leave your clubs, and your cards and Stories are withdrawn.",
  deleteSoon: "Within 30 days",
  deleteSoonHint:
    "Your vehicles, services, costs, trips and photos are erased from the server.",
  deleteKept: "What stays",
  deleteKeptHint:
    "Posts that you wrote as an admin stay with the club, without your name.",
  soleAdmin: "First, your clubs",
  soleAdminHint:
    "You are their only admin. Make another member an admin, or delete the community.",
  deleteTitle: "Delete your account?",
  deleteMessage: "Everything saved for {{email}} will be erased.",
  deleted: "Your account was deleted",
};

const id: typeof en = {
  tagline: "Kendaraan, perawatan, dan komunitas Anda di satu tempat.",
  email: "Email",
  emailHint: "Belum punya akun? Nanti dibuatkan otomatis.",
  sendCode: "Kirim kode",
  code: "Kode",
  codeTitle: "Masukkan kode Anda",
  codeSent:
    "Kode 6 angka sudah dikirim ke {{email}}, berlaku {{minutes}} menit. Cek juga folder spam.",
  codePrinted: "Kode 6 angka untuk {{email}} berlaku {{minutes}} menit.",
  terminal: "Server ini tidak mengirim email. Kode muncul di terminalnya.",
  signIn: "Masuk",
  resend: "Kirim kode baru",
  resent: "Kode baru sedang dikirim",
  otherEmail: "Pakai email lain",
  withPasskey: "Masuk dengan passkey",
  lapsed:
    "Masuk lagi untuk melanjutkan. Catatan Anda masih ada di perangkat ini.",
  revoked:
    "Perangkat ini dikeluarkan lewat perangkat lain. Masuk lagi untuk melanjutkan. Catatan Anda masih ada.",
  wasDeleted:
    "Akun Anda sudah dihapus, begitu juga catatan dan kartunya di perangkat ini.",
  link: LINK_HINTS.id,
  brokenLink:
    "Link ini sudah tidak berlaku. Minta link baru, atau langsung masuk kalau sudah jadi anggota.",
  privacy: "Privasi",
  forget: "Hapus catatan saya dari perangkat ini",
  serverIs: "Server: {{host}}",
  serverAddress: "Alamat server",
  serverHint: "Tanyakan alamatnya ke admin komunitas atau pengelola server.",
  nameTitle: "Siapa nama Anda?",
  nameHint:
    "Nama ini tampil di Cerita Anda dan otomatis terisi saat Anda gabung komunitas.",
  name: "Nama Anda",
  continue: "Lanjut",

  profile: "Profil",
  addName: "Isi nama Anda",
  changeEmail: "Ganti alamat email",
  newEmail: "Email baru",
  changeEmailHint:
    "Kode dikirim ke email baru, dan email lama mendapat pemberitahuan. Catatan, komunitas, dan kartu Anda tidak berubah.",
  confirmEmail: "Ganti email",
  emailChanged: "Sekarang Anda masuk dengan {{email}}",
  photo: "Foto",
  garage: "Garasi",
  leadDays: "Pengingat servis (hari sebelumnya)",
  leadDaysHint:
    "Servis ditandai “Segera” mulai {{days}} hari sebelum jadwalnya.",
  units: "Satuan",
  km: "Kilometer",
  mi: "Mil",
  thisDevice: "Perangkat ini",
  language: "Bahasa",
  theme: "Tema",
  system: "Otomatis",
  light: "Terang",
  dark: "Gelap",
  account: "Akun",
  version: "Garasi {{version}}",

  passkeys: "Passkey",
  passkeysHint: "Masuk dengan sidik jari, wajah, atau kunci layar",
  noPasskeys: "Belum ada passkey",
  noPasskeysHint:
    "Dengan passkey Anda masuk lewat sidik jari, wajah, atau kunci layar, tanpa menunggu kode.",
  addPasskey: "Tambah passkey",
  passkey: "Passkey",
  passkeyAdded: "Passkey ditambahkan",
  added: "Ditambahkan {{date}}",
  lastUsed: "Dipakai {{date}}",
  remove: "Hapus",
  removeNamed: "Hapus {{name}}",
  removePasskeyTitle: "Hapus passkey ini?",
  removePasskeyMessage:
    "Passkey ini tidak bisa lagi dipakai untuk masuk. Kode lewat email tetap bisa.",

  devices: "Perangkat",
  devicesHint: "Yang memakai akun Anda",
  unknownDevice: "Perangkat tanpa nama",
  signedInOn: "Masuk {{date}}",
  signOutNamed: "Keluarkan {{name}}",
  signOutDeviceTitle: "Keluarkan {{name}}?",
  signOutDeviceMessage:
    "Sinkronisasinya langsung berhenti, dan kartu anggota di perangkat itu tidak berlaku lagi.",

  signOut: "Keluar",
  signOutTitle: "Keluar?",
  signOutMessage:
    "Catatan dan kartu Anda dihapus dari perangkat ini, dan kembali saat Anda masuk lagi.",
  unsyncedTitle_one: "{{count}} perubahan belum tersinkron",
  unsyncedTitle_other: "{{count}} perubahan belum tersinkron",
  unsyncedMessage:
    "Yang belum tersinkron hanya ada di perangkat ini, dan akan hilang kalau Anda keluar sekarang.",
  signOutAnyway: "Tetap keluar",

  deleteAccount: "Hapus akun",
  deleteWarning: "Tidak bisa dibatalkan.",
  deleteNow: "Saat itu juga",
  deleteNowHint:
    "Anda keluar dari semua perangkat dan komunitas, lalu kartu dan Cerita Anda ditarik.",
  deleteSoon: "Dalam 30 hari",
  deleteSoonHint:
    "Kendaraan, servis, pengeluaran, perjalanan, dan foto Anda dihapus dari server.",
  deleteKept: "Yang tetap ada",
  deleteKeptHint:
    "Pengumuman yang Anda tulis sebagai admin tetap ada di komunitas, tanpa nama Anda.",
  soleAdmin: "Urus komunitas Anda dulu",
  soleAdminHint:
    "Anda satu-satunya admin. Jadikan anggota lain admin, atau hapus komunitasnya.",
  deleteTitle: "Hapus akun Anda?",
  deleteMessage: "Semua yang tersimpan untuk {{email}} akan dihapus.",
  deleted: "Akun Anda sudah dihapus",
};

export const accounts = { en, id };

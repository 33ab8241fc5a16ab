const en = {
  title: "Membership Card",
  member: "Member",
  admin: "Admin",
  memberNo: "Member no.",
  validUntil: "Valid until",
  lifetime: "Lifetime",
  qr: "Membership QR code",
  live: "Live",
  renewsIn: "New code in {{seconds}} s",
  kept: "Your cards still work",
  unavailable: "Card not available in this community",
  reasons: {
    notMember:
      "You are not a member. Ask to join, and your card appears once you are in.",
    pending:
      "Your request is waiting for an admin. Your card appears once it is approved.",
    suspended: "Your membership is suspended. Ask an admin to restore it.",
    expired:
      "Your membership has expired. Ask to renew it on the community's page.",
    cardsOff:
      "This community does not use cards. An admin can turn them on under Manage.",
    reissued:
      "Your card was reissued, so this device's copy was revoked. Sign in again to get the new one.",
    revoked:
      "This device's card was revoked. Sign in again to see where your membership stands.",
  },
  openCommunity: "Open community",
  signInAgain: "Sign in again",
  reissue: {
    action: "Reissue card",
    ownAction: "Lost a phone? Reissue card",
    question: "Reissue the card?",
    ownMessage:
      "This device gets a new card. On all your other devices it stops working until you sign in there again.",
    message:
      "The card stops working on all of {{name}}'s devices. They get a new one by signing in again.",
    confirm: "Reissue",
    done: "Card reissued",
  },
  scan: {
    title: "Check cards",
    syncedAt: "Synced {{time}}",
    neverSynced: "Not synced yet",
    torchOn: "Turn torch on",
    torchOff: "Turn torch off",
    waiting: "Point at a member's QR code",
    waitingHint: "It keeps scanning, with or without signal.",
    checking: "Checking…",
    next: "Next",
    refused: "You cannot check cards here",
    refusedHint:
      "This is for active members and admins of a community that uses cards.",
    camera: "Allow the camera",
    cameraWhy:
      "The camera reads the QR code on a member's card. No picture is saved or sent.",
    cameraDenied:
      "Camera access is off. Allow it for Garasi in the settings of this phone or browser.",
    allow: "Allow camera",
    noCamera: "The camera did not start",
    noCameraHint: "Close other apps that use it, then try again.",
  },
};

const id: typeof en = {
  title: "Kartu Anggota",
  member: "Anggota",
  admin: "Admin",
  memberNo: "No. anggota",
  validUntil: "Berlaku sampai",
  lifetime: "Seumur hidup",
  qr: "Kode QR keanggotaan",
  live: "Aktif",
  renewsIn: "Kode baru {{seconds}} dtk",
  kept: "Kartu Anda tetap bisa dipakai",
  unavailable: "Kartu tidak tersedia di komunitas ini",
  reasons: {
    notMember:
      "Anda bukan anggota. Ajukan permintaan bergabung; kartu muncul setelah Anda diterima.",
    pending: "Permintaan Anda menunggu admin. Kartu muncul setelah disetujui.",
    suspended: "Keanggotaan Anda ditangguhkan. Minta admin memulihkannya.",
    expired:
      "Keanggotaan Anda sudah berakhir. Ajukan perpanjangan di halaman komunitas.",
    cardsOff:
      "Komunitas ini tidak memakai kartu. Admin dapat mengaktifkannya di menu Kelola.",
    reissued:
      "Kartu Anda diterbitkan ulang, jadi salinan di perangkat ini dicabut. Masuk lagi untuk mendapat yang baru.",
    revoked:
      "Kartu di perangkat ini sudah dicabut. Masuk lagi untuk melihat status keanggotaan Anda.",
  },
  openCommunity: "Buka komunitas",
  signInAgain: "Masuk lagi",
  reissue: {
    action: "Terbitkan ulang kartu",
    ownAction: "Ponsel hilang? Terbitkan ulang",
    question: "Terbitkan ulang kartu?",
    ownMessage:
      "Perangkat ini mendapat kartu baru. Di semua perangkat Anda yang lain, kartu tidak berlaku sampai Anda masuk lagi di sana.",
    message:
      "Kartu di semua perangkat {{name}} tidak berlaku lagi. Ia mendapat kartu baru dengan masuk lagi.",
    confirm: "Terbitkan",
    done: "Kartu diterbitkan ulang",
  },
  scan: {
    title: "Periksa kartu",
    syncedAt: "Sinkron {{time}}",
    neverSynced: "Belum disinkronkan",
    torchOn: "Nyalakan senter",
    torchOff: "Matikan senter",
    waiting: "Arahkan ke kode QR anggota",
    waitingHint: "Pemindaian terus berjalan, dengan atau tanpa sinyal.",
    checking: "Memeriksa…",
    next: "Berikutnya",
    refused: "Anda tidak dapat memeriksa kartu di sini",
    refusedHint:
      "Ini untuk anggota aktif dan admin komunitas yang memakai kartu.",
    camera: "Izinkan kamera",
    cameraWhy:
      "Kamera membaca kode QR di kartu anggota. Tidak ada gambar yang disimpan atau dikirim.",
    cameraDenied:
      "Akses kamera mati. Izinkan untuk Garasi di pengaturan ponsel atau peramban ini.",
    allow: "Izinkan kamera",
    noCamera: "Kamera tidak menyala",
    noCameraHint: "Tutup aplikasi lain yang memakainya, lalu coba lagi.",
  },
};

export const cards = { en, id };

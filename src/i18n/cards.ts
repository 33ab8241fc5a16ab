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
  clock: {
    corrected:
      "This phone's clock was {{minutes}} min off when it was last online, and Garasi allows for that. Have you corrected it since?",
    own: "Garasi is using this phone's own clock.",
    useOwn: "The clock is right now",
    undo: "Undo",
  },
  design: {
    title: "The club's card",
    color: "Card colour",
    colors: {
      standard: "Standard",
      black: "Black",
      blue: "Blue",
      teal: "Teal",
      purple: "Purple",
      red: "Red",
      orange: "Orange",
      yellow: "Yellow",
      pink: "Pink",
      silver: "Silver",
    },
    colorCode: "Or a colour code",
    colorCodeHint: "Six digits or letters, such as #1D4ED8.",
    details: "Details on the card",
    detailsHint: "Up to two. Whoever scans the card sees them too.",
    printed: "Printed cards",
    printedHint:
      "Admins can print cards, for members with no smartphone too. While this is off, printed cards are refused.",
  },
  print: {
    title: "Printed card",
    one: "Print card",
    many: "Print cards",
    file: "Cards",
    ready: "Print at actual size (100%) on A4",
    nobody: "Only current members have a card to print.",
    none: "Not printed yet.",
    printedAt: "Printed on {{date}}. A renewal needs no reprint.",
    voidedAt: "Voided on {{date}}. Print a new one to replace it.",
    void: "Void lost card",
    voidQuestion: "Void the printed card?",
    voidMessage:
      "Every copy printed for {{name}} so far stops working. The card on their phone stays valid. Print the replacement afterwards.",
    voidConfirm: "Void",
    voided: "Printed card voided",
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
  renewsIn: "Kode baru {{seconds}} dtk lagi",
  unavailable: "Kartu tidak tersedia di komunitas ini",
  reasons: {
    notMember:
      "Anda belum jadi anggota. Daftar dulu, dan kartu muncul setelah Anda diterima.",
    pending: "Pendaftaran Anda menunggu admin. Kartu muncul setelah disetujui.",
    suspended: "Keanggotaan Anda ditangguhkan. Minta admin memulihkannya.",
    expired:
      "Masa berlaku keanggotaan Anda sudah habis. Ajukan perpanjangan di halaman komunitas.",
    cardsOff:
      "Komunitas ini tidak memakai kartu. Admin bisa mengaktifkannya di menu Kelola.",
    reissued:
      "Kartu Anda diterbitkan ulang, jadi salinan di perangkat ini dicabut. Masuk lagi untuk mendapat yang baru.",
    revoked:
      "Kartu di perangkat ini sudah dicabut. Masuk lagi untuk melihat status keanggotaan Anda.",
  },
  openCommunity: "Buka komunitas",
  signInAgain: "Masuk lagi",
  reissue: {
    action: "Terbitkan ulang kartu",
    ownAction: "HP hilang? Terbitkan ulang",
    question: "Terbitkan ulang kartu?",
    ownMessage:
      "Perangkat ini mendapat kartu baru. Di semua perangkat Anda yang lain, kartu tidak berlaku sampai Anda masuk lagi di sana.",
    message:
      "Kartu di semua perangkat {{name}} tidak berlaku lagi. Kartu barunya muncul setelah ia masuk lagi.",
    confirm: "Terbitkan",
    done: "Kartu diterbitkan ulang",
  },
  clock: {
    corrected:
      "Saat terakhir online, jam HP ini selisih {{minutes}} menit dan Garasi menyesuaikannya. Jamnya sudah Anda betulkan?",
    own: "Garasi memakai jam HP ini.",
    useOwn: "Jam sudah benar",
    undo: "Urungkan",
  },
  design: {
    title: "Desain kartu anggota",
    color: "Warna kartu",
    colors: {
      standard: "Standar",
      black: "Hitam",
      blue: "Biru",
      teal: "Toska",
      purple: "Ungu",
      red: "Merah",
      orange: "Oranye",
      yellow: "Kuning",
      pink: "Pink",
      silver: "Silver",
    },
    colorCode: "Atau kode warna",
    colorCodeHint: "Enam angka atau huruf, misalnya #1D4ED8.",
    details: "Data di kartu",
    detailsHint: "Maksimal dua. Ikut terlihat setiap kali kartu di-scan.",
    printed: "Kartu cetak",
    printedHint:
      "Admin bisa mencetak kartu, termasuk untuk anggota tanpa smartphone. Selama dimatikan, kartu cetak ditolak.",
  },
  print: {
    title: "Kartu cetak",
    one: "Cetak kartu",
    many: "Cetak kartu",
    file: "Kartu",
    ready: "Cetak di kertas A4 dengan ukuran asli (100%)",
    nobody: "Kartu hanya bisa dicetak untuk yang masih anggota.",
    none: "Belum pernah dicetak.",
    printedAt: "Dicetak {{date}}. Tidak perlu cetak ulang saat perpanjangan.",
    voidedAt: "Dibatalkan {{date}}. Cetak kartu baru sebagai gantinya.",
    void: "Batalkan kartu hilang",
    voidQuestion: "Batalkan kartu cetak?",
    voidMessage:
      "Semua kartu {{name}} yang sudah dicetak tidak berlaku lagi. Kartu di HP-nya tetap berlaku. Cetak penggantinya setelah ini.",
    voidConfirm: "Ya, batalkan",
    voided: "Kartu cetak dibatalkan",
  },
  scan: {
    title: "Cek kartu",
    syncedAt: "Data per {{time}}",
    neverSynced: "Data belum diunduh",
    torchOn: "Nyalakan senter",
    torchOff: "Matikan senter",
    waiting: "Arahkan ke kode QR anggota",
    waitingHint: "Scan jalan terus, ada sinyal atau tidak.",
    checking: "Mengecek…",
    next: "Berikutnya",
    refused: "Anda tidak bisa mengecek kartu di sini",
    refusedHint:
      "Ini untuk anggota aktif dan admin komunitas yang memakai kartu.",
    camera: "Izinkan kamera",
    cameraWhy:
      "Kamera membaca kode QR di kartu anggota. Tidak ada gambar yang disimpan atau dikirim.",
    cameraDenied:
      "Akses kamera mati. Izinkan untuk Garasi di pengaturan HP atau browser ini.",
    allow: "Izinkan kamera",
    noCamera: "Kamera tidak menyala",
    noCameraHint: "Tutup aplikasi lain yang memakainya, lalu coba lagi.",
  },
};

export const cards = { en, id };

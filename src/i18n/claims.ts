const en = {
  claims: "Claims",
  claimedOf: "{{claimed}} of {{n}} imported members have claimed their entry",
  claimsHint:
    "Members follow the invite link, and you approve each as their entry. Whoever signs in with an entry's e-mail address is offered it at once. A claim code admits one member with no approval.",
  codes: "Claim codes",
  handOut: "Hand out claim codes",
  search: "Search name, number or phone",
  codeOut: "Code made",
  allClaimed: "Nobody is waiting",
  allClaimedHint:
    "Imported members are listed here until they claim their entry.",
  noMatch: "Nobody matches",
  inBulk: "All at once",
  bulkHint:
    "You get a spreadsheet with each member's code, link and a ready WhatsApp message. Keep it among admins: whoever has a code can claim that entry.",
  bulkNew: "Make the missing codes ({{n}})",
  bulkReplace: "Replace all codes ({{n}})",
  bulkName: "claim codes",
  replaceTitle: "Make a new code?",
  replaceMessage: "The code that was sent before stops working.",
  replaceAllTitle: "Replace all codes?",
  replaceAllMessage: "Every code that was sent before stops working.",
  replace: "Replace",
  code: "Claim code",
  codeHint:
    "For {{name}} only. It works once, until {{date}}, and is not shown again.",
  whatsapp: "Send by WhatsApp",
  copy: "Copy message",
  copied: "Copied",
  message:
    "Hello {{name}}, your {{community}} membership is now in Garasi. Claim it here by {{date}}:\n{{link}}\nOr enter this code under Communities: {{code}}",
  moveCodeMessage:
    "Hello {{name}}, to move your {{community}} membership, open this link by {{date}} and sign in with your new e-mail address:\n{{link}}\nOr enter this code under Communities: {{code}}",
  unclaimed: "Not claimed yet.",
  unclaimedByEmail:
    "They can claim it by signing in as {{email}}, or with a code.",
  codeUntil: "A code is out, and works until {{date}}.",
  makeCode: "Make claim code",
  replaceCode: "Replace claim code",
  voidCode: "Void the code",
  codeVoided: "The code no longer works",
  claimedBy: {
    email: "Claimed by e-mail on {{date}}.",
    code: "Claimed with a code on {{date}}.",
    admin: "Matched to this account by an admin on {{date}}.",
  },
  moveHint:
    "If they have lost their e-mail address, a code moves the membership to a new account.",
  move: "Move to a new account",
  moveTitle: "Move this membership?",
  moveMessage:
    "Whoever uses the code gets this number, its dates and its history. {{email}} then loses the membership and its cards.",
  moveRole: "The admin role does not move.",
  undo: "Undo claim",
  undoTitle: "Is this the wrong person?",
  undoMessage:
    "{{email}} loses this number and its card. The entry waits to be claimed again.",
  undone: "The claim was undone",
  offers: {
    entry: "{{community}} lists you as a member",
    move: "Move your {{community}} membership to this account",
    claimed: "This account already has this entry in {{community}}",
  },
  runBy: "Run by {{names}}",
  joinedCount_one: "{{n}} person has joined",
  joinedCount_other: "{{n}} people have joined",
  since: "in Garasi since {{date}}",
  whichIsYou: "Several members have your e-mail address. Which one are you?",
  offerHint: "Its admins will see your e-mail address once you claim it.",
  offerGone: "This entry is no longer offered to you.",
  moveOfferHint:
    "Your number, dates and history stay. The cards on the old account stop working.",
  stillNeeded: "The club also needs",
  alreadyMember:
    "You are already {{name}}, number {{memberNo}}, in this community. Claim this entry only if it is yours too.",
  replaceOwnTitle: "Are you {{name}}?",
  replaceOwnMessage:
    "You give up number {{from}} and become {{name}}, number {{to}}, on your card and in History.",
  replaceOwn: "Yes, this is me",
  claim: "Claim membership",
  openCommunity: "Open the community",
  declineTitle: "Decline this membership?",
  declineMessage: "You would need an admin's help to get it later.",
  decline: "Decline",
  welcome: "Your membership is active",
  welcomeExpired: "Claimed. This membership needs renewing",
  yourStatus: "Your status: {{status}}",
  haveCode: "I have a claim code",
  codeFieldHint: "Your club's admin sends it to you.",
  continue: "Continue",
  otherCode: "Enter another code",
};

const id: typeof en = {
  claims: "Aktivasi",
  claimedOf: "{{claimed}} dari {{n}} anggota hasil impor sudah aktivasi",
  claimsHint:
    "Anggota membuka link undangan, lalu Anda setujui sesuai datanya. Yang masuk dengan email terdaftar atau punya kode aktivasi tidak perlu menunggu persetujuan.",
  codes: "Kode aktivasi",
  handOut: "Bagikan kode aktivasi",
  search: "Cari nama, nomor, atau HP",
  codeOut: "Ada kode",
  allClaimed: "Tidak ada yang menunggu",
  allClaimedHint: "Anggota hasil impor tampil di sini sampai mereka aktivasi.",
  noMatch: "Tidak ada yang cocok",
  inBulk: "Sekaligus",
  bulkHint:
    "Anda mendapat spreadsheet berisi kode, link, dan pesan WhatsApp siap kirim untuk tiap anggota. Jangan disebar di luar admin: siapa pun yang punya kodenya bisa aktivasi.",
  bulkNew: "Buat kode yang belum ada ({{n}})",
  bulkReplace: "Ganti semua kode ({{n}})",
  bulkName: "kode aktivasi",
  replaceTitle: "Buat kode baru?",
  replaceMessage: "Kode yang dikirim sebelumnya tidak berlaku lagi.",
  replaceAllTitle: "Ganti semua kode?",
  replaceAllMessage: "Semua kode yang dikirim sebelumnya tidak berlaku lagi.",
  replace: "Ganti",
  code: "Kode aktivasi",
  codeHint:
    "Hanya untuk {{name}}. Sekali pakai, berlaku sampai {{date}}, dan tidak ditampilkan lagi.",
  whatsapp: "Kirim lewat WhatsApp",
  copy: "Salin pesan",
  copied: "Disalin",
  message:
    "Halo {{name}}, keanggotaan Anda di {{community}} sekarang ada di Garasi. Aktifkan di sini paling lambat {{date}}:\n{{link}}\nAtau masukkan kode ini di menu Komunitas: {{code}}",
  moveCodeMessage:
    "Halo {{name}}, untuk memindahkan keanggotaan Anda di {{community}}, buka link ini paling lambat {{date}} lalu masuk dengan email baru Anda:\n{{link}}\nAtau masukkan kode ini di menu Komunitas: {{code}}",
  unclaimed: "Belum aktivasi.",
  unclaimedByEmail:
    "Bisa diaktifkan dengan masuk sebagai {{email}}, atau dengan kode.",
  codeUntil: "Kode sudah dibuat dan berlaku sampai {{date}}.",
  makeCode: "Buat kode aktivasi",
  replaceCode: "Ganti kode aktivasi",
  voidCode: "Batalkan kode",
  codeVoided: "Kode sudah tidak berlaku",
  claimedBy: {
    email: "Aktivasi lewat email pada {{date}}.",
    code: "Aktivasi dengan kode pada {{date}}.",
    admin: "Dicocokkan admin dengan akun ini pada {{date}}.",
  },
  moveHint:
    "Kalau emailnya tidak bisa dibuka lagi, keanggotaan ini bisa dipindah ke akun baru dengan kode.",
  move: "Pindahkan ke akun baru",
  moveTitle: "Pindahkan keanggotaan ini?",
  moveMessage:
    "Yang memakai kodenya mendapat nomor, masa berlaku, dan riwayat ini. Setelah itu {{email}} kehilangan keanggotaan dan kartunya.",
  moveRole: "Peran admin tidak ikut pindah.",
  undo: "Batalkan aktivasi",
  undoTitle: "Salah orang?",
  undoMessage:
    "{{email}} kehilangan nomor ini dan kartunya. Datanya kembali menunggu aktivasi.",
  undone: "Aktivasi dibatalkan",
  offers: {
    entry: "{{community}} mencatat Anda sebagai anggota",
    move: "Pindahkan keanggotaan {{community}} ke akun ini",
    claimed: "Data anggota {{community}} ini sudah ada di akun Anda",
  },
  runBy: "Dikelola {{names}}",
  joinedCount_one: "{{n}} orang sudah gabung",
  joinedCount_other: "{{n}} orang sudah gabung",
  since: "di Garasi sejak {{date}}",
  whichIsYou: "Email Anda dipakai beberapa anggota. Anda yang mana?",
  offerHint: "Setelah aktivasi, admin bisa melihat alamat email Anda.",
  offerGone: "Keanggotaan ini sudah tidak ditawarkan kepada Anda.",
  moveOfferHint:
    "Nomor, masa berlaku, dan riwayat Anda tetap. Kartu di akun lama tidak berlaku lagi.",
  stillNeeded: "Lengkapi dulu",
  alreadyMember:
    "Anda sudah terdaftar di komunitas ini sebagai {{name}}, nomor {{memberNo}}. Aktifkan data ini hanya kalau memang milik Anda juga.",
  replaceOwnTitle: "Anda benar {{name}}?",
  replaceOwnMessage:
    "Nomor {{from}} Anda dilepas. Di kartu dan Riwayat, Anda menjadi {{name}}, nomor {{to}}.",
  replaceOwn: "Ya, ini saya",
  claim: "Aktifkan keanggotaan",
  openCommunity: "Buka komunitas",
  declineTitle: "Tolak keanggotaan ini?",
  declineMessage: "Kalau nanti berubah pikiran, Anda perlu bantuan admin.",
  decline: "Tolak",
  welcome: "Keanggotaan Anda aktif",
  welcomeExpired: "Aktivasi berhasil. Keanggotaan ini perlu diperpanjang",
  yourStatus: "Status Anda: {{status}}",
  haveCode: "Saya punya kode aktivasi",
  codeFieldHint: "Kodenya dikirim oleh admin komunitas Anda.",
  continue: "Lanjut",
  otherCode: "Masukkan kode lain",
};

/** Part of the `roster` texts. */
export const claims = { en, id };

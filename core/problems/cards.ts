export const cardsProblems = {
  cardReissuedElsewhere: {
    status: 403,
    en: "Your card was reissued after this device signed in. Sign in again here first.",
    id: "Kartu Anda diterbitkan ulang setelah perangkat ini masuk. Masuk lagi di sini dulu.",
  },
  printedCardsOff: {
    status: 409,
    en: "Printed cards are off. Turn on cards and printed cards in the community's settings.",
    id: "Kartu cetak belum aktif. Aktifkan kartu anggota dan kartu cetak di pengaturan komunitas.",
  },
  noCardToPrint: {
    status: 409,
    en: "{{name}} is not a member at present, so there is no card to print.",
    id: "{{name}} saat ini bukan anggota, jadi kartunya tidak bisa dicetak.",
  },
} as const;

export const cardsProblems = {
  cardReissuedElsewhere: {
    status: 403,
    en: "Your card was reissued after this device signed in. Sign in again here first.",
    id: "Kartu Anda diterbitkan ulang setelah perangkat ini masuk. Masuk lagi di sini dahulu.",
  },
} as const;

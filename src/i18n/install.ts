const en = {
  cardShortcut: "Show card · No. {{memberNo}}",
  offline: {
    saved: "Saved for offline use",
    saving: "Saving for offline use. Keep this open.",
    interrupted:
      "Not saved for offline use yet. Keep this open until the signal is back.",
    private:
      "A private window forgets the card when it closes. Open Garasi in a normal window to keep it.",
    unsupported:
      "This browser cannot save the card for offline use. Open it in a normal window of Chrome, Safari or Firefox.",
  },
  title: "Put Garasi on your home screen",
  why: "Your card is then at hand without the link, even with no signal.",
  whyOnIphone:
    "Otherwise Safari may erase your saved card after a week without a visit.",
  steps: {
    share: "In Safari, tap Share. It may be under the ••• button.",
    addOnIphone: "Choose “Add to Home Screen”.",
    signInAgain: "Open Garasi from there, and sign in once more.",
    openMenu:
      "Open the browser’s menu. If it offers “Open in Chrome”, do that first.",
    addFromMenu: "Choose “Add to Home screen” or “Install”.",
  },
  install: "Install",
  later: "Not now",
  updateReady: "A new version is ready",
  update: "Update",
  updateLater: "Update later",
};

const id: typeof en = {
  cardShortcut: "Tunjukkan kartu · No. {{memberNo}}",
  offline: {
    saved: "Tersimpan, bisa dibuka offline",
    saving: "Menyimpan untuk offline. Jangan ditutup dulu.",
    interrupted:
      "Belum bisa dibuka offline. Biarkan terbuka sampai sinyal kembali.",
    private:
      "Di tab samaran, kartu hilang begitu tab ditutup. Buka Garasi di tab biasa supaya tersimpan.",
    unsupported:
      "Browser ini tidak bisa menyimpan kartu untuk offline. Buka di tab biasa Chrome, Safari, atau Firefox.",
  },
  title: "Pasang Garasi di layar utama",
  why: "Kartu bisa langsung dibuka tanpa mencari link, walau tidak ada sinyal.",
  whyOnIphone:
    "Kalau tidak, Safari bisa menghapus kartu Anda setelah seminggu tidak dibuka.",
  steps: {
    share: "Di Safari, ketuk Bagikan. Bisa jadi ada di tombol •••.",
    addOnIphone: "Pilih “Tambah ke Layar Utama”.",
    signInAgain: "Buka Garasi dari sana, lalu masuk sekali lagi.",
    openMenu: "Buka menu browser. Kalau ada “Buka di Chrome”, pilih itu dulu.",
    addFromMenu: "Pilih “Tambahkan ke layar utama” atau “Instal”.",
  },
  install: "Pasang",
  later: "Nanti saja",
  updateReady: "Ada versi baru",
  update: "Perbarui",
  updateLater: "Perbarui nanti",
};

export const install = { en, id };

const en = {
  title: "E-mail notifications",
  rowHint: "What reaches you while Garasi is closed",
  hint: {
    decisions: "Approval, renewal, rejection or removal.",
    activityChanges: "A new time or place, or a cancellation.",
    posts: "Not from communities that you have muted.",
    expiry: "30 and 7 days before.",
    requests: "For admins, once a day.",
    garage: "At 09:00, unless the phone app reminds you.",
  },
  phoneReminds: "Not sent at present, since your phone app reminds you.",
  post: {
    also: "Also send by e-mail",
    send: "Send by e-mail",
    sendTitle: "Send this post by e-mail?",
    confirm: "Send",
    nobody: "No other member can be reached by e-mail yet.",
    reach_one: "Reaches {{number}} member now.",
    reach_other: "Reaches {{number}} members now.",
    reachLater:
      "Reaches {{number}} in all. The server has a daily limit, so {{atOnce}} get it now and the last on about {{day}}.",
    sent: "E-mailed to {{number}}",
    waiting: "{{number}} waiting",
    failed: "{{number}} undeliverable",
  },
};

const id: typeof en = {
  title: "Notifikasi email",
  rowHint: "Kabar yang dikirim saat Garasi ditutup",
  hint: {
    decisions: "Disetujui, diperpanjang, ditolak, atau dikeluarkan.",
    activityChanges: "Waktu atau tempat berubah, atau kegiatan batal.",
    posts: "Kecuali dari komunitas yang Anda bisukan.",
    expiry: "30 dan 7 hari sebelumnya.",
    requests: "Untuk admin, sekali sehari.",
    garage: "Pukul 09.00, kalau tidak ada pengingat dari aplikasi di HP.",
  },
  phoneReminds:
    "Saat ini tidak dikirim, karena sudah ada pengingat di HP Anda.",
  post: {
    also: "Kirim juga lewat email",
    send: "Kirim lewat email",
    sendTitle: "Kirim pengumuman ini lewat email?",
    confirm: "Kirim",
    nobody: "Belum ada anggota lain yang bisa dikirimi email.",
    reach_one: "Langsung dikirim ke {{number}} anggota.",
    reach_other: "Langsung dikirim ke {{number}} anggota.",
    reachLater:
      "Dikirim ke {{number}} anggota. Karena ada batas harian di server, {{atOnce}} dikirim sekarang dan sisanya selesai sekitar {{day}}.",
    sent: "Email terkirim ke {{number}} anggota",
    waiting: "{{number}} menunggu",
    failed: "{{number}} gagal",
  },
};

export const mail = { en, id };

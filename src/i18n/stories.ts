const en = {
  title: "Stories", subtitle: "Trips that others have shared", story: "Story",
  empty: "No Stories yet", emptyHint: "Record a trip, then share it as a Story.", toTrips: "Go to Trips",
  compose: "New Story", caption: "Caption", audience: "Who can see it", public: "Public", publish: "Publish",
  privacy: "This is the route as others will see it: at least {{metres}} m around its start and its end is left out.",
  like: "Like", unlike: "Unlike",
  likes_one: "{{count}} like", likes_other: "{{count}} likes",
  delete: "Delete Story", deleteMessage: "Its photos go too. Your trip stays as it is.",
  hide: "Hide {{name}}", hideMessage: "Their Stories will no longer show in your feed. You can undo this at the top of the feed.", hideConfirm: "Hide",
  hidden: "Hidden authors", unhide: "Show again",
  report: "Report Story", reported: "Reported. The server's operator will see it.",
  reasons: { spam: "Spam or a scam", abuse: "Abusive or offensive", privacy: "Exposes someone's private details", other: "Something else" },
};

const id: typeof en = {
  title: "Cerita", subtitle: "Perjalanan yang dibagikan orang lain", story: "Cerita",
  empty: "Belum ada Cerita", emptyHint: "Rekam perjalanan, lalu bagikan sebagai Cerita.", toTrips: "Ke Perjalanan",
  compose: "Cerita baru", caption: "Keterangan", audience: "Siapa yang dapat melihat", public: "Umum", publish: "Terbitkan",
  privacy: "Inilah rute yang dilihat orang lain: sedikitnya {{metres}} m di sekitar titik awal dan akhir disembunyikan.",
  like: "Suka", unlike: "Batal suka",
  likes_one: "{{count}} suka", likes_other: "{{count}} suka",
  delete: "Hapus Cerita", deleteMessage: "Fotonya ikut terhapus. Perjalanan Anda tidak berubah.",
  hide: "Sembunyikan {{name}}", hideMessage: "Ceritanya tidak akan tampil lagi di linimasa Anda. Ini dapat dibatalkan di bagian atas linimasa.", hideConfirm: "Sembunyikan",
  hidden: "Penulis yang disembunyikan", unhide: "Tampilkan lagi",
  report: "Laporkan Cerita", reported: "Dilaporkan. Pengelola server akan melihatnya.",
  reasons: { spam: "Spam atau penipuan", abuse: "Kasar atau menyinggung", privacy: "Membuka data pribadi orang lain", other: "Alasan lain" },
};

export const stories = { en, id };

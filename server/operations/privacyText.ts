import type { Language } from "@/core/problems";
import { KEPT_DAYS } from "../communities/deletion";
import type { Config } from "../config";
import { BACKUP_DAYS } from "./nightlyBackup";

interface PrivacyText {
  title: string;
  /** By heading. A point that does not apply to this server is left empty. */
  sections: Record<string, (string | undefined)[]>;
}

const operatorOf = ({ operatorName, publicUrl }: Config) =>
  operatorName ?? new URL(publicUrl).hostname;

const en = (config: Config): PrivacyText => ({
  title: "Privacy",
  sections: {
    "Who runs this server": [
      `This Garasi server is run by ${operatorOf(config)}, who is responsible for the data on it.`,
      config.operatorEmail
        ? `For questions and requests about your data, write to ${config.operatorEmail}.`
        : "For questions and requests about your data, ask your community's admins.",
    ],
    "What is kept": [
      "Your account: e-mail address, name, picture, language, time zone, passkeys and the devices that are signed in.",
      "Your garage: vehicles, readings, services, costs, photos, and the routes of the trips that you record. Your location is read only while you record a trip.",
      "Your memberships: what you or the admins entered, such as phone number, plate, answers and proof of dues, and which posts you read and activities you attend. Admins can import a member list, so a community may hold your details before you sign in.",
      "The Stories that you share, and your likes and reports.",
      "Nothing is sold, and there are no advertisements or trackers.",
    ],
    "Who sees it": [
      "Your garage and trips: no other user.",
      "Your membership details: that community's admins, whose phones keep a copy for checking cards with no signal.",
      "Fellow members see your name and photo when you say that you are going to an activity, and your name on the posts that you write. Whoever scans your card sees what is on it.",
      "A community's name and logo: anyone who has its invite link.",
      "A Story, with your name and picture: everyone who is signed in, or the one community that you chose. Its route leaves out the places where you started, paused and stopped.",
      "The operator can read everything on the server. The operator's mail provider carries the mail that is sent to you.",
      config.sentryDsn &&
        "When the app crashes, a technical report goes to Sentry, without your records.",
    ],
    "How to get it or delete it": [
      "In Settings, “Download my data” gives you your garage, trips, memberships, Stories and pictures.",
      "In Settings, “Delete account” hides you at once. Your records and pictures are erased within an hour. With no app, sign in at this address in a browser.",
      "A community keeps the posts that you wrote and its history, with your member number but without your name. If you were banned or suspended, it keeps a code made from your address, so that this still holds.",
      "An entry that admins imported and you never claimed is part of their member list. Ask them to delete it.",
      "A code for each device that you used is kept for a year, so that the device learns of the deletion and clears itself. It does not name you.",
      `A deleted community is kept hidden for ${KEPT_DAYS} days, so that a mistake can be undone, and then erased.`,
      config.backupDir
        ? `Nightly backups hold deleted data for up to ${BACKUP_DAYS} days.`
        : "The operator's backups hold deleted data until the operator removes them.",
    ],
  },
});

const id = (config: Config): PrivacyText => ({
  title: "Privasi",
  sections: {
    "Pengelola server ini": [
      `Server Garasi ini dikelola oleh ${operatorOf(config)}, yang bertanggung jawab atas data di dalamnya.`,
      config.operatorEmail
        ? `Ada pertanyaan atau permintaan soal data Anda? Kirim email ke ${config.operatorEmail}.`
        : "Ada pertanyaan atau permintaan soal data Anda? Hubungi admin komunitas Anda.",
    ],
    "Data yang disimpan": [
      "Akun: alamat email, nama, foto, bahasa, zona waktu, passkey, dan perangkat yang dipakai masuk.",
      "Garasi: kendaraan, catatan odometer, servis, pengeluaran, foto, dan rute perjalanan yang Anda rekam. Lokasi hanya dibaca saat Anda merekam perjalanan.",
      "Keanggotaan: isian dari Anda atau admin, seperti nomor HP, nopol, jawaban formulir, dan bukti transfer, serta pengumuman yang Anda baca dan kegiatan yang Anda hadiri. Admin bisa mengimpor daftar anggota, jadi data Anda mungkin sudah ada sebelum Anda masuk.",
      "Cerita yang Anda bagikan, serta suka dan laporan dari Anda.",
      "Data tidak dijual. Tidak ada iklan atau pelacak.",
    ],
    "Siapa yang bisa melihat": [
      "Garasi dan perjalanan Anda: tidak terlihat oleh pengguna lain.",
      "Data keanggotaan: admin komunitas tersebut. HP admin menyimpan salinannya untuk mengecek kartu tanpa sinyal.",
      "Sesama anggota melihat nama dan foto Anda saat Anda menyatakan ikut kegiatan, dan nama Anda di pengumuman yang Anda tulis. Siapa pun yang scan kartu Anda bisa melihat isinya.",
      "Nama dan logo komunitas: siapa pun yang punya link undangannya.",
      "Cerita, beserta nama dan foto Anda: semua pengguna yang sudah masuk, atau satu komunitas pilihan Anda. Tempat Anda berangkat, berhenti, dan tiba tidak ikut ditampilkan.",
      "Pengelola bisa membaca semua data di server. Email untuk Anda dikirim lewat penyedia email pengelola.",
      config.sentryDsn &&
        "Saat aplikasi error, laporan teknis dikirim ke Sentry, tanpa catatan Anda.",
    ],
    "Cara mengunduh atau menghapus data": [
      "Di Pengaturan, pilih “Unduh data saya” untuk mendapat salinan garasi, perjalanan, keanggotaan, Cerita, dan foto Anda.",
      "Di Pengaturan, pilih “Hapus akun”. Akun langsung disembunyikan, lalu catatan dan foto Anda dihapus dalam satu jam. Tanpa aplikasi, Anda bisa masuk lewat browser di alamat ini.",
      "Komunitas tetap menyimpan pengumuman yang Anda tulis dan riwayatnya, dengan nomor anggota tapi tanpa nama Anda. Kalau Anda diblokir atau ditangguhkan, komunitas menyimpan kode yang dibuat dari alamat email Anda agar status itu tetap berlaku.",
      "Data yang diimpor admin dan belum Anda aktifkan tetap ada di daftar anggota mereka. Minta admin menghapusnya.",
      "Kode tiap perangkat yang pernah Anda pakai disimpan setahun, agar perangkat itu tahu akun sudah dihapus dan ikut menghapus datanya. Kode ini tidak memuat identitas Anda.",
      `Komunitas yang dihapus disembunyikan dulu selama ${KEPT_DAYS} hari agar masih bisa dipulihkan, lalu dihapus permanen.`,
      config.backupDir
        ? `Data yang dihapus masih ada di backup harian paling lama ${BACKUP_DAYS} hari.`
        : "Data yang dihapus masih ada di backup sampai pengelola menghapusnya.",
    ],
  },
});

export const privacyText: Record<Language, (config: Config) => PrivacyText> = {
  en,
  id,
};

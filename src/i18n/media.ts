const en = {
  addPhoto: "Add photo",
  replace: "Replace",
  camera: "Camera",
  library: "Gallery",
  photo: "Photo",
  numbered: "Photo {{number}} of {{total}}",
  remove: "Remove photo {{number}}",
  count: "{{number}} of {{total}}",
  previous: "Previous photo",
  next: "Next photo",
  makeFirst: "Make it the first photo",
  tooMany: "There is room for {{max}} photos, so the rest were left out.",
  unavailable: "This photo is not on this device yet.",
  cameraTitle: "Use the camera?",
  cameraReason:
    "Garasi opens the camera only when you take a photo. Your phone will ask next.",
  cameraContinue: "Continue",
  recoveredTitle: "Use the photo from before?",
  recoveredHint:
    "The phone closed Garasi while you were adding a photo. The photo is still here.",
  recoveredUse: "Use it",
  recoveredSkip: "New photo",
  cameraBlockedTitle: "The camera is turned off for Garasi",
  cameraBlockedHint:
    "Allow it in Settings, or choose a photo from your gallery.",
  refused: "Photo not sent",
  abandon: "Stop trying",
  abandonTitle: "Stop sending this photo?",
  abandonMessage:
    "It stays on this device until you sign out. Other devices will not show it.",
};

const id: typeof en = {
  addPhoto: "Tambah foto",
  replace: "Ganti",
  camera: "Kamera",
  library: "Galeri",
  photo: "Foto",
  numbered: "Foto {{number}} dari {{total}}",
  remove: "Hapus foto {{number}}",
  count: "{{number}} dari {{total}}",
  previous: "Foto sebelumnya",
  next: "Foto berikutnya",
  makeFirst: "Jadikan foto pertama",
  tooMany: "Hanya muat {{max}} foto, jadi sisanya tidak dimasukkan.",
  unavailable: "Foto ini belum ada di perangkat ini.",
  cameraTitle: "Pakai kamera?",
  cameraReason:
    "Garasi membuka kamera hanya saat Anda memotret. Setelah ini HP akan meminta izin.",
  cameraContinue: "Lanjut",
  recoveredTitle: "Pakai foto yang tadi?",
  recoveredHint:
    "Garasi sempat tertutup saat Anda menambah foto. Fotonya masih ada.",
  recoveredUse: "Pakai",
  recoveredSkip: "Foto baru",
  cameraBlockedTitle: "Kamera dimatikan untuk Garasi",
  cameraBlockedHint: "Izinkan di Pengaturan, atau pilih foto dari galeri.",
  refused: "Foto belum terkirim",
  abandon: "Hentikan",
  abandonTitle: "Berhenti mengirim foto ini?",
  abandonMessage:
    "Foto tetap ada di perangkat ini sampai Anda keluar. Perangkat lain tidak akan menampilkannya.",
};

export const media = { en, id };

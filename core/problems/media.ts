export const mediaProblems = {
  fileMissing: {
    status: 400,
    en: "Choose a file to send.",
    id: "Pilih file yang akan dikirim.",
  },
  fileTooLarge: {
    status: 413,
    en: "This file is larger than {{megabytes}} MB.",
    id: "File ini lebih besar dari {{megabytes}} MB.",
  },
  notAPicture: {
    status: 415,
    en: "This could not be read as a picture. Use a JPEG, PNG or WebP file.",
    id: "File ini tidak bisa dibaca sebagai gambar. Pakai JPEG, PNG, atau WebP.",
  },
  tooManyPixels: {
    status: 413,
    en: "This picture has more than {{megapixels}} megapixels.",
    id: "Gambar ini lebih dari {{megapixels}} megapiksel.",
  },
  pictureTooLong: {
    status: 413,
    en: "One side of this picture is longer than {{max}} pixels.",
    id: "Salah satu sisi gambar ini lebih dari {{max}} piksel.",
  },
  storageFull: {
    status: 413,
    en: "Your photos fill the {{megabytes}} MB that this server allows. Those that you remove free their room after 30 days.",
    id: "Foto Anda sudah memenuhi batas {{megabytes}} MB di server ini. Foto yang dihapus masih dihitung selama 30 hari.",
  },
  foreignMedia: {
    status: 403,
    en: "This photo belongs to someone else.",
    id: "Foto ini milik orang lain.",
  },
  mediaNotUploaded: {
    status: 409,
    en: "A photo has not reached the server yet. Try again when it has been sent.",
    id: "Ada foto yang belum sampai di server. Coba lagi setelah terkirim.",
  },
} as const;

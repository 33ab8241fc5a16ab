export const communitiesProblems = {
  membersOnly: {
    status: 403,
    en: "This is for active members only.",
    id: "Ini hanya untuk anggota aktif.",
  },
  adminsOnly: {
    status: 403,
    en: "Only this community's admins can do this.",
    id: "Hanya admin komunitas ini yang bisa melakukannya.",
  },
  banned: {
    status: 403,
    en: "You have been banned from this community.",
    id: "Anda diblokir dari komunitas ini.",
  },
  suspended: {
    status: 403,
    en: "Your membership is suspended. Ask an admin to restore it.",
    id: "Keanggotaan Anda ditangguhkan. Minta admin memulihkannya.",
  },
  membershipChanged: {
    status: 409,
    en: "This no longer applies to {{name}}. Someone may have acted first.",
    id: "Status {{name}} sudah berubah. Mungkin sudah diproses admin lain.",
  },
  lastAdmin: {
    status: 409,
    en: "{{community}} would have no admin. Make another member an admin first, or delete the community.",
    id: "{{community}} tidak akan punya admin. Jadikan anggota lain admin dulu, atau hapus komunitasnya.",
  },
  tooManyCommunities: {
    status: 409,
    en: "One person can start at most {{max}} communities.",
    id: "Satu orang maksimal membuat {{max}} komunitas.",
  },
  memberNoTaken: {
    status: 409,
    en: "Number {{memberNo}} belongs to another member or former member.",
    id: "Nomor {{memberNo}} sudah dipakai anggota lain atau mantan anggota.",
  },
  badMemberNo: {
    status: 400,
    en: "Use only plain letters, digits and punctuation.",
    id: "Hanya boleh huruf biasa, angka, dan tanda baca.",
  },
  badTerm: {
    status: 400,
    en: "Enter a number of months from 1 to 120.",
    id: "Masukkan jumlah bulan dari 1 sampai 120.",
  },
  badPhone: {
    status: 400,
    en: "Enter a phone number like 0812 3456 7890.",
    id: "Masukkan nomor HP seperti 0812 3456 7890.",
  },
  badMemberPlate: {
    status: 400,
    en: "Enter a plate like B 1234 XYZ. Put a comma between plates, up to 10.",
    id: "Isi nopol seperti B 1234 XYZ. Kalau lebih dari satu, pisahkan dengan koma (maksimal 10).",
  },
  tooManyFields: {
    status: 409,
    en: "A community can have at most {{max}} fields.",
    id: "Satu komunitas maksimal punya {{max}} kolom.",
  },
  tooManyRemovedFields: {
    status: 409,
    en: "At most {{max}} removed fields are kept. Erase some of them first.",
    id: "Arsip kolom maksimal {{max}}. Hapus permanen sebagian dulu.",
  },
  fieldNotRemoved: {
    status: 409,
    en: "This field is still in use. Remove it before erasing its values.",
    id: "Kolom ini masih dipakai. Arsipkan dulu sebelum menghapus isinya.",
  },
  noOptions: {
    status: 400,
    en: "Add at least one choice.",
    id: "Tambahkan minimal satu pilihan.",
  },
  badOptions: {
    status: 400,
    en: "Use up to 200 choices of up to 80 characters, one on each line.",
    id: "Maksimal 200 pilihan, masing-masing 80 karakter, satu per baris.",
  },
  repeatedOption: {
    status: 400,
    en: "The same choice is in the list twice.",
    id: "Ada pilihan yang dobel.",
  },
  notAnOption: {
    status: 400,
    en: "Choose one from the list.",
    id: "Pilih salah satu dari daftar.",
  },
  noRulesToAccept: {
    status: 400,
    en: "Write the rules, or stop asking applicants to accept them.",
    id: "Isi peraturannya dulu, atau matikan kewajiban menyetujuinya.",
  },
  rulesNotAccepted: {
    status: 400,
    en: "Accept the community's rules to join.",
    id: "Setujui peraturan komunitas untuk bergabung.",
  },
  inviteNotValid: {
    status: 404,
    en: "This invite link is not valid any more. Ask an admin for a new one.",
    id: "Link undangan ini tidak berlaku lagi. Minta yang baru kepada admin.",
  },
  confirmationMismatch: {
    status: 400,
    en: "Type the community's name to confirm.",
    id: "Ketik nama komunitas untuk konfirmasi.",
  },
} as const;

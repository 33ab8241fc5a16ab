import type { Language } from "../problems";
import type { MailKind } from "./routes";

/** The name of each kind of mail, in Settings and on the unsubscribe page. */
export const MAIL_KIND_NAMES: Record<Language, Record<MailKind, string>> = {
  en: {
    decisions: "Decisions on your membership",
    activityChanges: "Changes to activities you are going to",
    posts: "Posts that an admin sends by e-mail",
    expiry: "Membership about to end",
    requests: "Requests waiting for approval",
    garage: "Tax, STNK and service dates",
  },
  id: {
    decisions: "Keputusan tentang keanggotaan Anda",
    activityChanges: "Perubahan kegiatan yang Anda ikuti",
    posts: "Pengumuman yang dikirim admin lewat email",
    expiry: "Masa berlaku keanggotaan hampir habis",
    requests: "Permintaan yang menunggu persetujuan",
    garage: "Jadwal pajak, STNK, dan servis",
  },
};

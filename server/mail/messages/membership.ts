import { decisionOn } from "@/core/announcements/inbox";
import { dayInWords } from "@/core/announcements/words";
import { expiryReminders } from "@/core/communities/reminders";
import { isAdmin, isShorter } from "@/core/communities/status";
import type { Language } from "@/core/problems";
import { todayIn } from "../../communities/access";
import type { KnownMembership } from "../outbox";
import { findMembershipIn, type LetterWriter } from "./letter";

const en = {
  approved: "Your membership was approved",
  rejected: "Your application was not accepted",
  suspended: "Your membership was suspended",
  restored: "Your membership was restored",
  removed: "You were removed from the community",
  renewed: "Your membership was renewed",
  renewalDeclined: "Your request to renew was declined",
  reopened: "Correction: your request is still waiting",
  shortened: "Correction: your membership's end date",
  correction: "This replaces any earlier mail about your membership.",
  number: "Member no.",
  validUntil: "Valid until",
  lifetime: "Lifetime",
  reason: "Reason",
  expires: (day: string) => `Your membership ends on ${day}`,
  renew:
    "Ask to renew it in Garasi, so that your card and the community's posts stay open to you.",
  requests: (count: number) =>
    count === 1 ? "1 request is waiting" : `${count} requests are waiting`,
  oldest: (day: string) => `The oldest is from ${day}.`,
};

const id: typeof en = {
  approved: "Pendaftaran Anda disetujui",
  rejected: "Pendaftaran Anda tidak disetujui",
  suspended: "Keanggotaan Anda ditangguhkan",
  restored: "Keanggotaan Anda aktif kembali",
  removed: "Anda dikeluarkan dari komunitas",
  renewed: "Keanggotaan Anda sudah diperpanjang",
  renewalDeclined: "Permintaan perpanjangan Anda ditolak",
  reopened: "Ralat: permintaan Anda masih menunggu",
  shortened: "Ralat: masa berlaku keanggotaan Anda",
  correction: "Mohon abaikan email sebelumnya tentang keanggotaan Anda.",
  number: "No. anggota",
  validUntil: "Berlaku sampai",
  lifetime: "Seumur hidup",
  reason: "Alasan",
  expires: (day) => `Masa berlaku keanggotaan Anda habis ${day}`,
  renew:
    "Ajukan perpanjangan di Garasi supaya kartu anggota tetap berlaku dan pengumuman tetap bisa dibaca.",
  requests: (count) => `${count} permintaan menunggu persetujuan`,
  oldest: (day) => `Yang paling lama sudah menunggu sejak ${day}.`,
};

const WORDS = { en, id } satisfies Record<Language, object>;

function decisionSince(known: KnownMembership, now: KnownMembership) {
  if (now.status === "pending")
    return known.status === "pending" ? null : "reopened";
  // Someone who was no member is not told that they were removed.
  if (
    now.status === "banned" &&
    known.status !== "active" &&
    known.status !== "suspended"
  )
    return known.status === "pending" ? "rejected" : null;
  if (now.status === "active") {
    if (known.status === "removed" || known.status === "banned")
      return "restored";
    if (
      known.status === "active" &&
      isShorter(now.validUntil, known.validUntil)
    )
      return "shortened";
    if (known.renewal === "declined" && now.renewal === "requested")
      return "reopened";
  }
  return decisionOn(known, { ...now, open: false });
}

export const decisionLetter: LetterWriter = async ({ db }, row, language) => {
  const found = await findMembershipIn(db, row.topic, row.userId);
  const decision =
    found && decisionSince(JSON.parse(row.data), found.membership);
  if (!found || !decision) return undefined;
  const { status, memberNo, validUntil, reason } = found.membership;
  const words = WORDS[language];
  const until = validUntil ? dayInWords(validUntil, language) : words.lifetime;
  return {
    about: found.community.name,
    title: words[decision],
    paragraphs: [
      (decision === "reopened" || decision === "shortened") && words.correction,
      reason && `${words.reason}: ${reason}`,
      status === "active" &&
        `${words.number}: ${memberNo ?? "-"}\n${words.validUntil}: ${until}`,
    ],
    path: `/community/${row.topic}`,
  };
};

export const expiryLetter: LetterWriter = async (
  { db, now },
  row,
  language,
) => {
  const found = await findMembershipIn(db, row.topic, row.userId);
  if (!found) return undefined;
  const today = todayIn(found.community, now());
  // Nothing is left to say to someone who has renewed, or asked to, since it was queued.
  const { validUntil } = JSON.parse(row.data) as { validUntil: string };
  if (
    validUntil < today ||
    expiryReminders(found.membership)[0]?.validUntil !== validUntil
  )
    return undefined;
  return {
    about: found.community.name,
    title: WORDS[language].expires(dayInWords(validUntil, language)),
    paragraphs: [WORDS[language].renew],
    path: `/community/${row.topic}`,
  };
};

export const requestsLetter: LetterWriter = async ({ db }, row, language) => {
  const found = await findMembershipIn(db, row.topic, row.userId);
  if (!found || !isAdmin(found.membership)) return undefined;
  const { count, oldest } = await db
    .selectFrom("memberships")
    .select(({ fn }) => [
      fn.countAll<number>().as("count"),
      fn.min("requestedAt").as("oldest"),
    ])
    .where("communityId", "=", row.topic)
    .where("requestedAt", "is not", null)
    .executeTakeFirstOrThrow();
  if (!oldest) return undefined;
  const since = todayIn(found.community, Date.parse(oldest));
  return {
    about: found.community.name,
    title: WORDS[language].requests(count),
    paragraphs: [WORDS[language].oldest(dayInWords(since, language))],
    path: `/community/${row.topic}/admin`,
  };
};

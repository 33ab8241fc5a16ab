import { CODE_MINUTES } from "@/core/accounts/user";
import { Problem, type Language } from "@/core/problems";
import type { Context } from "../context";
import { MailFailure } from "../mail/mailer";

export type CodeUse = "signIn" | "newAddress";

const WORDS = {
  en: {
    subject: "is your Garasi code",
    signIn: "Your code for signing in to Garasi:",
    newAddress: "Your code for moving your Garasi account to this address:",
    advice: `It works once, for ${CODE_MINUTES} minutes. Give it to nobody, not even a club admin.\nIf you did not ask for it, ignore this mail.`,
  },
  id: {
    subject: "adalah kode Garasi Anda",
    signIn: "Kode Anda untuk masuk ke Garasi:",
    newAddress: "Kode untuk memakai alamat email ini di akun Garasi Anda:",
    advice: `Kode ini hanya bisa dipakai sekali dan berlaku ${CODE_MINUTES} menit. Jangan berikan kepada siapa pun, termasuk admin komunitas.\nKalau Anda tidak memintanya, abaikan email ini.`,
  },
} satisfies Record<Language, object>;

/** Mails a code while the person waits, or prints it in the terminal where no mail server is set. */
export async function deliverCode(
  { config, mailer }: Context,
  mail: { email: string; code: string; language: Language; use: CodeUse },
): Promise<void> {
  const { email, code, language, use } = mail;
  if (!config.smtpUrl) return console.log(`Sign-in code for ${email}: ${code}`);
  const words = WORDS[language];
  try {
    await mailer.sendUrgent({
      to: email,
      subject: `${code} ${words.subject}`,
      text: `${words[use]}\n\n${code}\n\n${words.advice}\n`,
    });
  } catch (cause) {
    const refused = cause instanceof MailFailure && cause.addressRefused;
    throw new Problem(refused ? "addressRefused" : "mailFailed", {}, { cause });
  }
}

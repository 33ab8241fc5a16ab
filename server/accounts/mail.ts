import type { FastifyBaseLogger } from "fastify";
import { CODE_MINUTES } from "@/core/accounts/user";
import { Problem, type Language } from "@/core/problems";
import type { Config } from "../config";

type CodeSender = (
  email: string,
  code: string,
  language: Language,
) => Promise<void>;

const MESSAGES: Record<
  Language,
  (code: string) => { subject: string; text: string }
> = {
  en: (code) => ({
    subject: `${code} is your Garasi code`,
    text: `Your code for signing in to Garasi:\n\n${code}\n\nIt works once, for ${CODE_MINUTES} minutes. Give it to nobody, not even a club admin.\nIf you did not ask for it, ignore this mail.\n`,
  }),
  id: (code) => ({
    subject: `${code} adalah kode Garasi Anda`,
    text: `Kode Anda untuk masuk ke Garasi:\n\n${code}\n\nKode ini berlaku sekali, selama ${CODE_MINUTES} menit. Jangan berikan kepada siapa pun, termasuk admin klub.\nJika Anda tidak memintanya, abaikan e-mail ini.\n`,
  }),
};

const SMTP_TIMEOUT_MS = 10_000;

/** Sends codes by mail, or prints them in the terminal where no mail server is set. */
export async function createCodeSender(
  { smtpUrl, mailFrom, publicUrl }: Config,
  log: FastifyBaseLogger,
): Promise<CodeSender> {
  if (!smtpUrl) {
    return async (email, code) =>
      console.log(`Sign-in code for ${email}: ${code}`);
  }
  const { createTransport } = await import("nodemailer");
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = mailFrom ?? `Garasi <no-reply@${new URL(publicUrl).hostname}>`;

  return async (email, code, language) => {
    try {
      await transport.sendMail({
        from,
        to: { name: "", address: email },
        ...MESSAGES[language](code),
      });
    } catch (error) {
      const failure = error as {
        code?: string;
        command?: string;
        responseCode?: number;
      };
      // Not the mail server's words: they can quote the message, code and all.
      log.error(
        {
          cause: failure.code,
          command: failure.command,
          status: failure.responseCode,
        },
        "sign-in mail was not sent",
      );
      const refused =
        failure.command === "RCPT TO" && Number(failure.responseCode) >= 500;
      throw new Problem(refused ? "addressRefused" : "mailFailed");
    }
  };
}

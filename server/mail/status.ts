import type { NodemailerError } from "nodemailer";
import type { Config } from "../config";
import type { Context } from "../context";
import { OperatorError } from "../operatorError";
import { openTransport } from "./mailer";

export async function countWaiting({ db }: Pick<Context, "db">) {
  const { waiting } = await db
    .selectFrom("mailOutbox")
    .select((eb) => eb.fn.countAll<number>().as("waiting"))
    .executeTakeFirstOrThrow();
  return waiting;
}

/** `failing`: at this process's last try, the mail server took no mail at all. */
export async function mailHealth(
  context: Context,
): Promise<{ state: "off" | "ok" | "failing"; waiting: number }> {
  if (!context.config.smtpUrl) return { state: "off", waiting: 0 };
  return {
    state: context.mailer.outage() ? "failing" : "ok",
    waiting: await countWaiting(context),
  };
}

function remedyFor({ code, command }: NodemailerError): string {
  if (code === "EAUTH") return "Check the user and password in SMTP_URL.";
  if (code === "ETLS")
    return "Use smtps://, or a port that offers STARTTLS. On a network that you trust, set SMTP_ALLOW_CLEARTEXT=true.";
  if (command === "RCPT TO") return "Check the address that it was sent to.";
  if (command === "MAIL FROM" || command === "DATA")
    return "Set MAIL_FROM to an address that this account may send from.";
  return "Check the host and port in SMTP_URL.";
}

/** Sends one message past the outbox, or says what to mend. */
export async function sendTestMail(config: Config, to: string): Promise<void> {
  if (!config.smtpUrl) throw new OperatorError("SMTP_URL is not set.");
  const transport = await openTransport(config);
  try {
    await transport.sendMail({
      to,
      subject: "Test mail from Garasi",
      text: `The server at ${config.publicUrl} can send mail.\n`,
    });
  } catch (cause) {
    const error = cause as NodemailerError;
    throw new OperatorError(`${error.message}. ${remedyFor(error)}`, { cause });
  } finally {
    transport.close();
  }
}

import { setTimeout as sleep } from "node:timers/promises";
import type { NodemailerError, SendMailOptions } from "nodemailer";
import PQueue from "p-queue";

export interface MailerSettings {
  smtpUrl?: string;
  smtpAllowCleartext: boolean;
  mailFrom?: string;
  mailConnections: number;
  publicUrl: string;
}

export type Message = Omit<SendMailOptions, "to"> & { to: string };

/** The longest that one message may take, its wait for a connection included. */
export const SEND_TIMEOUT_MS = 45_000;

const URGENT_TRIES = 3;
const URGENT_RETRY_MS = 250;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/**
 * `refused` and `deferred` are about one message. `busy` (no connection to spare) and
 * `unavailable` are about the mail server, and would befall any message.
 */
type FailureKind = "refused" | "deferred" | "busy" | "unavailable";

function failureKind({ command, responseCode }: NodemailerError): FailureKind {
  if (responseCode === 421) return "busy";
  // 530 asks for a sign-in or for TLS, whichever command it answers.
  if (!responseCode || responseCode === 530) return "unavailable";
  if (command !== "RCPT TO" && command !== "DATA") return "unavailable";
  return responseCode >= 500 ? "refused" : "deferred";
}

/** Safe to log: it leaves out the mail server's words, which can quote the message. */
export class MailFailure extends Error {
  readonly kind: FailureKind;
  readonly addressRefused: boolean;

  constructor(error: NodemailerError) {
    const { code, command, responseCode } = error;
    super(
      ["Mail was not sent:", code, command, responseCode]
        .filter(Boolean)
        .join(" "),
    );
    this.kind = failureKind(error);
    this.addressRefused = this.kind === "refused" && command === "RCPT TO";
  }
}

export const transportOptions = (url: string, settings: MailerSettings) => ({
  url,
  pool: true as const,
  maxConnections: settings.mailConnections,
  requireTLS:
    !settings.smtpAllowCleartext && !LOOPBACK.test(new URL(url).hostname),
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: SEND_TIMEOUT_MS,
  // An idle connection takes a place that another process may need.
  idleTimeout: 10_000,
});

export async function openTransport(settings: MailerSettings) {
  const { smtpUrl, mailFrom, publicUrl } = settings;
  if (!smtpUrl) throw new Error("SMTP_URL is not set");
  const { createTransport } = await import("nodemailer");
  return createTransport(transportOptions(smtpUrl, settings), {
    from: mailFrom ?? `Garasi <no-reply@${new URL(publicUrl).hostname}>`,
    headers: { "Auto-Submitted": "auto-generated" },
  });
}

export type Mailer = ReturnType<typeof createMailer>;

/** This process's connections to the mail server. They open at first use. */
export function createMailer(settings: MailerSettings, now = Date.now) {
  const urgent = new PQueue({ concurrency: settings.mailConnections });
  let transport: ReturnType<typeof openTransport> | undefined;
  let outage: { since: number; lastTriedAt: number } | undefined;
  let acceptedAt = -Infinity;

  /** A server that limits connections turns some away while it serves the others. */
  const isOnlyFull = ({ kind }: MailFailure) =>
    kind === "busy" && now() - acceptedAt < SEND_TIMEOUT_MS;

  /** One try. Throws a `MailFailure`. */
  async function send(
    { to, ...message }: Message,
    signal = AbortSignal.timeout(SEND_TIMEOUT_MS),
  ): Promise<void> {
    const pool = await (transport ??= openTransport(settings));
    try {
      await pool.sendMail({
        ...message,
        to: { name: "", address: to },
        signal,
      });
      acceptedAt = now();
      outage = undefined;
    } catch (error) {
      const failure = new MailFailure(error as NodemailerError);
      if (failure.kind === "refused" || failure.kind === "deferred")
        outage = undefined;
      else if (!isOnlyFull(failure))
        outage = { since: outage?.since ?? now(), lastTriedAt: now() };
      throw failure;
    }
  }

  /** For a message that somebody is waiting for. The outbox holds back until it has left. */
  function sendUrgent(message: Message): Promise<void> {
    const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
    return urgent.add(async () => {
      for (let tries = 1; ; tries++) {
        try {
          return await send(message, signal);
        } catch (error) {
          const mayPass =
            error instanceof MailFailure &&
            (error.kind === "busy" || error.kind === "deferred") &&
            (tries < URGENT_TRIES || isOnlyFull(error));
          if (!mayPass) throw error;
          await sleep(URGENT_RETRY_MS);
        }
      }
    });
  }

  return {
    send,
    sendUrgent,
    urgentSent: () => urgent.onIdle(),
    /** Set while the mail server takes no mail at all. */
    outage: () => outage,
    close: async () => (await transport)?.close(),
  };
}

import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const refusal = (responseCode: number | undefined, words = "Not now") =>
  responseCode ? Object.assign(new Error(words), { responseCode }) : null;

/** A real SMTP server on loopback. Change `behaviour` to make it misbehave. */
export async function startMailServer({ maxClients = Infinity } = {}) {
  const received: { to: string; raw: Buffer; at: number }[] = [];
  const logins: string[] = [];
  const behaviour = {
    delayMs: 0,
    /** A reply code with which to turn a recipient away. */
    onRecipient: (_to: string): number | undefined => undefined,
    /** Awaited after a message is kept and before that is confirmed. */
    beforeReply: async (_to: string) => {},
  };
  let smtp;
  let port = 0;

  async function up() {
    smtp = new SMTPServer({
      maxClients,
      closeTimeout: 1,
      disabledCommands: ["STARTTLS"],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onAuth({ username, password }, _, done) {
        logins.push(username);
        done(refusal(password === "p@ss word" ? undefined : 535), {
          user: username,
        });
      },
      onRcptTo: ({ address }, _, done) =>
        done(refusal(behaviour.onRecipient(address), `No ${address}`)),
      async onData(stream, { envelope }, done) {
        const to = envelope.rcptTo.map(({ address }) => address).join();
        const raw = await buffer(stream).catch(() => undefined);
        if (behaviour.delayMs) await sleep(behaviour.delayMs);
        if (!raw || !this.server.listening) return;
        received.push({ to, raw, at: performance.now() });
        await behaviour.beforeReply(to);
        done();
      },
    });
    // A client that is killed resets its connection.
    smtp.on("error", () => {});
    await once(smtp.listen(port, "127.0.0.1"), "listening");
    port = smtp.server.address().port;
  }
  await up();

  return {
    url: `smtp://garasi:p%40ss%20word@127.0.0.1:${port}`,
    received,
    logins,
    behaviour,
    up,
    down: () => new Promise((resolve) => smtp.close(resolve)),
    /** What one address has received, as another library reads it. */
    mailTo: (address: string) =>
      Promise.all(
        received
          .filter(({ to }) => to === address)
          .map(({ raw }) => simpleParser(raw)),
      ),
  };
}

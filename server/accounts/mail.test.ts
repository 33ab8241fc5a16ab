import { createTransport } from "nodemailer";
import { expect, test, vi } from "vitest";
import { getServerInfo, requestCode, verifyCode } from "@/core/accounts/routes";
import { transportOptions } from "../mail/mailer";
import { findRecipient } from "../mail/preferences";
import { mailHealth, sendTestMail } from "../mail/status";
import { createMailSite } from "../mail/testing/site";

async function site(...options) {
  const { smtp, server } = await createMailSite(...options);
  async function ask(email, language?) {
    const response = await server.anonymous.send(requestCode, {
      body: { email, language },
    });
    return response.statusCode === 204 ? "sent" : response.json().code;
  }
  async function signIn(email) {
    const code = (await smtp.mailTo(email)).at(-1).subject.slice(0, 6);
    return server.anonymous.call(verifyCode, { body: { email, code } });
  }
  return { smtp, server, ask, signIn };
}

test("the code goes by mail and not to the terminal, in a language that later mail keeps", async () => {
  const { smtp, server, ask, signIn } = await site({
    MAIL_FROM: "Klub <klub@example.org>",
  });
  const terminal = vi.spyOn(console, "log");
  expect(await server.anonymous.call(getServerInfo)).toMatchObject({
    codeDelivery: "mail",
  });
  await ask("ana@example.com");
  await ask(" Budi@Example.com", "id");
  const [english] = await smtp.mailTo("ana@example.com");
  const [indonesian] = await smtp.mailTo("budi@example.com");
  expect(english.subject).toContain("is your Garasi code");
  expect(indonesian.subject).toContain("adalah kode Garasi Anda");
  expect(indonesian.from.value).toEqual([
    { name: "Klub", address: "klub@example.org" },
  ]);

  const { user } = await signIn("ana@example.com");
  expect(
    await findRecipient(server.context.db, user.id, "posts"),
  ).toMatchObject({ language: "en" });
  expect(terminal).not.toHaveBeenCalled();
});

test("an address cannot add a header or a second recipient", async () => {
  const { ask } = await site();
  expect(await ask("a@example.com\r\nBcc: b@example.com")).toBe("badEmail");
  expect(await ask("a@example.com, b@example.com")).toBe("badEmail");
});

test("a mail that is not accepted is reported, and the mail server's words stay out of the log", async () => {
  const { smtp, server, ask } = await site({ LOG_LEVEL: "error" });
  const logged = vi.spyOn(server.app.log, "error").mockImplementation(() => {});
  smtp.behaviour.onRecipient = (to) => (to.startsWith("nobody@") ? 550 : 451);
  expect(await ask("nobody@example.com")).toBe("addressRefused");
  expect(await ask("busy@example.com")).toBe("mailFailed");
  expect(logged.mock.lastCall[0].err.cause.message).toBe(
    "Mail was not sent: EENVELOPE RCPT TO 451",
  );
});

test.each([5, 2])(
  "100 codes asked for at once all arrive through a host that allows %d connections",
  async (maxClients) => {
    const { smtp, ask } = await site({}, { maxClients });
    smtp.behaviour.delayMs = 10;
    const addresses = Array.from(
      { length: 100 },
      (_, i) => `m${i}@example.com`,
    );
    expect(new Set(await Promise.all(addresses.map((to) => ask(to))))).toEqual(
      new Set(["sent"]),
    );
    expect(smtp.received.map(({ to }) => to).sort()).toEqual(addresses.sort());
  },
);

test("while mail fails, the first code still works and the failures are not counted", async () => {
  const { smtp, server, ask, signIn } = await site();
  const email = "ana@example.com";
  await ask(email);
  await smtp.down();
  for (let i = 0; i < 12; i++) expect(await ask(email)).toBe("mailFailed");
  expect(await mailHealth(server.context)).toMatchObject({ state: "failing" });
  expect((await signIn(email)).user.email).toBe(email);

  await smtp.up();
  expect(await ask(email)).toBe("sent");
  expect(await mailHealth(server.context)).toMatchObject({ state: "ok" });
});

test("the password goes to another host only over TLS, unless the operator allows clear text", async () => {
  const { smtp, server } = await site();
  // The options for another host, used on the local server, which offers no STARTTLS.
  const signInTo = (smtpAllowCleartext) =>
    createTransport({
      ...transportOptions("smtp://mail.example.org", {
        ...server.context.config,
        smtpAllowCleartext,
      }),
      url: smtp.url,
    }).verify();

  await expect(
    signInTo(server.context.config.smtpAllowCleartext),
  ).rejects.toMatchObject({ code: "ETLS" });
  expect(smtp.logins).toEqual([]);
  await signInTo(true);
  expect(smtp.logins).toEqual(["garasi"]);
});

test("the operator's test mail arrives, or names the setting to mend", async () => {
  const { smtp, server } = await site();
  const { config } = server.context;
  await sendTestMail(config, "operator@example.org");
  expect(await smtp.mailTo("operator@example.org")).toHaveLength(1);
  const smtpUrl = smtp.url.replace("word", "wrong");
  await expect(
    sendTestMail({ ...config, smtpUrl }, "operator@example.org"),
  ).rejects.toThrow("password in SMTP_URL");
});

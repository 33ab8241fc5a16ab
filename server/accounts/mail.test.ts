import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { afterAll, expect, test, vi } from "vitest";
import { getServerInfo, requestCode, verifyCode } from "@/core/accounts/routes";
import { createTestServer } from "../testing/server";

const mails = [];
const refusal = (responseCode, words) =>
  Object.assign(new Error(words), { responseCode });
const smtp = new SMTPServer({
  disabledCommands: ["STARTTLS"],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _, done) =>
    password === "p@ss word"
      ? done(null, { user: username })
      : done(refusal(535, "Wrong password")),
  onRcptTo: ({ address }, _, done) =>
    done(
      address.startsWith("nobody@") ? refusal(550, "No such mailbox") : null,
    ),
  async onData(stream, { envelope }, done) {
    const mail = {
      to: envelope.rcptTo.map(({ address }) => address),
      raw: await text(stream),
    };
    mails.push(mail);
    done(
      mail.to[0].startsWith("busy@")
        ? refusal(451, `Later: ${codeIn(mail)}`)
        : null,
    );
  },
});
const codeIn = (mail) => mail.raw.match(/^Subject: (\d{6}) /m)[1];
await new Promise((resolve) => smtp.listen(0, "127.0.0.1", resolve));

const server = await createTestServer({
  SMTP_URL: `smtp://garasi:p%40ss%20word@127.0.0.1:${smtp.server.address().port}`,
  MAIL_FROM: "Klub <klub@example.org>",
});
const terminal = vi.spyOn(console, "log");
const logged = vi.spyOn(server.app.log, "error").mockImplementation(() => {});
afterAll(async () => {
  await server.close();
  await new Promise((resolve) => smtp.close(resolve));
});

const ask = (body) => server.anonymous.send(requestCode, { body });

test("the code goes by mail, in the person's language, and not to the terminal", async () => {
  expect(await server.anonymous.call(getServerInfo)).toMatchObject({
    codeDelivery: "mail",
  });
  await ask({ email: "ana@example.com" });
  await ask({ email: " Budi@Example.com", language: "id" });
  const [english, indonesian] = mails;
  expect(english.raw).toContain("is your Garasi code");
  expect(indonesian.raw).toContain("adalah kode Garasi Anda");
  expect(indonesian.raw).toContain("From: Klub <klub@example.org>");
  expect(indonesian.to).toEqual(["budi@example.com"]);

  const body = { email: "budi@example.com", code: codeIn(indonesian) };
  expect(
    (await server.anonymous.call(verifyCode, { body })).user,
  ).toMatchObject({ email: body.email, displayName: "" });
  expect(terminal).not.toHaveBeenCalled();
});

test("an address cannot add a header or a second recipient", async () => {
  for (const email of [
    "a@example.com\r\nBcc: b@example.com",
    "a@example.com, b@example.com",
  ]) {
    expect((await ask({ email })).json().code).toBe("badEmail");
  }
});

test("a mail that is not accepted is reported, and its code stays out of the log", async () => {
  expect((await ask({ email: "nobody@example.com" })).json().code).toBe(
    "addressRefused",
  );
  expect((await ask({ email: "busy@example.com" })).json().code).toBe(
    "mailFailed",
  );
  expect(logged.mock.lastCall[0].err.cause.message).toBe(
    "Mail was not sent: EMESSAGE DATA 451",
  );
  expect(JSON.stringify(logged.mock.calls)).not.toContain(codeIn(mails.at(-1)));
});

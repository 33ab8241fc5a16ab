import { describe, expect, test } from "vitest";
import { deleteMe } from "@/core/accounts/routes";
import {
  changeAnnouncement,
  deleteAnnouncement,
  getMailing,
  getMailReach,
  setGoing,
  setMuted,
} from "@/core/announcements/routes";
import { membershipAction } from "@/core/communities/actionRoutes";
import { DAY_MS } from "@/core/dates";
import {
  describeDevice,
  getMailSettings,
  updateMailSettings,
} from "@/core/mail/routes";
import { seedClub } from "../announcements/testing/club";
import { seedMember } from "../communities/testing/fixtures";
import { createTestServer } from "../testing/server";
import { queueAddressNotice, queueDecisionMail } from "./outbox";
import { seedAccounts } from "./testing/members";
import { createMailSite } from "./testing/site";

const RIDE = {
  kind: "activity",
  title: "Sunmori",
  eventAt: "2091-03-04T00:00:00.000Z",
  place: "Senayan",
} as const;

describe("a decision", () => {
  async function applicantSite() {
    const site = await createMailSite();
    const { context } = site.server;
    let row = site.club.membership;
    const set = async (trx, values) => {
      row = await trx
        .updateTable("memberships")
        .set(values)
        .where("id", "=", row.id)
        .returningAll()
        .executeTakeFirst();
    };
    await set(context.db, { status: "pending" });
    const decide = (values) =>
      context.db.transaction().execute(async (trx) => {
        await queueDecisionMail(trx, context, [row]);
        await set(trx, values);
      });
    return { ...site, decide, member: site.club.member };
  }

  test("is mailed with the number or the reason, in the person's language", async () => {
    const { decide, pass, mailTo, member, club } = await applicantSite();
    await decide({
      status: "active",
      memberNo: "0042",
      validUntil: "2091-12-31",
    });
    await pass();
    await member.call(describeDevice, {
      body: { language: "id", timeZone: "Etc/Unknown", reminds: false },
    });
    await decide({ status: "suspended", reason: "Iuran belum dibayar" });
    await pass();
    const [approved, suspended] = await mailTo(member);
    expect(approved.subject).toBe(
      "[Vario Riders] Your membership was approved",
    );
    expect(approved.text).toContain(
      "Member no.: 0042\nValid until: 31 December 2091",
    );
    expect(approved.text).toContain(
      `https://garasi.example.org/community/${club.id}`,
    );
    expect(suspended.text).toContain("Alasan: Iuran belum dibayar");
  });

  test("is queued by an admin's action, and a banned applicant is told only that they were not accepted", async () => {
    const { club, pass, mailTo, member } = await applicantSite();
    await club.admin.call(membershipAction("ban"), {
      params: { id: club.membership.id },
      body: { reason: "Spam" },
    });
    await pass();
    expect(await mailTo(member)).toMatchObject([
      {
        subject: "[Vario Riders] Your application was not accepted",
        text: expect.stringContaining("Reason: Spam"),
      },
    ]);
  });

  test("that is undone at once is never mailed", async () => {
    const { decide, pass, subjectsTo, member } = await applicantSite();
    await decide({ status: "rejected" });
    await pass(2000);
    await decide({ status: "pending" });
    await pass();
    expect(await subjectsTo(member)).toEqual([]);
  });

  test("that is undone while its mail is leaving is corrected", async () => {
    const { decide, pass, subjectsTo, member, smtp } = await applicantSite();
    await decide({ status: "rejected" });
    smtp.behaviour.beforeReply = async () => {
      if (smtp.received.length === 1) await decide({ status: "pending" });
    };
    await pass();
    await pass();
    expect(await subjectsTo(member)).toEqual([
      "[Vario Riders] Your application was not accepted",
      "[Vario Riders] Correction: your request is still waiting",
    ]);
  });
});

describe("a changed activity", () => {
  async function rideSite(env?) {
    const site = await createMailSite(env);
    const { admin, member, post } = site.club;
    const params = { id: (await post(RIDE)).id };
    await member.call(setGoing, { params, body: { going: true } });
    const change = (body) => admin.call(changeAnnouncement, { params, body });
    return { ...site, admin, member, params, change };
  }

  test("is mailed once, old and new, to those going even if they muted the community", async () => {
    const { server, club, member, change, pass, smtp, mailTo, params } =
      await rideSite();
    await seedMember(server, club.id, await server.signIn());
    await member.call(setMuted, { params: club.params, body: { muted: true } });
    await change({ eventAt: "2091-03-04T01:30:00Z" });
    await change({ place: "Monas" });
    await pass();
    expect(smtp.received).toHaveLength(1);
    const [{ subject, text }] = await mailTo(member);
    expect(subject).toBe("[Vario Riders] Changed: Sunmori");
    expect(text).toContain(
      "Time: Sun, 4 Mar 2091, 07:00 WIB → Sun, 4 Mar 2091, 08:30 WIB\nPlace: Senayan → Monas",
    );
    expect(text).toContain(`/community/${club.id}/post/${params.id}`);
  });

  test("is not mailed for a typo or a change taken back, but is for a cancellation, its end and a deletion", async () => {
    const { admin, member, change, pass, subjectsTo, params } =
      await rideSite();
    await change({ body: "Bring a raincoat", place: "Senayan." });
    await change({ cancelled: true });
    await change({ cancelled: false });
    await pass();
    expect(await subjectsTo(member)).toEqual([]);

    for (const cancelled of [true, false]) {
      await change({ cancelled });
      await pass();
    }
    await admin.call(deleteAnnouncement, { params });
    await pass();
    expect(await subjectsTo(member)).toEqual(
      ["Cancelled", "Back on", "Cancelled"].map(
        (news) => `[Vario Riders] ${news}: Sunmori`,
      ),
    );
  });

  test("goes out on a day whose limit a mailed post has reached, and the post ends when forecast", async () => {
    const { server, club, admin, member, change, pass, smtp, subjectsTo } =
      await rideSite({ MAIL_DAILY_LIMIT: "10" });
    await seedAccounts(server.context.db, club.id, 19);
    const reach = await admin.call(getMailReach, { params: club.params });
    expect(reach).toMatchObject({ recipients: 20, atOnce: 8 });
    expect((Date.parse(reach.finishesAt) - Date.now()) / DAY_MS).toBeCloseTo(2);

    const params = { id: (await club.post({ email: true })).id };
    expect(await admin.call(getMailing, { params })).toEqual({
      sent: 0,
      waiting: 20,
      failed: 0,
    });
    await pass();
    expect(await admin.call(getMailing, { params })).toEqual({
      sent: 8,
      waiting: 12,
      failed: 0,
    });
    expect(
      await admin.call(getMailReach, { params: club.params }),
    ).toMatchObject({ atOnce: 0 });
    await change({ cancelled: true });
    await pass();
    expect(await subjectsTo(member)).toContain(
      "[Vario Riders] Cancelled: Sunmori",
    );

    await pass(DAY_MS);
    expect(smtp.received).toHaveLength(17);
    await pass(DAY_MS);
    expect(smtp.received).toHaveLength(21);
  });
});

describe("a mailed post", () => {
  test("reaches only those who may and want to read it when it is sent, once", async () => {
    const { server, club, pass, smtp } = await createMailSite();
    const join = async (values = {}) => {
      const person = await server.signIn();
      await seedMember(server, club.id, person, {
        email: "imported@example.com",
        ...values,
      });
      return person;
    };
    const [stays, removed, muted, optedOut, gone] = [
      await join(),
      await join(),
      await join(),
      await join(),
      await join(),
    ];
    await join({ status: "pending" });
    await join({ validUntil: "2020-01-01" });
    await seedMember(server, club.id, null, { email: "imported@example.com" });
    expect(
      await club.admin.call(getMailReach, { params: club.params }),
    ).toEqual({
      available: true,
      recipients: 6,
      atOnce: 6,
      finishesAt: null,
    });

    await club.post();
    const params = { id: (await club.post({ email: true })).id };
    smtp.behaviour.onRecipient = () => 451;
    await pass();
    await server.context.db
      .updateTable("memberships")
      .set({ status: "removed" })
      .where("userId", "=", removed.user.id)
      .execute();
    await muted.call(setMuted, { params: club.params, body: { muted: true } });
    await optedOut.call(updateMailSettings, { body: { posts: false } });
    await gone.call(deleteMe);
    smtp.behaviour.onRecipient = (to) =>
      to === club.member.user.email ? 550 : undefined;
    await pass();
    const again = await club.admin.call(changeAnnouncement, {
      params,
      body: { email: true },
    });
    await pass();

    expect(again.mailed).toBe(true);
    expect(smtp.received.map(({ to }) => to)).toEqual([stays.user.email]);
    expect(await club.admin.call(getMailing, { params })).toEqual({
      sent: 1,
      waiting: 0,
      failed: 1,
    });
  });

  test("stops when the post is deleted", async () => {
    const { server, club, pass, smtp } = await createMailSite({
      MAIL_DAILY_LIMIT: "1",
    });
    await seedAccounts(server.context.db, club.id, 3);
    const { id } = await club.post({ email: true });
    await pass();
    await club.admin.call(deleteAnnouncement, { params: { id } });
    await pass(DAY_MS);
    expect(smtp.received).toHaveLength(1);
  });

  test.each([
    "Kopdar\r\nBcc: other@example.com\r\n\r\nbody",
    "=?utf-8?B?SGFja2Vk?=",
    '<img src=x> "Touring" 🏍️ ke Dieng',
  ])("keeps %j as text", async (title) => {
    const { club, pass, mailTo, smtp } = await createMailSite();
    await club.post({
      title,
      body: "*Wajib* <script>x</script>\n.\nexample.org/a",
      email: true,
    });
    await pass();
    const [mail] = await mailTo(club.member);
    expect(smtp.received).toHaveLength(1);
    expect(mail.subject.split(/\s+/)).toEqual(
      `[Vario Riders] ${title}`.split(/\s+/),
    );
    expect(mail.headers.has("bcc")).toBe(false);
    expect(mail.text).toContain("*Wajib* <script>x</script>\n.\nexample.org/a");
    expect(mail.html).toContain("<b>Wajib</b> &lt;script&gt;");
    expect(mail.html).not.toContain("<img");
  });

  test("is promised to nobody by a server with no SMTP", async () => {
    const server = await createTestServer();
    const club = await seedClub(server);
    expect(
      await club.admin.call(getMailReach, { params: club.params }),
    ).toMatchObject({ available: false });
    expect(await club.member.call(getMailSettings)).toMatchObject({
      available: false,
    });
    expect(await club.post({ email: true })).toMatchObject({ mailed: false });
    await server.close();
  });
});

test("one click turns off that kind of mail alone, and opening the link changes nothing", async () => {
  const { server, club, pass, mailTo } = await createMailSite();
  await club.post({ email: true });
  await pass();
  const [{ headers, headerLines, text }] = await mailTo(club.member);
  const { url } = headers.get("list").unsubscribe;
  expect(headerLines.map(({ line }) => line)).toContain(
    "List-Unsubscribe-Post: List-Unsubscribe=One-Click",
  );
  expect(text).toContain(url);
  const kinds = async () => (await club.member.call(getMailSettings)).kinds;
  const click = (to) =>
    server.app.inject({
      method: "POST",
      url: to,
      headers: { "content-type": "application/x-www-form-urlencoded" },
      payload: "List-Unsubscribe=One-Click",
    });

  expect((await server.app.inject(url)).body).toContain("Stop this mail?");
  expect((await click(url.replace("_posts_", "_garage_"))).statusCode).toBe(
    404,
  );
  expect(await kinds()).toMatchObject({ posts: true, garage: true });
  expect((await click(url)).statusCode).toBe(200);
  expect(await kinds()).toMatchObject({ posts: false, garage: true });
  await click(`${url}/undo`);
  expect(await kinds()).toMatchObject({ posts: true });

  // The other encoding that RFC 8058 allows.
  const payload = new FormData();
  payload.set("List-Unsubscribe", "One-Click");
  expect(
    (await server.app.inject({ method: "POST", url, payload })).statusCode,
  ).toBe(200);
  expect(await kinds()).toMatchObject({ posts: false });
});

test("an account's former address is told of the change, also where only codes are mailed", async () => {
  const { server, club, pass, smtp } = await createMailSite({
    MAIL_DAILY_LIMIT: "0",
  });
  await queueAddressNotice(server.context.db, server.context, {
    userId: club.member.user.id,
    oldEmail: "old@example.com",
    newEmail: "new@example.com",
  });
  await pass();
  const [notice] = await smtp.mailTo("old@example.com");
  expect(notice.text).toContain("new@example.com");
  expect(notice.headers.has("list")).toBe(false);
});

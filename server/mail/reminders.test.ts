import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { signOut } from "@/core/accounts/routes";
import { addDays } from "@/core/dates";
import { describeDevice, getMailSettings } from "@/core/mail/routes";
import { pushChanges } from "@/core/sync/routes";
import { seedMember } from "../communities/testing/fixtures";
import { createMailSite } from "./testing/site";

async function site() {
  const mailSite = await createMailSite();
  const { server, smtp } = mailSite;
  async function runAt(instant) {
    server.setTime(instant);
    await Promise.all([server.runJobs(), server.runJobs()]);
  }
  /** The days of a month on which mail arrived, once for each message. */
  async function daysMailed(month, clock = "09:00+07:00") {
    const days = [];
    for (let day = 1; day <= 31; day++) {
      const before = smtp.received.length;
      await runAt(`${addDays(`${month}-01`, day - 1)}T${clock}`);
      days.push(...smtp.received.slice(before).map(() => day));
    }
    return days;
  }
  return { ...mailSite, runAt, daysMailed };
}

async function addVehicle(owner, reminds = false) {
  const id = randomUUID();
  const updatedAt = new Date().toISOString();
  const vehicle = {
    id,
    type: "motorcycle",
    make: "Honda",
    model: "Vario",
    year: 2020,
    plate: "DD1234XY",
    fuel: "petrol",
    taxDueDate: "2091-03-31",
  };
  const rule = {
    id: randomUUID(),
    vehicleId: id,
    component: "Oli mesin",
    intervalMonths: 3,
    lastDoneDate: "2090-12-20",
    lastDoneKm: 0,
  };
  const { results } = await owner.call(pushChanges, {
    body: {
      changes: [
        { entity: "vehicle", row: { ...vehicle, updatedAt } },
        { entity: "reminderRule", row: { ...rule, updatedAt } },
      ],
    },
  });
  expect(results).toMatchObject([
    { outcome: "applied" },
    { outcome: "applied" },
  ]);
  await owner.call(describeDevice, {
    body: { language: "en", timeZone: "Asia/Makassar", reminds },
  });
  return id;
}

test("tax and service dates are mailed on the days that a phone would remind, from 09:00 local time", async () => {
  const { club, runAt, daysMailed, mailTo } = await site();
  const vehicleId = await addVehicle(club.member);
  await runAt("2091-03-01T08:58+08:00");
  expect(await mailTo(club.member)).toEqual([]);
  expect(await daysMailed("2091-03", "09:00+08:00")).toEqual([
    1, 6, 20, 24, 31,
  ]);
  const [tax, oil] = await mailTo(club.member);
  expect(tax.subject).toMatch(/DD1234XY.*PKB.*30 days/);
  expect(tax.text).toContain(`/vehicle/${vehicleId}`);
  expect(oil.subject).toContain("Engine oil");
});

test("the garage is not mailed while a phone reminds, and is again once that phone signs out", async () => {
  const { server, runAt, subjectsTo } = await site();
  server.setTime("2091-03-24T08:59+08:00");
  const phone = await server.signIn();
  await addVehicle(phone, true);
  expect(await phone.call(getMailSettings)).toMatchObject({
    remindedByPhone: true,
  });
  await runAt("2091-03-24T09:00+08:00");
  await phone.call(signOut);
  // The server is off on the day itself.
  await runAt("2091-04-01T09:00+08:00");
  expect(await subjectsTo(phone)).toEqual([
    expect.stringContaining("due today"),
  ]);
});

test("a member hears 30 and 7 days before their membership ends, unless they have asked to renew", async () => {
  const { server, club, daysMailed, subjectsTo } = await site();
  const person = await server.signIn();
  const validUntil = "2091-03-31";
  await seedMember(server, club.id, person, { validUntil });
  await seedMember(server, club.id, await server.signIn(), {
    validUntil,
    renewal: "requested",
  });
  expect(await daysMailed("2091-03")).toEqual([1, 24]);
  expect(await subjectsTo(person)).toEqual(
    Array(2).fill(
      "[Vario Riders] Masa berlaku keanggotaan Anda habis 31 Maret 2091",
    ),
  );
});

test("admins get one digest a day for as long as requests wait", async () => {
  const { server, club, runAt, smtp, subjectsTo } = await site();
  for (let i = 0; i < 2; i++)
    await seedMember(server, club.id, await server.signIn(), {
      status: "pending",
    });
  for (const instant of ["01T09:00", "01T15:00", "02T09:00"])
    await runAt(`2091-03-${instant}+07:00`);
  await server.context.db
    .updateTable("memberships")
    .set({ status: "active", requestedAt: null })
    .execute();
  await runAt("2091-03-03T09:00+07:00");
  expect(smtp.received).toHaveLength(2);
  expect(await subjectsTo(club.admin)).toEqual(
    Array(2).fill("[Vario Riders] 2 requests are waiting"),
  );
});

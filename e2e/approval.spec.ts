import type { Locator, Page } from "@playwright/test";
import { addMember, listMembers } from "@/core/communities/routes";
import { spawnServer } from "@/server/testing/process";
import { admit, applyTo, foundClub } from "./steps/communities";
import { addPhotos, jpegFile, shownPictures } from "./steps/media";
import { newDevice } from "./support/device";
import { PROGRAM, runServer, type Account } from "./support/server";
import {
  button,
  choice,
  dialogButton,
  expect,
  expectAccessible,
  field,
  tab,
  test,
  text,
} from "./support/test";

/** The setting that starts a server's clock at this instant. */
const clockAt = (instant: string) => ({
  NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(
    `const { now } = Date; Date.now = () => now() + ${Date.parse(instant) - Date.now()};`,
  )}`,
});

test("a club goes through its year's end", async ({ browser }) => {
  const [OCTOBER, DECEMBER, JANUARY] = [
    "2040-10-01",
    "2040-12-10",
    "2041-01-09",
  ] as const;
  const first = await runServer(clockAt(OCTOBER));
  let server = first;
  const pages: Page[] = [];
  async function open(account: Account) {
    const { page } = await newDevice(browser, server, account);
    await page.clock.setSystemTime(OCTOBER);
    pages.push(page);
    return page;
  }
  async function moveTo(day: string) {
    for (const page of pages) await page.goto("about:blank");
    await server.kill();
    const env = {
      ...clockAt(day),
      PORT: String(first.port),
      DATA_DIR: first.dataDir,
    };
    server = { ...first, ...(await spawnServer(env, PROGRAM)) };
    for (const page of pages) await page.clock.setSystemTime(day);
  }

  try {
    const secretary = await server.signIn({ name: "Rina" });
    const club = await foundClub(secretary);
    const home = `/community/${club.id}`;
    const early = await server.signIn({ name: "Agus" });
    const [admin, member] = [await open(secretary), await open(early)];

    await test.step("the secretary sets the year, the dues and whom to ask", async () => {
      await admin.goto(`${home}/settings`);
      await choice(admin, "Club year").click();
      await choice(admin, "Last 2 months").click();
      await expect(
        text(admin, "Someone who joins today is valid until 31 Dec 2040."),
      ).toBeVisible();
      await field(admin, "Renewal fee").fill("100rb");
      await field(admin, "How to pay").fill("BCA 0000000001");
      await field(admin, "Proof of transfer")
        .getByRole("radio", { name: "Required" })
        .click();
      await button(admin, "Add a contact").click();
      await field(admin, "Name of contact 1").fill("Rina");
      await field(admin, "WhatsApp of contact 1").fill("0812 0000 0001");
      const saved = admin.waitForResponse(
        (answer) => answer.request().method() === "PATCH",
      );
      await button(admin, "Save").click();
      expect((await saved).ok()).toBe(true);
      await admit(secretary, early, club);
      for (const name of ["Budi", "Citra"])
        await admit(secretary, await server.signIn({ name }), club);
    });

    await test.step("in December one member pays, and a newcomer gets the next year too", async () => {
      await moveTo(DECEMBER);
      await member.goto(home);
      await button(member, "Ask to renew").click();
      await expect(text(member, "Rp100,000")).toBeVisible();
      await dialogButton(member, "Send request").click();
      await expect(
        text(member, "Add a picture of the transfer."),
      ).toBeVisible();
      await addPhotos(member, await jpegFile());
      await dialogButton(member, "Send request").click();
      await expect(text(member, /^You have asked to renew/)).toBeVisible();
      await applyTo(await server.signIn({ name: "Dodi" }), club);

      await admin.goto(`${home}/admin`);
      await expect(text(admin, "If approved: until 31 Dec 2041")).toHaveCount(
        2,
      );
      await expect.poll(() => shownPictures(admin)).toEqual(["64x48"]);
      await button(admin, "Approve Agus").click();
      await button(admin, "Approve Dodi").click();
      await expect(text(admin, "No requests waiting")).toBeVisible();
      await expect(text(member, "No. 0002 · until 31 Dec 2041")).toBeVisible();
    });

    await test.step("in January the late payers land on the same day, after a slip is undone", async () => {
      await moveTo(JANUARY);
      await admin.goto(`${home}/admin`);
      async function renewExpired(length: string, end: string) {
        await tab(admin, "Members").click();
        await choice(admin, "Expired · 2").click();
        await expect(text(admin, /until 31 Dec 2041/)).toHaveCount(0);
        await button(admin, "Select").click();
        await admin.getByRole("checkbox", { name: "Select all" }).click();
        await button(admin, "Renew (2)").click();
        await choice(admin, length).click();
        await expect(text(admin, `Valid until ${end}`)).toBeVisible();
        await dialogButton(admin, "Renew").click();
        await expect(choice(admin, "Active · 5")).toBeVisible();
      }
      await renewExpired("2 club years", "31 Dec 2042");
      await tab(admin, "History").click();
      await button(admin, "Undo all 2").first().click();
      await dialogButton(admin, "Undo").click();
      await expect(button(admin, "Undo all 2")).toHaveCount(0);
      await expect(button(admin, "Proof of transfer")).toBeVisible();
      await renewExpired("1 club year", "31 Dec 2041");
      await choice(admin, "Active · 5").click();
      await expect(text(admin, /until 31 Dec 2041/)).toHaveCount(4);

      await member.goto(`${home}/about`);
      await expect(text(member, "Yearly, to 31 Dec")).toBeVisible();
      await expect(button(member, "WhatsApp Rina")).toBeVisible();
    });
  } finally {
    for (const page of pages) await page.context().close();
    await server.kill();
    await first.stop();
  }
});

/** Taps a control, and taps the same spot again in the very frame in which the control has gone. */
async function tapTwice(control: Locator) {
  await control.click({ trial: true });
  await control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const spot = {
      bubbles: true,
      clientX: x + width / 2,
      clientY: y + height / 2,
    };
    element.dispatchEvent(new MouseEvent("click", spot));
    while (element.checkVisibility()) await new Promise(requestAnimationFrame);
    document
      .elementFromPoint(spot.clientX, spot.clientY)
      ?.dispatchEvent(new MouseEvent("click", spot));
  });
}

test("a second tap approves nobody else, and a wrong match is undone from the toast", async ({
  person,
  server,
}) => {
  const admin = await person();
  const { page } = admin;
  const club = await foundClub(admin, { listed: true });
  const params = { id: club.id };
  await admin.call(addMember, {
    params,
    body: { name: "Eko Putra", memberNo: "0077" },
  });
  for (const name of ["Agus", "Budi", "Citra"])
    await applyTo(await server.signIn({ name }), club);
  await applyTo(await server.signIn({ name: "Eko" }), club, {
    statedMemberNo: "77",
  });
  const waiting = async () =>
    (
      await admin.call(listMembers, { params, query: { status: "waiting" } })
    ).items.map(({ name }) => name);

  await page.goto(`/community/${club.id}/admin`);
  await tapTwice(button(page, "Approve Agus"));
  await button(page, /Budi.*Asked/).click();
  await tapTwice(button(page, "Approve"));

  await expect(text(page, "Same number, name")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Approve as this member").click();
  await page
    .getByRole("alert")
    .filter({ hasText: "No. 0077" })
    .getByRole("button", { name: "Undo" })
    .click();
  await expect(text(page, "Same number, name")).toBeVisible();
  expect(await waiting()).toEqual(["Citra", "Eko"]);
});

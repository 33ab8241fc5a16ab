import { randomUUID } from "node:crypto";
import { DEFAULT_SETTINGS } from "@/core/communities/community";
import { listMembers } from "@/core/communities/routes";
import { addDays, addMonths, dateInZone } from "@/core/dates";
import { signUp } from "./steps/accounts";
import {
  admit,
  foundClub,
  membershipKept,
  openAdmin,
  openClub,
  sendRequest,
} from "./steps/communities";
import { addPhotos, jpegFile } from "./steps/media";
import {
  button,
  choice,
  dialogButton,
  expect,
  expectAccessible,
  expectToast,
  field,
  tab,
  test,
  text,
} from "./support/test";

const today = () => dateInZone(Date.now(), "Asia/Jakarta");

test("three people go from an invite link to approval, renewal and removal", async ({
  server,
  person,
  visitor,
}) => {
  test.slow();
  const secretary = await person({
    name: "Sari",
    path: "/community",
    permissions: ["clipboard-read", "clipboard-write"],
  });
  const admin = secretary.page;
  await expectAccessible(admin);
  await button(admin, "New community").click();
  await field(admin, "Name").fill("Touring Solo");
  await admin.getByRole("switch", { name: "Show in Discover" }).click();
  await choice(admin, "Fixed term").click();
  await field(admin, "Prefix").fill("TS-");
  await button(admin, "Rules, application form and dues").click();
  await expectAccessible(admin);
  await button(admin, "Create community").click();
  await openAdmin(admin, "Manage");
  await button(admin, /^Member fields/).click();
  await button(admin, "Add a field").click();
  await field(admin, "Name or question").fill("Who invited you?");
  await button(admin, "Save").click();
  await expect(button(admin, /^Who invited you/)).toBeVisible();
  await button(admin, "Back").click();
  await tab(admin, "Requests").click();
  await button(admin, "Invite people").click();
  const link = await text(admin, /\/invite\/[0-9a-f]+$/).innerText();
  await expectAccessible(admin);
  // This browser has no share sheet, so sharing copies too.
  for (const [action, copied] of [
    ["Copy link", link],
    ["Share link", `Join Touring Solo on Garasi: ${link}`],
  ]) {
    await button(admin, action).click();
    await expect
      .poll(() => admin.evaluate(() => navigator.clipboard.readText()))
      .toBe(copied);
  }
  await expectToast(admin, "Link copied");
  await button(admin, "Back").click();

  // A newcomer with no account follows the link, and lands on the community after signing up.
  const budi = (await visitor({ path: link })).page;
  await signUp(budi, server);
  await expect(
    budi.getByRole("heading", { name: "Touring Solo" }),
  ).toBeVisible();
  await expectAccessible(budi);
  await button(budi, "Join").click();
  await field(budi, "Name on your card").fill("Budi");
  await field(budi, "Phone number (optional)").fill("0812");
  await field(budi, "Who invited you? (optional)").fill("Sari did");
  await button(budi, "Send request").click();
  await expect(text(budi, /^Enter a phone number/).first()).toBeVisible();
  await expectAccessible(budi);
  await field(budi, "Phone number (optional)").fill("0812-0000-0001");
  await button(budi, "Send request").click();
  await expect(text(budi, "Pending")).toBeVisible();

  const citra = (await person({ name: "Citra", path: link })).page;
  await sendRequest(citra);

  // Both requests arrive on the open queue, and each answer on the applicant's open screen.
  await expect(text(admin, /Sari did/)).toBeVisible();
  await expectAccessible(admin);
  await button(admin, "Reject Citra").click();
  await field(admin, "Reason (optional)").fill("Come to a meet first");
  await dialogButton(admin, "Close").click();
  await dialogButton(admin, "Keep editing").click();
  await dialogButton(admin, "Reject").click();
  await expect(text(citra, "Reason: Come to a meet first")).toBeVisible();
  await button(citra, "Apply again").click();
  await button(citra, "Send request").click();
  await expect(button(admin, "Approve Citra")).toBeVisible();
  await admin.getByRole("checkbox", { name: "Select all" }).click();
  await button(admin, "Approve (2)").click();
  await expect(text(budi, /^No\. TS-0002 · until/)).toBeVisible();
  await expect(text(citra, /^No\. TS-0003 · until/)).toBeVisible();

  await tab(admin, "Members").click();
  await expect(button(admin, /^Citra/)).toBeVisible();
  await field(admin, "Name, number, plate or phone").fill("0812 0000 0001");
  await expect(button(admin, /No\. TS-/)).toHaveText([/Budi/]);
  await expectAccessible(admin);
  await button(admin, /^Budi/).click();
  await expect(text(admin, "+6281200000001")).toBeVisible();
  await expectAccessible(admin);
  await button(admin, "Edit member").click();
  const soon = addDays(today(), 5);
  await field(admin, "Valid until").fill(soon);
  await expectAccessible(admin);
  await button(admin, "Save").click();
  await button(budi, "Ask to renew").click();
  await button(admin, "Approve").click();
  const renewedYear = addMonths(soon, 12).slice(0, 4);
  await expect(
    text(budi, new RegExp(`^No\\. TS-0002 · until .* ${renewedYear}$`)),
  ).toBeVisible();
  await expect(text(budi, "Active")).toBeVisible();

  await field(admin, "Name, number, plate or phone").fill("ts-0003");
  await button(admin, /^Citra/).click();
  await button(admin, "Remove").click();
  await dialogButton(admin, "Remove").click();
  await expect(
    text(citra, "An admin removed you from this community."),
  ).toBeVisible();

  await button(admin, "Back").click();
  await tab(admin, "History").click();
  await expect(button(admin, /^Removed Citra.*by Sari$/)).toBeVisible();
  await expectAccessible(admin);
});

test("a community is found, the tab counts its request, and it reads offline", async ({
  person,
}) => {
  const name = `Klub ${randomUUID().slice(0, 8)}`;
  const admin = await person({ name: "Sari" });
  await foundClub(admin, { name });
  const { page, goOffline } = await person({ name: "Budi" });
  await openClub(page, name);
  await sendRequest(page);

  await expect(tab(admin.page, "Communities, 1 new")).toBeVisible();
  await openClub(admin.page, name);
  await openAdmin(admin.page);
  await button(admin.page, "Approve Budi").click();
  await expect(text(page, "No. 0002 · Lifetime")).toBeVisible();
  await expectAccessible(page);

  await membershipKept(page);
  await goOffline();
  await page.goto("/community");
  await expect(text(page, /^Offline, last updated/)).toBeVisible();
  await expect(button(page, `Membership card of ${name}`)).toBeVisible();
  await button(page, new RegExp(`^${name}`)).click();
  await expect(text(page, "No. 0002 · Lifetime")).toBeVisible();
});

test("a renewal whose answer is lost is retried, and counts once", async ({
  server,
  person,
}) => {
  const admin = await person({ name: "Sari", serviceWorkers: "block" });
  const club = await foundClub(admin, { termMonths: 12 });
  const member = await server.signIn({ name: "Budi" });
  await admit(admin, member, club, { validUntil: "2090-03-31" });

  const { page } = admin;
  await page.goto(`/community/${club.id}/admin`);
  await tab(page, "Members").click();
  await button(page, "Select").click();
  await page.getByRole("checkbox", { name: "Select all" }).click();
  await button(page, "Renew (2)").click();
  await page.route(
    "**/member-actions",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await dialogButton(page, "Renew").click();
  await button(page, "Retry").click();
  await expectToast(page, "Renewed: 2 people");
  const { items } = await admin.call(listMembers, {
    params: club,
    query: { q: "Budi" },
  });
  expect(items).toMatchObject([{ validUntil: "2091-03-31" }]);
});

test("an application asks what the community requires and keeps what was typed, and deleting needs the name", async ({
  person,
}) => {
  const admin = await person({ name: "Sari" });
  const club = await foundClub(admin, {
    rules: "Wear a helmet.",
    form: {
      ...DEFAULT_SETTINGS.form,
      photo: "off",
      vehicle: "required",
      mustAcceptRules: true,
      questions: [
        { id: "dues", label: "Proof of dues", kind: "photo", required: true },
      ],
    },
  });
  const { page, goOffline, goOnline } = await person({
    name: "Budi",
    path: `/community/${club.id}`,
  });
  await button(page, "Join").click();
  await button(page, "Send request").click();
  await expect(text(page, "This is required.")).toHaveCount(2);
  await expect(
    text(page, "Accept the community's rules to join."),
  ).toBeVisible();
  await field(page, "Plate").fill("b 1234 xyz");
  await addPhotos(page, await jpegFile());
  await page.getByRole("checkbox", { name: "I accept the rules" }).click();
  await button(page, "Back").click();
  await dialogButton(page, "Keep editing").click();

  await goOffline();
  await button(page, "Send request").click();
  await expect(text(page, "No connection to the server.")).toBeVisible();
  await expect(field(page, "Plate")).toHaveValue("b 1234 xyz");
  await goOnline();
  await button(page, "Retry").click();
  await expect(text(page, "Pending")).toBeVisible();

  await admin.page.goto(`/community/${club.id}/admin`);
  await expect(text(admin.page, "B1234XYZ")).toBeVisible();
  await button(admin.page, /^Budi.*1 picture attached/).click();
  await expect(admin.page.locator("img[src^='blob:']")).toBeVisible();
  await button(admin.page, "Back").click();
  await tab(admin.page, "Manage").click();
  await expectAccessible(admin.page);
  await button(admin.page, "Delete community").click();
  await expect(dialogButton(admin.page, "Delete for good")).toBeDisabled();
  await field(admin.page, "Type the community's name").fill("vario riders");
  await dialogButton(admin.page, "Delete for good").click();
  await expect(text(page, "This community is not available")).toBeVisible();
});

import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { listMembers } from "@/core/communities/routes";
import { clubSheet, workbookOf } from "@/server/roster/testing/sheets";
import { foundClub } from "./steps/communities";
import { signUp } from "./steps/accounts";
import {
  button,
  choice,
  dialogButton,
  expect,
  expectAccessible,
  expectToast,
  field,
  test,
  text,
} from "./support/test";

const SAMPLE = readFileSync(
  "server/roster/testing/rosters/spreadsheet-id.csv",
  "utf8",
);

async function chooseFile(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose file").click();
  await (
    await chooser
  ).setFiles({
    name: "anggota.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });
}

async function download(page: Page, label: string | RegExp) {
  const started = page.waitForEvent("download");
  await button(page, label).click();
  return readFileSync(await (await started).path(), "utf8");
}

test("a club moves in with its untidy sheet and one link, and its members get their old numbers", async ({
  server,
  person,
  visitor,
}) => {
  const secretary = await person({ name: "Citra Lestari" });
  const admin = secretary.page;
  const club = await foundClub(secretary, { listed: false, termMonths: 12 });
  await admin.goto(`/community/${club.id}/import`);
  await chooseFile(admin, workbookOf({ Anggota: clubSheet(120) }));

  await expect(button(admin, "Answer the questions first")).toBeDisabled();
  await expect(button(admin, "Meninggal: Left")).toBeVisible();
  await expect(button(admin, "NIK: Left out")).toBeVisible();
  await expect(button(admin, "Chapter: New field: choice")).toBeVisible();
  await expect(text(admin, "Member number: 0001 → NR-0003")).toBeVisible();
  await expectAccessible(admin);
  await choice(admin, "Active for life").click();
  await button(admin, "Import 120 members").click();
  await expect(text(admin, /^119 added, 1 updated, 0 left out/)).toBeVisible();
  await button(admin, "Share the invite link").click();
  const link = await text(admin, /\/invite\/\w+$/).innerText();

  async function apply(name: string, label: string, value: string) {
    const { page } = await visitor({ path: link });
    await signUp(page, server);
    await button(page, "Join").click();
    await field(page, "Name on your card").fill(name);
    await field(page, label).fill(value);
    await button(page, "Send request").click();
    await expect(text(page, "Pending")).toBeVisible();
    return page;
  }
  const members = {
    "NR-0001": await apply(
      "Agus Salim",
      "Your member number (if you have one)",
      "nr 1",
    ),
    "NR-0002": await apply(
      "Budi Wijaya",
      "Phone number (optional)",
      "0813-0000-0002",
    ),
  };

  await admin.goto(`/community/${club.id}/admin`);
  const approvals = button(admin, /^Approve as this member/);
  for (const left of [2, 1]) {
    await expect(approvals).toHaveCount(left);
    await approvals.first().click();
  }
  for (const [memberNo, page] of Object.entries(members)) {
    await expect(text(page, new RegExp(`No\\. ${memberNo}`))).toBeVisible();
    await page.goto(`/card/${club.id}`);
    await expect(page.getByRole("img", { name: /QR/ })).toBeVisible();
    await expect(text(page, memberNo)).toBeVisible();
  }
});

test("a club is imported, and its members claim their entries by e-mail and by code", async ({
  server,
  person,
  visitor,
}) => {
  const secretary = await person({ name: "Sari", serviceWorkers: "block" });
  const sukarni = await person({ name: "Karni" });
  const admin = secretary.page;
  const club = await foundClub(secretary, { listed: false });
  await admin.goto(`/community/${club.id}/roster`);
  await button(admin, /^Import members/).click();
  await chooseFile(admin, "%PDF-1.7");
  await expect(text(admin, /not a readable CSV or xlsx/)).toBeVisible();
  await expectAccessible(admin);

  // One title that the app does not know, and one date that does not exist.
  const file = SAMPLE.replace("sukarni@example.com", sukarni.email)
    .replace("Nopol", "Tunggangan")
    .replace("15/01/2025", "31/02/2025");
  await chooseFile(admin, file);
  await button(admin, "Tunggangan: New field").click();
  await choice(admin, "Plate").click();
  await expect(button(admin, "Tunggangan: Plate")).toBeVisible();
  await expect(text(admin, /“31\/02\/2025” is not a date/)).toBeVisible();
  await expect(button(admin, "Import 5 members")).toBeDisabled();
  await expectAccessible(admin);
  await admin
    .getByRole("checkbox", { name: "Leave out the 1 bad row" })
    .click();

  // The import is saved, but its answer is lost.
  await admin.route(
    /\/roster\?/,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button(admin, "Import 5 members").click();
  await button(admin, "Retry").click();
  await expect(text(admin, /^5 added, 0 updated, 1 left out/)).toBeVisible();

  await sukarni.page.goto("/community");
  await expect(
    text(sukarni.page, "Vario Riders lists you as a member"),
  ).toBeVisible();
  await expectAccessible(sukarni.page);
  await button(sukarni.page, "Claim membership").click();
  await expect(text(sukarni.page, /No\. 007/)).toBeVisible();

  await button(admin, "Done").click();
  await button(admin, "Hand out claim codes").click();
  await field(admin, "Search name, number or phone").fill("0812-0000-0003");
  // Rows move until the search has answered.
  await expect(button(admin, /\+62/)).toHaveCount(1);
  await button(admin, /^Budi Santoso, S\.T\./).click();
  const code = await text(admin, /^\w{4}-\w{4}-\w{4}$/).innerText();
  await expectAccessible(admin);
  await dialogButton(admin, "Close").click();
  await expect(text(admin, "Code made")).toBeVisible();
  await button(admin, "All at once").click();
  const codes = await download(admin, "Make the missing codes (3)");
  expect(codes).toContain("https://wa.me/6281200000002?text=Hello");
  expect(codes).not.toContain("S.T.");

  // The link outlasts signing up.
  const budi = (await visitor({ path: `/claim/${code}` })).page;
  await signUp(budi, server);
  await expect(text(budi, "Budi Santoso, S.T.")).toBeVisible();
  await expectAccessible(budi);
  await button(budi, "Claim membership").click();
  await expect(text(budi, /No\. 013/)).toBeVisible();

  await admin.goto(`/community/${club.id}/roster`);
  await expect(text(admin, /^2 of 5 imported members/)).toBeVisible();
  await expectAccessible(admin);
  const exported = await download(admin, /^Export members/);
  expect(exported).toMatch(/^\uFEFFMember number,/);
  expect(exported).toContain(
    `007,Sukarni,${sukarni.email},"'+6281200000001",B1234XYZ,2030-03-31`,
  );

  const { items } = await secretary.call(listMembers, {
    params: { id: club.id },
    query: { q: "013" },
  });
  await admin.goto(`/community/${club.id}/member/${items[0]!.id}`);
  await button(admin, "Undo claim").click();
  await dialogButton(admin, "Undo claim").click();
  await expectToast(admin, "The claim was undone");
  await expect(text(budi, /No\. 013/)).toBeHidden();

  await budi.goto("/claim");
  await field(budi, "Claim code").fill(code.toLowerCase());
  await button(budi, "Continue").click();
  await expect(text(budi, /wrong, used or expired/)).toBeVisible();
});

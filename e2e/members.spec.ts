import type { Page } from "@playwright/test";
import { addMember, countMembers } from "@/core/communities/routes";
import { foundClub } from "./steps/communities";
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

test("a club's fields go from the editor through an application to the admin's filter", async ({
  person,
}) => {
  test.slow();
  const secretary = await person({ name: "Sari" });
  const { id } = await foundClub(secretary, {
    joinMode: "open",
    form: {
      questions: [
        {
          id: "notes",
          label: "Notes",
          kind: "text",
          required: false,
          adminOnly: true,
        },
      ],
    },
  });
  const admin = secretary.page;
  await admin.goto(`/community/${id}/fields`);
  await button(admin, "Add a field").click();
  await field(admin, "Name or question").fill("Chapter");
  await choice(admin, "Required").click();
  await choice(admin, "Choice").click();
  await field(admin, "Choices").fill("Bgr\nDepok");
  await button(admin, "Save").click();
  await expect(button(admin, /^Chapter.*Required/)).toBeVisible();
  await expectAccessible(admin);

  const budi = (await person({ name: "Budi", path: `/community/${id}` })).page;
  await button(budi, "Join").click();
  await expect(choice(budi, "Depok")).toBeVisible();
  await expect(text(budi, /^Notes/)).toHaveCount(0);
  await button(budi, "Join").click();
  await expect(text(budi, "This is required.")).toBeVisible();
  await choice(budi, "Depok").click();
  await button(budi, "Join").click();
  await expectToast(budi, "Welcome to");

  // Each edits another field of the same member, from a form that was opened before the other saved.
  await admin.goto(`/community/${id}/admin?tab=members`);
  await button(admin, /^Budi/).click();
  await button(admin, "Edit member").click();
  await field(admin, "Notes").fill("Road captain");
  await budi.goto(`/community/${id}/about`);
  await button(budi, "My details").click();
  await choice(budi, "Bgr").click();
  await button(budi, "Save").click();
  await expectToast(budi, "Saved");
  await button(admin, "Save").click();
  await expect(text(admin, "Only for admins")).toBeVisible();
  await expect(text(admin, "Bgr")).toBeVisible();

  await button(admin, "Back").click();
  await tab(admin, "Manage").click();
  await button(admin, /^Member fields/).click();
  await button(admin, /^Chapter/).click();
  await field(admin, "Choice Bgr").fill("Bogor");
  await expectAccessible(admin);
  await button(admin, "Save").click();
  await expect(button(admin, "Add a field")).toBeVisible();
  await button(admin, "Back").click();
  await tab(admin, "Members").click();
  await button(admin, "Filter").click();
  await choice(admin, "Bogor (1)").click();
  await expect(button(admin, /No\. \d/)).toHaveText([/Budi/]);
});

const tick = (page: Page, name: string) =>
  page.getByRole("checkbox", { name, exact: true });

test("on a laptop, members are a table that sorts, and selects by filter or by pasted numbers", async ({
  person,
}) => {
  test.slow();
  const secretary = await person({
    name: "Sari",
    viewport: { width: 1280, height: 800 },
    isMobile: false,
    hasTouch: false,
  });
  const params = await foundClub(secretary, { numberPrefix: "VR-" });
  for (let at = 10; at < 70; at++)
    await secretary.call(addMember, { params, body: { name: `Rider ${at}` } });
  const { page } = secretary;
  await page.goto(`/community/${params.id}`);
  await expect(button(page, /^2\. Share the invite link/)).toBeVisible();
  await button(page, /^1 of 61 members have joined/).click();

  const firstRow = page.getByRole("row").nth(1);
  await expect(firstRow).toHaveText(/VR-0002Rider 10.*Not yet/);
  await expectAccessible(page);
  await button(page, "No.").click();
  await expect(firstRow).toHaveText(/VR-0001Sari.*Yes/);
  await button(page, "No.").click();
  await expect(firstRow).toHaveText(/VR-0061/);

  await button(page, "Paste numbers").click();
  await field(page, "Member numbers").fill("1. VR-0061 Rider\n2. 60\n3. 999");
  await dialogButton(page, "Find members").click();
  await expect(text(page, "1 not found: 999")).toBeVisible();
  await dialogButton(page, "Select 2 members").click();
  await expect(tick(page, "Select Rider 68")).toBeChecked();
  await expect(tick(page, "Select Rider 67")).not.toBeChecked();

  await choice(page, "Not joined yet · 60").click();
  await tick(page, "Select all").click();
  await expect(text(page, "60 selected")).toBeVisible();
  await button(page, /^Delete/).click();
  await dialogButton(page, "Delete").click();
  await expect(text(page, "Nobody here")).toBeVisible();

  await button(page, "Add a member").click();
  await field(page, "Name").fill("Wenda");
  await field(page, "Member number").fill("2");
  await button(page, "Save").click();
  await expectToast(page, "Wenda is now No. VR-0002");
  expect(await secretary.call(countMembers, { params })).toMatchObject({
    active: 2,
    unclaimed: 1,
  });
});

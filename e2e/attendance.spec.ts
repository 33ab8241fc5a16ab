import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { setGoing } from "@/core/announcements/routes";
import { DEFAULT_SETTINGS } from "@/core/communities/community";
import { editOwnDetails } from "@/core/communities/routes";
import { postActivity } from "@/server/attendance/testing/gate";
import { cutOutCards } from "@/server/cards/testing/pdf";
import { qrOn, rosterReady } from "./steps/cards";
import { admit, foundClub } from "./steps/communities";
import { uploadPhoto } from "./steps/media";
import { useFakeCamera } from "./support/camera";
import { membershipAction } from "@/core/communities/actionRoutes";
import {
  button,
  dialogButton,
  expect,
  expectAccessible,
  field,
  test,
  text,
} from "./support/test";

const camera = useFakeCamera();

async function download(page: Page, label: string) {
  const started = page.waitForEvent("download");
  await button(page, label).click();
  return readFile(await (await started).path());
}

const tick = (page: Page, name: string) =>
  page.getByRole("checkbox", { name: new RegExp(`^${name}`) });

test("two offline gates check in overlapping queues and end with one list", async ({
  person,
  server,
}) => {
  test.slow();
  const north = await person({ permissions: ["camera"] });
  const south = await person({ permissions: ["camera"] });
  const club = await foundClub(north, {
    joinMode: "approval",
    cardEnabled: true,
    printedCards: true,
    form: {
      ...DEFAULT_SETTINGS.form,
      questions: [
        {
          id: "sos",
          label: "Emergency contact",
          kind: "text",
          required: false,
        },
      ],
    },
  });
  const second = await admit(north, south, club);
  await north.call(membershipAction("promote"), {
    params: { id: second.id },
    body: {},
  });
  const activity = await postActivity(north, club.id);
  const activityPath = `/community/${club.id}/post/${activity.id}`;

  // Budi has a phone, Sukarni a printed card and Citra neither. Dodi says that he will come.
  const budi = await person({ name: "Budi" });
  await admit(north, budi, club);
  const [sukarni, citra, dodi] = [
    await server.signIn({ name: "Sukarni" }),
    await server.signIn({ name: "Citra" }),
    await server.signIn({ name: "Dodi" }),
  ];
  const { id } = await admit(north, sukarni, club);
  await sukarni.call(editOwnDetails, {
    params: { id },
    body: {
      photoUrl: await uploadPhoto(server, sukarni),
      answers: [{ questionId: "sos", value: "Wati 0812 0000 0002" }],
    },
  });
  await admit(north, citra, club);
  await admit(north, dodi, club);
  await dodi.call(setGoing, {
    params: { id: activity.id },
    body: { going: true },
  });

  const memberPath = `/community/${club.id}/member/${id}`;
  await north.page.goto(memberPath);
  const [printedCard, blankPaper] = await cutOutCards(
    await download(north.page, "Print card"),
  );
  await budi.page.goto(`/card/${club.id}`);
  await qrOn(budi.page).waitFor();

  /** Each scan starts the app afresh, since the fake camera reads its film only then. */
  async function scan(
    { page }: typeof north,
    picture: Buffer,
    ...words: (string | RegExp)[]
  ) {
    await camera.pointAt(picture);
    await page.goto(`${activityPath}/check-in`);
    for (const each of words) await expect(text(page, each)).toBeVisible();
  }
  /** The two browsers share one camera. */
  const putDown = ({ page }: typeof north) =>
    page.goto(`${activityPath}/attendance`);

  for (const gate of [north, south]) {
    await scan(gate, blankPaper, "0 came");
    await rosterReady(gate.page);
    await gate.goOffline();
    await putDown(gate);
  }

  await scan(
    north,
    await budi.page.screenshot(),
    "Checked in",
    "Budi",
    "1 came",
  );
  await putDown(north);
  await scan(
    north,
    printedCard,
    "Checked in",
    "Sukarni",
    "Printed card: compare the photo",
    "2 came",
  );
  await expect(north.page.locator('img[src^="blob:"]')).toBeVisible();
  await expectAccessible(north.page);
  await putDown(north);

  await scan(south, printedCard, "Checked in", "1 came");
  await button(south.page, "Next").click();
  await expect(text(south.page, "Already checked in")).toBeVisible();
  await expect(text(south.page, /^Came at /)).toBeVisible();
  await button(south.page, "Find by name or number").click();
  for (const [query, name] of [
    ["cit", "Citra"],
    ["6", "Dodi"],
  ]) {
    await field(south.page, "Find by name or number").fill(query);
    await tick(south.page, name).click();
    await expect(tick(south.page, name)).toBeChecked();
  }
  await expectAccessible(south.page);
  await tick(south.page, "Dodi").click();
  await expect(tick(south.page, "Dodi")).not.toBeChecked();

  await south.page.goto(memberPath);
  await expect(text(south.page, /^Wati 0812/)).toBeVisible();

  // South sends its list from a screen that has nothing to do with it.
  await south.goOnline();
  await north.goOnline();
  await expect(text(north.page, "Came (3)")).toBeVisible();
  await putDown(south);
  await expect(text(south.page, "Came (3)")).toBeVisible();
  const csv = (await download(south.page, "Export as CSV")).toString();
  const rows = csv.trim().split("\r\n").slice(1);
  expect(rows.map((row) => row.split(",").slice(1, 3).join())).toEqual([
    "Budi,yes",
    "Sukarni,yes",
    "Citra,yes",
    "Dodi,no",
  ]);

  // North undoes a check-in while South, with no signal, scans that card again.
  await south.goOffline();
  await tick(north.page, "Sukarni").click();
  await expect(text(north.page, "Came (2)")).toBeVisible();
  await scan(south, printedCard, "Already checked in");
  await putDown(south);
  await south.goOnline();
  await expect(text(north.page, "Came (3)")).toBeVisible();

  await north.page.goto(memberPath);
  await expect(text(north.page, "Activities attended: 1")).toBeVisible();
  await button(north.page, "Void lost card").click();
  await dialogButton(north.page, "Void").click();
  await expect(text(north.page, /^Voided on /)).toBeVisible();
  await scan(south, printedCard, "Revoked");
});

import { qrOn } from "./steps/cards";
import { admit, foundClub } from "./steps/communities";
import { expect, test, text } from "./support/test";

test("a card that one browser tab has saved shows in another that cannot fetch it", async ({
  person,
  server,
}) => {
  const admin = await server.signIn();
  const club = await foundClub(admin, {
    joinMode: "approval",
    cardEnabled: true,
  });
  const path = `/card/${club.id}`;
  const budi = await person({ name: "Budi", path, serviceWorkers: "block" });
  await expect(
    text(budi.page, "Card not available in this community"),
  ).toBeVisible();
  await budi.page.route("**/cards", (route) => route.abort());

  await admit(admin, budi, club);
  const second = await budi.context.newPage();
  await second.goto(path);
  await expect(qrOn(second)).toBeVisible();
  await budi.page.bringToFront();
  await expect(qrOn(budi.page)).toBeVisible();
});

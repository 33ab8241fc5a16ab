import { afterAll, expect, test, vi } from "vitest";
import { removeCommunity } from "../../communities/deletion";
import type { CallerRow } from "./row";
import { createServerWithRoutes, loadFeatures, stage, titleOf } from "./table";
import { MEMBERS, signInCast } from "./world";

// Sign-in codes go to the terminal.
vi.spyOn(console, "log").mockImplementation(() => {});
const { server } = await createServerWithRoutes();
const people = await signInCast(server);
afterAll(() => server.close());

const NAME = "Hidden Riders";
/** These answer for the person, whatever became of their communities. */
const PERSONAL = ["accounts", "export", "mail", "media", "stories", "sync"];

async function isOwnPicture(request, caller) {
  const picture = await server.context.db
    .selectFrom("media")
    .select("ownerId")
    .where("id", "=", request.params?.id ?? request.url.split("/").at(-1))
    .executeTakeFirst();
  return picture?.ownerId === people[caller].user.id;
}

/** Who, of those that the row allows, still reaches the community or learns its name. */
async function leaksOf(feature: string, row: CallerRow) {
  const { method, path } = row.route;
  const inside = row.allowed.filter((caller) => MEMBERS.includes(caller));
  const settings = { ...row.settings, name: NAME };
  const leaks = [];
  for (const caller of inside.length ? inside : row.allowed) {
    const { world, request, send } = await stage(
      server,
      people,
      { ...row, settings },
      caller,
    );
    await removeCommunity(server.context, world.community.id);
    const { statusCode, body } = await send();
    const mayAnswer =
      PERSONAL.includes(feature) ||
      !path.includes(":") ||
      // Declining succeeds also where there is no offer.
      (method === "DELETE" && path.endsWith("/claim-offer")) ||
      (path === "/media/:id" && (await isOwnPicture(request, caller)));
    if (
      statusCode >= 500 ||
      body.includes(NAME) ||
      (statusCode < 300 && !mayAnswer)
    )
      leaks.push(`${titleOf(row)}: ${statusCode} to ${caller}`);
  }
  return leaks;
}

test.each(await loadFeatures())(
  "no route of $name shows a deleted community",
  async ({ name, rows }) => {
    const leaks = [];
    for (const row of rows) leaks.push(...(await leaksOf(name, row)));
    expect(leaks).toEqual([]);
  },
  60_000,
);

import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { describe, expect, test } from "vitest";
import { deleteMe, getMe } from "@/core/accounts/routes";
import {
  createAnnouncement,
  listAnnouncements,
} from "@/core/announcements/routes";
import {
  deleteCommunity,
  getCommunity,
  listMyCommunities,
} from "@/core/communities/routes";
import { DAY_MS, HOUR_MS } from "@/core/dates";
import { seedClub } from "../cards/testing/holder";
import { runCommand } from "../cli";
import {
  seedCommunity,
  seedCrowd,
  seedMember,
} from "../communities/testing/fixtures";
import { sqliteFile } from "../database/open";
import { canSeePicture, uploadPicture } from "../media/testing/pictures";
import { syncTrip } from "../stories/testing/share";
import { unpackReleased } from "../testing/released";
import { emptyPlace, serve } from "./testing/places";

async function deletedCommunity(kind?) {
  const place = await emptyPlace(kind);
  const server = await serve(place);
  const seeded = await seedClub(server);
  const { admin, community } = seeded;
  const params = { id: community.id };
  await seedCrowd(server, community.id, 450);
  await seedMember(server, community.id, null, { name: "Secret Rider" });
  const posterUrl = await uploadPicture(server, admin);
  await admin.call(createAnnouncement, {
    params,
    body: { kind: "announcement", title: "Secret ride", body: "", posterUrl },
  });
  await admin.call(deleteCommunity, {
    params,
    query: { confirm: community.name },
  });
  const garasi = (...args) => runCommand(args, place);
  return { ...seeded, place, server, params, posterUrl, garasi };
}

async function later(server, ms) {
  server.setTime(server.context.now() + ms);
  await server.runJobs();
  await server.runJobs();
}

const databaseFiles = (dataDir) =>
  readdirSync(dataDir)
    .filter((name) => name.startsWith("garasi.db"))
    .map((name) => readFileSync(path.join(dataDir, name), "latin1"))
    .join();

describe("a deleted community that others had joined", () => {
  test("is hidden, and comes back whole within 14 days", async () => {
    const { server, member, card, online, params, posterUrl, garasi } =
      await deletedCommunity();
    expect((await member.call(listMyCommunities)).items).toEqual([]);
    expect(await canSeePicture(server, member, posterUrl)).toBe(false);
    expect((await online(card.show())).kind).not.toBe("valid");
    expect(await garasi("usage")).toMatch(
      new RegExp(`restored:\n  ${params.id}`),
    );

    await server.runJobs();
    await garasi("restore-community", params.id);
    expect(
      (await member.call(listAnnouncements, { params })).items,
    ).toHaveLength(1);
    expect(await canSeePicture(server, member, posterUrl)).toBe(true);
    expect((await online((await member.takeCard()).show())).kind).toBe("valid");
    await expect(garasi("restore-community", params.id)).rejects.toThrow(
      "not deleted",
    );
    await expect(garasi("erase-community", params.id)).rejects.toThrow(
      "is in use",
    );
  });

  test("gets a new admin if the one who deleted it has gone", async () => {
    const { admin, member, params, garasi } = await deletedCommunity();
    await admin.call(deleteMe);
    expect(await garasi("restore-community", params.id)).toContain(
      "has no admin",
    );
    await garasi("make-admin", params.id, member.user.email.toUpperCase());
    expect((await member.call(getCommunity, { params })).membership?.role).toBe(
      "admin",
    );
  });

  test("is erased after 14 days", async () => {
    const { server, params, garasi } = await deletedCommunity();
    await later(server, 14 * DAY_MS - HOUR_MS);
    expect(await garasi("usage")).toContain(params.id);
    await later(server, 2 * HOUR_MS);
    await expect(garasi("restore-community", params.id)).rejects.toThrow(
      "There is no community",
    );
    expect(
      await server.context.db.selectFrom("memberships").select("id").execute(),
    ).toEqual([]);
  });
});

test("the operator sees who takes the space, and removes them with the community that only they had", async () => {
  const place = await emptyPlace();
  const server = await serve(place);
  const [ana, stranger] = [
    await server.signIn(),
    await server.signIn("stranger@example.com"),
  ];
  await uploadPicture(server, stranger);
  const { id } = await seedCommunity(server, stranger);
  expect(await runCommand(["usage"], place)).toMatch(
    /Largest accounts:\n {2}stranger@example.com/,
  );

  expect(
    await runCommand(["remove-account", "stranger@example.com"], place),
  ).toContain(`restore-community ${id}`);
  expect((await stranger.send(getMe)).statusCode).toBe(401);
  expect((await ana.send(getCommunity, { params: { id } })).statusCode).toBe(
    404,
  );
  await runCommand(["erase-community", id], place);
  expect(await runCommand(["usage"], place)).not.toMatch(
    new RegExp(`stranger|${id}`),
  );
  await expect(
    runCommand(["remove-account", "stranger@example.com"], place),
  ).rejects.toThrow("no account");
});

describe("SQLite's files", () => {
  test("keep nothing of a deleted account or community", async () => {
    const { place, server } = await deletedCommunity("SQLite");
    const leaving = [];
    for (let index = 0; index < 120; index++) {
      const kind = index % 3 ? "staying" : "secret";
      const person = await server.signIn(
        `${(index * 7919) % 997}.${kind}@example.com`,
        kind,
      );
      await syncTrip(person, { notes: `To my ${kind} home` });
      if (kind === "secret") leaving.push(person);
    }
    for (const person of leaving) await person.call(deleteMe);
    await later(server, 15 * DAY_MS);

    const files = databaseFiles(place.DATA_DIR);
    expect(files.includes("To my staying home")).toBe(true);
    expect(files.match(/secret(@| home| ride)/gi)).toBeNull();
  });

  test("lose what release 0.1.0 deleted and left in them", async () => {
    const { dataDir } = unpackReleased();
    const old = new Sqlite(sqliteFile(dataDir));
    old
      .prepare("insert into secrets values ('gone', ?)")
      .run("secret home ".repeat(100_000));
    old.exec("delete from secrets where name = 'gone'").close();
    expect(databaseFiles(dataDir).includes("secret home")).toBe(true);

    await later(await serve({ DATA_DIR: dataDir }), 0);
    expect(databaseFiles(dataDir).includes("secret home")).toBe(false);
  });
});

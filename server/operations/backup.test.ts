import { existsSync, readdirSync, rmSync, statSync } from "node:fs";
import path from "node:path";
import { describe, expect, test } from "vitest";
import { getMe } from "@/core/accounts/routes";
import { checkCard, getCardKeys } from "@/core/cards/routes";
import { listMissingMedia } from "@/core/media/routes";
import { pullChanges, pushChanges } from "@/core/sync/routes";
import { anExpense, aVehicle } from "@/core/sync/testing/samples";
import { seedClub } from "../cards/testing/holder";
import { canSeePicture, uploadPicture } from "../media/testing/pictures";
import { postgresUrl } from "../testing/database";
import { scratchFolder } from "../testing/folders";
import { emptyPlace, serve } from "./testing/places";
import { runCommand } from "../cli";

const stamped = (entity, row) => ({
  entity,
  row: { ...row, updatedAt: new Date().toISOString() },
});

/** A club with a card, and a garage with a photo and more rows than one page of a copy. */
async function fill(server) {
  const club = await seedClub(server);
  const photo = await uploadPicture(server, club.member);
  const vehicle = aVehicle({ photoUrls: [photo] });
  const expenses = Array.from({ length: 450 }, () =>
    stamped("expense", anExpense(vehicle.id)),
  );
  await club.member.call(pushChanges, {
    body: { changes: [stamped("vehicle", vehicle), ...expenses] },
  });
  const { changes, cursor } = await club.member.call(pullChanges);
  expect(changes).toHaveLength(451);

  /** Checks that another server has it all, and answers whether devices are told to upload again. */
  async function expectOn(other) {
    const member = other.client(club.member.accessToken);
    expect((await member.call(pullChanges)).changes).toEqual(changes);
    expect(await canSeePicture(other, member, photo)).toBe(true);
    expect(
      await other.anonymous.call(checkCard, {
        body: { code: club.card.show() },
      }),
    ).toEqual(expect.objectContaining({ kind: "valid" }));
    return (await member.call(pullChanges, { query: { since: cursor } })).reset;
  }
  return { ...club, photo, expectOn };
}

const kinds = postgresUrl ? ["SQLite", "PostgreSQL"] : ["SQLite"];

describe.each(kinds)("a backup of a running server on %s", (from) => {
  test.each(kinds)(
    "restores onto %s with its records, pictures and keys",
    async (to) => {
      const [old, fresh] = [await emptyPlace(from), await emptyPlace(to)];
      const server = await serve(old);
      const data = await fill(server);
      const folder = scratchFolder();

      let busy = true;
      const writing = (async () => {
        while (busy) await uploadPicture(server, data.admin);
      })();
      await runCommand(["backup", folder], old).finally(() => (busy = false));
      await writing;
      const latecomer = await server.signIn();
      expect(statSync(path.join(folder, "backup.db")).mode & 0o077).toBe(0);

      // A server that was only tried out there has made keys of its own.
      const trial = await serve(fresh);
      await expect(runCommand(["restore", folder], fresh)).rejects.toThrow(
        "Stop it first",
      );
      await trial.close();
      await runCommand(["restore", folder], fresh);

      const restored = await serve(fresh);
      expect(await data.expectOn(restored)).toBe(true);
      await expect(
        restored.client(latecomer.accessToken).call(getMe),
      ).rejects.toMatchObject({ status: 401 });
      await restored.close();
      await expect(runCommand(["restore", folder], fresh)).rejects.toThrow(
        "has accounts in it",
      );
    },
  );
});

test("a picture that the backup lacks is asked of its owner's device", async () => {
  const [old, fresh] = [await emptyPlace("SQLite"), await emptyPlace("SQLite")];
  const { member, photo } = await fill(await serve(old));
  const folder = scratchFolder();
  await runCommand(["backup", folder], old);
  rmSync(path.join(folder, "media"), { recursive: true });

  expect(await runCommand(["restore", folder], fresh)).toContain(
    "Not found: 1",
  );
  expect(readdirSync(folder)).toEqual(["backup.db"]);
  const restored = await serve(fresh);
  expect(
    (await restored.client(member.accessToken).call(listMissingMedia)).items,
  ).toEqual([photo]);
});

test("a backup that finds none of its pictures fails, and leaves nothing", async () => {
  const place = await emptyPlace("SQLite");
  await fill(await serve(place));
  rmSync(path.join(place.DATA_DIR, "media"), { recursive: true });
  const folder = scratchFolder();
  await expect(runCommand(["backup", folder], place)).rejects.toThrow(
    "none of the 1 pictures",
  );
  expect(readdirSync(folder)).toEqual([]);
});

test("commands refuse the wrong place and leave it as it was", async () => {
  const place = await emptyPlace("SQLite");
  const folder = scratchFolder();
  await expect(runCommand(["backup", folder], place)).rejects.toThrow(
    "no Garasi data",
  );
  await expect(runCommand(["rotate-card-key"], place)).rejects.toThrow(
    "no Garasi data",
  );
  await expect(runCommand(["restore", folder], place)).rejects.toThrow(
    "not hold a finished backup",
  );
  await expect(runCommand(["move-to-postgres"], place)).rejects.toThrow(
    "Set DATABASE_URL",
  );
  expect(existsSync(place.DATA_DIR)).toBe(false);

  await serve(place);
  await runCommand(["backup", folder], place);
  await expect(runCommand(["backup", folder], place)).rejects.toThrow(
    "is not empty",
  );
});

test("rotating the card key reaches a running server, and issued cards stay valid", async () => {
  const place = await emptyPlace(kinds.at(-1));
  const server = await serve(place);
  const data = await fill(server);
  const before = await server.anonymous.call(getCardKeys);
  await runCommand(["rotate-card-key"], place);
  expect((await server.anonymous.call(getCardKeys)).keys).toHaveLength(
    before.keys.length + 1,
  );
  await data.expectOn(server);
});

test.runIf(postgresUrl)(
  "moving to PostgreSQL keeps everything, and devices notice nothing",
  async () => {
    const moved = await emptyPlace("PostgreSQL");
    const server = await serve({ DATA_DIR: moved.DATA_DIR });
    const data = await fill(server);
    await expect(runCommand(["move-to-postgres"], moved)).rejects.toThrow(
      "Stop it first",
    );
    await server.close();
    await runCommand(["move-to-postgres"], moved);
    expect(await data.expectOn(await serve(moved))).toBe(false);
    await expect(serve({ DATA_DIR: moved.DATA_DIR })).rejects.toThrow(
      "moved to PostgreSQL",
    );
  },
);

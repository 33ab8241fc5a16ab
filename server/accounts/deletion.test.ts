import { readdirSync } from "node:fs";
import path from "node:path";
import { sql } from "kysely";
import { beforeEach, expect, test, vi } from "vitest";
import { verifyPasskey } from "@/core/accounts/passkeys";
import {
  deleteMe,
  getMe,
  refreshSession,
  updateMe,
} from "@/core/accounts/routes";
import { markRead } from "@/core/announcements/routes";
import { membershipAction } from "@/core/communities/actionRoutes";
import { deleteCommunity, listSoleAdminships } from "@/core/communities/routes";
import { DAY_MS, HOUR_MS } from "@/core/dates";
import { seedClub } from "../announcements/testing/club";
import { lockCommunity } from "../communities/access";
import { seedCommunity, seedMember } from "../communities/testing/fixtures";
import { canSeePicture, uploadPicture } from "../media/testing/pictures";
import {
  createServerWithRoutes,
  loadFeatures,
  stage,
  titleOf,
} from "../testing/callers/table";
import { signInCast } from "../testing/callers/world";
import { postgresUrl } from "../testing/database";
import { crossTransaction } from "../testing/locks";
import type { TestServer } from "../testing/server";
import { createAuthenticator } from "./testing/authenticator";

// Sign-in codes go to the terminal.
vi.spyOn(console, "log").mockImplementation(() => {});
let server: TestServer;
beforeEach(async () => {
  ({ server } = await createServerWithRoutes());
  return () => server.close();
});

test("closing ends every way in at once, and frees the address for an empty account", async () => {
  const phone = await server.signIn("ana@example.com");
  const laptop = await server.signIn("ana@example.com");
  const other = await server.signIn();
  const authenticator = createAuthenticator(server);
  await authenticator.addTo(phone);
  const avatarUrl = await uploadPicture(server, phone);
  await phone.call(updateMe, { body: { avatarUrl } });
  expect(await canSeePicture(server, other, avatarUrl)).toBe(true);

  await phone.call(deleteMe);

  expect((await laptop.send(getMe)).statusCode).toBe(401);
  const { refreshToken } = laptop;
  expect(
    (
      await server.anonymous.send(refreshSession, { body: { refreshToken } })
    ).json().code,
  ).toBe("accountDeleted");
  expect(
    (
      await server.anonymous.send(verifyPasskey, {
        body: await authenticator.get(),
      })
    ).json().code,
  ).toBe("passkeyUnknown");
  expect(server.published).toContainEqual({
    endedSessions: [expect.any(String), expect.any(String)],
  });
  expect(await canSeePicture(server, other, avatarUrl)).toBe(false);

  const again = await server.signIn("ana@example.com");
  expect(again.user.id).not.toBe(phone.user.id);
  expect(again.user.avatarUrl).toBeNull();
});

test("a device that comes back after the account was erased learns that it was deleted", async () => {
  const phone = await server.signIn("ana@example.com");
  const { refreshToken } = await server.signIn("ana@example.com");
  const refresh = () =>
    server.anonymous.call(refreshSession, { body: { refreshToken } });
  await phone.call(deleteMe);

  server.setTime(Date.now() + 300 * DAY_MS);
  await server.runJobs();
  expect(await findTraces([phone.user.id])).toEqual([]);
  await expect(refresh()).rejects.toMatchObject({ code: "accountDeleted" });

  server.setTime(Date.now() + 400 * DAY_MS);
  await server.runJobs();
  await expect(refresh()).rejects.toMatchObject({ code: "unauthorized" });
});

test("a sole admin is refused, with nothing changed or announced, until they name a successor", async () => {
  const [ana, budi] = [await server.signIn(), await server.signIn()];
  const community = await seedCommunity(server, ana);
  const successor = await seedMember(server, community.id, budi);

  await expect(ana.call(deleteMe)).rejects.toMatchObject({ code: "lastAdmin" });
  expect(await ana.call(getMe)).toEqual(ana.user);
  expect(server.published).toEqual([]);

  await ana.call(membershipAction("promote"), {
    params: { id: successor.id },
    body: {},
  });
  await ana.call(deleteMe);
  expect((await budi.call(listSoleAdminships)).items).toMatchObject([
    { id: community.id },
  ]);
});

test.skipIf(!postgresUrl).each(["announcements", "communities"] as const)(
  "closing goes through while an admin deletes %s that the person has read",
  async (table) => {
    const club = await seedClub(server);
    const { id } = await club.post();
    await club.member.call(markRead, { ...club, body: { ids: [id] } });
    const status = await crossTransaction(
      server.context.db,
      (trx) => lockCommunity(trx, club.id),
      () => club.member.send(deleteMe),
      (trx) => trx.deleteFrom(table).execute(),
    );
    expect(status).toBe(204);
  },
);

/** Every `table.column` in which one of these stands. */
async function findTraces(words: string[]) {
  const { db } = server.context;
  const pattern = new RegExp(`\\b(${words.join("|")})`, "i");
  const found = new Set();
  for (const { name } of await db.introspection.getTables()) {
    const { rows } =
      await sql<object>`select * from ${sql.table(name)}`.execute(db);
    for (const [column, value] of rows.flatMap(Object.entries)) {
      if (pattern.test(String(value))) found.add(`${name}.${column}`);
    }
  }
  return [...found];
}

const storedFiles = () =>
  readdirSync(server.context.config.dataDir, {
    recursive: true,
    encoding: "utf8",
  })
    .filter((name) => name.endsWith(".jpg"))
    .map((name) => path.basename(name).split(".")[0]);

// The caller table has a row for every route, so what a new feature stores is looked for too.
test("after using every route, people who delete their accounts leave nothing in any table or file", async () => {
  const { db } = server.context;
  const people = await signInCast(server);
  const leavers = ["member", "admin", "subject"] as const;
  for (const role of leavers) {
    people[role].user = await people[role].call(updateMe, {
      body: { displayName: `Leaver ${role}` },
    });
  }
  const ids = leavers.map((role) => people[role].user.id);

  for (const row of (await loadFeatures()).flatMap(({ rows }) => rows)) {
    for (const caller of row.allowed.filter(
      (kind) => kind === "member" || kind === "admin",
    )) {
      const { send } = await stage(server, people, row, caller);
      expect((await send()).statusCode, titleOf(row)).toBeLessThan(300);
    }
  }
  expect(await findTraces(ids)).toEqual(
    expect.arrayContaining(["users.id", "memberships.userId", "media.ownerId"]),
  );
  // What an admin added to a community's own pages is the community's.
  const communal = db
    .selectFrom("mediaHolders")
    .select("mediaId")
    .where("communal", "=", 1);
  const pictures = await db
    .selectFrom("media")
    .select("file")
    .where("ownerId", "in", ids)
    .where("file", "is not", null)
    .where("id", "not in", communal)
    .execute();
  const remainingFiles = () =>
    pictures.filter(({ file }) => storedFiles().includes(file!));
  expect(remainingFiles()).not.toEqual([]);

  for (const role of leavers) {
    const person = people[role];
    for (const { id, name } of (await person.call(listSoleAdminships)).items) {
      await person.call(deleteCommunity, {
        params: { id },
        query: { confirm: name },
      });
    }
    await person.call(deleteMe);
  }
  for (let run = 0; run < 2; run++) {
    server.setTime(server.context.now() + HOUR_MS);
    await server.runJobs();
  }

  // An imported entry that they never claimed is a line of the club's own list.
  await db
    .updateTable("memberships")
    .set({ email: null })
    .where("userId", "is", null)
    .execute();
  const addresses = leavers.map((role) => people[role].user.email);
  expect(await findTraces([...ids, ...addresses, "leaver"])).toEqual([]);
  expect(remainingFiles()).toEqual([]);
  expect(await findTraces([people.founder.user.id])).toContain(
    "memberships.userId",
  );
});

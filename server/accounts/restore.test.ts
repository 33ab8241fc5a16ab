import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { refreshSession, verifyCode } from "@/core/accounts/routes";
import { DAY_MS, HOUR_MS } from "@/core/dates";
import { createTestServer } from "../testing/server";
import { createCodes } from "./codes";
import { createAccountIds } from "./ids";
import { prepareRestoredAccounts } from "./restore";

const server = await createTestServer();
const { db, now } = server.context;
afterAll(() => server.close());

const refresh = ({ refreshToken }) =>
  server.anonymous.call(refreshSession, { body: { refreshToken } });

test("after a restore, only a token that is newer than the backup is taken, and reuse is noticed again", async () => {
  const retired = await server.signIn();
  const backedUp = await refresh(await refresh(retired));
  const backup = await db
    .selectFrom("sessions")
    .selectAll()
    .executeTakeFirstOrThrow();
  server.setTime(now() + HOUR_MS);
  const newer = await refresh(await refresh(backedUp));
  await db.updateTable("sessions").set(backup).execute();
  await prepareRestoredAccounts(db, now());

  const redated = retired.refreshToken
    .split(".")
    .with(2, now().toString(36))
    .join(".");
  for (const refreshToken of [retired.refreshToken, redated])
    await expect(refresh({ refreshToken })).rejects.toMatchObject({
      code: "unauthorized",
    });
  expect((await refresh(newer)).user).toEqual(retired.user);
  await expect(refresh(retired)).rejects.toMatchObject({
    code: "deviceSignedOut",
  });
});

test("only an account that the backup lacked gets its id back, and only its own", async () => {
  const kept = await server.signIn();
  const backedUpAt = now();
  server.setTime(backedUpAt + DAY_MS);
  await prepareRestoredAccounts(db, now());
  const codes = await createCodes(server.context);
  const ids = await createAccountIds(db);
  async function getsBack(createdAt: number, wanted?: string) {
    const email = `${randomUUID()}@example.com`;
    const id = wanted ?? ids.make(email);
    const code = await codes.issue({ email, network: "" });
    const formerAccount = { id, createdAt: new Date(createdAt).toISOString() };
    const { user } = await server.anonymous.call(verifyCode, {
      body: { email, code, formerAccount },
    });
    return user.id === id;
  }

  expect(await getsBack(backedUpAt + HOUR_MS)).toBe(true);
  expect(await getsBack(backedUpAt + HOUR_MS, kept.user.id)).toBe(false);
  expect(
    await getsBack(backedUpAt + HOUR_MS, ids.make("other@example.com")),
  ).toBe(false);
  expect(await getsBack(backedUpAt - HOUR_MS)).toBe(false);
  expect(await getsBack(now() + HOUR_MS)).toBe(false);
});

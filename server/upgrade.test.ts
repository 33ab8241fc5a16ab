import { expect, test } from "vitest";
import { refreshSession } from "@/core/accounts/routes";
import { checkCard } from "@/core/cards/routes";
import { runCommand } from "./cli";
import { scratchFolder } from "./testing/folders";
import { startOnReleasedData, unpackReleased } from "./testing/released";
import { createTestServer, type TestServer } from "./testing/server";

async function expectEverything(server: TestServer, facts) {
  const headers = {};
  for (const [who, { refreshToken }] of Object.entries(facts.people)) {
    const { accessToken } = await server.anonymous.call(refreshSession, {
      body: { refreshToken },
    });
    headers[who] = server.client(accessToken).headers;
  }

  let pictures = 0;
  for (const { who, url, body } of facts.answers) {
    const get = (url: string) =>
      server.app.inject({ url, headers: headers[who] });
    // A restore starts a new cursor, and a Story's route now hides more.
    const { cursor, serverTime, route, ...kept } = body;
    expect((await get(url)).json(), url).toMatchObject(kept);
    for (const [picture] of JSON.stringify(body).matchAll(/\/media\/[\w-]+/g)) {
      expect((await get(picture)).statusCode, picture).toBe(200);
      pictures++;
    }
  }
  expect(pictures).toBeGreaterThan(12);

  expect(
    await server.anonymous.call(checkCard, { body: { code: facts.card.code } }),
  ).toMatchObject({ kind: "valid" });
}

test("data, sessions and a card of release 0.1.0 open whole", async () => {
  const { server, facts } = await startOnReleasedData();
  await expectEverything(server, facts);
});

test("a backup of release 0.1.0 restores whole", async () => {
  const { backupDir, facts } = unpackReleased();
  const env = { DATA_DIR: scratchFolder() };
  await runCommand(["restore", backupDir], env);
  const server = await createTestServer(env);
  server.setTime(facts.writtenAt);
  await expectEverything(server, facts).finally(server.close);
});

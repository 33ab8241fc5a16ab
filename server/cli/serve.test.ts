import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { request } from "node:http";
import { createServer, type AddressInfo } from "node:net";
import path from "node:path";
import { json } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { discoverCommunities } from "@/core/communities/routes";
import { scratchFolder } from "../testing/folders";
import { buildProgram, freePort, spawnServer } from "../testing/process";
import { runCommand } from ".";

test("logs lines of JSON without tokens or queries, and finishes a request under way when told to stop", async () => {
  const server = await spawnServer({
    DATA_DIR: scratchFolder(),
    LOG_LEVEL: "debug",
  });
  onTestFinished(() => void server.kill("SIGKILL"));
  const ana = await server.signIn();

  const logged = server.nextLine('"route":"/communities"');
  await ana.call(discoverCommunities, { query: { q: "private-words" } });
  expect(JSON.parse(await logged)).toMatchObject({
    statusCode: 200,
    ip: "127.0.0.1",
  });
  expect(await logged).not.toMatch(
    new RegExp(`private-words|${ana.accessToken}`),
  );

  const headers = {
    ...ana.headers,
    "content-type": "application/json",
    expect: "100-continue",
  };
  const slow = request(`${server.origin}/me`, { method: "PATCH", headers });
  slow.flushHeaders();
  await once(slow, "continue");
  const stopping = server.nextLine("stopping");
  const exited = server.kill("SIGTERM");
  await stopping;
  slow.end(JSON.stringify({ displayName: "Ana Sari" }));
  const [response] = await once(slow, "response");
  expect(await json(response)).toMatchObject({ displayName: "Ana Sari" });
  expect(await exited).toBe(0);
});

test("ends on a bad setting with its name and no stack", async () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    [await buildProgram()],
    {
      env: { PORT: "eighty" },
      encoding: "utf8",
    },
  );
  expect([status, stderr]).toEqual([
    1,
    "Check these settings:\n  PORT must be a whole number from 0 to 65535\n",
  ]);
});

test("names the setting behind a taken port, a file in the folder's place and an absent database", async () => {
  const other = createServer().listen(0, "127.0.0.1");
  await once(other, "listening");
  onTestFinished(() => void other.close());
  const PORT = String((other.address() as AddressInfo).port);
  const DATA_DIR = scratchFolder();
  const serve = (env) =>
    runCommand([], { DATA_DIR, PORT, LOG_LEVEL: "silent", ...env });

  await expect(serve({})).rejects.toThrow(/\(HOST, PORT\).*already in use/);
  await expect(
    serve({ DATA_DIR: path.join(DATA_DIR, "garasi.db") }),
  ).rejects.toThrow("(DATA_DIR)");
  await expect(
    serve({ DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/x` }),
  ).rejects.toThrow(/\(DATABASE_URL\).*ECONNREFUSED/);
});

test("takes settings from a file, below those of the environment", async () => {
  const file = path.join(scratchFolder(), "garasi.env");
  writeFileSync(
    file,
    '# The club\'s server\r\nPORT="eighty"\r\nLOG_LEVEL=loud\r\n',
  );
  await expect(
    runCommand(["--settings", file], { LOG_LEVEL: "warn" }),
  ).rejects.toThrow(/PORT must[^\n]*$/);
});

test("explains its commands", async () => {
  expect(await runCommand(["--help"], {})).toContain("backup FOLDER");
  await expect(runCommand(["bakup"], {})).rejects.toThrow('no command "bakup"');
  await expect(runCommand(["backup"], {})).rejects.toThrow(
    "Usage: garasi backup FOLDER",
  );
  await expect(runCommand(["--fast"], {})).rejects.toThrow("--fast");
});

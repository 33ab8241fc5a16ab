import { execFile, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { AwsClient } from "aws4fetch";
import { vi } from "vitest";
import { postgresUrl } from "./database";
import { freePort } from "./process";

const isInstalled = (program: string, ...args: string[]) =>
  spawnSync(program, args).status === 0;

/** Tests that start services of their own belong to the run on PostgreSQL. */
export const canRunPostgres =
  !!postgresUrl && isInstalled("pg_ctl", "--version");
export const canRunS3 = !!postgresUrl && isInstalled("weed", "version");

/** A PostgreSQL server that a test may crash. */
export async function startPostgres() {
  const folder = mkdtempSync(path.join(tmpdir(), "garasi-postgres-"));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const asRoot = process.getuid?.() === 0;
  if (asRoot) chmodSync(folder, 0o1777);
  function control(...args: string[]) {
    const command = ["pg_ctl", "-D", "data", "-s", ...args];
    const [program, ...rest] = asRoot
      ? ["runuser", "-u", "postgres", "--", ...command]
      : command;
    return promisify(execFile)(program!, rest, { cwd: folder });
  }
  const start = () =>
    control("start", "-l", "log", "-o", `-p ${port} -h 127.0.0.1 -k ${folder}`);
  const crash = () => control("stop", "-m", "immediate");

  await control(
    "init",
    "-o",
    "-A trust -U postgres -E UTF8 --no-locale --no-sync",
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async stop() {
      await crash().catch(() => {});
      rmSync(folder, { recursive: true });
    },
  };
}

/** SeaweedFS on loopback, with one bucket. `settings` points a server at it. */
export async function startS3() {
  const folder = mkdtempSync(path.join(tmpdir(), "garasi-s3-"));
  const keys = { accessKey: "test-key", secretKey: "test-secret" };
  const identities = [
    { name: "test", credentials: [keys], actions: ["Admin", "Read", "Write"] },
  ];
  writeFileSync(path.join(folder, "s3.json"), JSON.stringify({ identities }));

  const names = ["master", "volume", "filer", "s3"].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await Promise.all(names.map(freePort));
  const weed = spawn(
    "weed",
    [
      ...[
        `-logdir=${folder}`,
        "server",
        "-dir=.",
        "-s3",
        "-s3.config=s3.json",
        "-s3.port.iceberg=0",
      ],
      ...["-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-master.telemetry=false"],
      ...[
        "-master.peers=none",
        "-master.volumeSizeLimitMB=64",
        "-volume.max=30",
        "-volume.minFreeSpace=0",
      ],
      ...["-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock"],
      ...names.map((name, index) => `-${name}=${ports[index]}`),
    ],
    { cwd: folder, stdio: "ignore" },
  );
  const exited = once(weed, "exit");
  async function stop() {
    weed.kill("SIGKILL");
    await exited;
    rmSync(folder, { recursive: true });
    for (const [index, name] of names.entries()) {
      rmSync(`/tmp/seaweedfs-${name.split(".")[0]}-grpc-${ports[index]}.sock`, {
        force: true,
      });
    }
  }

  const settings = {
    S3_ENDPOINT: `http://127.0.0.1:${ports[names.indexOf("s3.port")]}`,
    S3_BUCKET: "garasi",
    S3_ACCESS_KEY_ID: keys.accessKey,
    S3_SECRET_ACCESS_KEY: keys.secretKey,
  };
  const client = new AwsClient({
    accessKeyId: keys.accessKey,
    secretAccessKey: keys.secretKey,
    service: "s3",
    region: "us-east-1",
    retries: 0,
  });
  const put = (name: string, body?: string) =>
    client.fetch(`${settings.S3_ENDPOINT}/${name}`, { method: "PUT", body });
  try {
    await vi.waitFor(
      async () => {
        await put("garasi");
        const response = await put("garasi/ready", "yes");
        if (!response.ok) throw new Error(await response.text());
      },
      { timeout: 50_000, interval: 250 },
    );
  } catch (error) {
    await stop();
    throw error;
  }
  return { settings, stop };
}

import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { requestCode, updateMe, verifyCode } from "@/core/accounts/routes";
import { Problem } from "@/core/problems";
import {
  routeUrl,
  type Route,
  type RouteAnswer,
  type RouteInput,
} from "@/core/route";

export type RunningServer = Awaited<ReturnType<typeof runServer>>;
export type Account = Awaited<ReturnType<RunningServer["signIn"]>>;

export const freshEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** The built server as a process of its own, on a new data folder. */
export async function runServer(env: Record<string, string> = {}) {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const dataDir = mkdtempSync(path.join(tmpdir(), "garasi-"));
  const child = spawn(process.execPath, ["dist/server/main.mjs"], {
    env: {
      PORT: String(port),
      DATA_DIR: dataDir,
      WEB_DIR: "dist/web",
      RATE_LIMIT: "100000000",
      LOG_LEVEL: "error",
      ...env,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const lines = createInterface({ input: child.stdout });
  lines.on("line", (line) => line.startsWith("{") && console.error(line));

  const nextLine = (part: string) =>
    new Promise<string>((resolve) => {
      lines.on("line", function check(line) {
        if (!line.includes(part)) return;
        lines.off("line", check);
        resolve(line);
      });
    });
  const exited = once(child, "exit");
  if (
    Array.isArray(await Promise.race([nextLine("Garasi is running"), exited]))
  ) {
    throw new Error("The server did not start");
  }

  /** The next sign-in code that the server prints for this address. Ask before it is sent. */
  const nextCode = async (email: string) =>
    (await nextLine(`Sign-in code for ${email}:`)).slice(-6);

  function client(accessToken?: string) {
    const headers: Record<string, string> = accessToken
      ? { authorization: `Bearer ${accessToken}` }
      : {};
    async function call<R extends Route>(
      route: R,
      input?: RouteInput<R>,
    ): Promise<RouteAnswer<R>> {
      const parts: { params?: unknown; body?: unknown } = input ?? {};
      const response = await fetch(
        `http://127.0.0.1:${port}${routeUrl(route, parts)}`,
        {
          method: route.method,
          headers: parts.body
            ? { ...headers, "content-type": "application/json" }
            : headers,
          body: parts.body ? JSON.stringify(parts.body) : undefined,
        },
      );
      const body = response.status === 204 ? undefined : await response.json();
      if (!response.ok) throw new Problem(body.code, body.params);
      return body;
    }
    return { headers, call };
  }

  /** Signs in over HTTP, as a new device. The same address again is the same person. */
  async function signIn({ email = freshEmail(), name = "Ana" } = {}) {
    const code = nextCode(email);
    await client().call(requestCode, { body: { email } });
    const tokens = await client().call(verifyCode, {
      body: { email, code: await code },
    });
    const { headers, call } = client(tokens.accessToken);
    const user = tokens.user.displayName
      ? tokens.user
      : await call(updateMe, { body: { displayName: name } });
    return { ...tokens, user, email, headers, call };
  }

  async function stop() {
    child.kill();
    await exited;
    rmSync(dataDir, { recursive: true });
  }

  return { url, port, dataDir, pid: child.pid!, nextCode, signIn, stop };
}

import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rename } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { createInterface } from "node:readline";
import { requestCode, updateMe, verifyCode } from "@/core/accounts/routes";
import { Problem } from "@/core/problems";
import {
  routeUrl,
  type Route,
  type RouteAnswer,
  type RouteInput,
} from "@/core/route";

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

async function bundle(entry: string, name: string) {
  const { build } = await import("esbuild");
  const program = `dist/testing/${name}.mjs`;
  // Test files build it side by side, so each moves a whole file into place.
  const outfile = `${program}.${randomUUID()}`;
  await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    format: "esm",
    platform: "node",
    packages: "external",
  });
  await rename(outfile, program);
  return program;
}

let bundled: Promise<string> | undefined;

/** The program as its source now stands, without the web app. */
export const buildProgram = () =>
  (bundled ??= bundle("server/work/worker.ts", "worker").then(() =>
    bundle("server/main.ts", "main"),
  ));

export const freshEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** The server as a process of its own, with these settings and no others. */
export async function spawnServer(
  env: Record<string, string>,
  program?: string,
) {
  const child = spawn(process.execPath, [program ?? (await buildProgram())], {
    env: { PORT: "0", RATE_LIMIT: "100000000", LOG_LEVEL: "error", ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const lines = createInterface({ input: child.stdout }).setMaxListeners(0);
  const nextLine = (part: string) =>
    new Promise<string>((resolve) => {
      lines.on("line", function check(line) {
        if (!line.includes(part)) return;
        lines.off("line", check);
        resolve(line);
      });
    });
  const exited = once(child, "exit");
  const greeting = await Promise.race([nextLine("Garasi is running"), exited]);
  if (typeof greeting !== "string") throw new Error("The server did not start");
  const url = greeting.split(" ").at(-1)!;
  const port = Number(env.PORT) || Number(new URL(url).port);
  const origin = `http://127.0.0.1:${port}`;

  /** The next sign-in code that the server prints for this address. Ask before it is sent. */
  const nextCode = async (email: string) =>
    (await nextLine(`Sign-in code for ${email}:`)).slice(-6);

  function client(accessToken?: string) {
    const headers: Record<string, string> = accessToken
      ? { authorization: `Bearer ${accessToken}` }
      : {};
    /** A `FormData` body is sent as multipart. */
    async function call<R extends Route>(
      route: R,
      input?: RouteInput<R> | { body: FormData },
    ): Promise<RouteAnswer<R>> {
      const parts: { params?: unknown; body?: unknown } = input ?? {};
      const json = parts.body && !(parts.body instanceof FormData);
      const response = await fetch(origin + routeUrl(route, parts), {
        method: route.method,
        headers: json
          ? { ...headers, "content-type": "application/json" }
          : headers,
        body: json ? JSON.stringify(parts.body) : (parts.body as FormData),
      });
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

  /** Answers with the exit code. */
  async function kill(
    signal: NodeJS.Signals = "SIGTERM",
  ): Promise<number | null> {
    child.kill(signal);
    return (await exited)[0];
  }

  return {
    url,
    origin,
    port,
    pid: child.pid!,
    lines,
    nextLine,
    nextCode,
    client,
    signIn,
    kill,
  };
}

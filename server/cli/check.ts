import { once } from "node:events";
import { stat } from "node:fs/promises";
import WebSocket from "ws";
import { HOUR_MS } from "@/core/dates";
import { MAX_PICTURE_BYTES } from "@/core/media/limits";
import { uploadMedia } from "@/core/media/routes";
import { getHealth } from "@/core/operations/routes";
import { SOCKET_PATH } from "@/core/realtime/protocol";
import type { Config } from "../config";
import { withExistingData } from "../database/existing";
import { sendTestMail } from "../mail/status";
import { openStore } from "../media/stores";
import { backupFileIn } from "../operations/backup";
import { diskState, freeBytes, keepsNoLocalData } from "../operations/disk";
import { lastNightlyBackup } from "../operations/nightlyBackup";
import { explained, OperatorError } from "../operatorError";
import { megabytes } from "./text";

const WAIT_MS = 10_000;
const BACKUP_OVERDUE_MS = 26 * HOUR_MS;

/** Answers with what it found, or throws what to mend. */
type Check = (config: Config) => Promise<string>;

const data: Check = (config) =>
  withExistingData(config, async () => {
    await openStore(config);
    return "The database and the store of pictures answer.";
  });

const publicAddress: Check = async ({ publicUrl, host, port }) => {
  const response = await explained(
    `${publicUrl} cannot be reached. Check PUBLIC_URL, its DNS record, the certificate, and that the proxy and the server run`,
    () =>
      fetch(publicUrl + getHealth.path, {
        signal: AbortSignal.timeout(WAIT_MS),
      }),
  );
  const body: unknown = await response.json().catch(() => null);
  if (!getHealth.response.safeParse(body).success)
    throw new OperatorError(
      `${publicUrl} answers ${response.status}, but not as Garasi. Start the server, and point the proxy at ${host}:${port}.`,
    );
  const { protocol, hostname } = new URL(publicUrl);
  if (protocol === "http:" && !["localhost", "127.0.0.1"].includes(hostname))
    throw new OperatorError(
      `${publicUrl} is plain http, where cards do not work offline. Serve https, and set PUBLIC_URL to it.`,
    );
  return `${publicUrl} answers.`;
};

const sockets: Check = async ({ publicUrl }) => {
  const socket = new WebSocket(publicUrl + SOCKET_PATH, {
    handshakeTimeout: WAIT_MS,
  });
  await explained(
    "No socket opens. The proxy must pass on the Upgrade and Connection headers",
    () => once(socket, "open"),
  );
  socket.terminate();
  return "They pass through.";
};

const uploads: Check = async ({ publicUrl }) => {
  const advice =
    "A large photo does not reach the server. The proxy must accept bodies of 16 MB";
  const { status } = await explained(advice, () =>
    fetch(publicUrl + uploadMedia.path, {
      method: uploadMedia.method,
      body: new Uint8Array(MAX_PICTURE_BYTES),
      signal: AbortSignal.timeout(6 * WAIT_MS),
    }),
  );
  // It carries no token, so the server's own answer is 401.
  if (status !== 401)
    throw new OperatorError(`${advice}: it answered ${status}.`);
  return "The largest photo passes through.";
};

const mail: Check = async (config) => {
  if (!config.smtpUrl)
    throw new OperatorError(
      "Set SMTP_URL. Until then, sign-in codes only show in the server's terminal.",
    );
  if (!config.operatorEmail)
    throw new OperatorError(
      "Set OPERATOR_EMAIL. The test mail goes there, and the privacy page names it.",
    );
  await sendTestMail(config, config.operatorEmail);
  return `A test mail went to ${config.operatorEmail}. See that it is not in the spam folder.`;
};

const disk: Check = async (config) => {
  if (keepsNoLocalData(config)) return "This machine keeps no data.";
  const free = `${megabytes(freeBytes(config.dataDir))} free in ${config.dataDir}`;
  if (diskState(config) !== "ok")
    throw new OperatorError(
      `Only ${free}, so uploads are refused. \`garasi usage\` shows what takes the space.`,
    );
  return `${free}.`;
};

const backup: Check = async ({ backupDir }) => {
  if (!backupDir)
    throw new OperatorError(
      "Set BACKUP_DIR, and the server backs up every night.",
    );
  const last = lastNightlyBackup(backupDir);
  const age = last
    ? Date.now() - (await stat(backupFileIn(last))).mtimeMs
    : Infinity;
  if (age > BACKUP_OVERDUE_MS)
    throw new OperatorError(
      `${last ? `The last is ${last}` : `There is none in ${backupDir}`}. One is due within an hour of the first sign-in, and then every night. See that the server can write there, and look for "job failed" in its log.`,
    );
  return `The last is ${last}.`;
};

const CHECKS: Record<string, Check> = {
  Data: data,
  Address: publicAddress,
  WebSockets: sockets,
  Uploads: uploads,
  Mail: mail,
  Disk: disk,
  Backup: backup,
};

/** Tries the settings for real. It fails if any check does, after trying all. */
export async function checkSettings(config: Config): Promise<string> {
  const results = await Promise.all(
    Object.entries(CHECKS).map(([name, check]) =>
      check(config).then(
        (found) => ({ passed: true, line: `ok    ${name}: ${found}` }),
        (error: Error) => ({
          passed: false,
          line: `MEND  ${name}: ${error.message}`,
        }),
      ),
    ),
  );
  const report = results.map(({ line }) => line).join("\n");
  if (results.some(({ passed }) => !passed)) throw new OperatorError(report);
  return report;
}

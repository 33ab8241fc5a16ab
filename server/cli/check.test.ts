import { once } from "node:events";
import { createServer } from "node:http";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { backUpNightly } from "../operations/nightlyBackup";
import { emptyPlace, serve } from "../operations/testing/places";
import { scratchFolder } from "../testing/folders";
import { runCommand } from ".";

async function listening(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return `127.0.0.1:${(server.server ?? server).address().port}`;
}

test("passes on a server that is set up right, and sends the test mail", async () => {
  const recipients = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      recipients.push(envelope.rcptTo[0].address);
      stream.on("end", done).resume();
    },
  });
  const settings = {
    ...(await emptyPlace()),
    BACKUP_DIR: scratchFolder(),
    SMTP_URL: `smtp://${await listening(smtp)}`,
    OPERATOR_EMAIL: "operator@example.org",
  };
  const server = await serve(settings);
  await server.signIn();
  await backUpNightly(server.context);
  const PUBLIC_URL = await server.app.listen({ host: "127.0.0.1", port: 0 });

  const report = await runCommand(["check"], { ...settings, PUBLIC_URL });
  expect(report.match(/^ok /gm)).toHaveLength(7);
  expect(recipients).toEqual(["operator@example.org"]);
});

test("says what to mend, for each thing that is wrong", async () => {
  const proxy = createServer((request, response) =>
    request
      .resume()
      .on("end", () =>
        response.writeHead(request.method === "POST" ? 413 : 502).end(),
      ),
  );
  const settings = {
    DATA_DIR: scratchFolder(),
    BACKUP_DIR: scratchFolder(),
    PUBLIC_URL: `http://${await listening(proxy)}`,
    DISK_RESERVE_MB: "1000000000",
  };
  await expect(runCommand(["check"], settings)).rejects.toThrow(
    /no Garasi data.*point the proxy at 127.0.0.1:3000.*Upgrade and Connection.*16 MB.*Set SMTP_URL.*uploads are refused.*There is none in/s,
  );
});

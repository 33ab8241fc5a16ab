import { onTestFinished } from "vitest";
import { seedClub } from "../../announcements/testing/club";
import { createTestServer, type Person } from "../../testing/server";
import { UNDO_HOLD_MS } from "../outbox";
import { saveMailProfile } from "../preferences";
import { startMailServer } from "./smtp";

/** For one test: a server with a mail server, and a community whose two people read English. */
export async function createMailSite(env = {}, smtpOptions = {}) {
  const smtp = await startMailServer(smtpOptions);
  const server = await createTestServer({
    SMTP_URL: smtp.url,
    PUBLIC_URL: "https://garasi.example.org",
    LOG_LEVEL: "silent",
    ...env,
  });
  onTestFinished(async () => {
    await server.close();
    await smtp.down();
  });
  const club = await seedClub(server);
  for (const { user } of [club.admin, club.member])
    await saveMailProfile(server.context.db, user.id, { language: "en" });

  const mailTo = ({ user }: Person) => smtp.mailTo(user.email);
  return {
    smtp,
    server,
    club,
    mailTo,
    subjectsTo: async (person: Person) =>
      (await mailTo(person)).map(({ subject }) => subject),
    /** Lets some time pass, and runs the jobs. */
    async pass(ms = UNDO_HOLD_MS) {
      server.setTime(server.context.now() + ms + 1);
      await server.runJobs();
    },
  };
}

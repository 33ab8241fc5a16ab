import "./platform";
import { afterAll } from "vitest";
import { createTestServer } from "@/server/testing/server";
// Loaded now, so that a sign-out in the last test does not load it during teardown.
import "@/src/services/account/signOut";
import { openSession } from "@/src/services/session/session";
import { watchSession } from "@/src/services/session/watch";
import { currentSession, useOpenSession } from "@/store/currentSession";
import { usePreferences } from "@/store/preferences";
import { beginSession } from "@/store/session";

/** The app's own services against a real server. Import this file first. */
export async function startServerForDevice(settings?) {
  const server = await createTestServer(settings);
  const serverUrl = await server.app.listen({ port: 0, host: "127.0.0.1" });
  usePreferences.setState({ serverUrl });
  watchSession();
  afterAll(() => server.close());
  return server;
}

export async function signInOnDevice(person) {
  beginSession(person);
  await currentSession().restored;
  return currentSession();
}

/** Loses all that was only in memory. */
export async function restartApp() {
  currentSession().close();
  const session = openSession(currentSession().userId);
  useOpenSession.setState({ session, databaseOpen: false });
  await session.restored;
  return session;
}

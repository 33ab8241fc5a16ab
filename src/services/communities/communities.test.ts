import {
  restartApp,
  signInOnDevice,
  startServerForDevice,
} from "@/src/testing/device";
import { expect, test } from "vitest";
import { seedClub } from "@/server/announcements/testing/club";
import { seedMember } from "@/server/communities/testing/fixtures";
import { invalidate } from "../queryClient";
import { start } from "./index";
import { CLUB_PATHS } from "./paths";
import { planExpiryReminders } from "./planner";

const server = await startServerForDevice();

test("expiry reminders follow the server, and outlast a restart", async () => {
  const [club, me] = [await seedClub(server), await server.signIn()];
  const session = await signInOnDevice(me);
  const stop = start(session);
  await seedMember(server, club.id, me, { validUntil: "2090-03-31" });
  await invalidate(session, ...CLUB_PATHS);
  await expect.poll(() => planExpiryReminders(session)).toHaveLength(2);

  stop();
  expect(planExpiryReminders(await restartApp())).toMatchObject([
    {
      at: new Date(2090, 2, 1, 9).getTime(),
      title: "Vario Riders: membership ends in 30 days",
      path: `/community/${club.id}`,
    },
    { at: new Date(2090, 2, 24, 9).getTime() },
  ]);
});

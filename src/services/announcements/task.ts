import { definePeriodicTask } from "@/src/platform/periodicTask";

/** Defined as the bundle loads, since the system may start the app for this task alone. */
export const scheduleNewsChecks = definePeriodicTask("community-news", () =>
  import("./news").then(({ checkForNews }) => checkForNews()),
);

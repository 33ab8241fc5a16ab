import type { Feature } from "../feature";
import { adminRoutes } from "./adminRoutes";
import { claimByEmail } from "./claims";
import { memberRoutes } from "./memberRoutes";

export const roster: Feature = {
  routes(app, context) {
    adminRoutes(app, context);
    memberRoutes(app, context);
  },
  claimOnJoin: claimByEmail,
  jobs: [
    {
      name: "sweep-claim-codes",
      cron: "20 3 * * *",
      async run({ db, now }) {
        await db
          .deleteFrom("claimCodes")
          .where("expiresAt", "<=", now())
          .execute();
      },
    },
  ],
  // Claims and refusals need no hook: they go with the person's memberships and user row.
};

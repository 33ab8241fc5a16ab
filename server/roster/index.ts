import type { Feature } from "../feature";
import { claimOnJoin } from "./claims";
import { codeRoutes } from "./codeRoutes";
import { fileRoutes } from "./fileRoutes";
import { memberRoutes } from "./memberRoutes";

export const roster: Feature = {
  routes(app, context) {
    fileRoutes(app, context);
    codeRoutes(app, context);
    memberRoutes(app, context);
  },
  claimOnJoin,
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

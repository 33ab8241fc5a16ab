import type { Feature } from "../feature";
import { preferenceRoutes } from "./preferences";
import { queueDailyMail } from "./reminders";
import { sendDueMail } from "./sender";
import { unsubscribeRoutes } from "./unsubscribe";

export const mail: Feature = {
  async routes(app, context) {
    preferenceRoutes(app, context);
    await app.register((scope) => unsubscribeRoutes(scope, context));
  },
  jobs: [
    { name: "queue daily mail", cron: "* * * * *", run: queueDailyMail },
    { name: "send mail", cron: "* * * * * *", run: sendDueMail },
  ],
};

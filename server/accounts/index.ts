import type { Feature } from "../feature";
import { closeAccount, eraseAccount, eraseClosedAccounts } from "./deletion";
import { deviceRoutes } from "./deviceRoutes";
import { emailRoutes } from "./emailRoutes";
import { passkeyPageRoutes } from "./passkeys/page";
import { passkeyRoutes } from "./passkeys/routes";
import { profileRoutes } from "./profileRoutes";
import { signInRoutes } from "./signInRoutes";
import { sweepExpired } from "./sweep";
import { AVATAR } from "./users";

export const accounts: Feature = {
  async routes(app, context) {
    await signInRoutes(app, context);
    profileRoutes(app, context);
    await emailRoutes(app, context);
    deviceRoutes(app, context);
    passkeyRoutes(app, context);
    passkeyPageRoutes(app, context);
  },
  jobs: [
    {
      name: "erase closed accounts",
      cron: "*/10 * * * *",
      run: eraseClosedAccounts,
    },
    {
      name: "sweep expired codes and tokens",
      cron: "*/10 * * * *",
      run: sweepExpired,
    },
  ],
  // An avatar stands beside public Stories, so anyone signed in may see it.
  mediaReaders: { [AVATAR]: async () => true },
  closeAccount,
  eraseAccount,
};

import type { Feature } from "../feature";
import { closeAccount, eraseAccount } from "./account";
import { actionRoutes } from "./actionRoutes";
import { fieldRoutes } from "./fieldRoutes";
import { mediaReaders } from "./pictures";
import { communityRoutes, membershipRoutes } from "./routes";

export const communities: Feature = {
  routes(app, context) {
    communityRoutes(app, context);
    fieldRoutes(app, context);
    membershipRoutes(app, context);
    actionRoutes(app, context);
  },
  mediaReaders,
  closeAccount,
  eraseAccount,
};

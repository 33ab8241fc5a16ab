import type { Feature } from "../feature";
import { deviceRoutes } from "./deviceRoutes";
import { profileRoutes } from "./profileRoutes";
import { signInRoutes } from "./signInRoutes";

export const accounts: Feature = {
  async routes(app, context) {
    await signInRoutes(app, context);
    profileRoutes(app, context);
    deviceRoutes(app, context);
  },
};

import { currentSession } from "@/store/currentSession";
import { callPublic, type Api } from "./request";

export { isTransient, serverUrl } from "./request";

// For screens and hooks. A service uses the session that it was handed.

/** Calls a route. Throws a `Problem`, whose code is `unreachable` when there is no answer. */
export const api: Api = async (route, input, options) =>
  (route.public ? callPublic : currentSession().api)(route, input, options);

import { currentSession } from "@/store/currentSession";
import { callPublic, type Api, type ApiClient } from "./request";

export { isTransient, serverUrl } from "./request";

// For screens and hooks. A service uses the session that it was handed.

/** Calls a route. Throws a `Problem`, whose code is `unreachable` when there is no answer. */
export const api: Api = async (route, input, options) =>
  (route.public ? callPublic : currentSession().api)(route, input, options);

/** An authenticated request for what is not JSON. Anything but success throws a `Problem`. */
export const apiFetch: ApiClient["fetch"] = async (path, init) =>
  currentSession().fetch(path, init);

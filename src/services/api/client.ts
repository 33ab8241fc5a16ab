import type { SignedIn } from "@/core/accounts/user";
import {
  isProblem,
  isProblemCode,
  Problem,
  type ProblemParams,
} from "@/core/problems";
import type { Route, RouteAnswer, RouteInput } from "@/core/route";
import { routeUrl } from "@/core/route";
import { defaultServerUrl } from "@/src/platform/server";
import { usePreferences } from "@/store/preferences";
import { beginSession, lapseSession, useSession } from "@/store/session";

const DEFAULT_TIMEOUT_MS = 20_000;

export interface RequestOptions {
  timeoutMs?: number;
}

type Init = Omit<RequestInit, "headers" | "signal"> &
  RequestOptions & { headers?: Record<string, string> };

export const serverUrl = (): string =>
  usePreferences.getState().serverUrl ?? defaultServerUrl;

/** Whether trying again later may work. */
export const isTransient = (error: unknown): boolean =>
  !isProblem(error) || error.status >= 500 || error.status === 429;

async function problemOf(response: Response): Promise<Problem> {
  const body: { code?: unknown; params?: ProblemParams } | null = await response
    .json()
    .catch(() => null);
  // An answer that is not ours, from a proxy or a Wi-Fi login page, must not count as a refusal.
  if (isProblemCode(body?.code)) return new Problem(body.code, body.params);
  return new Problem(response.status === 413 ? "tooLarge" : "unreachable");
}

async function send<Answer>(
  path: string,
  init: Init,
  read: (response: Response) => Promise<Answer>,
  token?: string,
): Promise<Answer> {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, headers, ...rest } = init;
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  try {
    const response = await fetch(serverUrl() + path, {
      ...rest,
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
      },
      signal: abort.signal,
    });
    if (!response.ok) throw await problemOf(response);
    return await read(response);
  } catch (cause) {
    throw isProblem(cause) ? cause : new Problem("unreachable", {}, { cause });
  } finally {
    clearTimeout(timer);
  }
}

const withJson = (body: unknown): Init =>
  body === undefined
    ? {}
    : {
        body: JSON.stringify(body),
        headers: { "content-type": "application/json" },
      };

const readJson = async <Answer>(response: Response): Promise<Answer> =>
  (response.status === 204 ? undefined : response.json()) as Answer;

async function renewTokens(): Promise<void> {
  // Another browser tab may have rotated the token, and the old one would end the session.
  await useSession.persist.rehydrate();
  const refreshToken = useSession.getState().tokens?.refreshToken;
  if (!refreshToken) throw new Problem("unauthorized");
  const isCurrent = () =>
    useSession.getState().tokens?.refreshToken === refreshToken;
  try {
    const renewed = await send<SignedIn>(
      "/auth/refresh",
      { method: "POST", ...withJson({ refreshToken }) },
      readJson,
    );
    if (isCurrent()) beginSession(renewed);
  } catch (error) {
    // Only the server's own refusal ends a session. A time-out or a 5xx never does.
    if (isProblem(error) && error.status === 401 && isCurrent())
      lapseSession(error.code === "deviceSignedOut");
    throw error;
  }
}

let refreshing: Promise<void> | undefined;

/** One refresh at a time; callers that arrive meanwhile share it. */
export const refreshSession = (): Promise<void> =>
  (refreshing ??= renewTokens().finally(() => (refreshing = undefined)));

async function sendSignedIn<Answer>(
  path: string,
  init: Init,
  read: (response: Response) => Promise<Answer>,
): Promise<Answer> {
  const userId = useSession.getState().user?.id;
  const accessToken = () => {
    const { user, tokens } = useSession.getState();
    // A request made for one person is never retried as the next one to sign in.
    if (!tokens || user?.id !== userId) throw new Problem("unauthorized");
    return tokens.accessToken;
  };
  const first = accessToken();
  try {
    return await send(path, init, read, first);
  } catch (error) {
    if (!isProblem(error, "unauthorized")) throw error;
    if (accessToken() === first) await refreshSession();
    return send(path, init, read, accessToken());
  }
}

/** An authenticated request for what is not JSON. Anything but success throws a `Problem`. */
export const apiFetch = (path: string, init: Init = {}): Promise<Response> =>
  sendSignedIn(path, init, async (response) => response);

/** Calls a route. Throws a `Problem`, whose code is `unreachable` when there is no answer. */
export function api<R extends Route>(
  route: R,
  input?: RouteInput<R>,
  options?: RequestOptions,
): Promise<RouteAnswer<R>> {
  const parts: { params?: unknown; query?: unknown; body?: unknown } =
    input ?? {};
  const init = { method: route.method, ...withJson(parts.body), ...options };
  return (route.public ? send : sendSignedIn)<RouteAnswer<R>>(
    routeUrl(route, parts),
    init,
    readJson,
  );
}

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
import {
  beginSession,
  endSession,
  lapseSession,
  useSession,
} from "@/store/session";

const DEFAULT_TIMEOUT_MS = 20_000;

export interface RequestOptions {
  timeoutMs?: number;
}

export type Init = Omit<RequestInit, "headers" | "signal"> &
  RequestOptions & { headers?: Record<string, string> };

/** Reads the body, within the request's time-out. `allow` sets that anew, from now. */
type Read<Answer> = (
  response: Response,
  allow: (timeoutMs: number) => void,
) => Promise<Answer>;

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
  read: Read<Answer>,
  { token, signal }: { token?: string; signal?: AbortSignal } = {},
): Promise<Answer> {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, headers, ...rest } = init;
  const abort = new AbortController();
  const giveUp = () => abort.abort();
  let timer = setTimeout(giveUp, timeoutMs);
  function allow(moreMs: number) {
    clearTimeout(timer);
    timer = setTimeout(giveUp, moreMs);
  }
  signal?.addEventListener("abort", giveUp);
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
    const answer = await read(response, allow);
    if (!signal?.aborted) return answer;
  } catch (cause) {
    if (!signal?.aborted)
      throw isProblem(cause)
        ? cause
        : new Problem("unreachable", {}, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", giveUp);
  }
  // The session closed meanwhile.
  throw new Problem("unauthorized");
}

const withJson = (body: unknown): Init =>
  body === undefined
    ? {}
    : {
        body: JSON.stringify(body),
        headers: { "content-type": "application/json" },
      };

export const readJson = async <Answer>(response: Response): Promise<Answer> =>
  (response.status === 204 ? undefined : response.json()) as Answer;

export type Api = <R extends Route>(
  route: R,
  input?: RouteInput<R>,
  options?: RequestOptions,
) => Promise<RouteAnswer<R>>;

const apiOver =
  (sendRequest: (route: Route) => typeof send): Api =>
  (route, input, options) => {
    const parts: { params?: unknown; query?: unknown; body?: unknown } =
      input ?? {};
    const init = { method: route.method, ...withJson(parts.body), ...options };
    return sendRequest(route)(
      routeUrl(route, parts),
      init,
      readJson<RouteAnswer<typeof route>>,
    );
  };

export const callPublic = apiOver(() => send);

export interface ApiClient {
  /** Calls a route. Throws a `Problem`, whose code is `unreachable` when there is no answer. */
  api: Api;
  /** An authenticated request for what is not JSON. */
  fetch: <Answer>(
    path: string,
    init: Init,
    read: Read<Answer>,
  ) => Promise<Answer>;
  /** One refresh at a time; callers that arrive meanwhile share it. */
  refreshTokens: () => Promise<void>;
}

/** A session's client. Once `signal` is aborted it sends nothing and delivers no answer. */
export function createApiClient(signal: AbortSignal): ApiClient {
  function tokens() {
    const saved = useSession.getState().tokens;
    if (!saved || signal.aborted) throw new Problem("unauthorized");
    return saved;
  }

  async function renewTokens(): Promise<void> {
    // Another browser tab may have rotated the token, and the old one would end the session.
    await useSession.persist.rehydrate();
    const { refreshToken } = tokens();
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
      if (isProblem(error) && error.status === 401 && isCurrent()) {
        if (error.code === "accountDeleted") endSession({ deleted: true });
        else lapseSession(error.code === "deviceSignedOut");
      }
      throw error;
    }
  }

  let refreshing: Promise<void> | undefined;
  const refreshTokens = () =>
    (refreshing ??= renewTokens().finally(() => (refreshing = undefined)));

  const sendSignedIn: typeof send = async (path, init, read) => {
    const token = tokens().accessToken;
    try {
      return await send(path, init, read, { token, signal });
    } catch (error) {
      if (!isProblem(error, "unauthorized")) throw error;
      if (tokens().accessToken === token) await refreshTokens();
      return send(path, init, read, { token: tokens().accessToken, signal });
    }
  };
  const sendPublic: typeof send = (path, init, read) =>
    send(path, init, read, { signal });

  return {
    api: apiOver((route) => (route.public ? sendPublic : sendSignedIn)),
    fetch: sendSignedIn,
    refreshTokens,
  };
}

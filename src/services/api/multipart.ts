import {
  routeUrl,
  type Route,
  type RouteAnswer,
  type RouteInput,
} from "@/core/route";
import type { NamedFile } from "@/src/platform/files.types";
import { formFile } from "@/src/platform/formFile";
import { currentSession } from "@/store/currentSession";
import type { Session } from "../session/session";
import { readJson } from "./request";

const TIMEOUT_MS = 3 * 60 * 1000;

interface Upload {
  file: NamedFile;
  fields?: Record<string, string>;
  session?: Session;
}

/** Calls a route that takes a multipart `file`. Throws a `Problem`, as `api` does. */
export async function apiUpload<R extends Route>(
  route: R,
  { file, fields = {}, session = currentSession() }: Upload,
  input?: RouteInput<R>,
): Promise<RouteAnswer<R>> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append("file", formFile(file));
  return session.fetch(
    routeUrl(route, input),
    { method: route.method, body, timeoutMs: TIMEOUT_MS },
    readJson<RouteAnswer<R>>,
  );
}

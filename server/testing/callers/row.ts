import type { Settings } from "@/core/communities/community";
import type { Route, RouteInput } from "@/core/route";
import type { Person } from "../server";
import { CALLERS, type CallerKind, type World } from "./world";

/** For an upload, or for a URL that no route definition spells out. */
export interface RawRequest {
  url: string;
  payload?: FormData;
}

export interface CallerRow<R extends Route = Route> {
  route: R;
  /** Tells two rows of one route apart. */
  when?: string;
  settings?: Partial<Settings>;
  /** These get a success. All others get a refusal that changes nothing. */
  allowed: CallerKind[];
  /** Sends in the caller's place, where a success would end a session that other rows need. */
  sender?: (
    world: World,
    caller: Exclude<CallerKind, "anonymous">,
  ) => Promise<Person>;
  /** Sets up what the request needs and returns it. It runs in a new world for each caller. */
  request: (
    world: World,
    caller: CallerKind,
  ) => RouteInput<R> | RawRequest | Promise<RouteInput<R> | RawRequest>;
}

export const callerRow = <R extends Route>(row: CallerRow<R>) =>
  row as unknown as CallerRow;

/** For a page or file that anyone may fetch. */
export const publicRow = (path: string) =>
  callerRow({
    route: { method: "GET", path, summary: "" },
    allowed: [...CALLERS],
    request: () => ({ url: path }),
  });

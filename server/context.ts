import type { Config } from "./config";
import type { Database } from "./database/types";
import type { Bus } from "./realtime/bus";

/** What routes and jobs work with. */
export interface Context {
  config: Config;
  db: Database;
  bus: Bus;
  /** Milliseconds since 1970. Tests move it. */
  now: () => number;
}

import type { Config } from "./config";
import type { Database } from "./database/types";
import type { Feature } from "./feature";
import type { Mailer } from "./mail/mailer";
import type { MediaStore } from "./media/stores/store";
import type { Bus } from "./realtime/bus";
import type { WorkQueue } from "./work/queue";

/** What routes and jobs work with. */
export interface Context {
  config: Config;
  db: Database;
  bus: Bus;
  store: MediaStore;
  mailer: Mailer;
  work: WorkQueue;
  /** For work that spans all of them, such as erasing an account. */
  features: Feature[];
  /** Milliseconds since 1970. Tests move it. */
  now: () => number;
}

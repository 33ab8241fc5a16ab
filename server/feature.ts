import type { FastifyInstance } from "fastify";
import type { CommunityRow, MembershipRow } from "./communities/tables";
import type { Application } from "@/core/communities/requests";
import type { Context } from "./context";
import type { Database } from "./database/types";

export interface Job {
  name: string;
  cron: string;
  /** Every process runs every job, so a job must be safe to run twice at once. */
  run: (context: Context) => Promise<void>;
}

/** Whether a person may see the pictures of one thing, such as a Story or an application. */
export type MediaReader = (
  context: Context,
  userId: string,
  holderId: string,
) => Promise<boolean>;

/** What one folder of the server adds to the whole. */
export interface Feature {
  routes: (app: FastifyInstance, context: Context) => void | Promise<void>;
  jobs?: Job[];
  /** By the kind of thing that holds the picture. */
  mediaReaders?: Record<string, MediaReader>;
  /** Runs before an application: answers with a membership that was waiting for this person, now theirs. */
  claimOnJoin?: (
    trx: Database,
    community: CommunityRow,
    userId: string,
    now: number,
    application: Application,
  ) => Promise<MembershipRow | undefined>;
  /** Runs inside `DELETE /me`: hides the person at once, or throws a problem to refuse. */
  closeAccount?: (
    trx: Database,
    userId: string,
    context: Context,
  ) => Promise<void>;
  /** Runs later, from a job: removes all that is left of the person. */
  eraseAccount?: (
    trx: Database,
    userId: string,
    context: Context,
  ) => Promise<void>;
  /** Runs before a community's row is deleted: removes what would not cascade. */
  eraseCommunity?: (
    trx: Database,
    communityId: string,
    context: Context,
  ) => Promise<void>;
}

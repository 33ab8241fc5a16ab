import type { Database } from "../database/types";
import { OperatorError } from "../operatorError";
import { listReports, takeDownStory } from "../stories/moderation";
import { printable } from "./text";

export async function describeReports(db: Database): Promise<string> {
  const stories = new Map<string, string>();
  for (const report of await listReports(db)) {
    const { storyId, author, title, caption, reportedAt, reason } = report;
    const heading = `${storyId} by ${author}\n  Title: ${printable(title)}\n  Caption: ${printable(caption)}`;
    const earlier = stories.get(storyId) ?? heading;
    stories.set(storyId, `${earlier}\n  Reported ${reportedAt}: ${reason}`);
  }
  return [...stories.values()].join("\n\n") || "There are no reports.";
}

export async function takeDown(db: Database, id: string): Promise<string> {
  if (!(await takeDownStory(db, id))) {
    throw new OperatorError(`There is no Story ${id}.`);
  }
  return `Story ${id} was deleted, with its photos and reports.`;
}

export async function dismissReports(
  db: Database,
  id: string,
): Promise<string> {
  const { numDeletedRows } = await db
    .deleteFrom("storyReports")
    .where("storyId", "=", id)
    .executeTakeFirst();
  if (!numDeletedRows) throw new OperatorError(`Story ${id} has no reports.`);
  return `The reports on Story ${id} were dismissed.`;
}

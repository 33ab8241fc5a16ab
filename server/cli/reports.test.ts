import { expect, onTestFinished, test } from "vitest";
import { listStories, reportStory } from "@/core/stories/routes";
import { shareStory } from "../stories/testing/share";
import { scratchFolder } from "../testing/folders";
import { createTestServer } from "../testing/server";
import { runCommand } from ".";

test("lists reported Stories, dismisses reports and takes a Story down while the server runs", async () => {
  const settings = { DATA_DIR: scratchFolder() };
  const server = await createTestServer(settings);
  onTestFinished(server.close);
  const garasi = (...args) => runCommand(args, settings);
  const [author, reader] = [await server.signIn(), await server.signIn()];
  const { id } = await shareStory(author, { caption: "Buy\nnow\u009b2J" });
  await reader.call(reportStory, { params: { id }, body: { reason: "spam" } });

  expect(await garasi("reports")).toMatch(
    new RegExp(
      `^${id} by ${author.user.email}\n.*\n  Caption: Buy now 2J\n  Reported .*: spam$`,
    ),
  );
  await garasi("dismiss", id);
  expect(await garasi("reports")).toBe("There are no reports.");
  expect((await reader.call(listStories)).items).toHaveLength(1);

  await garasi("take-down", id);
  expect((await reader.call(listStories)).items).toEqual([]);
  await expect(garasi("take-down", id)).rejects.toThrow("no Story");
});

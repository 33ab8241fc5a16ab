import { QueryObserver } from "@tanstack/react-query";
import { expect, test, vi } from "vitest";
import {
  createQueryClient,
  invalidate,
  invalidateEntities,
} from "./queryClient";

const session = { queries: createQueryClient() };

test("a read that a write overtakes is shown, and then made again", async () => {
  const answers = [];
  const observer = new QueryObserver(session.queries, {
    queryKey: ["expenses"],
    meta: { reads: ["expense"] },
    staleTime: Infinity,
    queryFn: () => new Promise((resolve) => answers.push(resolve)),
  });
  const shown = [];
  observer.subscribe(({ data }) => shown.push(data));
  invalidateEntities(["expense"], session);
  invalidateEntities(["expense"], session);
  answers[0]("before");
  await vi.waitFor(() => expect(answers).toHaveLength(2));
  answers[1]("after");
  await vi.waitFor(() => expect(shown.at(-1)).toBe("after"));
  expect(shown).toContain("before");
  invalidateEntities(["trip"], session);
  expect(answers).toHaveLength(2);
});

test("a first fetch that an event overtakes is made again", async () => {
  const answers = [];
  const observer = new QueryObserver(session.queries, {
    queryKey: ["/me/communities"],
    queryFn: () => new Promise((resolve) => answers.push(resolve)),
  });
  observer.subscribe(() => {});
  void invalidate(session, "/me");
  answers[0]("before");
  await vi.waitFor(() => expect(answers).toHaveLength(2));
  answers[1]("after");
  await vi.waitFor(() =>
    expect(observer.getCurrentResult().data).toBe("after"),
  );
});

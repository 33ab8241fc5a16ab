import { afterAll, beforeAll, test } from "vitest";
import { createTestServer } from "@/server/testing/server";
import { runHistory } from "./testing/history";

const first = Number(process.env.FIRST_SEED ?? 1);
const count = Number(process.env.HISTORIES ?? 200);

let server;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());

test.for(Array.from({ length: count }, (_, at) => first + at))(
  "three devices converge and lose nothing in history %i",
  (seed) => runHistory(server, seed),
);

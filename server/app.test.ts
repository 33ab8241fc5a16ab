import { afterAll, expect, test } from "vitest";
import { createTestServer } from "./testing/server";

const server = await createTestServer();
afterAll(() => server.close());

test("answers health checks and describes its routes without a token", async () => {
  expect((await server.app.inject("/health")).json()).toEqual({
    status: "ok",
    disk: "ok",
    mail: "off",
  });
  expect(
    (await server.app.inject("/openapi.json")).json().paths,
  ).toHaveProperty("/health");
});

test("answers an unknown path with a code and a message", async () => {
  const response = await server.app.inject("/nothing-here");
  expect(response.statusCode).toBe(404);
  expect(response.json()).toEqual({
    code: "notFound",
    message: expect.any(String),
  });
});

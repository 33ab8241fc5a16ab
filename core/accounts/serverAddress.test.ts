import { expect, test } from "vitest";
import { serverAddress } from "./serverAddress";

test.each([
  [" Garasi.Example.org ", "https://garasi.example.org"],
  ["https://garasi.example.org/invite/ABC", "https://garasi.example.org"],
  ["192.168.1.5:3000", "http://192.168.1.5:3000"],
  ["203.0.113.5", "https://203.0.113.5"],
  ["http://garasi.example.org:8080/", "http://garasi.example.org:8080"],
  ["", undefined],
  ["ftp://example.org", undefined],
  ["ana@example.org", undefined],
])("%j is the server %j", (typed, origin) => {
  expect(serverAddress.safeParse(typed).data).toBe(origin);
});

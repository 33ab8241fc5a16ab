import { expect, test } from "vitest";
import { scrubReport } from "./scrub";

const reportOf = (value) =>
  scrubReport({
    type: undefined,
    exception: { values: [{ type: "Error", value }] },
  });

test.each([
  [
    "Cannot read property 'id' of undefined",
    "Cannot read property 'id' of undefined",
  ],
  [
    "Failed query: insert into trips values (?)\nparams: -6.2,106.8",
    "Failed query: insert into trips values (?)\nparams: …",
  ],
  ['Bad row {"plate":"B1234XYZ"}', "Bad row …"],
  ["No fix near -6.208763, 106.845599", "No fix near -(number), (number)"],
  [`Bearer ${"a1_-".repeat(11)} of ana@example.com`, "Bearer (id) of (e-mail)"],
  [
    "Could not load https://garasi.example.org/invite/ABC",
    "Could not load (address)",
  ],
])("%j is reported as %j", (message, reported) => {
  expect(reportOf(message).exception?.values).toEqual([
    { type: "Error", value: reported },
  ]);
});

test("what surrounds the fault is left out", () => {
  const report = scrubReport({
    type: undefined,
    release: "1.0",
    request: { url: "/invite/SECRET", data: "SECRET" },
    user: { email: "SECRET" },
    extra: { arguments: ["SECRET"] },
    breadcrumbs: [{ message: "SECRET" }],
    transaction: "/invite/SECRET",
  });
  expect(report.release).toBe("1.0");
  expect(JSON.stringify(report)).not.toContain("SECRET");
});

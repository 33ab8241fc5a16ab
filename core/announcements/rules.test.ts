import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { HOUR_MS } from "../dates";
import { activityReminders } from "./activities";
import { splitLinks } from "./text";
import { clockInZone, parseTime, readersClock } from "./times";

describe("times", () => {
  const instant = "2031-02-28T16:30:00.000Z";

  test("show in the community's zone", () => {
    expect(clockInZone(instant, "Asia/Makassar")).toEqual({
      date: "2031-03-01",
      time: "00:30",
      zone: "WITA",
    });
  });

  test.each([
    [8, undefined],
    [7, { date: "2031-02-28", time: "23:30", zone: "WIB" }],
    [0, { date: "2031-02-28", time: "16:30", zone: "UTC" }],
    [5.5, { date: "2031-02-28", time: "22:00", zone: "UTC+5:30" }],
    [-8, { date: "2031-02-28", time: "08:30", zone: "UTC−8" }],
  ])("show to a reader at offset %d", (hours, expected) => {
    expect(readersClock(instant, "Asia/Makassar", hours * HOUR_MS)).toEqual(
      expected,
    );
  });

  test.each([
    ["7", "07:00"],
    ["19", "19:00"],
    ["7.30", "07:30"],
    [" 07:30 ", "07:30"],
    ["0730", "07:30"],
    ["130", "01:30"],
    ["19,00", "19:00"],
    ["0", "00:00"],
    ["24:00", undefined],
    ["7.5", undefined],
    ["7 pm", undefined],
    ["", undefined],
  ])("typed as %j are %s", (typed, expected) => {
    expect(parseTime(typed)).toBe(expected);
  });
});

test("an activity has two reminders", () => {
  expect(activityReminders("2031-03-01T07:00:00Z")).toEqual([
    { lead: "day", at: Date.parse("2031-02-28T07:00:00Z") },
    { lead: "soon", at: Date.parse("2031-03-01T05:00:00Z") },
  ]);
});

describe("links", () => {
  const linksIn = (text) => splitLinks(text).flatMap(({ href }) => href ?? []);

  test("are found as people paste them, without the punctuation around them", () => {
    expect(
      linksIn(
        "Daftar (https://example.com/a?b=1). Peta: example.org/rute, tanya admin@example.com. Rp150.000 di Jl.Sudirman",
      ),
    ).toEqual([
      "https://example.com/a?b=1",
      "https://example.org/rute",
      "mailto:admin@example.com",
    ]);
  });

  test("never open anything but the web and mail", () => {
    expect(
      linksIn("javascript:alert(1) file:///tmp/a ftp://localhost/a garasi://x"),
    ).toEqual([]);
  });

  test("leave the text as it was", () => {
    const piece = fc.oneof(fc.webUrl(), fc.string({ unit: "grapheme" }));
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const text = pieces.join("\n");
        const parts = splitLinks(text);
        expect(parts.map((part) => part.text).join("")).toBe(text);
      }),
      { seed: 5 },
    );
  });
});

import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { HOUR_MS } from "../dates";
import { activityReminders } from "./activities";
import { sectionsOf } from "./feed";
import { isSamePlace } from "./changes";
import { draftOf, draftSchema, resumeDraft } from "./draft";
import { splitLinks, splitText } from "./text";
import { clockInZone, readersClock } from "./times";
import { factLines } from "./words";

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

describe("the form", () => {
  const now = () => Date.parse("2031-03-01T00:00:00Z");
  const activity = {
    ...draftOf(),
    kind: "activity",
    title: "Sunmori",
    date: "2031-03-02",
    time: "07:00",
    place: "Losari",
  };
  const check = (draft, edited?) =>
    draftSchema("Asia/Makassar", now, edited).safeParse(draft);
  const faults = (draft) =>
    check(draft).error?.issues.map(({ path, message }) => `${path} ${message}`);

  test("reads date and time in the community's zone", () => {
    expect(check(activity).data.eventAt).toBe("2031-03-01T23:00:00.000Z");
  });

  test("drops an activity's fields when the kind is changed back", () => {
    expect(check({ ...activity, kind: "announcement" }).data).toMatchObject({
      eventAt: null,
      place: null,
    });
  });

  test("names every missing field at once, and a time that has passed", () => {
    expect(faults({ ...draftOf(), kind: "activity" })).toEqual([
      expect.stringMatching(/^title /),
      "date required",
      "time required",
      "place required",
    ]);
    expect(faults({ ...activity, date: "2031-03-01" })).toEqual([
      "date activityInPast",
    ]);
  });

  test("takes an end on the same day, or a last day, but none before the start", () => {
    const endOf = (end) => check({ ...activity, ...end }).data.endsAt;
    expect(endOf({})).toBeNull();
    expect(endOf({ endTime: "12:00" })).toBe("2031-03-02T04:00:00.000Z");
    expect(endOf({ endDate: "2031-03-03" })).toBe("2031-03-03T15:59:00.000Z");
    expect(faults({ ...activity, endTime: "06:00" })).toEqual([
      "endTime endsBeforeStart",
    ]);
  });

  test("lays an old draft over the activity as another admin has moved it", () => {
    const eventAt = "2031-04-01T00:00:00.000Z";
    const moved = {
      ...activity,
      eventAt,
      place: "Monas",
      editedAt: eventAt,
      timeZone: "Asia/Makassar",
    };
    for (const typed of [{ title: "Fixed" }, { ...activity, title: "Fixed" }])
      expect(check(resumeDraft(typed, moved), moved).data).toMatchObject({
        title: "Fixed",
        eventAt,
        place: "Monas",
      });
  });

  test("lets a past activity be edited without moving it", () => {
    const eventAt = "2020-01-01T00:00:30.000Z";
    const post = { ...activity, eventAt, timeZone: "Asia/Makassar" };
    expect(check(draftOf(post), post).data.eventAt).toBe(eventAt);
  });
});

test("Community Detail shows no post twice, and folds a long calendar", () => {
  const post = (id, eventAt = "2031-03-02T00:00:00.000Z") => ({ id, eventAt });
  const page = {
    pinned: [post("a")],
    upcoming: [
      post("over", "2031-02-01T00:00:00.000Z"),
      ...[..."abcde"].map((id) => post(id)),
    ],
    items: ["notice", ..."edcba", "over"].map((id) => post(id)),
  };
  const idsOf = (unfolded) => {
    const { pinned, upcoming, feed, foldedUpcoming } = sectionsOf(
      [page],
      Date.parse("2031-03-01"),
      unfolded,
    );
    return [pinned, upcoming, feed]
      .map((posts) => posts.map(({ id }) => id).join())
      .concat(foldedUpcoming);
  };
  expect(idsOf(false)).toEqual(["a", "b,c,d", "notice,e,over", 1]);
  expect(idsOf(true)).toEqual(["a", "b,c,d,e", "notice,over", 0]);
});

test.each([
  [
    "*Wajib* helm, _tanpa_ knalpot brong",
    "<b>Wajib</b> helm, <i>tanpa</i> knalpot brong",
  ],
  ["*_Penting_*! (*a*) *b c*", "<i><b>Penting</b></i>! (<b>a</b>) <b>b c</b>"],
  ["2*3*4, nama_file_ini, * poin *", "2*3*4, nama_file_ini, * poin *"],
  ["*dua\nbaris* ** __ ~a~ `b`", "*dua\nbaris* ** __ ~a~ `b`"],
  ["https://example.com/_a_/b", "<a>https://example.com/_a_/b</a>"],
  ["*Daftar: example.com/a_b*", "<b>Daftar: </b><a><b>example.com/a_b</b></a>"],
])("%j shows as in the chat", (text, expected) => {
  const wrap = (tag, on, inner) => (on ? `<${tag}>${inner}</${tag}>` : inner);
  const shown = splitText(text).map((part) =>
    wrap(
      "a",
      part.href,
      wrap("i", part.italic, wrap("b", part.bold, part.text)),
    ),
  );
  expect(shown.join("")).toBe(expected);
});

test.each([
  ["Parkir Timur Senyan", "parkir timur Senayan.", true],
  ["Alun-alun Badnung", "Alun alun Bandung", true],
  ["Rest Area KM 57", "Rest Area KM 58", false],
  ["GBK Pintu A", "GBK Pintu B", false],
  ["Serang", "Semarang", false],
  ["Jakarta Barat", "Jakarta Pusat", false],
  ["maps.example.com/abcdef", "maps.example.com/abcdef Pintu 2", false],
  [null, "Monas", false],
])("%j and %j are one place: %j", (before, after, same) => {
  expect(isSamePlace(before, after)).toBe(same);
});

test("a tour of several days shows old and new only for what has moved", () => {
  const time = {
    eventAt: "2031-03-01T00:00:00Z",
    endsAt: "2031-03-02T10:00:00Z",
  };
  const tour = {
    ...time,
    eventAt: "2031-02-28T23:00:00Z",
    place: "Dieng",
    timeZone: "Asia/Jakarta",
    previous: { time },
  };
  expect(factLines(tour, "id")).toEqual([
    "Mulai: Sab, 1 Mar 2031, 07:00 WIB → Sab, 1 Mar 2031, 06:00 WIB",
    "Selesai: Min, 2 Mar 2031, 17:00 WIB",
    "Tempat: Dieng",
  ]);
});

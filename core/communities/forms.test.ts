import { describe, expect, test } from "vitest";
import { actionFormSchema } from "./actionForm";
import { changesOf } from "./changes";
import type { ClubField } from "./clubFields";
import { DEFAULT_SETTINGS, withSettings } from "./community";
import { fieldFormSchema, toFieldForm } from "./fieldForm";
import { fittingAnswers, memberEditSchema } from "./requests";
import { settingsFormSchema, toSettingsForm, zoneNear } from "./settingsForm";

describe("the settings form", () => {
  const settings = { ...DEFAULT_SETTINGS, name: "Vario Riders" };
  const typed = (values: object) =>
    settingsFormSchema.safeParse({ ...toSettingsForm(settings), ...values });

  test("changes nothing that was not touched", () => {
    const sent = typed({ city: " Solo " }).data!;
    expect(sent.form).not.toHaveProperty("questions");
    expect(changesOf(settings, withSettings(settings, sent))).toEqual({
      city: "Solo",
    });
  });

  test.each(["2001", "2.001", "2,001", "02001"])(
    "reads %s as 2001",
    (nextNumber) => {
      expect(typed({ nextNumber }).data?.nextNumber).toBe(2001);
    },
  );

  test.each([
    { nextNumber: "" },
    { nextNumber: "1.5" },
    { numberDigits: "0" },
    { termMonths: "0", fixedTerm: true },
  ])("refuses %o at its field", (values) => {
    expect(typed(values).error?.issues[0]?.path).toEqual([
      Object.keys(values)[0],
    ]);
  });

  test("ignores the months of a lifetime term", () => {
    expect(typed({ termMonths: "x" }).data?.termMonths).toBeNull();
  });

  test("starts in the device's zone", () => {
    expect([-480, -540, 0].map(zoneNear)).toEqual([
      "Asia/Makassar",
      "Asia/Jayapura",
      "Asia/Jakarta",
    ]);
  });
});

test("an action's term becomes months, a date or lifetime, and a missing date is never lifetime", () => {
  const optionsOf = (term: unknown, validUntil: string | null = null) =>
    actionFormSchema.safeParse({ term, validUntil, memberNo: "" }).data;
  expect(optionsOf(12, "2030-01-01")).toEqual({ months: 12 });
  expect(optionsOf("date", "2030-01-01")).toEqual({ validUntil: "2030-01-01" });
  expect(optionsOf("lifetime")).toEqual({ validUntil: null });
  expect(optionsOf("date")).toBeUndefined();
});

test("an address is kept in lower case, and may be emptied", () => {
  const typed = (email: string) =>
    memberEditSchema.safeParse({ email }).data?.email;
  expect([" ", "A@B.co", "ab.co"].map(typed)).toEqual([
    "",
    "a@b.co",
    undefined,
  ]);
});

test.each([
  ["b 1234 xyz", "B1234XYZ"],
  ["F 1101 AS / F 2101 AS", "F1101AS, F2101AS"],
  ["f 1 a dan f 2 a, F1A,", "F1A, F2A"],
  ["B 12 DAN", "B12DAN"],
  ["", ""],
  ["---", undefined],
])("the plates %j are kept as %j", (plate, kept) => {
  expect(memberEditSchema.safeParse({ plate }).data?.plate).toBe(kept);
});

const field = { id: "a", label: "A", kind: "text", required: false } as const;

test("a form does not start from an answer that no longer suits its field", () => {
  const kept = (now: Partial<ClubField>, value: string) =>
    fittingAnswers([{ ...field, ...now }], [{ questionId: "a", value }])[0]
      ?.value;
  expect(kept({}, `/media/${crypto.randomUUID()}`)).toBe("");
  expect(kept({ kind: "choice", options: ["Depok"] }, "Bogor")).toBe("");
  expect(kept({ kind: "photo" }, "Bogor")).toBe("");
  expect(kept({}, "Bogor")).toBe("Bogor");
});

test("the field editor makes choices of members' values, and merges those given one name", () => {
  const values = ["Bogor", "bogor", "Bgr"].map((value) => ({
    value,
    count: 1,
  }));
  const opened = toFieldForm(field, { filled: 3, values });
  const saved = fieldFormSchema.parse({
    ...opened,
    kind: "choice",
    choices: opened.choices.map(({ was }) => ({ was, name: "Bogor" })),
    newChoices: " Depok\r\n\nBOGOR",
  });
  expect(saved).toMatchObject({
    field: { options: ["Bogor", "Depok"] },
    renames: [{ from: "Bgr", to: "Bogor" }],
  });
});

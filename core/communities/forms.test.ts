import { describe, expect, test } from "vitest";
import { actionFormSchema } from "./actionForm";
import { changesOf } from "./changes";
import { DEFAULT_SETTINGS } from "./community";
import { memberEditSchema } from "./requests";
import { settingsFormSchema, toSettingsForm, zoneNear } from "./settingsForm";

describe("the settings form", () => {
  const settings = { ...DEFAULT_SETTINGS, name: "Vario Riders" };
  const typed = (values: object) =>
    settingsFormSchema.safeParse({ ...toSettingsForm(settings), ...values });

  test("changes nothing that was not touched", () => {
    expect(changesOf(settings, typed({ city: " Solo " }).data!)).toEqual({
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

test("an emptied e-mail field clears the address", () => {
  expect(memberEditSchema.parse({ email: " " })).toEqual({ email: null });
  expect(memberEditSchema.parse({ email: "A@B.co" })).toEqual({
    email: "a@b.co",
  });
});

import { expect, test } from "vitest";
import { monthFirstTest, readDate, readValidity } from "./dates";

test.each([
  "2030-04-05",
  "2030/4/5",
  "05/04/2030",
  "5-4-30",
  "05.04.2030",
  "5 April 2030",
  "05-Apr-30",
  "April 5th, 2030",
  "Jumat, 5 April 2030",
  "05/04/2030 0.00.00",
  "2030-04-05T00:00:00Z",
  "47578",
])("%s is 5 April 2030", (cell) => {
  expect(readValidity(cell)).toBe("2030-04-05");
});

test.each([
  ["17 Agustus 2030", "2030-08-17"],
  ["17 Agt 2030", "2030-08-17"],
  ["1 Nop 2030", "2030-11-01"],
  ["Februari 2028", "2028-02-29"],
  ["12/2030", "2030-12-31"],
  ["31/12/9999", "9999-12-31"],
])("%s is %s", (cell, date) => {
  expect(readValidity(cell)).toBe(date);
});

test.each([
  "Des-27",
  "2027",
  "2027-12",
  "s/d 31 Des 2027",
  "s.d. Desember 2027",
  "31Des2027",
  "20271231",
  "01/01/2027 - 31/12/2027",
  "01.01.2027 - 31.12.27",
  "1 Jan s/d 31 Des 2027",
  "Jan 2027 - Des 2027",
  "2026/2027",
])("%s ends on 31 December 2027", (cell) => {
  expect(readValidity(cell)).toBe("2027-12-31");
});

test.each([
  ["17/08/85", "1985-08-17"],
  ["17/08/30", "2030-08-17"],
  ["01/01/1970", "1970-01-01"],
  ["2019", undefined],
  ["40115", undefined],
])("as a field's date, %s is %s", (cell, date) => {
  expect(readDate(cell, "2027-01-09")).toBe(date);
});

test.each(["Seumur hidup", "LIFETIME"])("%j is for life", (cell) => {
  expect(readValidity(cell)).toBeNull();
});

test.each([
  "31/04/2030",
  "29/02/2030",
  "3/31/2030",
  "30 - 02 - 2028",
  "12/27",
  "31 Des",
  "01/01/2027 -",
  "01/01/2027 s/d sekarang",
  "01/01/2028 - 31/12/2027",
  "-",
  "1/1/203",
  "0",
  "?",
  "belum bayar",
])("%s is no date", (cell) => {
  expect(readValidity(cell)).toBeUndefined();
});

test("a column that puts the month first makes its ambiguous dates suspect", () => {
  const column = ["3/31/2030", "4/5/2030", "5/5/2030", "2030-04-05", ""];
  expect(column.filter(monthFirstTest(column))).toEqual([
    "3/31/2030",
    "4/5/2030",
  ]);
});

test("one slip in a day-first column taints no other date", () => {
  const column = ["31/3/2030", "4/5/2030", "3/31/2030"];
  expect(column.filter(monthFirstTest(column))).toEqual(["3/31/2030"]);
});

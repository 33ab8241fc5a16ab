import Papa from "papaparse";
import { expect, test } from "vitest";
import { csvLines, toCsv, unescapeFormula } from "./csv";

test("text never starts as a formula, and reads back as it was", () => {
  const cells = ["=1+1", "'=1+1", "@A1", "+62812", "-", "=a\nb", "'t", 'a"b,c'];
  const [read = []] = Papa.parse<string[]>(toCsv([cells])).data;
  expect(read.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  expect(read.map(unescapeFormula)).toEqual(cells);
});

test("a file written in parts is the same as a whole one", () => {
  const [titles, row] = [
    ["a", "b", "c"],
    ["x", -5, null],
  ];
  expect(toCsv([titles]) + csvLines([]) + csvLines([row])).toBe(
    "\uFEFFa,b,c\r\nx,-5,\r\n",
  );
});

import { expect, test } from "vitest";
import { matcher, type Applicant, type Entry } from "./matching";

const FORMAT = { numberPrefix: "VR-", numberDigits: 3 };
const PHONE = "+6281200000007";
const NEW_PHONE = "+6281299999999";
const agus: Entry = {
  id: "agus",
  userId: null,
  status: "active",
  name: "Agus Salim",
  memberNo: "VR-007",
  validUntil: null,
  email: null,
  phone: PHONE,
  plate: "F1101AS, F2101AS",
};
const rina = { ...agus, id: "rina", name: "Rina Salim", memberNo: "VR-008" };
const applicant = (details: Partial<Applicant>): Applicant => ({
  id: "applicant",
  name: "Someone Else",
  email: null,
  phone: null,
  plate: null,
  ...details,
});
const matchesOf = (
  details: Partial<Applicant>,
  entries = [agus],
  waiting: Applicant[] = [],
) =>
  matcher(
    FORMAT,
    entries,
    waiting,
  )(applicant(details)).matches.map(
    ({ membershipId, kind, reasons }) => `${membershipId} ${kind} ${reasons}`,
  );

test.each([
  [{ statedMemberNo: "7" }, "doubtful number"],
  [{ statedMemberNo: "vr 007", name: "AGUS  SALIM" }, "clear number,name"],
  [{ statedMemberNo: "7", name: "Agus" }, "doubtful number,name"],
  [{ statedMemberNo: "007", phone: PHONE }, "clear number,phone"],
  [{ name: "H. Agus Salim", phone: PHONE }, "clear phone,name"],
  [{ name: "Agus Salim", plate: "F2101AS" }, "clear plate,name"],
  [{ name: "Agus Salim" }, "doubtful name"],
  [
    { name: "Rina Salim", phone: PHONE, plate: "F1101AS" },
    "doubtful phone,plate",
  ],
  [
    { name: "Agus Salim", phone: PHONE, statedMemberNo: "9" },
    "doubtful phone,name",
  ],
  [
    { name: "Agus Salim", statedMemberNo: "7", phone: NEW_PHONE },
    "doubtful number,name",
  ],
  [
    {
      name: "Agus Salim",
      statedMemberNo: "7",
      phone: NEW_PHONE,
      plate: "F1101AS",
    },
    "clear number,plate,name",
  ],
])("%o is %s", (details, result) => {
  expect(matchesOf(details)).toEqual([`agus ${result}`]);
});

test("part of a name, or two empty details, match nothing", () => {
  expect(
    matchesOf({ name: "Agus" }, [
      { ...agus, phone: null, plate: null, memberNo: null },
    ]),
  ).toEqual([]);
});

test("a couple with one phone each get their own entry first", () => {
  const wife = applicant({ id: "wife", name: "Rina Salim", phone: PHONE });
  expect(
    matchesOf({ name: "Agus Salim", phone: PHONE }, [rina, agus], [wife]),
  ).toEqual(["agus clear phone,name", "rina contested phone"]);
});

test("a match is not clear beside an equal one, a warning or a rival", () => {
  const details = { name: "Agus Salim", phone: PHONE };
  expect(matchesOf(details, [agus, { ...agus, id: "twin" }])[0]).toBe(
    "agus doubtful phone,name",
  );
  expect(matchesOf(details, [agus, { ...rina, status: "banned" }])).toEqual([
    "agus doubtful phone,name",
    "rina warning phone",
  ]);
  expect(
    matchesOf(
      details,
      [agus],
      [applicant({ id: "rival", statedMemberNo: "7" })],
    ),
  ).toEqual(["agus contested phone,name"]);
});

test("the entry of someone who left is never clear", () => {
  expect(
    matchesOf({ name: "Agus Salim", phone: PHONE }, [
      { ...agus, status: "left" },
    ]),
  ).toEqual(["agus doubtful phone,name"]);
});

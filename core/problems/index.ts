import { generalProblems } from "./general";
import { accountsProblems } from "./accounts";
import { mediaProblems } from "./media";
import { syncProblems } from "./sync";
import { garageProblems } from "./garage";
import { costsProblems } from "./costs";
import { communitiesProblems } from "./communities";
import { rosterProblems } from "./roster";
import { cardsProblems } from "./cards";
import { announcementsProblems } from "./announcements";
import { tripsProblems } from "./trips";
import { storiesProblems } from "./stories";
import { approvalsProblems } from "./approvals";
import { mailProblems } from "./mail";
import { deviceProblems } from "./device";

export type Language = "en" | "id";
export type ProblemParams = Record<string, string | number>;

/** Every refusal that a person can meet, with its HTTP status and its words. */
const problems = {
  ...generalProblems,
  ...accountsProblems,
  ...mediaProblems,
  ...syncProblems,
  ...garageProblems,
  ...costsProblems,
  ...communitiesProblems,
  ...rosterProblems,
  ...cardsProblems,
  ...announcementsProblems,
  ...tripsProblems,
  ...storiesProblems,
  ...approvalsProblems,
  ...mailProblems,
  ...deviceProblems,
} satisfies Record<string, { status: number } & Record<Language, string>>;

export type ProblemCode = keyof typeof problems;

export const isProblemCode = (code: unknown): code is ProblemCode =>
  typeof code === "string" && Object.hasOwn(problems, code);

export const describeProblem = (
  code: ProblemCode,
  params: ProblemParams,
  language: Language,
): string =>
  problems[code][language].replace(/{{(\w+)}}/g, (_, name: string) =>
    String(params[name] ?? ""),
  );

/** A refusal with a known cause. Rules throw it; the server and the screens word it. */
export class Problem extends Error {
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    readonly params: ProblemParams = {},
    options?: ErrorOptions,
  ) {
    super(describeProblem(code, params, "en"), options);
    this.status = problems[code].status;
  }
}

export const isProblem = (
  error: unknown,
  ...codes: ProblemCode[]
): error is Problem =>
  error instanceof Problem &&
  (codes.length === 0 || codes.includes(error.code));

import type { z } from "zod";
import { isProblemCode, Problem } from "./index";

/**
 * Turns a validation issue into a problem. A schema names its own cause by using a
 * problem code as its message; the common checks need none.
 */
export function problemFromIssue(
  issue: z.core.$ZodIssue | z.core.$ZodRawIssue,
): Problem {
  const field = { field: issue.path?.join(".") ?? "" };
  if (isProblemCode(issue.message)) return new Problem(issue.message, field);
  switch (issue.code) {
    case "too_big": {
      const code =
        issue.origin === "string"
          ? "tooLong"
          : issue.origin === "array"
            ? "tooMany"
            : "tooHigh";
      return new Problem(code, { ...field, max: Number(issue.maximum) });
    }
    case "too_small":
      return issue.origin === "string" || issue.origin === "array"
        ? new Problem("required", field)
        : new Problem("tooLow", { ...field, min: Number(issue.minimum) });
    case "invalid_type":
      return new Problem(issue.input == null ? "required" : "invalid", field);
    default:
      return new Problem("invalid", field);
  }
}

/** Parses a value, or throws the problem of its first fault. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw issue ? problemFromIssue(issue) : new Problem("invalid");
}

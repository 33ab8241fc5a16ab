import type { FieldPath, FieldValues, UseFormSetError } from "react-hook-form";
import type { Problem } from "@/core/problems";
import { formatError } from "@/src/lib/format";

/** Shows the server's refusal at the field. A lost connection is left to the retry toast. */
export const showBeside =
  <Values extends FieldValues>(
    form: { setError: UseFormSetError<Values> },
    name: FieldPath<Values>,
  ) =>
  (problem: Problem): boolean => {
    if (problem.status >= 500) return false;
    form.setError(
      name,
      { message: formatError(problem) },
      { shouldFocus: true },
    );
    return true;
  };

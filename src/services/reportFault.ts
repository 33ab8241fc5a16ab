import { CancelledError } from "@tanstack/react-query";
import { isProblem } from "@/core/problems";

/** For work that nobody waits for. A lost signal or a closed session is no fault: the work is done at its next occasion. */
export function reportFault(error: unknown): void {
  if (!isProblem(error) && !(error instanceof CancelledError))
    console.error(error);
}

import { replaceEqualDeep, useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { isProblem, type Problem } from "@/core/problems";
import { formatError } from "@/src/lib/format";
import { isTransient } from "@/src/services/api/client";
import { invalidatePaths } from "@/src/services/queryClient";
import { showToast } from "@/store/feedback";

interface Options<Input, Result> {
  /** Prefixes of the route paths whose queries this changes. Local queries follow by themselves. */
  invalidates?: string[];
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Return true where the screen shows the problem itself, such as beside a field. */
  onProblem?: (problem: Problem) => boolean;
}

/**
 * Something that a person does, on the device or the server. A failure shows a toast, with Retry
 * where that may help. Retry sends the same input, so an id in the input keeps it from acting twice.
 */
export function useAction<Input = void, Result = unknown>(
  perform: (input: Input) => Promise<Result>,
  { invalidates, onSuccess, onProblem }: Options<Input, Result> = {},
) {
  const { t } = useTranslation();
  const underWay = useRef<Input[]>([]);
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError(error, input) {
      if (isProblem(error) && onProblem?.(error)) return;
      if (!isProblem(error)) console.error(error);
      const retry = { label: t("common.retry"), run: () => run(input) };
      showToast({
        tone: "danger",
        message: formatError(error),
        action: isTransient(error) ? retry : undefined,
      });
    },
    onSettled(_result, _error, input) {
      underWay.current = underWay.current.filter((each) => each !== input);
      // A refusal often means that someone else acted first, so the screen catches up then too.
      if (invalidates) void invalidatePaths(...invalidates);
    },
  });
  function run(input: Input): void {
    // A second tap can come before the button is drawn as busy.
    if (underWay.current.some((each) => replaceEqualDeep(each, input) === each))
      return;
    underWay.current.push(input);
    showToast(null);
    mutate(input);
  }
  return { run, busy: isPending };
}

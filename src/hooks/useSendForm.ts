import type {
  DefaultValues,
  FieldValues,
  Path,
  UseFormSetError,
} from "react-hook-form";
import type { z } from "zod";
import type { Problem } from "@/core/problems";
import { formatError } from "@/src/lib/format";
import { showToast } from "@/store/feedback";
import { useAction } from "./useAction";
import { useLeaveGuard } from "./useLeaveGuard";
import { useZodForm } from "./useZodForm";

/** Shows a refusal beside the field that it names, as well as in a toast, since that field may be out of sight. */
export const besideField =
  <Values extends FieldValues>(form: { setError: UseFormSetError<Values> }) =>
  (problem: Problem): boolean => {
    const { field } = problem.params;
    if (!field) return false;
    const message = formatError(problem);
    form.setError(field as Path<Values>, { message }, { shouldFocus: true });
    showToast({ tone: "danger", message });
    return true;
  };

interface Options<Output> {
  send: (values: Output) => Promise<unknown>;
  /** Prefixes of the route paths whose queries this changes. */
  invalidates?: string[];
  /** Where to go once it is sent, if not back. */
  onward?: () => void;
}

/** A screen's form that goes to the server. Spread `button` on the one that sends it. */
export function useSendForm<
  Input extends FieldValues,
  Output extends FieldValues,
>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  { send, invalidates, onward }: Options<Output>,
) {
  const { form, submit } = useZodForm(schema, defaultValues);
  const leave = useLeaveGuard(form.formState.isDirty);
  const { run, busy } = useAction(send, {
    invalidates,
    onProblem: besideField(form),
    onSuccess: () => leave(onward),
  });
  return { form, button: { busy, onPress: submit(run) } };
}

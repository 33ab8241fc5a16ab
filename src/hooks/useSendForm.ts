import { useRef, useState } from "react";
import type {
  DefaultValues,
  FieldValues,
  Path,
  UseFormSetError,
} from "react-hook-form";
import type { z } from "zod";
import { changesOf } from "@/core/communities/changes";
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

interface Options<Input, Output> {
  /** An edit sends `changes`, the fields changed here, so that it cannot undo someone else's. */
  send: (values: Output, changes: Partial<Output>) => Promise<unknown>;
  /** Prefixes of the route paths whose queries this changes. */
  invalidates?: string[];
  /** Where to go once it is sent, if not back. */
  onward?: () => void;
  /** In place of `besideField`. Return true where the screen shows the problem itself. */
  onProblem?: (problem: Problem) => boolean;
  /** Typed earlier over `original`. The form opens with it. */
  draft?: DefaultValues<Input>;
  /** False where leaving loses nothing worth a question: a sheet, one field, or a saved draft. */
  askBeforeLeaving?: boolean;
}

/** A form that goes to the server. Spread `button` on the one that sends it. */
export function useSendForm<
  Input extends FieldValues,
  Output extends FieldValues,
>(
  schema: z.ZodType<Output, Input>,
  original: DefaultValues<Input>,
  options: Options<Input, Output>,
) {
  const { send, invalidates, onward, askBeforeLeaving = true } = options;
  // As it was when the form opened: a refresh must not count as the person's own change.
  const [opened] = useState(original);
  const sentFields = useRef(new Set<string>());
  const { form, submit } = useZodForm(schema, options.draft ?? opened);
  const leave = useLeaveGuard(askBeforeLeaving && form.formState.isDirty);

  function changesIn(values: Output): Partial<Output> {
    const before: FieldValues = schema.safeParse(opened).data ?? opened;
    // A try whose answer was lost may have been saved, so a field that was changed back is sent too.
    for (const field of Object.keys(changesOf(before, values)))
      sentFields.current.add(field);
    return Object.fromEntries(
      Object.entries(values).filter(([field]) => sentFields.current.has(field)),
    ) as Partial<Output>;
  }

  const { run, busy } = useAction(
    (values: Output) => send(values, changesIn(values)),
    {
      invalidates,
      onProblem: options.onProblem ?? besideField(form),
      onSuccess: () => leave(onward),
    },
  );
  return { form, button: { busy, onPress: submit(run) } };
}

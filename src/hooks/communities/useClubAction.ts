import type { FieldValues, Path, UseFormSetError } from "react-hook-form";
import type { Problem } from "@/core/problems";
import { formatError } from "@/src/lib/format";
import { refreshCommunities } from "@/src/services/communities/cache";
import { showToast } from "@/store/feedback";
import { useAction } from "../useAction";

/** `useAction`, after which the community screens catch up, whether it worked or was refused. */
export const useClubAction: typeof useAction = (perform, options) =>
  useAction(
    (input) => perform(input).finally(() => void refreshCommunities()),
    options,
  );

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

import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { problemFromIssue } from "@/core/problems/fromIssue";
import { formatError } from "@/src/lib/format";
import { showToast, useFeedback } from "@/store/feedback";

/** A form checked by a `core` schema. `submit(save)` makes the save button's handler. */
export function useZodForm<
  Input extends FieldValues,
  Output extends FieldValues,
>(schema: z.ZodType<Output, Input>, defaultValues: DefaultValues<Input>) {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, {
      error: (issue: z.core.$ZodRawIssue) =>
        formatError(problemFromIssue(issue)),
    }),
  });
  // Retry would send the values from before the edit.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => useFeedback.getState().toast?.action && showToast(null),
      }),
    [form],
  );
  // The fault may be in a field that has scrolled out of sight.
  const pointOut = () =>
    showToast({ tone: "danger", message: t("common.fixFields") });
  const submit = (save: (values: Output) => unknown) => () =>
    form.handleSubmit((values) => save(values), pointOut)();
  return { form, submit };
}

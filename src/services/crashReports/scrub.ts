import type { ErrorEvent } from "@sentry/react-native";

const REPLACEMENTS: [RegExp, string][] = [
  // A failed query quotes its values.
  [/\bparams:[^]*/, "params: …"],
  [/[{[][^]*/, "…"],
  [/\b\w+:\/\/\S+/g, "(address)"],
  [/\S+@\S+/g, "(e-mail)"],
  [/[\w-]{32,}/g, "(id)"],
  [/\d+\.\d{3,}/g, "(number)"],
];

const scrubText = (text: string | undefined) =>
  text &&
  REPLACEMENTS.reduce(
    (left, [found, shown]) => left.replace(found, shown),
    text,
  );

/** A report keeps the fault, its stack and the kind of device, and nothing that a person entered. */
export function scrubReport({
  request,
  user,
  extra,
  breadcrumbs,
  transaction,
  ...report
}: ErrorEvent): ErrorEvent {
  return {
    ...report,
    message: scrubText(report.message),
    exception: {
      values: report.exception?.values?.map((fault) => ({
        ...fault,
        value: scrubText(fault.value),
      })),
    },
  };
}

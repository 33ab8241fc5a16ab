/** Something for whoever runs the server to put right. It is printed without a stack. */
export class OperatorError extends Error {}

/** Runs a step that depends on a setting, and names that setting if the step fails. */
export async function explained<Result>(
  failure: string,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (cause) {
    if (cause instanceof OperatorError || !(cause instanceof Error))
      throw cause;
    // `fetch` says only that it failed, and keeps the reason in its own cause.
    const root = cause.cause instanceof Error ? cause.cause : cause;
    // Node gives no message of its own when every address of a host refuses.
    const [first = root] =
      root instanceof AggregateError ? (root.errors as Error[]) : [];
    throw new OperatorError(`${failure}: ${first.message}`, { cause });
  }
}

export function exitWith(error: unknown): never {
  // A failure of the system, such as a full disk, needs no stack either.
  const plain =
    error instanceof OperatorError ||
    (error instanceof Error && "syscall" in error);
  console.error(plain ? error.message : error);
  process.exit(1);
}

/** Those of `next` that differ from `before`. Values are JSON whose keys keep their order. */
export const changesOf = <Values extends object>(
  before: Partial<Values>,
  next: Partial<Values>,
): Partial<Values> =>
  Object.fromEntries(
    Object.entries(next).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[field as keyof Values]),
    ),
  ) as Partial<Values>;

/** A closed tab runs nothing. */
export const definePeriodicTask = () => async (): Promise<void> => {};

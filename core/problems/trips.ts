export const tripsProblems = {} as const;

export const mediaProblems = {} as const;

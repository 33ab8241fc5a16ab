export const costsProblems = {} as const;

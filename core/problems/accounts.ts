export const accountsProblems = {} as const;

export const syncProblems = {} as const;

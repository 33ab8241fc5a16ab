export const deviceProblems = {} as const;

export const rosterProblems = {} as const;

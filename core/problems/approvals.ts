export const approvalsProblems = {} as const;

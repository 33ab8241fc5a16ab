export const mailProblems = {} as const;

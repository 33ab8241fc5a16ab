export const storiesProblems = {} as const;

export const communitiesProblems = {} as const;

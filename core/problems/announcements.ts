export const announcementsProblems = {} as const;

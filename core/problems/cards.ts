export const cardsProblems = {} as const;

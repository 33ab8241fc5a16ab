export const useClubsBadge = (): number => 0;

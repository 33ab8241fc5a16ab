/** Prefixes of the routes whose answers follow from a community and its memberships. */
export const CLUB_PATHS = [
  "/communities",
  "/me/communities",
  "/memberships",
  "/claims",
];

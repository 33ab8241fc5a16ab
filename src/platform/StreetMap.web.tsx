/** The web app calls no other host, so it has no map tiles. */
export const StreetMap = null;

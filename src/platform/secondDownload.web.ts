/**
 * Expo puts code that two lazy scripts share into one common script. Naming a screen here shares
 * it, so the tabs and the way from a link to the card arrive together while the person signs in.
 */
export const screens = require.context(
  "../../app",
  true,
  /^\.\/(\(tabs\)\/.*|(card|invite|claim)\/.*|community\/\[id\]\/(index|join))\.tsx$/,
);

/** What starts at every sign-in and launch. On its own, each would cost a request. */
export const services = require.context(
  "../services",
  true,
  /^\.\/((attendance|cards|communities|realtime|reminders)\/index|account\/profile|announcements\/mailProfile)\.ts$/,
);

import type { Notifier } from "./notifier.types";

/** A browser cannot wake a closed page without a push vendor, so nothing is scheduled. */
export const notifier: Notifier = {
  schedule: async () => {},
  cancel: async () => {},
  scheduled: async () => [],
  clear: async () => {},
  access: async () => "unsupported",
  requestAccess: async () => "unsupported",
  onOpen: () => () => {},
};

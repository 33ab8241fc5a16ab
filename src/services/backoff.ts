import { MINUTE_MS } from "@/core/dates";

/**
 * The wait after this many failures in a row. It is anywhere up to a limit that doubles each time,
 * so that devices do not return to a restarted server together.
 */
export const backoffMs = (failures: number, longestMs = 5 * MINUTE_MS) =>
  Math.ceil(Math.random() * Math.min(2000 * 2 ** failures, longestMs));

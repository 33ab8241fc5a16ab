import { MINUTE_MS } from "@/core/dates";
import { keepFresh } from "../keepFresh";
import type { Session } from "../session/session";
import { savedCardsQuery } from "./savedCards";

/** Members get no event about another's revocation, so their scanners rely on this. */
const REFRESH_MS = 15 * MINUTE_MS;

/** Keeps cards, their pictures and the scanner's lists on the device without being opened. */
export const start = (session: Session) =>
  keepFresh(session, savedCardsQuery(session), { everyMs: REFRESH_MS });

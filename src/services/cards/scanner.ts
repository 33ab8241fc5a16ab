import { readCode, type Code } from "@/core/cards/layout";
import type { Verdict } from "@/core/cards/schemas";
import { wordingOf, type VerdictTone } from "@/core/cards/words";

/** How long a queue waits for the server before the phone judges by itself. */
export const SERVER_WAIT_MS = 1000;
/** A verdict goes this long after its code left the view, so that it cannot pass for the next person's. */
export const LINGER_MS = 8000;
/** A code not reported for this long has left the view. Cameras repeat one at least every 500 ms. */
const OUT_OF_VIEW_MS = 900;
/** A code that stays in view is judged again, since it ages. */
const RECHECK_MS = 10_000;

export interface ScanResult {
  verdict: Verdict;
  code: Code | null;
  /** False where it only confirms the last verdict on the same card. */
  isNew: boolean;
}

export type ScanState = ScanResult | "waiting" | "checking";

export interface ScannerDeps {
  judgeHere: (code: Code | null) => Promise<Verdict>;
  askServer: (link: string) => Promise<Verdict>;
  isOnline: () => boolean;
  onState: (state: ScanState) => void;
}

interface Scan {
  link: string;
  code: Code | null;
  seenAt: number;
  /** These two are of the last verdict. */
  judgedAt?: number;
  tone?: VerdictTone;
}

/** A phone's code changes twice a minute, also while it is held up to the camera. */
const isSamePhone = (a: Code | null | undefined, b: Code | null) =>
  a?.printed === false &&
  b?.printed === false &&
  a.claims.holder === b.claims.holder;

/** Turns a camera's stream of decoded texts into one verdict at a time. */
export function createScanner({
  judgeHere,
  askServer,
  isOnline,
  onState,
}: ScannerDeps) {
  let current: Scan | undefined;
  let linger: ReturnType<typeof setTimeout> | undefined;
  let serverIsSlow = false;

  function reset() {
    clearTimeout(linger);
    current = undefined;
    onState("waiting");
  }

  function markSeen(scan: Scan) {
    scan.seenAt = performance.now();
    clearTimeout(linger);
    linger = setTimeout(reset, LINGER_MS);
  }

  function show(scan: Scan, verdict: Verdict) {
    if (current !== scan) return;
    const { tone } = wordingOf(verdict);
    onState({ verdict, code: scan.code, isNew: tone !== scan.tone });
    scan.tone = tone;
    // Stamped afterwards, since a slow phone hears nothing from its camera while it judges.
    scan.judgedAt = performance.now();
    markSeen(scan);
  }

  async function check(scan: Scan) {
    let answered = false;
    async function showOwnVerdict() {
      const verdict = await judgeHere(scan.code);
      if (!answered) show(scan, verdict);
    }
    if (!scan.code || !isOnline()) return showOwnVerdict();

    if (!scan.tone) onState("checking");
    const askedAt = performance.now();
    const wait = setTimeout(
      () => {
        serverIsSlow = true;
        void showOwnVerdict();
      },
      serverIsSlow ? 0 : SERVER_WAIT_MS,
    );
    try {
      const verdict = await askServer(scan.link);
      answered = true;
      serverIsSlow = performance.now() - askedAt > SERVER_WAIT_MS;
      // Even when late, the server's verdict replaces the phone's.
      show(scan, verdict);
    } catch {
      await showOwnVerdict();
    } finally {
      clearTimeout(wait);
    }
  }

  function see(link: string) {
    const now = performance.now();
    if (current?.link === link) {
      markSeen(current);
      if (now - (current.judgedAt ?? now) < RECHECK_MS) return;
    } else if (
      current?.code &&
      (!current.tone || now - current.seenAt < OUT_OF_VIEW_MS)
    ) {
      // With two codes in view, the card that came first keeps its turn.
      return;
    }
    const code = readCode(link);
    const sameCard = current?.link === link || isSamePhone(current?.code, code);
    current = {
      link,
      code,
      seenAt: now,
      tone: sameCard ? current?.tone : undefined,
    };
    markSeen(current);
    void check(current);
  }

  return { see, reset };
}

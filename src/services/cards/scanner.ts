import { onlineManager } from "@tanstack/react-query";
import type { Code } from "@/core/cards/format";
import { checkCard } from "@/core/cards/routes";
import type { Verdict } from "@/core/cards/schemas";
import { VERDICTS, type VerdictTone } from "@/core/cards/words";
import { api } from "../api/client";
import { serverNow } from "../clock";
import { loadCryptography } from "./loadCryptography";
import { currentVerificationData } from "./verificationData";

/** How long a queue waits for the server before the phone judges by itself. */
export const PATIENCE_MS = 1000;
/** A verdict goes this long after its code left the view, so that it cannot pass for the next person's. */
export const LINGER_MS = 8000;
/** A code not reported for this long has left the view. Cameras repeat one at least every 500 ms. */
const OUT_OF_VIEW_MS = 900;
/** A code that stays in view is judged again, since it ages. */
const RECHECK_MS = 10_000;

export type ScanState = Verdict | { kind: "waiting" } | { kind: "checking" };

interface Scan {
  link: string;
  code: Code | null;
  startedAt: number;
  seenAt: number;
  /** Of the last verdict on this code. */
  tone?: VerdictTone;
}

interface Listeners {
  onState: (state: ScanState) => void;
  /** A verdict that the person has not had yet: on another code, or one that turns the last around. */
  onNews: (verdict: Verdict) => void;
}

/** Turns a camera's stream of decoded texts into one verdict at a time. */
export async function createScanner(
  communityId: string,
  { onState, onNews }: Listeners,
) {
  const { judge, readCode, warmUp } = await loadCryptography();
  warmUp();

  let current: Scan | undefined;
  let linger: ReturnType<typeof setTimeout> | undefined;
  let serverIsSlow = false;

  async function check(scan: Scan) {
    function show(verdict: Verdict) {
      if (current !== scan) return;
      onState(verdict);
      const { tone } = VERDICTS[verdict.kind];
      if (tone !== scan.tone) onNews(verdict);
      scan.tone = tone;
    }
    const judgeHere = () =>
      show(
        judge(scan.code, {
          trust: currentVerificationData(communityId),
          communityId,
          now: serverNow(),
        }),
      );
    if (!scan.code || !onlineManager.isOnline()) return judgeHere();

    if (!scan.tone) onState({ kind: "checking" });
    const patience = setTimeout(
      () => {
        serverIsSlow = true;
        judgeHere();
      },
      serverIsSlow ? 0 : PATIENCE_MS,
    );
    try {
      const body = { code: scan.link, communityId };
      // Even when late, the server's word replaces the phone's.
      show(await api(checkCard, { body }, { timeoutMs: LINGER_MS }));
      serverIsSlow = performance.now() - scan.startedAt > PATIENCE_MS;
    } catch {
      judgeHere();
    } finally {
      clearTimeout(patience);
    }
  }

  function reset() {
    clearTimeout(linger);
    current = undefined;
    onState({ kind: "waiting" });
  }

  function see(link: string) {
    const now = performance.now();
    const inView = current && now - current.seenAt < OUT_OF_VIEW_MS;
    // With two codes in view, the card that came first keeps its turn.
    if (inView && current?.code && current.link !== link) return;

    clearTimeout(linger);
    linger = setTimeout(reset, LINGER_MS);
    const held = inView && current?.link === link ? current : undefined;
    if (held && now - held.startedAt < RECHECK_MS) {
      held.seenAt = now;
      return;
    }
    current = {
      link,
      code: readCode(link),
      startedAt: now,
      seenAt: now,
      tone: held?.tone,
    };
    void check(current);
  }

  return { see, reset };
}

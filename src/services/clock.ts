import { usePreferences } from "@/store/preferences";

// Below this, a difference is the network's delay and not the clock's fault.
const NOISE_MS = 2000;

/** Now, corrected by the last known offset to the server's clock. */
export function serverNow(): number {
  const { clockOffset, ignoreClockOffset } = usePreferences.getState();
  return Date.now() + (ignoreClockOffset ? 0 : clockOffset);
}

export function noteServerTime(serverTime: string): void {
  const clockOffset = Date.parse(serverTime) - Date.now();
  const known = usePreferences.getState();
  if (
    known.ignoreClockOffset ||
    Math.abs(clockOffset - known.clockOffset) > NOISE_MS
  )
    usePreferences.setState({ clockOffset, ignoreClockOffset: false });
}

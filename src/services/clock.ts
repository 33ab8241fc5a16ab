import { usePreferences } from "@/store/preferences";

// Below this, a difference is the network's delay and not the clock's fault.
const NOISE_MS = 2000;

/** Now, corrected by the last known offset to the server's clock. */
export const serverNow = (): number =>
  Date.now() + usePreferences.getState().clockOffset;

export function noteServerTime(serverTime: string): void {
  const clockOffset = Date.parse(serverTime) - Date.now();
  if (Math.abs(clockOffset - usePreferences.getState().clockOffset) > NOISE_MS)
    usePreferences.setState({ clockOffset });
}

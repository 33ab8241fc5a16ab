import { useSyncExternalStore } from "react";
import { MINUTE_MS } from "@/core/dates";
import { serverNow } from "@/src/services/clock";

function everySecond(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  // On the turn of the second, so that a clock on screen never skips one.
  const wait = () => {
    timer = setTimeout(
      () => {
        wait();
        listener();
      },
      1000 - (serverNow() % 1000),
    );
  };
  wait();
  return () => clearTimeout(timer);
}

/** Something that follows from the corrected clock. Renders again only when it changes. */
export const useFromClock = <Value>(derive: (now: number) => Value): Value =>
  useSyncExternalStore(everySecond, () => derive(serverNow()));

/** The time to the minute, for sorting many things into past and future. */
export const useMinute = (): number =>
  useFromClock((now) => now - (now % MINUTE_MS));

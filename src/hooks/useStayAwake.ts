import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

/** Takes the lock anew each time, since a browser lets go of it when the page is hidden. */
export function useStayAwake(enabled: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!enabled) return;
    const taken = activateKeepAwakeAsync(tag);
    // A browser may refuse, as in power saving. The screen then dims as usual.
    const ignore = () => {};
    taken.catch(ignore);
    return () => void taken.then(() => deactivateKeepAwake(tag)).catch(ignore);
  }, [enabled, tag]);
}

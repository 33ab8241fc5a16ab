import { useEffect, useId } from "react";
import { create } from "zustand";
import { Dialog } from "./Dialog";
import { Toast } from "./Toast";
import { TapGuard } from "./Touchable";

const useHosts = create<string[]>(() => []);

/**
 * Hosts the toast and the dialog. A native modal covers everything outside it, so each
 * modal has a host and the newest one draws.
 */
export function Overlays() {
  const id = useId();
  const onTop = useHosts((hosts) => hosts.at(-1) === id);
  useEffect(() => {
    useHosts.setState((hosts) => [...hosts, id], true);
    return () =>
      useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id]);
  return (
    <>
      {onTop && <Toast />}
      {onTop && <Dialog />}
      <TapGuard />
    </>
  );
}

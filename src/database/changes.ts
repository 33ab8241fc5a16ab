import type { Entity } from "@/core/records";

/** `local` is a write made on this device; `sync` brought or settled something. */
export type ChangeOrigin = "local" | "sync";
type Listener = (entities: Entity[], origin: ChangeOrigin) => void;

const listeners = new Set<Listener>();

/** Called after each commit, with every entity whose table may read differently now. */
export function onRecordsChanged(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function announceChanges(entities: Entity[], origin: ChangeOrigin) {
  if (entities.length === 0) return;
  for (const listener of listeners) listener(entities, origin);
}

import { create } from "zustand";
import type { Segments } from "@/core/trips/geometry";
import type { Recording } from "@/src/database/queries/recording";

interface Recorder {
  /** Undefined until the database has been read. */
  recording?: Recording | null;
  /** The route so far, thinned for drawing. */
  line: Segments;
  /** Why the last fix could not be stored. */
  error?: unknown;
}

export const useRecorder = create<Recorder>(() => ({ line: [] }));

import { create } from "zustand";
import type { ProblemCode, ProblemParams } from "@/core/problems";

export interface RefusedUpload {
  url: string;
  code: ProblemCode;
  params: ProblemParams;
}

interface Uploads {
  /** Photos on their way to the server, without those that it refused. */
  waiting: number;
  refused: RefusedUpload[];
}

export const useUploads = create<Uploads>(() => ({ waiting: 0, refused: [] }));

import { useState } from "react";
import { create } from "zustand";
import { Problem } from "@/core/problems";
import type { Session } from "@/src/services/session/session";

interface OpenSession {
  session: Session | null;
  databaseOpen: boolean;
}

export const useOpenSession = create<OpenSession>(() => ({
  session: null,
  databaseOpen: false,
}));

/** Where something that the person does begins. Work that goes on afterwards is handed the session. */
export function currentSession(): Session {
  const { session } = useOpenSession.getState();
  if (!session) throw new Problem("unauthorized");
  return session;
}

/** The session in which this component was mounted. Screens do not outlive theirs. */
export const useCurrentSession = (): Session => useState(currentSession)[0];

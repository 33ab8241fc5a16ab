import { create } from "zustand";

/** Requests that wait for this person as an admin. Apart from the queries, so that the tab bar stays light. */
export const useWaitingCount = create<number>(() => 0);

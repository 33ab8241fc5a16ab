import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { SavedCards } from "@/core/cards/schemas";
import { cardStorage } from "@/src/platform/cardStorage";

interface SavedCardsState {
  userId: string | null;
  /** Devices have stored it under this name. */
  wallet: SavedCards | null;
}

/** The membership cards on this device. They outlast a lapsed session. */
export const useSavedCardsStore = create<SavedCardsState>()(
  persist((): SavedCardsState => ({ userId: null, wallet: null }), {
    name: "wallet",
    storage: createJSONStorage(() => cardStorage),
  }),
);

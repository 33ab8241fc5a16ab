import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Wallet } from "@/core/cards/schemas";
import { cardStorage } from "@/src/platform/cardStorage";

interface KeptWallet {
  userId: string | null;
  wallet: Wallet | null;
}

/** The membership cards on this device. They outlast a lapsed session. */
export const useKeptWallet = create<KeptWallet>()(
  persist((): KeptWallet => ({ userId: null, wallet: null }), {
    name: "wallet",
    storage: createJSONStorage(() => cardStorage),
  }),
);

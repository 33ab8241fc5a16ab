import { create } from "zustand";

export interface Toast {
  message: string;
  /** Smaller lines under the message. */
  detail?: string;
  tone?: "success" | "warning" | "danger";
  action?: { label: string; run: () => void };
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Feedback {
  toast: Toast | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
}

export const useFeedback = create<Feedback>(() => ({
  toast: null,
  question: null,
}));

export const showToast = (toast: Toast | null): void =>
  useFeedback.setState({ toast });

/** Asks in the app's one dialog. Resolves to whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useFeedback.setState({ question: null });
      resolve(confirmed);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

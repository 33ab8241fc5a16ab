import type { PlannedNotification } from "@/core/notifications";

/** `blocked`: the system will not ask again, so only its Settings can allow them. */
export type NotificationAccess =
  "granted" | "askable" | "blocked" | "unsupported";

export interface Notifier {
  /** Replaces a notification with the same id. An `at` that has passed shows it now. */
  schedule(
    id: string,
    at: number,
    title: string,
    body: string,
    path?: string,
  ): Promise<void>;
  cancel(id: string): Promise<void>;
  scheduled(): Promise<PlannedNotification[]>;
  /** Cancels everything, and removes what is already shown. */
  clear(): Promise<void>;
  access(): Promise<NotificationAccess>;
  requestAccess(): Promise<NotificationAccess>;
  /** Hears the path of each tapped notification, also the one that launched the app. */
  onOpen(listener: (path: string) => void): () => void;
}

import { MEGABYTE } from "@/core/media/limits";

/** What people wrote must not steer the terminal, or pass for a line of a list. */
export const printable = (text: string): string =>
  text.replace(/[\p{Cc}\p{Cf}]+/gu, " ");

export const megabytes = (bytes: number | null): string =>
  `${((bytes ?? 0) / MEGABYTE).toFixed(1)} MB`;

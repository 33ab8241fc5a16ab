import { statfsSync } from "node:fs";
import { MEGABYTE } from "@/core/media/limits";
import { Problem } from "@/core/problems";
import type { Config } from "../config";

/** The writes that can add megabytes at a time. */
const BULK = /^\/(media|sync\/push|stories|communities(\/:id\/roster)?)$/;
const ESSENTIAL = [
  // Signing in and joining.
  /^\/(auth|me$|invites|claims)|\/(memberships|claim-offer)$/,
  // Approval.
  /^\/memberships|\/(member-actions|member-selection|undo)$/,
  // Cards, and what a gate sends and fetches.
  /^\/(cards|c$)|\/(check-ins|check-ins\/changes|offline-roster|portraits)$/,
  // Deleting, and stopping mail.
  /\/delete$|^\/mail\/unsubscribe/,
];

export const keepsNoLocalData = ({ databaseUrl, s3 }: Config): boolean =>
  Boolean(databaseUrl && s3);

export function freeBytes(folder: string): number {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}

/** Low within the reserve, and full within the last quarter of it. */
export function diskState(config: Config): "ok" | "low" | "full" {
  if (keepsNoLocalData(config)) return "ok";
  const freeMb = freeBytes(config.dataDir) / MEGABYTE;
  if (freeMb >= config.diskReserveMb) return "ok";
  return freeMb >= config.diskReserveMb / 4 ? "low" : "full";
}

/** Keeps the last of the disk for what a community cannot do without. Deleting always works. */
export function requireDiskRoom(
  config: Config,
  method: string,
  path: string,
): void {
  if (method === "DELETE" || ESSENTIAL.some((paths) => paths.test(path)))
    return;
  const state = diskState(config);
  if (state === "full" || (state === "low" && BULK.test(path)))
    throw new Problem("serverDiskFull");
}

import {
  dismissRestoreNotice,
  getRestoreNotice,
  showPrivacyPage,
} from "@/core/operations/routes";
import { callerRow, publicRow } from "../row";

export const rows = [
  publicRow(showPrivacyPage.path),
  ...[getRestoreNotice, dismissRestoreNotice].map((route) =>
    callerRow({
      route,
      allowed: ["admin"],
      request: ({ community }) => ({ params: { id: community.id } }),
    }),
  ),
];

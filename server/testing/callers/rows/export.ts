import { exportMyData } from "@/core/export/routes";
import { callerRow } from "../row";
import { SIGNED_IN } from "../world";

export const rows = [
  callerRow({ route: exportMyData, allowed: SIGNED_IN, request: () => ({}) }),
];

import {
  getAndroidAssociation,
  getAppleAssociation,
} from "@/core/links/association";
import { callerRow } from "../row";
import { CALLERS } from "../world";

export const rows = [getAppleAssociation, getAndroidAssociation].map((route) =>
  callerRow({ route, allowed: [...CALLERS], request: () => ({}) }),
);

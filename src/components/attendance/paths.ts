import type { Activity } from "@/src/services/attendance/checkIns";

export const attendancePath = ({ communityId, id }: Activity) =>
  `/community/${communityId}/post/${id}/attendance` as const;

export const checkInPath = ({ communityId, id }: Activity) =>
  `/community/${communityId}/post/${id}/check-in` as const;

import { route } from "../route";

export const exportMyData = route({
  method: "GET",
  path: "/me/export",
  summary: "A zip of one's records as CSV, trips as GPX, and pictures",
});

export const exportFileName = (date: string): string => `garasi-${date}.zip`;

import type { Feature } from "../feature";

export const announcements: Feature = { routes() {} };

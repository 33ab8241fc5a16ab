import type { Feature } from "../feature";

export const realtime: Feature = { routes() {} };

import type { Feature } from "../feature";

export const attendance: Feature = { routes() {} };

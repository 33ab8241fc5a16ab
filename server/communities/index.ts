import type { Feature } from "../feature";

export const communities: Feature = { routes() {} };

import type { Feature } from "../feature";

export const stories: Feature = { routes() {} };

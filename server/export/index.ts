import type { Feature } from "../feature";

export const dataExport: Feature = { routes() {} };

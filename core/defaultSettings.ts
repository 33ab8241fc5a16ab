/** Apart from the records' schemas, so that the Garage opens without building them. */
export const DEFAULT_SETTINGS = { leadDays: 14, units: "km" } as const;

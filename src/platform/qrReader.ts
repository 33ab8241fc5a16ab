/** Phones decode with the system's own reader, which needs no preparing. */
export const prepareQrReader = async (): Promise<void> => {};

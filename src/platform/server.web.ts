export const defaultServerUrl: string = location.origin;

/** The web app talks only to the server that served it. */
export const canChooseServer: boolean = false;

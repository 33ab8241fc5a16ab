/** The one way to the curves, which keeps them out of the web app's first download. */
export const loadCryptography = () => import("./cryptography");

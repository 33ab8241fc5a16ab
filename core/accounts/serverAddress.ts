import { z } from "zod";

const ADDRESS = /^(https?:\/\/)?([a-z\d][a-z\d.-]*)(:\d{1,5})?([/?#].*)?$/;
const LOCAL =
  /^(localhost|.+\.local|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})$/;

/** A server's origin, from its name as people type it or from any link to it, such as an invite. */
export const serverAddress = z
  .string()
  .trim()
  .toLowerCase()
  .regex(ADDRESS, "badServer")
  .transform((typed) => {
    const [, scheme, host = "", port = ""] = ADDRESS.exec(typed) ?? [];
    return `${scheme ?? (LOCAL.test(host) ? "http://" : "https://")}${host}${port}`;
  });

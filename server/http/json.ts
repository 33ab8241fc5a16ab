import type { FastifyInstance } from "fastify";
import { Problem } from "@/core/problems";

export const MAX_NESTING = 16;

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [
  0x22, 0x5c, 0x5b, 0x5d, 0x7b, 0x7d,
];

const COMMA = 0x2c;

/** Real data has at least this many bytes a value. Denser JSON takes many times its size once parsed. */
const BYTES_PER_VALUE = 16;

/** Checked before parsing, which is where `[[[[` or `{},{},{}` would take their time and memory. */
function shapeFault(json: Buffer, maxValues: number): Problem | undefined {
  let depth = 0;
  let values = 0;
  let containers = 0;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      while (++at < json.length && json[at] !== QUOTE) {
        if (json[at] === BACKSLASH) at++;
      }
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      containers++;
      if (++depth > MAX_NESTING)
        return new Problem("tooDeep", { max: MAX_NESTING });
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === COMMA) values++;
  }
  if (Math.max(values, 2 * containers) > maxValues)
    return new Problem("tooManyValues", { max: maxValues });
}

export function registerJsonParser(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<Buffer>(
    "application/json",
    { parseAs: "buffer" },
    (request, body, done) => {
      if (body.length === 0) return done(null, undefined);
      const { bodyLimit } = request.routeOptions;
      const fault = shapeFault(body, Math.floor(bodyLimit / BYTES_PER_VALUE));
      if (fault) done(fault);
      else void parse(request, body.toString(), done);
    },
  );
}

import { z } from "zod";

/** One HTTP route. The server validates by it, and the app's calls are typed by it. */
export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out where the answer is 204, or a file. */
  response?: z.ZodType;
  /** Routes need an access token unless they opt out here. */
  public?: true;
  /** In bytes, where the server's default is too small. */
  bodyLimit?: number;
}

export const route = <const R extends Route>(definition: R): R => definition;

type Part = "params" | "query" | "body";
type SchemaOf<R, Key extends string> =
  R extends Record<Key, infer Schema extends z.ZodType> ? Schema : never;

/** What a caller sends. */
export type RouteInput<R extends Route> = {
  [Key in Extract<keyof R, Exclude<Part, "query">>]: z.input<SchemaOf<R, Key>>;
} & { [Key in Extract<keyof R, "query">]?: z.input<SchemaOf<R, Key>> };

/** What a handler receives, once validated. */
export type RouteValues<R extends Route> = {
  [Key in Extract<keyof R, Part>]: z.output<SchemaOf<R, Key>>;
};

export type RouteAnswer<R extends Route> = R extends {
  response: infer Schema extends z.ZodType;
}
  ? z.output<Schema>
  : void;

/** The path and query string of one call. */
export function routeUrl(
  { path }: Pick<Route, "path">,
  input: { params?: unknown; query?: unknown } = {},
): string {
  const params = new Map(Object.entries(input.params ?? {}));
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value != null && value !== "")
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join("&");
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params.get(name))),
  );
  return query ? `${filled}?${query}` : filled;
}

export const idParams = z.object({ id: z.uuid() });

export const cursorQuery = z.object({ cursor: z.string().max(600).optional() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

import type { FieldValues } from "@/core/communities/clubFields";
import type { TextDetailKey } from "@/core/communities/details";
import { clubFieldReader, rosterFieldReader, type Fault } from "./cells";
import type { readColumns } from "./columns";
import { JOINERS, ROSTER_FIELDS } from "./fields";
import type { MemberLine } from "./lines";
import type { ImportOptions, Meaning } from "./options";
import { statusReader } from "./statuses";
import { isBlank } from "./text";
import { placeInValue } from "./titles";

/** A field is left out where the row says nothing of it. A null validity is lifetime. */
export type RowValues = Partial<
  Record<"memberNo" | "name" | TextDetailKey, string>
> & { validUntil?: string | null };

export interface Row extends Pick<MemberLine, "id" | "number" | "sheet"> {
  values: RowValues;
  answers: FieldValues;
  /** Undefined where the row says nothing, and null where its word awaits an answer. */
  meaning?: Meaning | null;
  /** Our own export wrote it, so an empty end date is a lifetime's. */
  exported: boolean;
  faults: Fault[];
}

/** Turns the members' lines into checked values. */
export function readRows(
  { columns, members, ownExport }: ReturnType<typeof readColumns>,
  options: ImportOptions,
  today: string,
) {
  const indexed = columns.map((column, at) => ({ ...column, at }));
  const known = ROSTER_FIELDS.flatMap((field) => {
    const sources = indexed
      .filter(({ target }) => target === field)
      .sort((a, b) => placeInValue(a.title) - placeInValue(b.title));
    if (field === "status" || !sources[0]) return [];
    const values = sources.flatMap((source) => source.values);
    const read = rosterFieldReader(field, values);
    return { field, sources, column: sources[0].title, read };
  });
  const own = indexed.flatMap(({ field, values, title, at }) =>
    field
      ? { id: field.id, title, at, read: clubFieldReader(field, values, today) }
      : [],
  );
  const statuses = statusReader(columns, options);

  const rows = members.map((line): Row => {
    const { id, number, sheet, cells } = line;
    const values: RowValues = {};
    const given = new Map<string, string>();
    const faults: Fault[] = [];
    if (line.extraCells) faults.push({ code: "rowExtraCells", params: {} });

    for (const { field, sources, column, read } of known) {
      const parts = sources
        .map(({ at }) => cells[at] ?? "")
        .filter((cell) => !isBlank(cell));
      const joiner = JOINERS[field];
      const reading = read(joiner ? parts.join(joiner) : (parts[0] ?? ""));
      if (reading === null) values.validUntil = null;
      else if (typeof reading === "string") values[field] = reading;
      else if (reading) faults.push({ ...reading, field, column });
    }
    for (const { id, title, at, read } of own) {
      const reading = read(cells[at] ?? "");
      if (typeof reading === "string") given.set(id, given.get(id) ?? reading);
      else if (reading) faults.push({ ...reading, column: title });
    }

    // Made in one go, it takes a fraction of the memory of one that is filled key by key.
    const answers = Object.fromEntries(given);
    const exported = ownExport?.wrote(cells) ?? false;
    const said = statuses.read(line, exported);
    // In our export "expired" only repeats the date, which someone may have moved since.
    const meaning = exported && said === "expired" ? "active" : said;
    return { id, number, sheet, values, answers, meaning, exported, faults };
  });
  return { rows, statuses: statuses.words() };
}

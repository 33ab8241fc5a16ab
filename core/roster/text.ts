import { unescapeFormula } from "@/core/csv";

const PLAIN = /^[!-~]+( [!-~]+)*$/;

/** Text as it was meant, without what word processors and chat apps add. */
export const tidyText = (text: string): string =>
  text === "" || PLAIN.test(text)
    ? text
    : text
        .replace(
          /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g,
          "",
        )
        .normalize("NFC")
        .replace(/[\u2018\u2019]/g, "'")
        .replace(/[\u2010-\u2015]/g, "-")
        .replace(/\s+/g, " ")
        .trim();

/** Also takes off the guard that our own export puts on. */
export const tidyCell = (cell: string): string =>
  tidyText(unescapeFormula(cell));

/** Lower-case words without accents or punctuation, for comparing titles and names. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize("NFKD")
    .replace(/[\p{M}']/gu, "")
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

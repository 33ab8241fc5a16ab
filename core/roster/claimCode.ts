import { z } from "zod";

/** Crockford's base 32: no letter that can be taken for a digit. */
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

/** Five random bits a character, so 60 in all. */
export const CLAIM_CODE_LENGTH = 12;
export const CLAIM_CODE_DAYS = 30;
export const CLAIM_TRIES_AN_HOUR = 5;

/** Written in groups of four, from one random byte a character. */
export const claimCodeFrom = (random: Uint8Array): string =>
  Array.from(random, (byte) => ALPHABET.charAt(byte % ALPHABET.length))
    .join("")
    .replace(/(.{4})(?=.)/g, "$1-");

export const claimPath = (code: string): string => `/claim/${code}`;

/** Takes the code however it is typed, or a pasted link or message that holds its link. */
export const claimCode = z
  .string()
  .max(2000, "claimCodeMalformed")
  .overwrite((typed) =>
    (/\/claim\/([\w-]+)/.exec(typed)?.[1] ?? typed)
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, "")
      .replace(/O/g, "0")
      .replace(/[IL]/g, "1"),
  )
  .regex(
    new RegExp(`^[${ALPHABET}]{${CLAIM_CODE_LENGTH}}$`),
    "claimCodeMalformed",
  );

import { z } from "zod";
import { email, mediaUrl, text } from "../fields";
import { mapDetails, MEMBER_DETAILS, type DetailKey } from "./details";
import { typedPlates } from "./plates";

/** An address, or empty text. */
export const optionalEmail = text(254)
  .toLowerCase()
  .refine((typed) => !typed || email.safeParse(typed).success, "badEmail");

/** How each kind of detail is typed. The server also makes a phone number international. */
export const DETAIL_SCHEMAS = {
  photo: mediaUrl,
  email: optionalEmail,
  phone: text(30),
  plates: typedPlates,
  text: text(160),
};

/** These details as a caller sends them. Null or empty text clears one. */
export const detailInputs = <Key extends DetailKey>(keys: readonly Key[]) =>
  z.object(
    mapDetails(keys, (key) =>
      DETAIL_SCHEMAS[MEMBER_DETAILS[key].kind].nullable().optional(),
    ),
  );

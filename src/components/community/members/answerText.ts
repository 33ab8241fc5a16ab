import type { Answer } from "@/core/communities/clubFields";
import { formatDate } from "@/src/lib/format";

/** A value of one of the club's fields, as people read it. */
export const answerText = ({ kind, value }: Pick<Answer, "kind" | "value">) =>
  kind === "date" && value ? formatDate(value) : value;

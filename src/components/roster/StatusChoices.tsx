import { useTranslation } from "react-i18next";
import { MEANINGS, type Meaning } from "@/core/roster/options";
import type { StatusWord } from "@/core/roster/reportSchema";
import type { Import, PreviewProps } from "@/src/hooks/roster/useImport";
import { counted } from "../community/words";
import type { Tone } from "../ui/Icon";
import { Section } from "../ui/Section";
import { ChoiceLines, type ChoiceLine } from "./ChoiceLines";

const TONES: Record<Meaning, Tone> = {
  active: "success",
  lifetime: "success",
  expired: "warning",
  suspended: "danger",
  left: "neutral",
  removed: "danger",
  banned: "danger",
  skip: "neutral",
};

/** A status word, with the ways to read it. */
export function useStatusLine({ choices, choose }: Import) {
  const { t } = useTranslation();
  return (status: StatusWord): ChoiceLine<Meaning | null> => {
    const value = choices.statuses?.[status.key] ?? status.meaning;
    const title = status.word || t("roster.noStatus");
    return {
      title,
      meta: t("roster.rowCount", counted(status.count)),
      badge: t(value ? `roster.meanings.${value}` : "roster.unanswered"),
      tone: value ? TONES[value] : "warning",
      question: t("roster.statusMeans", { word: title }),
      hint: t("roster.meaningsHint"),
      value,
      options: MEANINGS.map((meaning) => ({
        value: meaning,
        label: t(`roster.meanings.${meaning}`),
      })),
      onChange: (meaning) =>
        meaning &&
        choose({ statuses: { ...choices.statuses, [status.key]: meaning } }),
    };
  };
}

export function StatusChoices({ flow, report }: PreviewProps) {
  const { t } = useTranslation();
  const toLine = useStatusLine(flow);
  if (report.statuses.length === 0) return null;
  return (
    <Section title={t("roster.statuses")}>
      <ChoiceLines lines={report.statuses.map(toLine)} />
    </Section>
  );
}

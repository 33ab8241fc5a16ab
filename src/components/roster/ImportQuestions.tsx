import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_FIELDS } from "@/core/communities/clubFields";
import { EMPTY_DATES, NO_END_DATE } from "@/core/roster/options";
import type { PreviewProps } from "@/src/hooks/roster/useImport";
import { formatDate } from "@/src/lib/format";
import { counted } from "../community/words";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Chips } from "../ui/Choice";
import { DateField } from "../ui/Field";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { useStatusLine } from "./StatusChoices";

function Question({
  title,
  hint,
  answered,
  children,
}: PropsWithChildren<{ title: string; hint: string; answered: boolean }>) {
  return (
    <Card className={answered ? undefined : "border-warning/50"}>
      <View className="gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="meta">{hint}</Text>
      </View>
      {children}
    </Card>
  );
}

function EndDateQuestion({ flow, report: { columns } }: PreviewProps) {
  const { t } = useTranslation();
  const { endDate } = flow.choices;
  const options = columns.flatMap(({ title, maybeEndDate }, at) =>
    maybeEndDate ? { value: String(at), label: title } : [],
  );
  function answer(value: string) {
    const targets = columns.map(({ field }, at) =>
      String(at) === value ? "validUntil" : field,
    );
    flow.choose(
      value === NO_END_DATE ? { endDate: value } : { columns: targets },
    );
  }
  return (
    <Question
      title={t("roster.endDateQuestion")}
      hint={t("roster.endDateHint")}
      answered={!!endDate}
    >
      <Chips
        label={t("roster.endDateQuestion")}
        options={[
          ...options,
          { value: NO_END_DATE, label: t("roster.noEndDate") },
        ]}
        value={endDate ?? ""}
        onChange={answer}
      />
    </Question>
  );
}

function EmptyDatesQuestion({ flow, report: { emptyDates } }: PreviewProps) {
  const { t } = useTranslation();
  if (!emptyDates) return null;
  const answer = flow.choices.emptyDates ?? "";
  const date = formatDate(emptyDates.termUntil);
  const choose = (value: string | null) =>
    flow.choose({ emptyDates: value || undefined });
  return (
    <Question
      title={t("roster.emptyDatesQuestion", counted(emptyDates.count))}
      hint={t("roster.emptyDatesHint")}
      answered={!!answer}
    >
      <Chips
        label={t("roster.emptyDatesHint")}
        options={EMPTY_DATES.map((value) => ({
          value,
          label: t(`roster.emptyDates.${value}`, { date }),
        }))}
        value={answer}
        onChange={choose}
      />
      <OtherDate answer={answer} onChange={choose} />
    </Question>
  );
}

/** A browser reports the years 2, 20 and 202 while 2027 is typed, and those are no answer. */
function OtherDate(props: {
  answer: string;
  onChange: (date: string) => void;
}) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const isChip = EMPTY_DATES.some((value) => value === props.answer);
  return (
    <DateField
      label={t("roster.otherDate")}
      value={isChip ? "" : typed}
      onChange={(date) => {
        setTyped(date);
        props.onChange(/^2\d{3}-/.test(date) ? date : "");
      }}
    />
  );
}

/** What the file does not settle. An answered question stays, so that the answer can be changed. */
export function ImportQuestions({ flow, report }: PreviewProps) {
  const { t } = useTranslation();
  const toLine = useStatusLine(flow);
  const { columns, statuses, emptyDates } = report;
  const words = statuses.filter(({ known }) => !known).map(toLine);
  const asksEndDate = columns.some(({ maybeEndDate }) => maybeEndDate);
  const surplus = columns.filter(({ leftOut }) => leftOut === "noRoom");
  if (!words[0] && !asksEndDate && !emptyDates && !surplus[0]) return null;
  return (
    <Section title={t("roster.questions")}>
      {words.map(({ question, meta, value, options, onChange }) => (
        <Question
          key={question}
          title={question}
          hint={meta}
          answered={!!value}
        >
          <Chips label={question} {...{ value, options, onChange }} />
        </Question>
      ))}
      {asksEndDate && <EndDateQuestion flow={flow} report={report} />}
      <EmptyDatesQuestion flow={flow} report={report} />
      {surplus.length > 0 && (
        <Question
          title={t("roster.noRoomQuestion", { max: MAX_FIELDS })}
          hint={t("roster.noRoomHint", {
            titles: surplus.map(({ title }) => title).join(", "),
          })}
          answered={false}
        >
          <Button
            variant="secondary"
            label={t("roster.leaveOut")}
            onPress={() =>
              flow.choose({ columns: columns.map(({ field }) => field) })
            }
          />
        </Question>
      )}
    </Section>
  );
}

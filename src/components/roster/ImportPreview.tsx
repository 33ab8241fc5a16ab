import FolderOpen from "lucide-react-native/icons/folder-open";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ClubField } from "@/core/communities/clubFields";
import { isTicked, type Ticks } from "@/core/roster/options";
import {
  needsTick,
  type Outcome,
  type Report,
  type ReportRow,
} from "@/core/roster/reportSchema";
import type { PreviewProps } from "@/src/hooks/roster/useImport";
import { formatError, formatNumber } from "@/src/lib/format";
import { counted } from "../community/words";
import { Banner } from "../ui/Banner";
import { Button, IconButton } from "../ui/Button";
import { Toggle } from "../ui/Choice";
import { List } from "../ui/List";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { ColumnChoices } from "./ColumnChoices";
import { ImportQuestions } from "./ImportQuestions";
import { OutcomeTabs } from "./OutcomeTabs";
import { PreviewRow } from "./PreviewRow";
import { SheetChoices } from "./SheetChoices";
import { StatusChoices } from "./StatusChoices";

const MOST_PRESSING = ["bad", "updated", "added"] as const;

interface Consent {
  ticks: Ticks;
  skipBad: boolean;
}

const NO_CONSENT: Consent = { ticks: { all: false, ids: [] }, skipBad: false };

/** What the admin has agreed to. It lapses when the bad rows or the changes to tick become others. */
function useConsent({ digest }: Report) {
  const [given, setGiven] = useState({ ...NO_CONSENT, digest });
  const consent = given.digest === digest ? given : NO_CONSENT;
  const agree = (more: Partial<Consent>) =>
    setGiven({ ...consent, ...more, digest });
  return { ...consent, agree };
}

/** A row whose only changes await a tick is shown with the other changes. */
const tabOf = (row: ReportRow) => (row.changes ? "updated" : row.outcome);

function Confirmation({
  flow,
  report: { counts, questions },
  count,
  unticked,
  consent: { skipBad, ticks, agree },
}: PreviewProps & {
  count: number;
  unticked: number;
  consent: ReturnType<typeof useConsent>;
}) {
  const { t } = useTranslation();
  const asking = questions.length > 0;
  const label = asking
    ? t("roster.answerFirst")
    : count > 0
      ? t("roster.confirm", counted(count))
      : t("roster.nothingToImport");
  return (
    <>
      {unticked > 0 && !asking && (
        <Text variant="meta" tone="warning">
          {t("roster.unticked", counted(unticked))}
        </Text>
      )}
      {counts.bad > 0 && count > 0 && !asking && (
        <Toggle
          checkbox
          label={t("roster.skipBad", counted(counts.bad))}
          hint={t("roster.skipBadHint")}
          value={skipBad}
          onChange={(agreed) => agree({ skipBad: agreed })}
        />
      )}
      <Button
        label={label}
        busy={flow.preview.isFetching || flow.importing}
        disabled={asking || count === 0 || (counts.bad > 0 && !skipBad)}
        onPress={() => flow.commit(skipBad, ticks)}
      />
    </>
  );
}

export function ImportPreview({
  fields,
  ...props
}: PreviewProps & { fields: ClubField[] }) {
  const { t } = useTranslation();
  const { flow, report } = props;
  const consent = useConsent(report);
  const { ticks, agree } = consent;
  const [chosenTab, setTab] = useState<Outcome>();

  const toTick = report.rows.filter(needsTick);
  const waiting = toTick.filter(({ outcome }) => outcome === "ignored");
  const { added, updated, ignored } = report.counts;
  const counts = {
    ...report.counts,
    updated: updated + waiting.length,
    ignored: ignored - waiting.length,
  };
  const pressing = MOST_PRESSING.find((each) => counts[each] > 0) ?? "ignored";
  const tab = chosenTab ?? (toTick.length > 0 ? "updated" : pressing);
  const rows = report.rows.filter((row) => tabOf(row) === tab);
  const ticked = waiting.filter(({ id }) => isTicked(ticks, id));

  function tick(id: string) {
    const others = ticks.ids.filter((each) => each !== id);
    const ids = others.length < ticks.ids.length ? others : [...others, id];
    agree({ ticks: { ...ticks, ids } });
  }

  const header = (
    <>
      {flow.refusal && (
        <Banner tone="danger" message={formatError(flow.refusal)} />
      )}
      <SheetChoices {...props} />
      <ImportQuestions {...props} />
      <StatusChoices {...props} />
      <ColumnChoices {...props} fields={fields} />
      <Section title={t("roster.rows")}>
        <OutcomeTabs counts={counts} value={tab} onChange={setTab} />
        {report.displaced.map((founder) => (
          <Banner
            key={founder.from}
            tone="warning"
            message={t("roster.displaced", founder)}
          />
        ))}
        {tab === "updated" && toTick.length > 0 && (
          <Toggle
            checkbox
            label={t("roster.tickAll", counted(toTick.length))}
            hint={t("roster.tickHint")}
            value={toTick.every(({ id }) => isTicked(ticks, id))}
            onChange={(all) => agree({ ticks: { all, ids: [] } })}
          />
        )}
        {rows.length < counts[tab] && (
          <Text variant="meta">
            {t("roster.someListed", {
              listed: formatNumber(rows.length),
              n: formatNumber(counts[tab]),
            })}
          </Text>
        )}
      </Section>
    </>
  );

  return (
    <Screen
      layout="fill"
      title={t("roster.import")}
      subtitle={flow.fileName}
      actions={
        <IconButton
          icon={FolderOpen}
          label={t("roster.chooseAnother")}
          disabled={flow.importing}
          onPress={flow.pickFile}
        />
      }
      footer={
        <Confirmation
          {...props}
          consent={consent}
          unticked={toTick.filter(({ id }) => !isTicked(ticks, id)).length}
          count={added + updated + ticked.length}
        />
      }
    >
      <List
        query={{
          data: report,
          error: null,
          dataUpdatedAt: 0,
          refetch: flow.preview.refetch,
        }}
        items={rows}
        keyOf={({ id }) => id}
        renderItem={(row) => (
          <PreviewRow
            row={row}
            ticked={isTicked(ticks, row.id)}
            onTick={() => tick(row.id)}
          />
        )}
        header={header}
        empty={<Text tone="secondary">{t("roster.noRows")}</Text>}
      />
    </Screen>
  );
}

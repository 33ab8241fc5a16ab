import FolderOpen from "lucide-react-native/icons/folder-open";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { hasKeyColumn } from "@/core/roster/fields";
import type { Outcome } from "@/core/roster/routes";
import type { Import, Reading } from "@/src/hooks/roster/useImport";
import { formatError, formatNumber } from "@/src/lib/format";
import { Banner } from "../ui/Banner";
import { Button, IconButton } from "../ui/Button";
import { Chips, Toggle } from "../ui/Choice";
import { List } from "../ui/List";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { ColumnChoices } from "./ColumnChoices";
import { ImportProgress } from "./ImportProgress";
import { OutcomeTabs } from "./OutcomeTabs";
import { PreviewRow } from "./PreviewRow";
import { counted } from "../community/words";

const MOST_PRESSING = ["bad", "added", "updated"] as const;

interface PreviewProps {
  flow: Import;
  reading: Reading;
}

function Confirmation({ flow, reading: { report, tookMs } }: PreviewProps) {
  const { t } = useTranslation();
  // Agreeing to leave rows out holds for this reading of the file only.
  const [skipping, setSkipping] = useState<typeof report | null>(null);
  const skipBad = skipping === report;
  const { added, updated, bad } = report.counts;
  const count = added + updated;
  if (flow.importing)
    return <ImportProgress count={count} previewMs={tookMs} />;
  return (
    <>
      {bad > 0 && count > 0 && (
        <Toggle
          checkbox
          label={t("roster.skipBad", counted(bad))}
          hint={t("roster.skipBadHint")}
          value={skipBad}
          onChange={(agreed) => setSkipping(agreed ? report : null)}
        />
      )}
      <Button
        label={
          count > 0
            ? t("roster.confirm", counted(count))
            : t("roster.nothingToImport")
        }
        busy={flow.previewing}
        disabled={count === 0 || (bad > 0 && !skipBad)}
        onPress={() => flow.commit(skipBad)}
      />
    </>
  );
}

export function ImportPreview({ flow, reading }: PreviewProps) {
  const { t } = useTranslation();
  const { file, report } = reading;
  const { counts, columns, sheets } = report;
  const busy = flow.previewing || flow.importing;
  const [chosen, setChosen] = useState<Outcome>();
  const outcome =
    chosen ?? MOST_PRESSING.find((each) => counts[each] > 0) ?? "ignored";
  const rows = useMemo(
    () => report.rows.filter((row) => row.outcome === outcome),
    [report, outcome],
  );

  const header = (
    <>
      {flow.refusal && (
        <Banner tone="danger" message={formatError(flow.refusal)} />
      )}
      {sheets.length > 1 && (
        <Section title={t("roster.sheet")}>
          <Chips
            scroll
            label={t("roster.sheet")}
            options={sheets.map((name) => ({ value: name, label: name }))}
            value={report.sheet ?? ""}
            onChange={(sheet) => busy || flow.setSheet(sheet)}
          />
        </Section>
      )}
      <Section title={t("roster.columns")}>
        {!hasKeyColumn(columns.map(({ field }) => field)) && (
          <Banner tone="warning" message={t("roster.needsKey")} />
        )}
        <ColumnChoices
          columns={columns}
          disabled={busy}
          onChange={flow.setColumn}
        />
      </Section>
      <Section title={t("roster.rows")}>
        <OutcomeTabs counts={counts} value={outcome} onChange={setChosen} />
        {rows.length < counts[outcome] && (
          <Text variant="meta">
            {t("roster.someListed", {
              listed: formatNumber(rows.length),
              n: formatNumber(counts[outcome]),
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
      subtitle={file.name}
      actions={
        <IconButton
          icon={FolderOpen}
          label={t("roster.chooseAnother")}
          disabled={busy}
          onPress={flow.choose}
        />
      }
      footer={<Confirmation flow={flow} reading={reading} />}
    >
      <List
        query={{
          data: report,
          error: null,
          dataUpdatedAt: 0,
          refetch: flow.choose,
        }}
        items={rows}
        keyOf={({ row }) => String(row)}
        renderItem={(row) => <PreviewRow row={row} />}
        header={header}
        empty={<Text tone="secondary">{t("roster.noRows")}</Text>}
      />
    </Screen>
  );
}

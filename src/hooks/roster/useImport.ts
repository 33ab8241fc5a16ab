import { useState } from "react";
import { isProblem, type Problem } from "@/core/problems";
import type { RosterField } from "@/core/roster/fields";
import { importRoster, writeColumns, type Report } from "@/core/roster/routes";
import type { RouteInput } from "@/core/route";
import type { NamedFile } from "@/src/platform/files.types";
import { isTransient } from "@/src/services/api/client";
import { apiUpload } from "@/src/services/api/multipart";
import { pickRoster } from "@/src/services/roster/files";
import { useCommunityAction } from "../communities/useCommunityAction";
import { useAction } from "../useAction";

type ImportOptions = RouteInput<typeof importRoster>["query"];

export interface Reading {
  file: NamedFile;
  report: Report;
  /** How long sending and reading it took. */
  tookMs: number;
}

const asPreviewed = ({ sheet, columns }: Report) => ({
  sheet: sheet ?? undefined,
  columns: writeColumns(columns.map(({ field }) => field)),
});

/** An import, from choosing the file to its result. What is imported is what was last previewed. */
export function useImport(communityId: string) {
  const [reading, setReading] = useState<Reading | null>(null);
  const [refusal, setRefusal] = useState<Problem | null>(null);

  // What is wrong with a file stays on screen, to be read while mending it.
  function onProblem(problem: Problem): boolean {
    if (!isTransient(problem)) setRefusal(problem);
    return !isTransient(problem);
  }

  async function send({
    file,
    options,
  }: {
    file: NamedFile;
    options: ImportOptions;
  }) {
    const start = Date.now();
    setRefusal(null);
    const report = await apiUpload(
      importRoster,
      { file },
      { params: { id: communityId }, query: options },
    );
    setReading({ file, report, tookMs: Date.now() - start });
  }

  const previewing = useAction(send, { onProblem });
  const preview = (file: NamedFile, options?: ImportOptions) =>
    previewing.run({ file, options: { ...options, dryRun: "true" } });

  const picking = useAction(pickRoster, {
    onProblem,
    onSuccess(file) {
      if (!file) return;
      setReading(null);
      preview(file);
    },
  });

  const importing = useCommunityAction(send, {
    onProblem(problem) {
      // The members have changed since the preview, so it is made again to show which rows.
      if (reading && isProblem(problem, "rosterHasBadRows"))
        preview(reading.file, asPreviewed(reading.report));
      return false;
    },
  });

  return {
    reading,
    refusal,
    previewing: previewing.busy,
    importing: importing.busy,
    choose: () => picking.run(),
    setSheet: (sheet: string) => reading && preview(reading.file, { sheet }),
    setColumn(index: number, field: RosterField | null) {
      if (!reading) return;
      const columns = reading.report.columns.map((column, at) =>
        at === index ? field : column.field === field ? null : column.field,
      );
      preview(reading.file, {
        ...asPreviewed(reading.report),
        columns: writeColumns(columns),
      });
    },
    commit: (skipBad: boolean) =>
      reading &&
      importing.run({
        file: reading.file,
        options: { ...asPreviewed(reading.report), skipBad: `${skipBad}` },
      }),
  };
}

export type Import = ReturnType<typeof useImport>;

import { useQuery, skipToken } from "@tanstack/react-query";
import { useState } from "react";
import { isProblem, type Problem } from "@/core/problems";
import {
  writeColumns,
  writeStatuses,
  writeTicks,
  type Meaning,
  type Ticks,
} from "@/core/roster/options";
import type { Report } from "@/core/roster/reportSchema";
import { importRoster } from "@/core/roster/routes";
import type { RouteInput } from "@/core/route";
import { currentLanguage } from "@/src/i18n";
import type { NamedFile } from "@/src/platform/files.types";
import { newId } from "@/src/platform/random";
import { apiUpload } from "@/src/services/api/multipart";
import { pickRoster } from "@/src/services/roster/files";
import { useCommunityAction } from "../communities/useCommunityAction";
import { useAction } from "../useAction";

type Query = RouteInput<typeof importRoster>["query"];

/** What the admin has chosen or answered in the preview. */
export interface Choices {
  sheet?: string;
  columns?: (string | null)[];
  statuses?: Record<string, Meaning>;
  emptyDates?: string;
  endDate?: string;
}

/** An import, from choosing the file to its result. What is imported is what was last previewed. */
export function useImport(communityId: string) {
  // One id for each chosen file, so that pressing Import again counts what a lost try did.
  const [picked, setPicked] = useState<{ file: NamedFile; id: string }>();
  const [choices, setChoices] = useState<Choices>({});
  const [pickRefusal, setPickRefusal] = useState<Problem>();
  const [result, setResult] = useState<Report>();

  const send = (file: NamedFile, query: Query) =>
    apiUpload(
      importRoster,
      { file },
      {
        params: { id: communityId },
        query: {
          ...choices,
          columns: choices.columns && writeColumns(choices.columns),
          statuses: choices.statuses && writeStatuses(choices.statuses),
          language: currentLanguage(),
          ...query,
        },
      },
    );

  const preview = useQuery({
    queryKey: ["roster-preview", picked?.id, choices],
    queryFn: picked ? () => send(picked.file, { dryRun: "true" }) : skipToken,
    placeholderData: (report, previous) =>
      previous?.queryKey[1] === picked?.id ? report : undefined,
    networkMode: "always",
    staleTime: "static",
    gcTime: 0,
    retry: false,
  });

  const picking = useAction(pickRoster, {
    // What is wrong with a file stays on screen, to be read while mending it.
    onProblem(problem) {
      setPickRefusal(problem);
      return true;
    },
    onSuccess(file) {
      if (!file) return;
      setPickRefusal(undefined);
      setChoices({});
      setPicked({ file, id: newId() });
    },
  });

  const importing = useCommunityAction(
    ({ file, ...query }: Query & { file: NamedFile }) => send(file, query),
    {
      onSuccess: (report) => setResult(report),
      onProblem(problem) {
        if (isProblem(problem, "rosterHasBadRows", "rosterChanged"))
          void preview.refetch();
        return false;
      },
    },
  );

  return {
    fileName: picked?.file.name,
    fileId: picked?.id,
    preview,
    refusal: pickRefusal ?? preview.error,
    result,
    importing: importing.busy,
    choices,
    choose: (more: Choices) => setChoices({ ...choices, ...more }),
    pickFile: () => picking.run(),
    commit: (skipBad: boolean, ticks: Ticks) =>
      picked &&
      importing.run({
        file: picked.file,
        requestId: picked.id,
        digest: preview.data?.digest,
        confirm: writeTicks(ticks),
        skipBad: `${skipBad}`,
      }),
  };
}

export type Import = ReturnType<typeof useImport>;

export interface PreviewProps {
  flow: Import;
  report: Report;
}

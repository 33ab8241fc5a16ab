import { useLocalSearchParams } from "expo-router";
import { ImportPreview } from "@/src/components/roster/ImportPreview";
import { ImportResult } from "@/src/components/roster/ImportResult";
import { ImportStart } from "@/src/components/roster/ImportStart";
import { useImport } from "@/src/hooks/roster/useImport";

export default function ImportMembers() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const flow = useImport(id);
  const { reading } = flow;
  if (!reading) return <ImportStart flow={flow} />;
  return reading.report.imported ? (
    <ImportResult communityId={id} report={reading.report} />
  ) : (
    <ImportPreview flow={flow} reading={reading} />
  );
}

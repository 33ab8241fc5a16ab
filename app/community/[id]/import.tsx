import { useTranslation } from "react-i18next";
import type { Community } from "@/core/communities/community";
import { WithCommunity } from "@/src/components/community/WithCommunity";
import { ImportPreview } from "@/src/components/roster/ImportPreview";
import { ImportResult } from "@/src/components/roster/ImportResult";
import { ImportStart } from "@/src/components/roster/ImportStart";
import { useImport } from "@/src/hooks/roster/useImport";

function Import({ community: { id, form } }: { community: Community }) {
  const flow = useImport(id);
  const report = flow.preview.data;
  if (flow.result)
    return <ImportResult communityId={id} report={flow.result} />;
  if (!report) return <ImportStart flow={flow} />;
  return (
    <ImportPreview
      key={flow.fileId}
      flow={flow}
      report={report}
      fields={form.questions}
    />
  );
}

export default function ImportPage() {
  const { t } = useTranslation();
  return (
    <WithCommunity adminsOnly title={t("roster.import")}>
      {(community) => <Import community={community} />}
    </WithCommunity>
  );
}

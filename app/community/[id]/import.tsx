import { useTranslation } from "react-i18next";
import { WithCommunity } from "@/src/components/community/WithCommunity";
import { ImportPreview } from "@/src/components/roster/ImportPreview";
import { ImportResult } from "@/src/components/roster/ImportResult";
import { ImportStart } from "@/src/components/roster/ImportStart";
import { useImport } from "@/src/hooks/roster/useImport";

function Import({ id }: { id: string }) {
  const flow = useImport(id);
  const { reading } = flow;
  if (!reading) return <ImportStart flow={flow} />;
  return reading.report.imported ? (
    <ImportResult communityId={id} report={reading.report} />
  ) : (
    <ImportPreview flow={flow} reading={reading} />
  );
}

export default function ImportPage() {
  const { t } = useTranslation();
  return (
    <WithCommunity adminsOnly title={t("roster.import")}>
      {({ id }) => <Import id={id} />}
    </WithCommunity>
  );
}

import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  dateAfterPaying,
  DOCUMENT_KINDS,
  type DocumentState,
} from "@/core/garage/documents";
import { Badge } from "@/src/components/ui/Badge";
import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Row } from "@/src/components/ui/Row";
import { Section } from "@/src/components/ui/Section";
import { Text } from "@/src/components/ui/Text";
import { markPaid } from "@/src/database/queries/garage/writes";
import type { GarageVehicle } from "@/src/hooks/garage/useGarage";
import { useAction } from "@/src/hooks/useAction";
import { useToday } from "@/src/hooks/useToday";
import { formatDate } from "@/src/lib/format";
import { confirm } from "@/store/feedback";
import { DOCUMENT_TONES, documentWords } from "../words";

/** Further off, the button is only a way to move the date by accident. */
const PAYABLE_DAYS = 183;

function DocumentCard({
  vehicleId,
  document,
}: {
  vehicleId: string;
  document: DocumentState;
}) {
  const { t } = useTranslation();
  const today = useToday();
  const [justPaid, setJustPaid] = useState(false);
  const { kind, date, daysLeft, level } = document;
  const name = t(`garage.document.${kind}`);
  const pay = useAction(() => markPaid(vehicleId, kind, date, today), {
    onSuccess: () => setJustPaid(true),
  });

  async function askToPay() {
    const sure = await confirm({
      title: name,
      message: t("garage.paid.moves", {
        date: formatDate(dateAfterPaying(kind, date, today)),
      }),
      confirmLabel: t("garage.paid.mark"),
    });
    if (sure) pay.run();
  }
  function recordExpense() {
    setJustPaid(false);
    router.push(`/expense/new?vehicleId=${vehicleId}&category=tax`);
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="label">{name}</Text>
          <Text variant="meta">{formatDate(date)}</Text>
        </View>
        <Badge tone={DOCUMENT_TONES[level]} label={documentWords(daysLeft)} />
      </View>
      {justPaid ? (
        <Banner
          tone="success"
          icon={CircleCheck}
          message={t("garage.paid.offer")}
          action={{ label: t("garage.paid.record"), onPress: recordExpense }}
        />
      ) : (
        daysLeft <= PAYABLE_DAYS && (
          <Button
            variant="secondary"
            shape="pill"
            label={t("garage.paid.mark")}
            aria-label={`${t("garage.paid.mark")}, ${name}`}
            onPress={askToPay}
          />
        )
      )}
    </Card>
  );
}

export function Documents({
  vehicle: { id, documents },
}: {
  vehicle: GarageVehicle;
}) {
  const { t } = useTranslation();
  return (
    <Section title={t("garage.documents")}>
      {DOCUMENT_KINDS.map((kind) => {
        const document = documents.find((known) => known.kind === kind);
        return document ? (
          <DocumentCard key={kind} vehicleId={id} document={document} />
        ) : (
          <Row
            key={kind}
            className="p-4"
            title={t(`garage.document.${kind}`)}
            meta={t("garage.addDate")}
            onPress={() => router.push(`/vehicle/${id}/edit`)}
          />
        );
      })}
    </Section>
  );
}

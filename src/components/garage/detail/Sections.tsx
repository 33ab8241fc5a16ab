import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Fact } from "@/src/components/ui/Card";
import { Section } from "@/src/components/ui/Section";
import { Loaded } from "@/src/components/ui/States";
import { Text } from "@/src/components/ui/Text";
import type { GarageVehicle } from "@/src/hooks/garage/useGarage";
import { useLatestServices } from "@/src/hooks/garage/useHistory";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { ReminderProgress } from "../ReminderProgress";
import { ServiceRow } from "../ServiceRow";
import { ShareHistory } from "../ShareHistory";
import { StatusBadge } from "../StatusBadge";

type Props = { vehicle: GarageVehicle };

export function MaintenanceStatus({
  vehicle: { id, status, reminders },
}: Props) {
  const { t } = useTranslation();
  const distance = useDistance();
  const open = () => router.push(`/vehicle/${id}/maintenance`);
  return (
    <Section
      title={t("garage.maintenance")}
      action={{
        label: t(status ? "garage.allReminders" : "garage.setReminders"),
        onPress: open,
      }}
    >
      <Card onPress={open}>
        <View className="flex-row items-center gap-3">
          <Text variant="meta" className="flex-1">
            {status
              ? t("garage.reminders", { count: reminders.length })
              : t("garage.summary.emptyHint")}
          </Text>
          <StatusBadge status={status} />
        </View>
        {reminders.slice(0, 3).map((reminder) => (
          <ReminderProgress
            key={reminder.rule.id}
            reminder={reminder}
            distance={distance}
          />
        ))}
      </Card>
    </Section>
  );
}

export function RecentServices({ vehicle }: Props) {
  const { id } = vehicle;
  const { t } = useTranslation();
  const distance = useDistance();
  const query = useLatestServices(id);
  const all = {
    label: t("garage.history.all"),
    onPress: () => router.push(`/vehicle/${id}/services`),
  };
  return (
    <Section
      title={t("garage.history.title")}
      action={query.data?.length ? all : undefined}
    >
      <Loaded query={query}>
        {(services) =>
          services.length === 0 ? (
            <Text tone="secondary">{t("garage.history.empty")}</Text>
          ) : (
            services.map((service) => (
              <ServiceRow
                key={service.id}
                service={service}
                distance={distance}
              />
            ))
          )
        }
      </Loaded>
      {!!query.data?.length && <ShareHistory vehicle={vehicle} shape="pill" />}
    </Section>
  );
}

export function Details({ vehicle }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t("garage.details")}>
      <Card>
        <Fact
          label={t("garage.field.type")}
          value={t(`garage.type.${vehicle.type}`)}
        />
        <Fact label={t("garage.field.year")} value={String(vehicle.year)} />
        <Fact
          label={t("garage.field.fuel")}
          value={t(`garage.fuel.${vehicle.fuel}`)}
        />
        {(["color", "vin", "engineNo"] as const).map((name) => (
          <Fact
            key={name}
            label={t(`garage.field.${name}`)}
            value={vehicle[name]}
          />
        ))}
      </Card>
    </Section>
  );
}

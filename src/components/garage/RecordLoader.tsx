import { router, useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SyncIndicator } from "@/src/components/sync/SyncIndicator";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState, Loaded, type QueryLike } from "@/src/components/ui/States";
import { useGarage, type GarageVehicle } from "@/src/hooks/garage/useGarage";
import { formatError } from "@/src/lib/format";
import { useSyncStatus } from "@/store/syncStatus";

interface RecordLoaderProps<Data> {
  /** Of the screen while it has nothing to show. */
  title: string;
  query: QueryLike<Data | null> & { isStale: boolean };
  children: (data: Data) => ReactNode;
}

/** Draws a record's screen once the record is up to date, so no form starts from an old copy. */
export function RecordLoader<Data>({
  title,
  query,
  children,
}: RecordLoaderProps<Data>) {
  const { t } = useTranslation();
  const [fresh, setFresh] = useState(false);
  // A mail's link can open on a device whose first sync has not brought the record yet.
  const arriving = useSyncStatus(({ progress }) => progress !== undefined);
  if (!fresh && query.data !== undefined && !query.isStale) setFresh(true);
  if (fresh && query.data) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={{ ...query, data: fresh ? query.data : undefined }}>
        {() =>
          arriving ? (
            <SyncIndicator />
          ) : (
            <EmptyState
              icon={SearchX}
              title={t("common.missingTitle")}
              hint={formatError("notFound")}
              action={{
                label: t("common.toGarage"),
                onPress: () => router.dismissTo("/"),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

/** The same for a vehicle: the one in the screen's path, unless another is named. */
export function WithVehicle({
  vehicleId,
  ...props
}: Omit<RecordLoaderProps<GarageVehicle>, "query"> & { vehicleId?: string }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const garage = useGarage();
  const data =
    garage.data &&
    (garage.data.find((vehicle) => vehicle.id === (vehicleId ?? id)) ?? null);
  return <RecordLoader query={{ ...garage, data }} {...props} />;
}

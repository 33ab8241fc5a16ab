import LogOut from "lucide-react-native/icons/log-out";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { listDevices, signOutDevice } from "@/core/accounts/routes";
import type { Device } from "@/core/accounts/user";
import { Badge } from "@/src/components/ui/Badge";
import { IconButton } from "@/src/components/ui/Button";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import { Loaded, StaleNotice } from "@/src/components/ui/States";
import { useAction } from "@/src/hooks/useAction";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { formatDate, formatDateTime } from "@/src/lib/format";
import { api } from "@/src/services/api/client";
import { confirm } from "@/store/feedback";

function DeviceRow({ device }: { device: Device }) {
  const { t } = useTranslation();
  const name = device.name || t("accounts.unknownDevice");
  const signOut = useAction(
    () => api(signOutDevice, { params: { id: device.id } }),
    {
      invalidates: [listDevices.path],
    },
  );
  async function ask() {
    const agreed = await confirm({
      title: t("accounts.signOutDeviceTitle", { name }),
      message: t("accounts.signOutDeviceMessage"),
      confirmLabel: t("accounts.signOut"),
      destructive: true,
    });
    if (agreed) signOut.run();
  }
  return (
    <Row
      icon={MonitorSmartphone}
      tone={device.current ? "success" : "neutral"}
      title={name}
      badge={
        device.current && (
          <Badge tone="success" label={t("accounts.thisDevice")} />
        )
      }
      meta={
        device.current
          ? t("accounts.signedInOn", { date: formatDate(device.createdAt) })
          : t("accounts.lastUsed", { date: formatDateTime(device.lastSeenAt) })
      }
      trailing={
        !device.current && (
          <IconButton
            variant="danger"
            icon={LogOut}
            label={t("accounts.signOutNamed", { name })}
            busy={signOut.busy}
            onPress={ask}
          />
        )
      }
    />
  );
}

export default function Devices() {
  const { t } = useTranslation();
  const query = useServerQuery(listDevices);
  return (
    <Screen title={t("accounts.devices")} subtitle={t("accounts.devicesHint")}>
      <StaleNotice query={query} />
      <Loaded query={query}>
        {({ items }) => (
          <View className="gap-2.5">
            {items.map((device) => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

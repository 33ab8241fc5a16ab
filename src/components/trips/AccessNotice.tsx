import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { isTooCoarse, type Tracker } from "@/core/trips/tracker";
import { useLocationAccess } from "@/src/hooks/trips/useLocationAccess";
import { useAction } from "@/src/hooks/useAction";
import { useFromClock } from "@/src/hooks/useFromClock";
import { locator } from "@/src/platform/location";
import { confirm } from "@/store/feedback";
import { Banner } from "../ui/Banner";

/** Says why before the system asks, and what is missing afterwards. */
export function AccessNotice({ tracker }: { tracker?: Tracker }) {
  const { t } = useTranslation();
  const access = useLocationAccess();
  const coarse = useFromClock(
    () => !!tracker && isTooCoarse(tracker, Date.now()),
  );
  const { run } = useAction((ask: () => Promise<unknown>) => ask(), {
    onSuccess: () => access.refetch(),
  });
  const action = (label: string, ask: () => Promise<unknown>) => ({
    label,
    onPress: () => run(ask),
  });
  const openSettings = () =>
    locator.isPhone
      ? Linking.openSettings()
      : confirm({
          title: t("trips.browserSettings"),
          message: t("trips.browserSteps"),
          confirmLabel: t("common.done"),
        });

  const state = access.error ? "denied" : coarse ? "coarse" : access.data;
  switch (state) {
    case "unasked":
      return (
        <Banner
          icon={MapPin}
          message={t("trips.why")}
          action={action(t("trips.allow"), locator.askForeground)}
        />
      );
    case "denied":
    case "approximate":
    case "coarse":
      return (
        <Banner
          icon={MapPinOff}
          tone="warning"
          message={t(`trips.${state}`)}
          action={action(t("common.openSettings"), openSettings)}
        />
      );
    case "whileOpen":
      return (
        <Banner
          message={t("trips.whileOpen")}
          action={
            locator.isPhone
              ? action(t("trips.allowBackground"), locator.askBackground)
              : undefined
          }
        />
      );
    default:
      return null;
  }
}

import ClockAlert from "lucide-react-native/icons/clock-alert";
import { useTranslation } from "react-i18next";
import { MINUTE_MS } from "@/core/dates";
import { usePreferences } from "@/store/preferences";
import { Banner } from "../ui/Banner";

/** Offline, the app cannot tell that a wrong clock has been corrected, so the person can say so. */
export function ClockChoice() {
  const { t } = useTranslation();
  const offset = Math.abs(usePreferences((state) => state.clockOffset));
  const ignored = usePreferences((state) => state.ignoreClockOffset);
  if (offset < MINUTE_MS) return null;
  return (
    <Banner
      icon={ClockAlert}
      message={
        ignored
          ? t("cards.clock.own")
          : t("cards.clock.corrected", {
              minutes: Math.round(offset / MINUTE_MS),
            })
      }
      action={{
        label: t(ignored ? "cards.clock.undo" : "cards.clock.useOwn"),
        onPress: () => usePreferences.setState({ ignoreClockOffset: !ignored }),
      }}
    />
  );
}

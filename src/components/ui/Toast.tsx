import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cn } from "@/src/lib/cn";
import { showToast, useFeedback } from "@/store/feedback";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

// Clear of the header, and at the top so that the keyboard never hides it.
const BELOW_HEADER = 64;

/** Draws the message that `showToast` set. Taps pass through all but its button. */
export function Toast() {
  const toast = useFeedback((feedback) => feedback.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      [toast.message, toast.detail].join(" "),
    );
    const timer = setTimeout(
      () => showToast(null),
      toast.action || (toast.tone ?? "success") !== "success" ? 8000 : 2500,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const { message, detail, tone = "success", action } = toast;
  // An offer to undo stays while the person works on, so it covers only the title.
  const overTitle = action && tone !== "danger";
  return (
    <View
      pointerEvents={action ? "box-none" : "none"}
      className={cn(
        "absolute inset-x-4 items-center",
        overTitle && "left-16 right-2",
      )}
      style={{ top: top + (overTitle ? 4 : BELOW_HEADER) }}
    >
      <View
        role="alert"
        pointerEvents={action ? "box-none" : "none"}
        className={cn(
          "min-h-12 max-w-full flex-row items-center justify-between gap-2.5 rounded-lg border border-line bg-pressed px-3 py-1.5",
          overTitle && "min-h-14 w-full max-w-column",
        )}
      >
        <View
          pointerEvents="none"
          className="shrink flex-row items-center gap-2.5"
        >
          <View>
            <Icon
              icon={tone === "success" ? CircleCheck : CircleAlert}
              color={tone}
            />
          </View>
          <View className="max-w-md shrink">
            <Text variant="smallLabel">{message}</Text>
            {detail ? (
              <Text tone="secondary" className="text-xs">
                {detail}
              </Text>
            ) : null}
          </View>
        </View>
        {action && (
          <Button
            variant="ghost"
            shape="pill"
            className="-mr-2 px-2"
            label={action.label}
            onPress={() => {
              showToast(null);
              action.run();
            }}
          />
        )}
      </View>
    </View>
  );
}

import { useEffect } from "react";
import { View } from "react-native";
import { ErrorState } from "@/src/components/ui/States";
import { reportCrash } from "@/src/services/crashReports";

/** Takes the place of a screen that cannot be drawn. */
export function ErrorScreen({
  error,
  retry,
}: {
  error: unknown;
  retry: () => unknown;
}) {
  useEffect(() => reportCrash(error), [error]);
  return (
    <View role="main" className="flex-1 justify-center bg-canvas">
      <ErrorState error={error} onRetry={retry} />
    </View>
  );
}

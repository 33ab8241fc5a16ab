import { init } from "@sentry/react-native";
import { scrubReport } from "./scrub";

export { captureException } from "@sentry/react-native";

export function startSentry(dsn: string): void {
  init({
    dsn,
    sendDefaultPii: false,
    // Native crashes never pass `beforeSend`, so they must have no trail to carry.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableNativeNagger: false,
    sendClientReports: false,
    beforeSend: scrubReport,
  });
}

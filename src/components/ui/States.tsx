import type { LucideIcon } from "lucide-react-native";
import AppWindow from "lucide-react-native/icons/app-window";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { isProblem } from "@/core/problems";
import { useDebounced } from "@/src/hooks/useDebounced";
import { formatDateTime, formatError } from "@/src/lib/format";
import { useColors } from "@/src/theme/useColors";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { IconTile, type Tone } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown; icon?: LucideIcon };
}

export function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
}: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-6 py-12">
      <IconTile large icon={icon} tone={tone} className="mb-2" />
      <Text variant="subheading" className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text tone="secondary" className="max-w-80 text-center">
          {hint}
        </Text>
      ) : null}
      {action && <Button className="mt-3 px-6" {...action} />}
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={useColors().muted}
      className="py-16"
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}) {
  const { t } = useTranslation();
  const action = { label: t("common.retry"), onPress: onRetry };
  if (isProblem(error, "openElsewhere"))
    return (
      <EmptyState
        icon={AppWindow}
        title={formatError(error)}
        action={{ ...action, label: t("common.useHere") }}
      />
    );
  // Trying again cannot help with these.
  if (isProblem(error, "noFileStorage", "needsHttps"))
    return (
      <EmptyState
        icon={AppWindow}
        title={t("device.noGarage")}
        hint={formatError(error)}
      />
    );
  return isProblem(error, "unreachable") ? (
    <EmptyState
      icon={WifiOff}
      title={t("common.offline")}
      hint={t("common.offlineHint")}
      action={action}
    />
  ) : (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t("common.failed")}
      hint={formatError(error)}
      action={action}
    />
  );
}

export interface QueryLike<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  isRefetching?: boolean;
  refetch: () => unknown;
}

/** A refusal replaces what was loaded before; a lost connection only makes it stale. */
export const isRefused = ({ error }: QueryLike<unknown>): boolean =>
  isProblem(error) && (error.status === 403 || error.status === 404);

/** Loading, error or offline until the query has data; then its children. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (query.data !== undefined && !isRefused(query))
    return children(query.data);
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}

const SLOW_MS = 2000;

/** Says how old the data on screen is, when a refresh has failed or hangs. */
export function StaleNotice({ query }: { query: QueryLike<unknown> }) {
  const { t } = useTranslation();
  const waiting = !!query.isRefetching;
  const slow = useDebounced(waiting, waiting ? SLOW_MS : 0, false) && waiting;
  if (query.data === undefined || isRefused(query)) return null;
  if (!query.error && !slow) return null;
  if (query.error && !isProblem(query.error, "unreachable")) {
    return (
      <Banner
        tone="warning"
        message={formatError(query.error)}
        action={{ label: t("common.retry"), onPress: query.refetch }}
      />
    );
  }
  return (
    <Banner
      icon={WifiOff}
      message={t(query.error ? "common.offlineUpdated" : "device.slowUpdated", {
        time: formatDateTime(query.dataUpdatedAt),
      })}
    />
  );
}

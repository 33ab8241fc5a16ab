import { useEffect } from "react";
import { keepAppOffline } from "@/src/platform/offlineApp";
import {
  deviceServices,
  sessionServices,
  startServices,
} from "@/src/services/background";
import { start as startCrashReports } from "@/src/services/crashReports";
import { useDevice } from "@/src/services/device";
import { whenSettled } from "@/src/services/quiet";
import { statusOf, useSession } from "@/store/session";

export function BackgroundServices() {
  const { openFor, error } = useDevice();
  const opening = useSession(({ user }) => !!user && !openFor && !error);
  const active = useSession(
    (session) => statusOf(session) === "active" && session.user?.id === openFor,
  );
  useEffect(startCrashReports, []);
  // Sync goes first, since a new device has nothing to show without it.
  useEffect(
    () => (active ? startServices(sessionServices) : undefined),
    [active, openFor],
  );
  useEffect(
    () => (openFor ? startServices(deviceServices) : undefined),
    [openFor],
  );
  useEffect(() => {
    if (!opening) void whenSettled().then(keepAppOffline);
  }, [opening]);
  return null;
}

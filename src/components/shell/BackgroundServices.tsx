import { useEffect } from "react";
import {
  deviceServices,
  sessionServices,
  startServices,
} from "@/src/services/background";
import { start as startCrashReports } from "@/src/services/crashReports";
import { useDevice } from "@/src/services/device";
import { statusOf, useSession } from "@/store/session";

export function BackgroundServices() {
  const openFor = useDevice((device) => device.openFor);
  const active = useSession(
    (session) => statusOf(session) === "active" && session.user?.id === openFor,
  );
  useEffect(startCrashReports, []);
  useEffect(
    () => (openFor ? startServices(deviceServices) : undefined),
    [openFor],
  );
  useEffect(
    () => (active ? startServices(sessionServices) : undefined),
    [active, openFor],
  );
  return null;
}

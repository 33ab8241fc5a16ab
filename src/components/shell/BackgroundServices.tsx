import { useDeferredValue, useEffect } from "react";
import {
  services,
  startService,
  type Service,
} from "@/src/services/background";
import { start as startCrashReports } from "@/src/services/crashReports";
import { useOpenSession } from "@/store/currentSession";
import { statusOf, useSession } from "@/store/session";

function Running({ service }: { service: Service }) {
  const { session, databaseOpen } = useOpenSession();
  const active = useSession(statusOf) === "active";
  const due =
    (active || !service.needsServer) &&
    (databaseOpen || !service.needsDatabase);
  useEffect(
    () => (session && due ? startService(session, service) : undefined),
    [session, due, service],
  );
  return null;
}

export function BackgroundServices() {
  useEffect(startCrashReports, []);
  // The database opens while the first screen renders. Had that render read the change, React would repeat all of it.
  const firstScreenDrawn = useDeferredValue(true, false);
  if (!firstScreenDrawn) return null;
  return services.map((service, at) => <Running key={at} service={service} />);
}

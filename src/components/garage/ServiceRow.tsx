import { router } from "expo-router";
import { Row } from "@/src/components/ui/Row";
import type { ServiceRow as Service } from "@/src/hooks/garage/useHistory";
import type { Distance } from "@/src/hooks/garage/useSettings";
import { dotted, formatDate, formatIdr } from "@/src/lib/format";
import { nameOf } from "./words";

export const ServiceRow = ({
  service,
  distance,
}: {
  service: Service;
  distance: Distance;
}) => (
  <Row
    className="px-4"
    title={service.items.map(({ component }) => nameOf(component)).join(", ")}
    meta={dotted(
      formatDate(service.date),
      distance.format(service.odometer),
      service.workshop,
    )}
    trailing={service.totalIdr > 0 ? formatIdr(service.totalIdr) : undefined}
    onPress={() => router.push(`/service/${service.id}`)}
  />
);

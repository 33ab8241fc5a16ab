import { pullChanges, pullGarage, pushChanges } from "@/core/sync/routes";
import { aService, aTrip, aVehicle } from "@/core/sync/testing/samples";
import { callerRow } from "../row";
import { SIGNED_IN } from "../world";

// Each caller reaches only their own records; server/sync's tests try another's by id.
export const rows = [
  callerRow({
    route: pushChanges,
    allowed: SIGNED_IN,
    request() {
      const vehicle = aVehicle();
      const updatedAt = new Date().toISOString();
      const changes = Object.entries({
        vehicle,
        service: aService(vehicle.id),
        trip: aTrip(vehicle.id),
      }).map(([entity, row]) => ({ entity, row: { ...row, updatedAt } }));
      return { body: { changes } };
    },
  }),
  callerRow({
    route: pullChanges,
    allowed: SIGNED_IN,
    request: () => ({ query: { since: "0" } }),
  }),
  callerRow({ route: pullGarage, allowed: SIGNED_IN, request: () => ({}) }),
];

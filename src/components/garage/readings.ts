import Gauge from "lucide-react-native/icons/gauge";
import Receipt from "lucide-react-native/icons/receipt-text";
import Route from "lucide-react-native/icons/route";
import Wrench from "lucide-react-native/icons/wrench";
import type { Reading } from "@/core/sync/derived";

export const READING_ICONS = {
  manual: Gauge,
  service: Wrench,
  expense: Receipt,
  trip: Route,
};

/** A reading that follows from another record has that record's id, and is changed through it. */
export const readingPath = ({ id, source, vehicleId }: Reading): string =>
  source === "manual"
    ? `/vehicle/${vehicleId}/reading/${id}`
    : `/${source}/${id}`;

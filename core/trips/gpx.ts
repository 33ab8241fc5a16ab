import escapeXml from "escape-html";
import type { RecordOf, TripPoint } from "../records";
import { splitAtBreaks } from "./geometry";

const POINTS_A_PART = 500;

function pointText({ lat, lng, t }: TripPoint): string {
  const time = new Date(t).toJSON();
  return `<trkpt lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}">${time ? `<time>${time}</time>` : ""}</trkpt>\n`;
}

/** A trip as GPX 1.1, in parts. Each pause begins a new segment. */
export function* gpxParts(trip: RecordOf<"trip">): Generator<string> {
  yield `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Garasi" xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>${escapeXml(trip.title)}</name><desc>${escapeXml(trip.notes ?? "")}</desc>\n`;
  for (const segment of splitAtBreaks(trip)) {
    yield "<trkseg>\n";
    for (let at = 0; at < segment.length; at += POINTS_A_PART)
      yield segment
        .slice(at, at + POINTS_A_PART)
        .map(pointText)
        .join("");
    yield "</trkseg>\n";
  }
  yield "</trk></gpx>\n";
}

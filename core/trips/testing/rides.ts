/** A winding ride out of Bogor, one point a second and about 14 m apart. */
export const windingRide = (
  seconds: number,
  startedAt = Date.parse("2026-05-03T00:00:00Z"),
) =>
  Array.from({ length: seconds }, (_, i) => ({
    lat: Number((-6.6 - i * 0.00005 + Math.sin(i / 45) * 0.004).toFixed(6)),
    lng: Number((106.8 + i * 0.0001 + Math.sin(i / 140) * 0.003).toFixed(6)),
    t: startedAt + i * 1000,
  }));

/** Every point is a sharp corner, which is the most work for simplifying. */
export const zigzagRide = (seconds: number) =>
  windingRide(seconds).map(({ t }, i) => ({
    lat: i % 2 ? -6.6 : -6.601,
    lng: Number((106.8 + i * 0.0001).toFixed(6)),
    t,
  }));

import { whenSettled } from "./quiet";

type Service = () => Promise<{ start: () => () => void }>;

/** These run for whoever's records are on the device, even after their session has lapsed. */
export const deviceServices: Service[] = [
  () => import("./tracking"),
  () => import("./reminders"),
];

/** These need a session. */
export const sessionServices: Service[] = [
  () => import("./sync"),
  () => import("./media"),
  () => import("./cards"),
  () => import("./communities"),
  // Last, so that the others hear it connect and catch up.
  () => import("./realtime"),
];

/** Loads and starts the services in turn, once the screen has its data. Returns the way to stop them. */
export function startServices(services: Service[]): () => void {
  const stops: (() => void)[] = [];
  let stopped = false;
  for (const load of services) {
    whenSettled()
      .then(load)
      .then(({ start }) => stopped || stops.push(start()))
      .catch(console.error);
  }
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
  };
}

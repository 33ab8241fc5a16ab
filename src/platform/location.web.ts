import { toFix, type FixListener, type Locator } from "./location.types";

const ACCESS = {
  granted: "whileOpen",
  prompt: "unasked",
  denied: "denied",
} as const;

let receive: FixListener | undefined;
let watchId: number | undefined;
/** Safari's permission query can go on saying "prompt" after a yes. */
let allowedThisVisit = false;

export const locator: Locator = {
  isPhone: false,

  async readAccess() {
    const { state } = await navigator.permissions.query({
      name: "geolocation",
    });
    return ACCESS[state === "prompt" && allowedThisVisit ? "granted" : state];
  },

  async askForeground() {
    allowedThisVisit = await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        (error) => resolve(error.code !== error.PERMISSION_DENIED),
        { timeout: 1000, maximumAge: Infinity },
      ),
    );
  },

  askBackground: async () => {},

  listen: (listener) => void (receive = listener),

  async start() {
    await locator.stop();
    watchId = navigator.geolocation.watchPosition(
      (position) => receive?.([toFix(position)]),
      null,
      { enableHighAccuracy: true },
    );
  },

  async stop() {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId = undefined;
  },
};

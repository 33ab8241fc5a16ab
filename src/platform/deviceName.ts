import { modelName, osName } from "expo-device";

/** The model, not the name that its owner gave it: that one is often personal. */
export const deviceName = (): string =>
  (modelName ?? osName ?? "").slice(0, 80);

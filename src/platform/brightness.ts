import * as Brightness from "expo-brightness";
import PQueue from "p-queue";
import { Platform } from "react-native";

// One after another, or a quick return would take our own full brightness for the person's.
const steps = new PQueue({ concurrency: 1 });
const inTurn = (step: () => Promise<unknown>) =>
  void steps.add(step).catch(console.warn);

/** Turns the screen up to full. Returns the function that puts it back. */
export function brighten(): () => void {
  let before = 1;
  inTurn(async () => {
    before = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });
  // Android overrides only the app's window, and can hand it back to the system's setting.
  return () =>
    inTurn(() =>
      Platform.OS === "android"
        ? Brightness.restoreSystemBrightnessAsync()
        : Brightness.setBrightnessAsync(before),
    );
}

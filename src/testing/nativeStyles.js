import { execFileSync } from "node:child_process";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";
import "react-native-css-interop/dist/runtime/components";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";

/** Compiles the app's classes for a phone, as Metro does, and hands them to NativeWind. */
export function loadNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "--input", "src/global.css"],
    { env: { ...process.env, NATIVEWIND_OS: "ios" }, stdio: "pipe" },
  );
  injectData(cssToReactNativeRuntime(css, { inlineRem: 16 }));
}

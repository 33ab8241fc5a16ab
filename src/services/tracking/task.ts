import { locator } from "@/src/platform/location";

// Set as the bundle loads, since the system may start the app only to deliver fixes.
locator.listen((fixes) =>
  import("./index").then(({ receiveFixes }) => receiveFixes(fixes)),
);

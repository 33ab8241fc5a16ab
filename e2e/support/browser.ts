import { existsSync } from "node:fs";
import path from "node:path";

const onPath = (process.env.PATH ?? "")
  .split(path.delimiter)
  .flatMap((folder) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) =>
      path.join(folder, name),
    ),
  );

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath.find(existsSync),
  args: ["--disable-quic", "--disable-gpu"],
};

export const PHONE = {
  viewport: { width: 360, height: 740 },
  locale: "en-US",
  timezoneId: "Asia/Jakarta",
  colorScheme: "dark" as const,
};

import { readConfig } from "./config";
import { startServer } from "./start";

void startServer(readConfig(process.env)).then(({ url }) =>
  console.log(`Garasi is running at ${url}`),
);

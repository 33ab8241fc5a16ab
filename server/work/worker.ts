import { constants, setPriority } from "node:os";

// On one core, the server's requests go first.
setPriority(constants.priority.PRIORITY_LOW);

export { runTask as default } from "./tasks";

import { skipTables } from "@/core/cards/format";

export { bytesToHex } from "@noble/hashes/utils.js";
export { cardLink, publicKeyOf, readCode, warmUp } from "@/core/cards/format";
export { judge } from "@/core/cards/verdict";

skipTables();

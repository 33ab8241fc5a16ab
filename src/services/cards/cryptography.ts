// Only ever loaded by `import()`: that keeps the curves out of the web app's first download.
export { bytesToHex } from "@noble/hashes/utils.js";
export { cardLink, publicKeyOf, readCode } from "@/core/cards/format";
export { judge } from "@/core/cards/verdict";

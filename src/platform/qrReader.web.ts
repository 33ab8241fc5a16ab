import { Asset } from "expo-asset";

/** Points expo-camera's decoder at our own copy of its WebAssembly, in place of a CDN's. */
export async function prepareQrReader(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  await prepareZXingModule({ overrides, fireImmediately: true });
}

// The same object each time, or the library would build the module again.
const overrides = {
  locateFile: () =>
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's way to name an asset.
    Asset.fromModule(require("zxing-wasm/reader/zxing_reader.wasm")).uri,
};

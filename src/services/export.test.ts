import { signInOnDevice, startServerForDevice } from "@/src/testing/device";
import { unzipSync } from "fflate";
import { expect, test, vi } from "vitest";
import { aVehicle } from "@/core/sync/testing/samples";
import { saveRecord } from "@/src/database/records";
import * as share from "@/src/platform/share";
import { downloadMyData } from "./export";

const server = await startServerForDevice();

let saved;
vi.spyOn(share, "shareFile").mockImplementation(async ({ content }) => {
  saved = new Uint8Array(await new Response(content).arrayBuffer());
});

test("what has not synced yet is sent first, so that it is in the download", async () => {
  const session = await signInOnDevice(await server.signIn());
  await saveRecord("vehicle", aVehicle({ plate: "B1A" }));
  expect(await downloadMyData(session)).toBe(0);
  expect(Buffer.from(unzipSync(saved)["vehicles.csv"]).toString()).toContain(
    "B1A",
  );
});

test("a download that was cut off is an error", async () => {
  const session = await signInOnDevice(await server.signIn());
  const { fetch } = session;
  session.fetch = (path, init, read) =>
    fetch(path, init, async (whole, allow) =>
      read(new Response((await whole.arrayBuffer()).slice(0, -30)), allow),
    );
  await expect(downloadMyData(session)).rejects.toMatchObject({
    code: "unreachable",
  });
});

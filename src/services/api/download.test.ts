import { signInOnDevice, startServerForDevice } from "@/src/testing/device";
import { afterEach, expect, test, vi } from "vitest";
import { exportRoster } from "@/core/roster/routes";
import { routeUrl } from "@/core/route";
import { seedCommunity } from "@/server/communities/testing/fixtures";
import { uploadPicture } from "@/server/media/testing/pictures";
import { keepOffline } from "../media/files";
import { photoStores } from "../media/photoStores";
import { download } from "./download";

const server = await startServerForDevice();
const admin = await server.signIn();
const { id } = await seedCommunity(server, admin);
const session = await signInOnDevice(admin);
const downloadRoster = () =>
  download(session, routeUrl(exportRoster, { params: { id } }), "text/csv");

const realFetch = fetch;
const changeAnswers = (change) =>
  vi
    .spyOn(globalThis, "fetch")
    .mockImplementation(async (url, init) =>
      change(await realFetch(url, init), init.signal),
    );

/** As Expo's fetch does on Android when the connection drops: no error, and a short body. */
const cutOff = async (response) =>
  new Response((await response.arrayBuffer()).slice(0, -1), response);

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

test("an export that was cut off is an error", async () => {
  expect((await downloadRoster()).length).toBeGreaterThan(0);
  changeAnswers(cutOff);
  await expect(downloadRoster()).rejects.toMatchObject({ code: "unreachable" });
});

test("a picture that was cut off is not kept, and is fetched again", async () => {
  const url = await uploadPicture(server, admin);
  const cutting = changeAnswers(cutOff);
  await keepOffline(session, url);
  expect(await photoStores(session).pinned.list()).toEqual([]);
  cutting.mockRestore();
  await keepOffline(session, url);
  expect(await photoStores(session).pinned.list()).toHaveLength(1);
});

test("a Wi-Fi login page does not pass for the file", async () => {
  changeAnswers(
    () => new Response("Log in", { headers: { "content-type": "text/html" } }),
  );
  await expect(downloadRoster()).rejects.toMatchObject({ code: "unreachable" });
});

test("a body may be slow, but one that never ends is given up", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  vi.spyOn(globalThis, "fetch").mockImplementation(
    async (_, { signal }) =>
      new Response(
        new ReadableStream({
          start: (body) => signal.addEventListener("abort", () => body.error()),
        }),
        { headers: { "content-type": "text/csv" } },
      ),
  );
  const failed = vi.fn();
  downloadRoster().catch(failed);
  await vi.advanceTimersByTimeAsync(120_000);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(120_000);
  expect(failed.mock.lastCall[0].code).toBe("unreachable");
});

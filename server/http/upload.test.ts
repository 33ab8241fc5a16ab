import { PassThrough } from "node:stream";
import { afterAll, expect, test } from "vitest";
import { sendPicture } from "../media/testing/pictures";
import { createTestServer } from "../testing/server";
import { BYTES_PER_ACCOUNT } from "../work/memoryBudget";

const server = await createTestServer();
afterAll(() => server.close());

function unfinishedUpload({ headers }, bytes) {
  const payload = new PassThrough();
  payload.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n',
  );
  payload.write(Buffer.alloc(bytes));
  const response = server.app.inject({
    method: "POST",
    url: "/media",
    payload,
    headers: { ...headers, "content-type": "multipart/form-data; boundary=b" },
  });
  return {
    response: response.then(({ statusCode }) => statusCode),
    finish: () => payload.end("\r\n--b--\r\n"),
  };
}

test("one account's uploads hold only so much memory, and give it back", async () => {
  const [ana, budi] = [await server.signIn(), await server.signIn()];
  for (let round = 0; round < 2; round++) {
    const uploads = [1, 2, 3, 4].map(() =>
      unfinishedUpload(ana, BYTES_PER_ACCOUNT / 4 + 1000),
    );
    expect(await Promise.race(uploads.map(({ response }) => response))).toBe(
      429,
    );
    expect((await sendPicture(server, budi)).statusCode).toBe(200);
    uploads.forEach(({ finish }) => finish());
    await Promise.all(uploads.map(({ response }) => response));
    expect((await sendPicture(server, ana)).statusCode).toBe(200);
  }
});

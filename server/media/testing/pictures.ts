import sharp from "sharp";
import type { Person, TestServer } from "../../testing/server";

export const plainPicture = (width = 64, height = 48, background = "teal") =>
  sharp({ create: { width, height, channels: 3, background } });

export function multipart(
  file: Uint8Array,
  fields: Record<string, string> = {},
  filename = "photo.jpg",
) {
  const form = new FormData();
  form.append("file", new Blob([file]), filename);
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

/** The raw response to an upload. */
export const sendPicture = async (
  server: TestServer,
  person: Pick<Person, "headers">,
  { id, bytes }: { id?: string; bytes?: Uint8Array } = {},
) =>
  server.app.inject({
    method: "POST",
    url: "/media",
    headers: person.headers,
    payload: multipart(
      bytes ?? (await plainPicture().jpeg().toBuffer()),
      id ? { id } : {},
    ),
  });

/** Uploads a small picture and answers with its URL. */
export async function uploadPicture(
  ...upload: Parameters<typeof sendPicture>
): Promise<string> {
  const response = await sendPicture(...upload);
  if (response.statusCode !== 200) throw new Error(response.body);
  return response.json().url;
}

export const canSeePicture = async (
  server: TestServer,
  person: Pick<Person, "headers">,
  url: string,
) =>
  (await server.app.inject({ url, headers: person.headers })).statusCode ===
  200;

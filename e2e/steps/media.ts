import type { Page } from "@playwright/test";
import { plainPicture } from "@/server/media/testing/pictures";
import type { Account, RunningServer } from "../support/server";
import { button, expect } from "../support/test";

export const jpegFile = async (picture = plainPicture()) => ({
  name: "photo.jpg",
  mimeType: "image/jpeg",
  buffer: await picture.jpeg().toBuffer(),
});

export async function addPhotos(
  page: Page,
  ...files: { name: string; mimeType: string; buffer: Buffer }[]
) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Add photo").click();
  await (await chooser).setFiles(files);
  await expect(button(page, "Remove photo 1")).toBeVisible();
}

/** Over HTTP. Gives the picture's URL. */
export async function uploadPhoto(
  server: RunningServer,
  { headers }: Account,
  picture = plainPicture(),
) {
  const body = new FormData();
  body.append("file", new Blob([await picture.jpeg().toBuffer()]), "photo.jpg");
  const response = await fetch(`${server.origin}/media`, {
    method: "POST",
    headers,
    body,
  });
  return (await response.json()).url as string;
}

/** The sizes of the pictures that have loaded on the screen in view, such as `64x48`. */
export const shownPictures = (page: Page) =>
  page
    .locator("img[src^='blob:']")
    .filter({ visible: true })
    .evaluateAll((images: HTMLImageElement[]) =>
      images.map((image) => `${image.naturalWidth}x${image.naturalHeight}`),
    );

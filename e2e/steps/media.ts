import type { Page } from "@playwright/test";
import { plainPicture } from "@/server/media/testing/pictures";
import { button } from "../support/test";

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
}

/** The sizes of the pictures that have loaded on the screen in view, such as `64x48`. */
export const shownPictures = (page: Page) =>
  page
    .locator("img[src^='blob:']")
    .filter({ visible: true })
    .evaluateAll((images: HTMLImageElement[]) =>
      images.map((image) => `${image.naturalWidth}x${image.naturalHeight}`),
    );

import { useEffect } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { listRecordPhotos } from "@/src/database/queries/media";
import { converting } from "@/src/services/media/files";
import { abandonUpload } from "@/src/services/media/uploads";

const urlsIn = (value: string | string[] | null | undefined): string[] =>
  [value ?? []].flat();

const converted = (urls: string[]) =>
  Promise.all(urls.map((url) => converting.get(url)));

async function abandonUnsaved(urls: string[]): Promise<void> {
  if (urls.length === 0) return;
  await converted(urls);
  const saved = await listRecordPhotos();
  for (const url of urls) if (!saved.includes(url)) await abandonUpload(url);
}

/**
 * Looks after the photos in a record's form. Those that were picked but never saved are not
 * uploaded. Gives a check to await before saving, which is false if one proved unreadable.
 */
export function useRecordPhotos<Values extends FieldValues>(
  {
    getValues,
    subscribe,
  }: Pick<UseFormReturn<Values>, "getValues" | "subscribe">,
  name: FieldPath<Values>,
): () => Promise<boolean> {
  useEffect(() => {
    const before = urlsIn(getValues(name));
    const picked = new Set<string>();
    const stop = subscribe({
      name,
      formState: { values: true },
      callback() {
        for (const url of urlsIn(getValues(name)))
          if (!before.includes(url)) picked.add(url);
      },
    });
    return () => {
      stop();
      abandonUnsaved([...picked]).catch(console.warn);
    };
  }, [getValues, subscribe, name]);

  return async () => {
    const urls = urlsIn(getValues(name));
    await converted(urls);
    // The picker takes an unreadable photo out of the form, and says why.
    return urls.every((url) => urlsIn(getValues(name)).includes(url));
  };
}

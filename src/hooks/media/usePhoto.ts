import { useQuery } from "@tanstack/react-query";
import { photoQuery } from "@/src/services/media/files";
import type { PhotoSize } from "@/src/services/media/photoStores";
import { useCurrentSession } from "@/store/currentSession";

/** A picture's address on this device. Where the full size cannot be had, its thumbnail stands in. */
export function usePhoto(url: string | null | undefined, size: PhotoSize) {
  const session = useCurrentSession();
  const full = useQuery({
    ...photoQuery(session, url ?? "", "full"),
    enabled: !!url && size === "full",
  });
  const wantsThumb =
    size === "thumb" || (!full.data && full.errorUpdateCount > 0);
  const thumb = useQuery({
    ...photoQuery(session, url ?? "", "thumb"),
    enabled: !!url && wantsThumb,
  });
  const uri = (size === "full" ? (full.data ?? thumb.data) : thumb.data)?.uri;
  return { uri, failed: !uri && wantsThumb && thumb.errorUpdateCount > 0 };
}

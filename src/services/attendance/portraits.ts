import { base64 } from "@scure/base";
import { queryOptions } from "@tanstack/react-query";
import { getPortraits, MAX_PORTRAITS } from "@/core/attendance/routes";
import { adminPhotos, fileName } from "../media/photoStores";
import type { Session } from "../session/session";
import { loadedRoster } from "./offlineRoster";

export interface PortraitProgress {
  saved: number;
  total: number;
}

/** Makes the saved portraits match the offline roster. Null while there is no roster. */
export const portraitsQuery = (session: Session, id: string) =>
  queryOptions({
    queryKey: ["portraits", id],
    async queryFn({ queryKey, signal }): Promise<PortraitProgress | null> {
      const roster = loadedRoster(session, id);
      if (!roster) return null;
      const missing = new Map<string, string>();
      for (const member of roster.members) {
        if (member.portraitUrl)
          missing.set(fileName(member.portraitUrl, "thumb"), member.id);
      }
      const total = missing.size;
      const store = adminPhotos(session, id);
      for (const { name } of await store.list()) {
        if (!missing.delete(name)) await store.remove(name);
      }

      const left = [...missing.values()];
      while (left.length > 0 && !signal.aborted) {
        session.queries.setQueryData(queryKey, {
          saved: total - left.length,
          total,
        });
        const body = { membershipIds: left.splice(0, MAX_PORTRAITS) };
        const { portraits } = await session.api(getPortraits, {
          params: { id },
          body,
        });
        for (const [url, jpeg] of Object.entries(portraits)) {
          if (signal.aborted) break;
          await store.write(
            fileName(url, "thumb"),
            Uint8Array.from(base64.decode(jpeg)),
          );
        }
      }
      return { saved: total, total };
    },
  });

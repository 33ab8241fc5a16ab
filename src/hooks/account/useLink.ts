import { linkAt, previewLink } from "@/core/links/routes";
import { isProblem } from "@/core/problems";
import { previewInPage } from "@/src/platform/linkPreview";
import { usePreferences } from "@/store/preferences";
import { useServerQuery } from "../useServerQuery";

/** The invite or claim link that brought the person to Sign-in, and its community. */
export function useLink() {
  const link = linkAt(usePreferences(({ returnTo }) => returnTo) ?? "");
  const inPage = link && previewInPage(link);
  const { data, error } = useServerQuery(
    previewLink,
    link && { params: link },
    { enabled: !!link && !inPage },
  );
  return {
    link,
    community: inPage ?? data,
    isBroken: isProblem(error, "notFound"),
  };
}

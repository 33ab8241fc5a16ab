import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { followInvite } from "@/core/communities/routes";
import { isProblem } from "@/core/problems";
import { Unavailable } from "@/src/components/community/WithCommunity";
import { Screen } from "@/src/components/ui/Screen";
import { Loaded } from "@/src/components/ui/States";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { formatError } from "@/src/lib/format";

export default function FollowInvite() {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const query = useServerQuery(followInvite, { params: { code } });
  return (
    <Screen title={t("communities.invite.title")}>
      {isProblem(query.error, "inviteNotValid") ? (
        <Unavailable
          title={t("communities.invite.invalid")}
          hint={formatError(query.error)}
        />
      ) : (
        <Loaded query={query}>
          {({ id }) => <Redirect href={`/community/${id}`} />}
        </Loaded>
      )}
    </Screen>
  );
}

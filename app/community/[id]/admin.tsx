import { router, useLocalSearchParams } from "expo-router";
import Link from "lucide-react-native/icons/link";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import {
  ADMIN_TABS,
  AdminTabs,
  type AdminTab,
} from "@/src/components/community/admin/AdminTabs";
import { History } from "@/src/components/community/admin/History";
import { Manage } from "@/src/components/community/admin/Manage";
import { Members } from "@/src/components/community/admin/Members";
import { Queue } from "@/src/components/community/admin/Queue";
import { WithCommunity } from "@/src/components/community/WithCommunity";
import { Button } from "@/src/components/ui/Button";
import { COLUMN, Screen } from "@/src/components/ui/Screen";

/** From this width on, members are a table. */
const LAPTOP_WIDTH = 900;

export default function CommunityAdmin() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState<AdminTab>(
    ADMIN_TABS.find((each) => each === params.tab) ?? "requests",
  );
  const wide = useWindowDimensions().width >= LAPTOP_WIDTH;
  const shape = wide ? "pill" : "round";
  const title = t("communities.manage.title");
  return (
    <WithCommunity adminsOnly title={title}>
      {(community) => (
        <Screen
          layout="fill"
          wide={wide}
          title={title}
          subtitle={community.name}
          actions={
            <>
              {tab === "members" && (
                <Button
                  shape={shape}
                  icon={Plus}
                  label={t("communities.add.title")}
                  onPress={() =>
                    router.push(`/community/${community.id}/add-member`)
                  }
                />
              )}
              <Button
                variant="secondary"
                shape={shape}
                icon={Link}
                label={t("communities.invite.title")}
                onPress={() => router.push(`/community/${community.id}/invite`)}
              />
            </>
          }
        >
          <AdminTabs
            current={tab}
            waiting={community.waitingCount}
            onChange={setTab}
          />
          {tab === "members" ? (
            <Members community={community} asTable={wide} />
          ) : (
            <View className={`${COLUMN} flex-1`}>
              {tab === "requests" && <Queue community={community} />}
              {tab === "history" && <History communityId={community.id} />}
              {tab === "manage" && <Manage community={community} />}
            </View>
          )}
        </Screen>
      )}
    </WithCommunity>
  );
}

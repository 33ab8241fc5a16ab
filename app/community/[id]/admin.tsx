import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AdminTabs,
  type AdminTab,
} from "@/src/components/community/admin/AdminTabs";
import { History } from "@/src/components/community/admin/History";
import { Manage } from "@/src/components/community/admin/Manage";
import { Members } from "@/src/components/community/admin/Members";
import { Queue } from "@/src/components/community/admin/Queue";
import { WithCommunity } from "@/src/components/community/WithCommunity";
import { IconButton } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";

export default function CommunityAdmin() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<AdminTab>("requests");
  const title = t("communities.manage.title");
  return (
    <WithCommunity adminsOnly title={title}>
      {(community) => (
        <Screen
          layout="fill"
          title={title}
          subtitle={community.name}
          actions={
            <IconButton
              icon={UserPlus}
              label={t("communities.invite.title")}
              onPress={() => router.push(`/community/${community.id}/invite`)}
            />
          }
        >
          <AdminTabs
            current={tab}
            waiting={community.waitingCount}
            onChange={setTab}
          />
          {tab === "requests" && <Queue community={community} />}
          {tab === "members" && <Members community={community} />}
          {tab === "history" && <History communityId={community.id} />}
          {tab === "manage" && <Manage community={community} />}
        </Screen>
      )}
    </WithCommunity>
  );
}

import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  listPasskeys,
  removePasskey,
  type Passkey,
} from "@/core/accounts/passkeys";
import { Banner } from "@/src/components/ui/Banner";
import { Button, IconButton } from "@/src/components/ui/Button";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import { EmptyState, Loaded, StaleNotice } from "@/src/components/ui/States";
import { useServerInfo } from "@/src/hooks/account/useServerInfo";
import { useAction } from "@/src/hooks/useAction";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { formatDate, formatError } from "@/src/lib/format";
import { api } from "@/src/services/api/client";
import { confirm, showToast } from "@/store/feedback";

const invalidates = [listPasskeys.path];
const create = async () =>
  (await import("@/src/services/account/passkeys")).createPasskey();

function PasskeyRow({ passkey }: { passkey: Passkey }) {
  const { t } = useTranslation();
  const name = passkey.name || t("accounts.passkey");
  const remove = useAction(
    () => api(removePasskey, { params: { id: passkey.id } }),
    { invalidates },
  );
  async function ask() {
    const agreed = await confirm({
      title: t("accounts.removePasskeyTitle"),
      message: t("accounts.removePasskeyMessage"),
      confirmLabel: t("accounts.remove"),
      destructive: true,
    });
    if (agreed) remove.run();
  }
  return (
    <Row
      icon={FingerprintPattern}
      tone="success"
      title={name}
      meta={t(passkey.lastUsedAt ? "accounts.lastUsed" : "accounts.added", {
        date: formatDate(passkey.lastUsedAt ?? passkey.createdAt),
      })}
      trailing={
        <IconButton
          icon={Trash}
          label={t("accounts.removeNamed", { name })}
          busy={remove.busy}
          onPress={ask}
        />
      }
    />
  );
}

export default function Passkeys() {
  const { t } = useTranslation();
  const { passkeysWork } = useServerInfo();
  const query = useServerQuery(listPasskeys);
  const add = useAction(create, {
    invalidates,
    onSuccess: (added) =>
      added &&
      showToast({ tone: "success", message: t("accounts.passkeyAdded") }),
  });
  return (
    <Screen
      title={t("accounts.passkeys")}
      footer={
        <Button
          label={t("accounts.addPasskey")}
          disabled={!passkeysWork}
          busy={add.busy}
          onPress={add.run}
        />
      }
    >
      <StaleNotice query={query} />
      {passkeysWork === false && (
        <Banner message={formatError("passkeysUnavailable")} />
      )}
      <Loaded query={query}>
        {({ items }) => (
          <View className="gap-2.5">
            {items.map((passkey) => (
              <PasskeyRow key={passkey.id} passkey={passkey} />
            ))}
            {items.length === 0 && (
              <EmptyState
                icon={FingerprintPattern}
                title={t("accounts.noPasskeys")}
                hint={t("accounts.noPasskeysHint")}
              />
            )}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

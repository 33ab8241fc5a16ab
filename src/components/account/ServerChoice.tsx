import Server from "lucide-react-native/icons/server";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { getServerInfo } from "@/core/accounts/routes";
import { serverAddress } from "@/core/accounts/serverAddress";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { FormText } from "@/src/components/ui/Form";
import { showBeside } from "@/src/hooks/account/showBeside";
import { useAction } from "@/src/hooks/useAction";
import { useZodForm } from "@/src/hooks/useZodForm";
import { chooseServer } from "@/src/services/account/signIn";

const schema = z.object({ address: serverAddress });

/** Each club may run its own server, so a phone's app can be pointed at any. */
export function ServerChoice({ address }: { address: string }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(address === "");
  const { form, submit } = useZodForm(schema, { address });
  const choose = useAction(chooseServer, {
    invalidates: [getServerInfo.path],
    onSuccess: () => setEditing(false),
    onProblem: showBeside(form, "address"),
  });
  const save = submit((values) => choose.run(values.address));
  if (!editing) {
    return (
      <Button
        variant="ghost"
        shape="pill"
        icon={Server}
        label={t("accounts.serverIs", {
          host: address.replace("https://", ""),
        })}
        onPress={() => setEditing(true)}
      />
    );
  }
  return (
    <Card>
      <FormText
        control={form.control}
        name="address"
        label={t("accounts.serverAddress")}
        hint={t("accounts.serverHint")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Button
        variant="secondary"
        label={t("common.save")}
        busy={choose.busy}
        onPress={save}
      />
    </Card>
  );
}

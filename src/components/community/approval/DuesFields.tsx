import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import type { FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Community } from "@/core/communities/community";
import {
  accountNumberIn,
  duesAmount,
  hasDues,
  proofAsked,
  type DuesPurpose,
} from "@/core/communities/dues";
import { useAction } from "@/src/hooks/useAction";
import { formatIdr } from "@/src/lib/format";
import { showToast } from "@/store/feedback";
import { FormPhoto } from "../../media/PhotoField";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import type { Bound } from "../../ui/Form";
import { Text } from "../../ui/Text";

/** What to pay and how, and the picture of the transfer, which the form holds as `proofUrl`. */
export function DuesFields<Values extends { proofUrl?: string | null }>({
  control,
  community: { dues },
  purpose,
  statedMemberNo,
}: Pick<Bound<Values>, "control"> & {
  community: Community;
  purpose: DuesPurpose;
  statedMemberNo?: string | null;
}) {
  const { t } = useTranslation();
  const copy = useAction(async (number: string) => {
    await setStringAsync(number);
    showToast({ message: t("approvals.dues.copied", { number }) });
  });
  if (!hasDues(dues, purpose)) return null;
  const amount = duesAmount(dues, purpose);
  const account = accountNumberIn(dues.instructions);
  const asked = proofAsked(dues, purpose, statedMemberNo);
  return (
    <>
      {(amount > 0 || dues.instructions !== "") && (
        <Card className="bg-input">
          <View>
            <Text variant="caption">{t(`approvals.dues.${purpose}`)}</Text>
            {amount > 0 && (
              <Text figure variant="title">
                {formatIdr(amount)}
              </Text>
            )}
            {statedMemberNo ? (
              <Text variant="meta">{t("approvals.dues.onlyNew")}</Text>
            ) : null}
          </View>
          {dues.instructions ? (
            <Text selectable>{dues.instructions}</Text>
          ) : null}
          {account ? (
            <Button
              variant="secondary"
              shape="pill"
              className="self-start"
              icon={Copy}
              label={t("approvals.dues.copy")}
              onPress={() => copy.run(account)}
            />
          ) : null}
        </Card>
      )}
      {asked !== "off" && (
        <FormPhoto
          control={control}
          name={"proofUrl" as FieldPath<Values>}
          label={t(
            asked === "required"
              ? "approvals.dues.proof"
              : "approvals.dues.optionalProof",
          )}
          hint={t("approvals.dues.proofHint")}
        />
      )}
    </>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Community } from "@/core/communities/community";
import { duesAmount, proofAsked } from "@/core/communities/dues";
import type { Membership } from "@/core/communities/membership";
import { dotted, formatIdr } from "@/src/lib/format";
import { Photo } from "../../media/Photo";
import { PhotoViewer } from "../../media/PhotoViewer";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";

/** The picture of a transfer, which opens full screen. */
export function Proof({ url, due }: { url: string; due?: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        role="button"
        aria-label={t("approvals.dues.proof")}
        onPress={() => setOpen(true)}
        className="flex-row items-center gap-3 active:opacity-70"
      >
        <Photo
          thumb
          url={url}
          className="h-14 w-11 rounded-sm border border-line"
        />
        <View className="flex-1">
          <Text variant="smallLabel" tone="success">
            {t("approvals.dues.proof")}
          </Text>
          {due ? <Text variant="meta">{due}</Text> : null}
        </View>
      </Touchable>
      {open && (
        <PhotoViewer urls={[url]} index={0} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

/** A waiting request's proof beside the amount that is due, or that it has none. */
export function RequestProof({
  community: { dues },
  member,
}: {
  community: Community;
  member: Membership;
}) {
  const { t } = useTranslation();
  const purpose = member.status === "pending" ? "join" : "renew";
  const amount = duesAmount(dues, purpose);
  if (member.proofUrl)
    return (
      <Proof
        url={member.proofUrl}
        due={
          amount > 0
            ? dotted(t(`approvals.dues.${purpose}`), formatIdr(amount))
            : undefined
        }
      />
    );
  // Someone who is on the member list owes no joining fee.
  if (
    proofAsked(dues, purpose) === "off" ||
    member.matches?.some(({ available }) => available)
  )
    return null;
  return (
    <Text variant="smallLabel" tone="warning">
      {t("approvals.dues.noProof")}
    </Text>
  );
}

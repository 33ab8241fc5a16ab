import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Membership } from "@/core/communities/membership";
import { claimFormFor } from "@/core/roster/claim";
import type { ClaimDetails, ClaimOffer } from "@/core/roster/routes";
import { useSendForm } from "@/src/hooks/useSendForm";
import { CLUB_PATHS } from "@/src/services/communities/paths";
import { confirm } from "@/store/feedback";
import {
  inputValues,
  MemberInputs,
  RulesInput,
  uploadInputs,
} from "../community/form/MemberInputs";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { OfferCard, OfferFacts } from "./OfferCard";
import { showClaimed } from "./showClaimed";

interface ClaimConsentProps {
  offer: ClaimOffer;
  claim: (details: ClaimDetails) => Promise<Membership>;
  /** Below the main button. */
  otherAction?: ReactNode;
}

/** Shows what a person is about to claim, and asks for what the club requires and the entry lacks. */
export function ClaimConsent({ offer, claim, otherAction }: ClaimConsentProps) {
  const { t } = useTranslation();
  const { missing, own, kind } = offer;
  const fields = missing?.form.questions ?? [];
  const openCommunity = () =>
    router.dismissTo(`/community/${offer.communityId}`);
  const { form, button } = useSendForm(
    claimFormFor(missing),
    {
      ...inputValues(missing?.details ?? [], fields, null),
      acceptsRules: false,
    },
    {
      invalidates: CLUB_PATHS,
      onward: openCommunity,
      async send(details) {
        await uploadInputs(fields, details);
        showClaimed(await claim({ ...details, confirm: !!own }));
      },
    },
  );

  async function askAndSend() {
    const question = {
      title: t("roster.replaceOwnTitle", { name: offer.name }),
      message: t("roster.replaceOwnMessage", {
        from: own?.memberNo,
        to: offer.memberNo,
        name: offer.name,
      }),
      confirmLabel: t("roster.replaceOwn"),
      destructive: true,
    };
    if (!own || (await confirm(question))) await button.onPress();
  }

  return (
    <Screen
      layout="form"
      title={t("roster.claim")}
      footer={
        <>
          {kind === "claimed" ? (
            <Button label={t("roster.openCommunity")} onPress={openCommunity} />
          ) : (
            <Button
              variant={own ? "secondary" : "primary"}
              label={t("roster.claim")}
              busy={button.busy}
              onPress={askAndSend}
            />
          )}
          {otherAction}
        </>
      }
    >
      {own && (
        <Banner tone="warning" message={t("roster.alreadyMember", own)} />
      )}
      <OfferCard offer={offer}>
        <OfferFacts offer={offer} />
      </OfferCard>
      {kind === "move" && <Banner message={t("roster.moveOfferHint")} />}
      {missing && (
        <>
          <Text variant="strong">{t("roster.stillNeeded")}</Text>
          <MemberInputs
            control={form.control}
            form={missing.form}
            details={missing.details}
            fields={fields}
          />
          {missing.rules ? (
            <RulesInput control={form.control} rules={missing.rules} />
          ) : null}
        </>
      )}
      {kind !== "claimed" && (
        <Text variant="meta">{t("roster.offerHint")}</Text>
      )}
    </Screen>
  );
}

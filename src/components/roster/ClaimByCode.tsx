import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  claimCodeBody,
  previewClaimCode,
  redeemClaimCode,
  type ClaimOffer,
} from "@/core/roster/routes";
import { showBeside } from "@/src/hooks/account/showBeside";
import { useClaim } from "@/src/hooks/roster/useClaim";
import { useAction } from "@/src/hooks/useAction";
import { useZodForm } from "@/src/hooks/useZodForm";
import { api } from "@/src/services/api/client";
import { Button } from "../ui/Button";
import { FormText } from "../ui/Form";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { OfferCard } from "./OfferCard";

interface RecordLoader {
  code: string;
  offer: ClaimOffer;
}

function Consent({
  code,
  offer,
  onRefuse,
}: RecordLoader & { onRefuse: () => void }) {
  const { t } = useTranslation();
  const claim = useClaim(
    () => api(redeemClaimCode, { body: { code } }),
    "replace",
  );
  return (
    <Screen
      title={t("roster.claim")}
      footer={
        <>
          <Button
            label={t("roster.claim")}
            busy={claim.busy}
            onPress={claim.run}
          />
          <Button
            variant="secondary"
            label={t("roster.otherCode")}
            onPress={onRefuse}
          />
        </>
      }
    >
      <OfferCard offer={offer} />
      <Text variant="meta">{t("roster.offerHint")}</Text>
    </Screen>
  );
}

/** Looks a code up, typed or from a link, and claims its entry once the person agrees. */
export function ClaimByCode({ linked = "" }: { linked?: string }) {
  const { t } = useTranslation();
  const [found, setFound] = useState<RecordLoader | null>(null);
  const { form, submit } = useZodForm(claimCodeBody, { code: linked });
  const lookUp = useAction(
    (body: { code: string }) => api(previewClaimCode, { body }),
    {
      onSuccess: (offer, { code }) => setFound({ code, offer }),
      onProblem: showBeside(form, "code"),
    },
  );
  const send = submit(lookUp.run);
  useEffect(() => {
    if (linked) void send();
    // A link is looked up once, since wrong tries are counted.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, []);

  if (found) return <Consent {...found} onRefuse={() => setFound(null)} />;
  return (
    <Screen
      layout="form"
      title={t("roster.claim")}
      footer={
        <Button
          label={t("roster.continue")}
          busy={lookUp.busy}
          onPress={send}
        />
      }
    >
      <FormText
        control={form.control}
        name="code"
        label={t("roster.code")}
        hint={t("roster.codeFieldHint")}
        placeholder="ABCD-2345-EFGH"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!linked}
        onSubmitEditing={send}
      />
    </Screen>
  );
}

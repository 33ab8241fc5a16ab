import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  claimCodeBody,
  previewClaimCode,
  redeemClaimCode,
  type ClaimOffer,
} from "@/core/roster/routes";
import { showBeside } from "@/src/hooks/account/showBeside";
import { useSendForm } from "@/src/hooks/useSendForm";
import { api } from "@/src/services/api/client";
import { Button } from "../ui/Button";
import { FormText } from "../ui/Form";
import { Screen } from "../ui/Screen";
import { ClaimConsent } from "./ClaimConsent";

/** Looks a code up, typed or from a link, and claims its entry once the person agrees. */
export function ClaimByCode({ linked = "" }: { linked?: string }) {
  const { t } = useTranslation();
  const [found, setFound] = useState<{ code: string; offer: ClaimOffer }>();
  const { form, button } = useSendForm(
    claimCodeBody,
    { code: linked },
    {
      askBeforeLeaving: false,
      onward: () => {},
      onProblem: (problem): boolean => showBeside(form, "code")(problem),
      send: async (body) =>
        setFound({ ...body, offer: await api(previewClaimCode, { body }) }),
    },
  );
  useEffect(() => {
    if (linked) void button.onPress();
    // A link is looked up once, since wrong tries are counted.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, []);

  if (found)
    return (
      <ClaimConsent
        offer={found.offer}
        claim={(details) =>
          api(redeemClaimCode, { body: { ...details, code: found.code } })
        }
        otherAction={
          <Button
            variant="ghost"
            label={t("roster.otherCode")}
            onPress={() => setFound(undefined)}
          />
        }
      />
    );
  return (
    <Screen
      layout="form"
      title={t("roster.claim")}
      footer={<Button label={t("roster.continue")} {...button} />}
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
        onSubmitEditing={button.onPress}
      />
    </Screen>
  );
}

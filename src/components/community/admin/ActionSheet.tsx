import { useState } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  actionFormSchema,
  type ActionInput,
} from "@/core/communities/actionForm";
import type { Community } from "@/core/communities/community";
import { takesReason, type AdminAction } from "@/core/communities/machine";
import type { Membership } from "@/core/communities/membership";
import type { ActionOptions } from "@/core/communities/actionOptions";
import { grantedUntil } from "@/core/communities/term";
import { useMemberAction } from "@/src/hooks/communities/useMemberAction";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { confirmDiscard } from "@/src/hooks/useLeaveGuard";
import { besideField } from "@/src/hooks/useSendForm";
import { useZodForm } from "@/src/hooks/useZodForm";
import { formatDate } from "@/src/lib/format";
import { newId } from "@/src/platform/random";
import { Button } from "../../ui/Button";
import { FormChips, FormDate, FormText } from "../../ui/Form";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { termOf } from "../words";

export interface Intent {
  action: AdminAction;
  members: Membership[];
}

const USUAL_MONTHS = 12;

function TermFields({
  control,
  community,
  member,
}: {
  control: Control<ActionInput, unknown, ActionOptions>;
  community: Community;
  /** When there is only one, whose new end date can then be shown. */
  member?: Membership;
}) {
  const { t } = useTranslation();
  const todayIn = useTodayIn();
  const term = useWatch({ control, name: "term" });
  const today = todayIn(community);
  const end =
    member &&
    typeof term === "number" &&
    grantedUntil(member, community, today, { months: term });
  const months = new Set([
    community.termMonths ?? USUAL_MONTHS,
    USUAL_MONTHS,
    2 * USUAL_MONTHS,
  ]);
  return (
    <>
      <FormChips<ActionInput, ActionInput["term"]>
        control={control}
        name="term"
        label={t("approvals.act.term")}
        hint={
          end ? t("approvals.act.newEnd", { date: formatDate(end) }) : undefined
        }
        options={[
          ...[...months].map((value) => ({ value, label: termOf(t, value) })),
          { value: "date", label: t("approvals.act.untilDate") },
          { value: "lifetime", label: t("communities.lifetime") },
        ]}
      />
      {term === "date" && (
        <FormDate
          control={control}
          name="validUntil"
          label={t("communities.fields.validUntil")}
          min={today}
        />
      )}
    </>
  );
}

/** Says what an action will do, asks what it needs, and carries it out. */
export function ActionSheet({
  community,
  intent: { action, members },
  onClose,
  onDone,
}: {
  community: Community;
  intent: Intent;
  onClose: () => void;
  onDone?: () => void;
}) {
  const { t } = useTranslation();
  // One id while the sheet is open, so that pressing again after a lost answer acts once.
  const [requestId] = useState(newId);
  const grants = action === "approve" || action === "renew";
  const { form, submit } = useZodForm(actionFormSchema, {
    reason: "",
    memberNo: "",
    validUntil: null,
    term: grants
      ? (community.termMonths ??
        (action === "renew" ? USUAL_MONTHS : "lifetime"))
      : null,
  });
  const { control } = form;
  const { run, busy } = useMemberAction({
    onProblem: besideField(form),
    onDone() {
      onClose();
      onDone?.();
    },
  });
  const member = members.length === 1 ? members[0] : undefined;
  const label = t(`approvals.actions.${action}`);
  return (
    <Sheet
      open
      onClose={async () => {
        const typed = form.getValues("reason") || form.getValues("memberNo");
        if (!typed || (await confirmDiscard())) onClose();
      }}
      title={
        member
          ? t("approvals.act.on", { action: label, name: member.name })
          : t("approvals.act.onMany", {
              action: label,
              count: members.length,
            })
      }
    >
      <Text tone="secondary">{t(`approvals.effects.${action}`)}</Text>
      {action === "approve" && member?.status === "pending" && (
        <FormText
          control={control}
          name="memberNo"
          label={t("communities.fields.memberNo")}
          hint={t("communities.member.nextNumberHint")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {grants && (
        <TermFields control={control} community={community} member={member} />
      )}
      {takesReason(action) && (
        <FormText
          multiline
          inputClassName="min-h-20"
          control={control}
          name="reason"
          label={t("approvals.act.reason")}
          hint={t("approvals.act.reasonHint")}
        />
      )}
      <Button
        variant={takesReason(action) ? "danger" : "primary"}
        label={label}
        busy={busy}
        onPress={submit((options) =>
          run({ ...options, action, members, requestId }),
        )}
      />
    </Sheet>
  );
}

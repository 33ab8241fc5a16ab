import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  actionFormSchema,
  type ActionInput,
} from "@/core/communities/actionForm";
import type { Community } from "@/core/communities/community";
import { takesReason } from "@/core/communities/machine";
import type { Match } from "@/core/communities/matches";
import { clearMatchOf } from "@/core/communities/matching";
import type { Membership } from "@/core/communities/membership";
import { isAdmitted } from "@/core/communities/status";
import {
  useMemberRequest,
  type Intent,
} from "@/src/hooks/communities/useMemberAction";
import { confirmDiscard } from "@/src/hooks/useLeaveGuard";
import { useSendForm } from "@/src/hooks/useSendForm";
import { newId } from "@/src/platform/random";
import { CLUB_PATHS } from "@/src/services/communities/paths";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Chips } from "../../ui/Choice";
import { Field } from "../../ui/Field";
import { FormText, useField } from "../../ui/Form";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import {
  TermFields,
  usualMonths,
  YEAR,
  type ActionControl,
} from "../approval/TermFields";
import { nameAndNumber } from "../words";

export type { Intent };

/** An entry that is still a member keeps its date, unless the admin adds a term. */
const termOnApproval = (
  community: Community,
  entry?: Match,
): ActionInput["term"] =>
  entry && isAdmitted(entry) ? null : (usualMonths(community) ?? "lifetime");

function ApplicantFields({
  control,
  community,
  applicant,
}: {
  control: ActionControl;
  community: Community;
  applicant: Membership;
}) {
  const { t } = useTranslation();
  const chosen = useField({ control, name: "asMembershipId" });
  const term = useField({ control, name: "term" });
  const entries = applicant.matches?.filter(({ available }) => available) ?? [];
  const entryOf = (id: unknown) =>
    entries.find(({ membershipId }) => membershipId === id);
  const entry = entryOf(chosen.value);
  return (
    <>
      {!!applicant.matches?.length && (
        <Field label={t("approvals.act.as")} error={chosen.error}>
          <Chips
            label={t("approvals.act.as")}
            value={chosen.value}
            options={[
              ...entries.map((each) => ({
                value: each.membershipId,
                label: nameAndNumber(each),
              })),
              { value: null, label: t("approvals.act.newMember") },
            ]}
            onChange={(id) => {
              chosen.onChange(id);
              term.onChange(termOnApproval(community, entryOf(id)));
            }}
          />
        </Field>
      )}
      {!entry && (
        <FormText
          control={control}
          name="memberNo"
          label={t("communities.fields.memberNo")}
          hint={t("communities.member.nextNumberHint")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <TermFields
        control={control}
        community={community}
        members={[entry ?? applicant]}
        mayKeep={entry && isAdmitted(entry)}
      />
    </>
  );
}

/** Suspending, removing or banning an admin also ends that role. */
function RoleWarning({
  community,
  intent: { action, members, ids = [] },
}: {
  community: Community;
  intent: Intent;
}) {
  const { t } = useTranslation();
  if (!takesReason(action) || action === "reject") return null;
  if (ids.length > members.length)
    return (
      <Banner tone="warning" message={t("approvals.effects.anyLosesRole")} />
    );
  const names = members
    .filter(
      ({ id, role }) =>
        role === "admin" &&
        (members.length === 1 || id !== community.membership?.id),
    )
    .map(({ name }) => name)
    .join(", ");
  return names ? (
    <Banner
      tone="warning"
      message={t("approvals.effects.losesRole", { names })}
    />
  ) : null;
}

/** Says what an action will do, asks what it needs, and carries it out. */
export function ActionSheet({
  community,
  intent: given,
  onClose,
  onDone,
}: {
  community: Community;
  intent: Intent;
  onClose: () => void;
  onDone?: () => void;
}) {
  const { t } = useTranslation();
  // Fixed while the sheet is open, so that pressing again after a lost answer acts once.
  const [request] = useState(() => ({ ...given, requestId: newId() }));
  const { action, members, ids } = request;
  const count = (ids ?? members).length;
  const member = count === 1 ? members[0] : undefined;
  const applicant =
    action === "approve" && member?.status === "pending" ? member : undefined;
  const match = applicant && clearMatchOf(applicant);
  const perform = useMemberRequest();
  const { form, button } = useSendForm(
    actionFormSchema,
    {
      reason: "",
      memberNo: "",
      validUntil: null,
      asMembershipId: match?.membershipId,
      term:
        action === "approve"
          ? termOnApproval(community, match)
          : action === "renew"
            ? (usualMonths(community) ?? YEAR)
            : null,
    },
    {
      invalidates: CLUB_PATHS,
      askBeforeLeaving: false,
      send: (options) => perform({ ...options, ...request }),
      onward() {
        onClose();
        onDone?.();
      },
    },
  );
  const { control } = form;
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
          : t("approvals.act.onMany", { action: label, count })
      }
    >
      <Text tone="secondary">
        {t(
          `approvals.effects.${action === "renew" && community.termEnd ? "renewYear" : action}`,
        )}
      </Text>
      <RoleWarning community={community} intent={request} />
      {applicant ? (
        <ApplicantFields
          control={control}
          community={community}
          applicant={applicant}
        />
      ) : (
        (action === "approve" || action === "renew") && (
          <TermFields
            control={control}
            community={community}
            members={members}
            partial={count > members.length}
          />
        )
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
        {...button}
      />
    </Sheet>
  );
}

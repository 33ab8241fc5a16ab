import type { TFunction } from "i18next";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { termChoiceOf, type ActionInput } from "@/core/communities/actionForm";
import type { ActionOptions } from "@/core/communities/actionOptions";
import type { Community } from "@/core/communities/community";
import type { Membership } from "@/core/communities/membership";
import { isAdmitted } from "@/core/communities/status";
import { grantedUntil } from "@/core/communities/term";
import { useTodayIn } from "@/src/hooks/communities/useTodayIn";
import { formatDate } from "@/src/lib/format";
import { FormChips, FormDate } from "../../ui/Form";
import { Text } from "../../ui/Text";
import { validity } from "../words";

export type ActionControl = Control<ActionInput, unknown, ActionOptions>;
type Held = Pick<Membership, "status" | "validUntil" | "endedAt">;

export const YEAR = 12;
const EXAMPLES = 3;

/** The community's own term in months; null for lifetime. */
export const usualMonths = ({ termMonths, termEnd }: Community) =>
  termMonths ?? (termEnd ? YEAR : null);

/** The date that will be saved, or for members with different dates, a few examples. */
function preview(
  t: TFunction,
  members: Held[],
  partial: boolean,
  endOf: (member: Held) => string | null,
): string[] {
  const kinds = [
    ...new Map(members.map((each) => [each.validUntil, each])).values(),
  ];
  const [first] = kinds;
  if (!first) return [];
  const end = endOf(first);
  if (!partial && kinds.every((each) => endOf(each) === end)) {
    if (kinds.length === 1 && isAdmitted(first) && end === first.validUntil)
      return [t("approvals.act.keepsEnd", { validity: validity(t, end) })];
    return [
      end
        ? t("approvals.act.newEnd", { date: formatDate(end) })
        : t("approvals.act.noEnd"),
    ];
  }
  const dateOf = (date: string | null) =>
    date ? formatDate(date) : t("communities.lifetime");
  const lines = kinds
    .slice(0, EXAMPLES)
    .map(
      (each) =>
        `${isAdmitted(each) ? dateOf(each.validUntil) : t("approvals.act.newMember")} → ${dateOf(endOf(each))}`,
    );
  return kinds.length > EXAMPLES ? [...lines, "…"] : lines;
}

export function TermFields({
  control,
  community,
  members,
  partial = false,
  mayKeep,
}: {
  control: ActionControl;
  community: Community;
  members: Held[];
  /** The selection has more members than these. */
  partial?: boolean;
  /** Offers to leave the date as it is. */
  mayKeep?: boolean;
}) {
  const { t } = useTranslation();
  const todayIn = useTodayIn();
  const [term, date] = useWatch({ control, name: ["term", "validUntil"] });
  const today = todayIn(community);
  const lengths = new Set([usualMonths(community) ?? YEAR, YEAR, 2 * YEAR]);
  const lines =
    term === "date" && !date
      ? []
      : preview(t, members, partial, (member) =>
          term === null
            ? member.validUntil
            : grantedUntil(member, community, today, termChoiceOf(term, date)),
        );
  return (
    <>
      <FormChips<ActionInput, ActionInput["term"]>
        control={control}
        name="term"
        label={t("approvals.act.term")}
        options={[
          ...(mayKeep
            ? [{ value: null, label: t("approvals.act.keepDate") }]
            : []),
          ...[...lengths].map((months) => ({
            value: months,
            label: community.termEnd
              ? t("approvals.term.years", { count: Math.ceil(months / YEAR) })
              : t("communities.months", { count: months }),
          })),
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
      {lines.length > 0 && (
        <View role="status" className="gap-0.5 rounded-md bg-input px-3 py-2.5">
          {lines.map((line) => (
            <Text key={line} figure variant="label">
              {line}
            </Text>
          ))}
        </View>
      )}
    </>
  );
}

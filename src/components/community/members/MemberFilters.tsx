import ListFilter from "lucide-react-native/icons/list-filter";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ClubField } from "@/core/communities/clubFields";
import type { Community } from "@/core/communities/community";
import {
  listFieldValues,
  type FieldUsage,
} from "@/core/communities/fieldRoutes";
import { countMembers } from "@/core/communities/routes";
import { useServerQuery } from "@/src/hooks/useServerQuery";
import { dotted, formatNumber } from "@/src/lib/format";
import { Button, type ButtonProps } from "../../ui/Button";
import { Chips } from "../../ui/Choice";
import { Field } from "../../ui/Field";
import { Sheet } from "../../ui/Sheet";
import { Loaded } from "../../ui/States";
import { SearchedChips } from "../form/ChoiceInput";
import { answerText } from "./answerText";
import { useNarrow } from "./useNarrow";

const STATUS_CHIPS = [
  "current",
  "active",
  "unclaimed",
  "expiring",
  "expired",
  "suspended",
  "admins",
  "former",
  "banned",
] as const;
export type StatusChip = (typeof STATUS_CHIPS)[number];

export function StatusChips({
  communityId: id,
  counted,
  value,
  onChange,
}: {
  communityId: string;
  /** The counts are of the whole club, so they are left out while a field narrows the list. */
  counted: boolean;
  value: StatusChip;
  onChange: (status: StatusChip) => void;
}) {
  const { t } = useTranslation();
  const narrow = useNarrow();
  const { data } = useServerQuery(countMembers, { params: { id } });
  const counts: Partial<Record<StatusChip, number>> =
    data && counted
      ? { ...data, current: data.active + data.expired + data.suspended }
      : {};
  const options = STATUS_CHIPS.map((status) => {
    const count = counts[status];
    const name = t(`communities.list.filters.${status}`);
    return {
      value: status,
      label: dotted(name, !!count && formatNumber(count)),
    };
  });
  return (
    <Chips
      scroll={narrow}
      label={t("communities.list.filter")}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

/** An empty value stands for those who have none. */
export interface FieldFilter {
  field: ClubField;
  value: string;
}

interface FilterProps {
  community: Community;
  filter: FieldFilter | undefined;
  onChange: (filter: FieldFilter | undefined) => void;
}

/** Choices in the club's own order, then any other values with the commonest first. */
function inListOrder(
  { options = [] }: ClubField,
  values: FieldUsage["values"],
) {
  const placeOf = (value: string) =>
    options.includes(value) ? options.indexOf(value) : options.length;
  return [...values].sort((a, b) => placeOf(a.value) - placeOf(b.value));
}

function FilterChoices({ community, filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  const narrow = useNarrow();
  const fields = community.form.questions;
  const [fieldId, setFieldId] = useState(filter?.field.id);
  const field =
    fields.find(({ id }) => id === fieldId) ??
    fields.find(({ kind }) => kind === "choice") ??
    fields[0];
  const usage = useServerQuery(
    listFieldValues,
    { params: { id: community.id, fieldId: field?.id ?? "" } },
    { enabled: !!field },
  );
  if (!field) return null;
  const which = t("communities.list.whichField");
  return (
    <>
      {fields.length > 1 && (
        <Field label={which}>
          <Chips
            scroll={narrow}
            label={which}
            options={fields.map(({ id, label }) => ({ value: id, label }))}
            value={field.id}
            onChange={setFieldId}
          />
        </Field>
      )}
      <Field label={field.label} className="min-h-44">
        <Loaded query={usage}>
          {({ values }) => (
            <SearchedChips
              key={field.id}
              label={field.label}
              options={[
                ...inListOrder(field, values).map(({ value, count }) => ({
                  value,
                  label: `${answerText({ kind: field.kind, value })} (${formatNumber(count)})`,
                })),
                { value: "", label: t("communities.list.noValue") },
              ]}
              value={filter?.field.id === field.id ? filter.value : undefined}
              onChange={(value = "") => onChange({ field, value })}
            />
          )}
        </Loaded>
      </Field>
    </>
  );
}

export function FieldFilterButton({
  shape,
  onChange,
  ...choices
}: FilterProps & Pick<ButtonProps, "shape">) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (choices.community.form.questions.length === 0) return null;
  const label = t("communities.list.byField");
  return (
    <>
      <Button
        variant="secondary"
        shape={shape}
        icon={ListFilter}
        label={label}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <FilterChoices
          {...choices}
          onChange={(filter) => {
            onChange(filter);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

export function ActiveFieldFilter({
  filter: { field, value },
  onClear,
}: {
  filter: FieldFilter;
  onClear: () => void;
}) {
  const { t } = useTranslation();
  const shown =
    answerText({ ...field, value }) || t("communities.list.noValue");
  const label = `${field.label}: ${shown}`;
  return (
    <View className="max-w-sm flex-row">
      <Button
        variant="ghost"
        shape="pill"
        icon={X}
        label={label}
        aria-label={`${t("common.clear")} (${label})`}
        onPress={onClear}
        className="shrink border-success/25 bg-success/[0.12]"
      />
    </View>
  );
}

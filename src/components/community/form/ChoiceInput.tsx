import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fold } from "@/core/communities/search";
import { cn } from "@/src/lib/cn";
import { Button } from "../../ui/Button";
import { Chips, type ChipsProps } from "../../ui/Choice";
import {
  controlBox,
  Field,
  SearchField,
  type FieldProps,
} from "../../ui/Field";
import { useField, type Bound } from "../../ui/Form";
import { Icon } from "../../ui/Icon";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";

const MOST_IN_FORM = 8;
const MOST_UNSEARCHED = 16;

/** Chips, under a search field where they are too many to take in. */
export function SearchedChips<Value>({ options, ...chips }: ChipsProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const found = options.filter(({ label }) =>
    fold(label).includes(fold(search)),
  );
  return (
    <>
      {options.length > MOST_UNSEARCHED && (
        <SearchField
          label={t("communities.clubFields.searchChoices")}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.length > 0 ? (
        <Chips options={found} {...chips} />
      ) : (
        <Text tone="secondary">{t("communities.clubFields.noSuchChoice")}</Text>
      )}
    </>
  );
}

/** One of a club's choices. A long list opens in a sheet. */
export function ChoiceInput<Values extends FieldValues>({
  control,
  name,
  choices,
  ...field
}: Bound<Values> & FieldProps & { choices: string[] }) {
  const { t } = useTranslation();
  const bound = useField({ control, name });
  const value: string = bound.value ?? "";
  const [open, setOpen] = useState(false);
  // A member may have a choice that the club no longer offers.
  const [first] = useState(value);
  const options = [...new Set([...choices, first])]
    .filter((choice) => choice !== "")
    .map((choice) => ({ value: choice, label: choice }));
  function choose(choice: string) {
    bound.onChange(choice);
    setOpen(false);
  }
  const chips = { label: field.label, options, value };

  if (options.length <= MOST_IN_FORM)
    return (
      <Field {...field} error={bound.error}>
        <Chips
          {...chips}
          onChange={(choice) => choose(choice === value ? "" : choice)}
        />
      </Field>
    );
  const shown = value || t("common.choose");
  return (
    <Field {...field} error={bound.error}>
      <Touchable
        role="button"
        aria-label={`${field.label}: ${shown}`}
        onPress={() => setOpen(true)}
        className={cn(
          controlBox(!!bound.error),
          "gap-2 px-3.5 active:opacity-70",
        )}
      >
        <Text tone={value ? "ink" : "muted"} className="flex-1 py-3 text-lg">
          {shown}
        </Text>
        <Icon icon={ChevronDown} size={18} color="muted" />
      </Touchable>
      <Sheet open={open} title={field.label} onClose={() => setOpen(false)}>
        <SearchedChips {...chips} onChange={choose} />
        {value ? (
          <Button
            variant="secondary"
            label={t("common.clear")}
            onPress={() => choose("")}
          />
        ) : null}
      </Sheet>
    </Field>
  );
}

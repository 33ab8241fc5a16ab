import { useWatch, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { typedAmount } from "@/core/typed";
import type { TextFieldProps } from "@/src/components/ui/Field";
import { FormText, type Bound } from "@/src/components/ui/Form";
import { useDistance } from "@/src/hooks/garage/useSettings";
import { formatIdr, formatNumber } from "@/src/lib/format";

type Props<Values extends FieldValues> = Bound<Values> &
  TextFieldProps & {
    /** For the one figure that a form is about. */
    large?: boolean;
  };

const LARGE = "text-center font-bold text-3xl";

/** Holds text, for `typedKm` or `optionalTypedKm`. */
export function KmField<Values extends FieldValues>({
  large,
  ...props
}: Props<Values>) {
  return (
    <FormText<Values>
      inputMode="numeric"
      autoComplete="off"
      maxLength={24}
      suffix={useDistance().unit}
      inputClassName={large ? LARGE : undefined}
      {...props}
    />
  );
}

/** Holds text, for `typedAmount` or `typedCost`. A large one says how its text was read. */
export function AmountField<Values extends FieldValues>({
  large,
  hint,
  ...props
}: Props<Values>) {
  const { t } = useTranslation();
  const typed: string =
    useWatch({ control: props.control, name: props.name }) ?? "";
  const amount = typedAmount.safeParse(typed).data;
  const readAs =
    amount && typed !== formatNumber(amount) && (large || /\D/.test(typed))
      ? t("garage.readAs", { amount: formatIdr(amount) })
      : undefined;
  return (
    <FormText<Values>
      inputMode="numeric"
      autoComplete="off"
      maxLength={24}
      prefix="Rp"
      placeholder="0"
      inputClassName={large ? LARGE : undefined}
      hint={readAs ?? hint}
      {...props}
    />
  );
}

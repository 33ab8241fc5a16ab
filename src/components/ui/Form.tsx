import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import { isProblemCode } from "@/core/problems";
import { formatError } from "@/src/lib/format";
import { Chips, Toggle, type ChipsProps, type ToggleProps } from "./Choice";
import {
  DateField,
  Field,
  TextField,
  type DateFieldProps,
  type FieldProps,
  type TextFieldProps,
} from "./Field";

export interface Bound<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

/** Binds any control to a form, with its error in the person's language. */
export function useField<Values extends FieldValues>({
  control,
  name,
}: Bound<Values>) {
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message ?? fieldState.error?.root?.message;
  return {
    ...field,
    error: isProblemCode(message) ? formatError(message) : message,
  };
}

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & TextFieldProps) {
  const { value, onChange, onBlur, ref, error } = useField({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

/** Holds null while empty. */
export function FormDate<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & Omit<DateFieldProps, "value" | "onChange">) {
  const { value, onChange, error } = useField({ control, name });
  return (
    <DateField
      value={value ?? ""}
      onChange={(date) => onChange(date || null)}
      error={error}
      {...props}
    />
  );
}

export function FormChips<Values extends FieldValues, Value>({
  control,
  name,
  hint,
  className,
  ...props
}: Bound<Values> & FieldProps & Omit<ChipsProps<Value>, "value" | "onChange">) {
  const { value, onChange, error } = useField({ control, name });
  return (
    <Field label={props.label} hint={hint} error={error} className={className}>
      <Chips<Value> value={value} onChange={onChange} {...props} />
    </Field>
  );
}

export function FormToggle<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & Omit<ToggleProps, "value" | "onChange">) {
  const { value, onChange } = useField({ control, name });
  return <Toggle value={!!value} onChange={onChange} {...props} />;
}

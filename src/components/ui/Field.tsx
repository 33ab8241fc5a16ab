import type { LucideIcon } from "lucide-react-native";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type PropsWithChildren, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import { cn } from "@/src/lib/cn";
import { DateInput, type DateInputProps } from "@/src/platform/DateInput";
import { useColors } from "@/src/theme/useColors";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** A caption above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View className={cn("min-w-[7rem] gap-1.5", className)}>
      <Text variant="caption">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="meta" tone="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="meta">{hint}</Text>
      ) : null}
    </View>
  );
}

/** Two short fields side by side, where they fit. Give each `className="flex-1"`. */
export const FieldPair = ({ children }: PropsWithChildren) => (
  <View className="flex-row flex-wrap gap-3">{children}</View>
);

export const controlBox = (invalid?: boolean) =>
  cn(
    "min-h-12 flex-row items-center rounded-md border bg-input",
    invalid ? "border-danger" : "border-line",
  );

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  icon?: LucideIcon;
  prefix?: string;
  suffix?: string;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

/** The bare control. Its label is for screen readers. */
export function Input({
  label,
  invalid,
  icon,
  prefix,
  suffix,
  inputClassName,
  onFocus,
  onBlur,
  children,
  ...props
}: InputProps) {
  const [focused, setFocused] = useState(false);
  const colors = useColors();
  return (
    <View
      className={cn(
        controlBox(invalid),
        "gap-2 px-3.5",
        focused && !invalid && "border-success",
      )}
    >
      {icon && <Icon icon={icon} size={18} color="muted" />}
      {prefix ? (
        <Text tone="secondary" variant="label">
          {prefix}
        </Text>
      ) : null}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={cn(
          "min-w-0 flex-1 py-3 font-normal text-lg text-ink web:outline-none",
          // With a line height, iOS draws a single line too low and wraps it.
          !props.multiline && "ios:leading-[0px]",
          props.multiline && "min-h-28",
          inputClassName,
        )}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {suffix ? (
        <Text tone="secondary" variant="label">
          {suffix}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({
  hint,
  error,
  className,
  ...input
}: TextFieldProps) {
  return (
    <Field label={input.label} hint={hint} error={error} className={className}>
      <Input invalid={!!error} {...input} />
    </Field>
  );
}

function ClearButton({
  of,
  onPress,
  className,
}: {
  of: string;
  onPress: () => void;
  className?: string;
}) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={X}
      label={`${t("common.clear")} (${of})`}
      onPress={onPress}
      className={cn("border-transparent", className)}
    />
  );
}

export function SearchField(
  props: InputProps & { value: string; onChangeText: (text: string) => void },
) {
  return (
    <Input
      icon={Search}
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      {...props}
    >
      {props.value ? (
        <ClearButton
          of={props.label}
          onPress={() => props.onChangeText("")}
          className="-mr-3"
        />
      ) : null}
    </Input>
  );
}

export type DateFieldProps = FieldProps &
  Omit<DateInputProps, "mode"> & {
    mode?: DateInputProps["mode"];
    clearable?: boolean;
  };

export function DateField({
  hint,
  error,
  className,
  clearable,
  mode = "date",
  ...input
}: DateFieldProps) {
  return (
    <Field label={input.label} hint={hint} error={error} className={className}>
      <View className={controlBox(!!error)}>
        <DateInput mode={mode} {...input} />
        {clearable && input.value ? (
          <ClearButton of={input.label} onPress={() => input.onChange("")} />
        ) : null}
      </View>
    </Field>
  );
}

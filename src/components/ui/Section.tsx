import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Button } from "./Button";
import { Text } from "./Text";

type SectionProps = PropsWithChildren<{
  title: string;
  action?: { label: string; onPress: () => unknown };
}>;

export function Section({ title, action, children }: SectionProps) {
  return (
    <View className="gap-2.5">
      <View className="min-h-8 flex-row items-center justify-between gap-2">
        <Text role="heading" aria-level={2} variant="strong" className="shrink">
          {title}
        </Text>
        {action && (
          <Button
            variant="ghost"
            shape="pill"
            className="-my-1.5 -mr-2 px-2"
            {...action}
          />
        )}
      </View>
      {children}
    </View>
  );
}
